// Generated matches, given what only the boards record.
import * as v from 'valibot';
import {MatchSchema} from 'core/matches/match';
import {withPlay} from '../support/play';
import {withInstants} from './shown';

function frameDetails(random, row) {
  const runs = row.highRun
    ? [1 + random.below(row.highRun), row.highRun].slice(random.below(2))
    : [];
  const me = runs.reduce((total, run) => total + run, random.below(30));
  return {
    runs,
    opponentRun: random.below(60),
    points: random.chance(0.7) ? {me, opponent: 60 + random.below(20)} : null,
  };
}

function rackDetails(random, {breakAndRun, winner}) {
  const finishes = [
    null,
    null,
    'tableRun',
    'goldenBreak',
    ...(winner === 'opponent' ? ['breakAndRun'] : []),
  ];
  return {
    finish: winner && !breakAndRun ? random.pick(finishes) : null,
    breakShot: random.pick([null, 'made', 'dry', 'foul']),
  };
}

/** Some racks of a match in points. They may hold all of its score, part of it, or none. */
function racksInPoints(random, {racks, myScore, oppScore}) {
  const kept = racks.slice(0, 1 + random.below(3));
  const parts = kept.length + Number(random.chance(0.3));
  const share = (total, index) => Math.floor((total + index) / parts);
  return kept.map((row, index) => ({
    ...row,
    points: random.chance(0.7)
      ? {me: share(myScore, index), opponent: share(oppScore, index)}
      : null,
  }));
}

export function withDetails(random, plain) {
  const match = withPlay(random, plain);
  if (match.discipline === 'straight_pool') {
    return match;
  }
  const detailsOf = match.discipline === 'snooker' ? frameDetails : rackDetails;
  const rows = match.inPoints ? racksInPoints(random, match) : match.racks;
  return {
    ...match,
    racks: rows.map(row => ({...row, ...detailsOf(random, row)})),
  };
}

export const asStored = match => v.parse(MatchSchema, withInstants(match));

/** In the form, Solo gives the player every break, and to say who broke is to log the racks. */
export function asEntered(match) {
  const said = match.racks.length > 0 ? match.breaks : null;
  return asStored({
    ...match,
    breaks: match.isSolo ? {order: 'alternate', first: 'me'} : said,
  });
}
