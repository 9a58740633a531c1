import {makeHistory, seeded} from './history';
import {withPlay} from './play';

export const LONG_NAME =
  'Maximiliana Featherstonehaugh-Wolfeschlegelstein the Third';

/** A season with racks, drills and events, and one rival with a long name. */
export function makeSeason() {
  const season = makeHistory({
    seed: 5,
    matches: 120,
    rivals: 9,
    drills: 5,
    sessions: 40,
    events: 5,
  });
  const random = seeded(6);
  season.matches = season.matches.map(match => withPlay(random, match));
  season.opponents[1].name = LONG_NAME;
  return season;
}
