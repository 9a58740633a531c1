import {newDrill} from 'core/drills/drill';
import {allItems, byId, insert, revise} from 'core/paging';
import {findByName, newRival} from 'core/rivals/opponent';
import {withoutLostResults} from 'core/schedule/event';
import type {Career} from './lists';

export interface PlaceholderNames {
  rival(number: number): string;
  drill(number: number): string;
}

/** Before every real stamp, so that any backup's version replaces a placeholder. */
export const PLACEHOLDER_TIME = -1;

const STAMPS = {createdAt: PLACEHOLDER_TIME, updatedAt: PLACEHOLDER_TIME};

/** Gives numbered names, skipping those that an earlier repair left in use. */
function namer(
  nameOf: (number: number) => string,
  isTaken: (name: string) => boolean,
) {
  let number = 1;
  return () => {
    while (isTaken(nameOf(number))) {
      number++;
    }
    return nameOf(number++);
  };
}

/**
 * After damage, gives matches and sessions a placeholder for each lost rival and
 * drill. Their ids are kept, so a restored backup can name them again.
 */
export function repairCareer(career: Career, names: PlaceholderNames): Career {
  let {opponents, drills} = career;
  const matches = allItems(career.matches);

  const rivalIds = new Set(allItems(opponents).map(({id}) => id));
  const rivalName = namer(
    names.rival,
    name => findByName(career.opponents, name) !== undefined,
  );
  for (const {opponentId: id} of matches) {
    if (id !== null && !rivalIds.has(id)) {
      rivalIds.add(id);
      const rival = {...newRival(id, rivalName()), ...STAMPS};
      opponents = insert(opponents, rival, byId);
    }
  }

  const ownDrills = allItems(drills);
  const drillIds = new Set(ownDrills.map(({id}) => id));
  const drillName = namer(names.drill, name =>
    ownDrills.some(drill => drill.name === name),
  );
  for (const {drillId: id} of allItems(career.drillSessions)) {
    if (!drillIds.has(id)) {
      drillIds.add(id);
      const blank = newDrill(id, allItems(drills));
      const drill = {...blank, name: drillName(), ...STAMPS};
      drills = insert(drills, drill, byId);
    }
  }

  const matchIds = new Set(matches.map(({id}) => id));
  const leagueEvents = revise(
    career.leagueEvents,
    withoutLostResults(id => !matchIds.has(id)),
  );
  return {...career, opponents, drills, leagueEvents};
}
