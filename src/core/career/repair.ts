import {newDrill} from 'core/drills/drill';
import {allItems, byId, insert, revise} from 'core/paging';
import type {Career} from '.';

export interface StandInNames {
  rival(number: number): string;
  drill(number: number): string;
}

/**
 * After damage, gives matches and sessions a stand-in for each lost rival and
 * drill. Their ids are kept, so a restored backup can name the rivals again.
 */
export function repairCareer(career: Career, names: StandInNames): Career {
  let {opponents, drills} = career;
  const matches = allItems(career.matches);

  const rivalIds = new Set(allItems(opponents).map(({id}) => id));
  for (const {opponentId: id, createdAt} of matches) {
    if (id !== null && !rivalIds.has(id)) {
      const name = names.rival(rivalIds.add(id).size);
      const rival = {id, name, notes: '', createdAt, updatedAt: 0};
      opponents = insert(opponents, rival, byId);
    }
  }

  const drillIds = new Set(allItems(drills).map(({id}) => id));
  for (const {drillId: id} of allItems(career.drillSessions)) {
    if (!drillIds.has(id)) {
      const name = names.drill(drillIds.add(id).size);
      drills = insert(drills, {...newDrill(id, allItems(drills)), name}, byId);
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
