import {newDrill, type Drill} from 'core/drills/drill';
import {allItems, byId, insert, revise} from 'core/paging';
import {findByName} from 'core/rivals/opponent';
import type {Career} from '.';

export interface StandInNames {
  rival(number: number): string;
  drill(number: number): string;
}

/** A drill has no `updatedAt` to tell a stand-in by, so it carries this mark. */
type MarkedDrill = Drill & {standInName?: string};

/** True until the player makes the drill their own. */
export const isStandIn = (drill: MarkedDrill) =>
  drill.name === drill.standInName && drill.description === '';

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
 * After damage, gives matches and sessions a stand-in for each lost rival and
 * drill. Their ids are kept, so a restored backup can name them again.
 */
export function repairCareer(career: Career, names: StandInNames): Career {
  let {opponents, drills} = career;
  const matches = allItems(career.matches);

  const rivalIds = new Set(allItems(opponents).map(({id}) => id));
  const rivalName = namer(
    names.rival,
    name => findByName(career.opponents, name) !== undefined,
  );
  for (const {opponentId: id, createdAt} of matches) {
    if (id !== null && !rivalIds.has(id)) {
      rivalIds.add(id);
      const rival = {id, name: rivalName(), notes: '', createdAt, updatedAt: 0};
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
      const name = drillName();
      const blank = newDrill(id, allItems(drills));
      const drill: MarkedDrill = {...blank, name, standInName: name};
      drills = insert(drills, drill, byId);
    }
  }

  const matchIds = new Set(matches.map(({id}) => id));
  const leagueEvents = revise(career.leagueEvents, event =>
    event.loggedMatchId === null || matchIds.has(event.loggedMatchId)
      ? event
      : {...event, loggedMatchId: null},
  );
  return {...career, opponents, drills, leagueEvents};
}
