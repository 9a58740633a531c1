// This folder works out every figure the plain way, from the whole list each time.
import {breakersOf, sum, winnersOf} from './breaks';

export const longest = (text, letter) =>
  Math.max(
    0,
    ...(text.match(new RegExp(`${letter}+`, 'g')) ?? []).map(run => run.length),
  );

export const winsAndLosses = matches => ({
  wins: sum(matches, match => match.result === 'win'),
  losses: sum(matches, match => match.result === 'loss'),
});

export function groups(items, keyOf, describe) {
  const keys = [...new Set(items.map(keyOf))];
  const keyed = items.map(item => [keyOf(item), item]);
  return Object.fromEntries(
    keys.map(key => [
      key,
      describe(keyed.filter(([own]) => own === key).map(([, item]) => item)),
    ]),
  );
}

/** Best first, and the most recent first among equals. */
export const ranked = (items, valueOf) =>
  [...items]
    .reverse()
    .sort((first, second) => valueOf(second) - valueOf(first));

export const biggestWin = matches =>
  ranked(
    matches.filter(match => match.result === 'win'),
    match => match.myScore - match.oppScore,
  )[0]?.id;

export const runsOf = matches =>
  ranked(
    matches.flatMap(match =>
      match.racks.flatMap((rack, index) =>
        (rack.runs ?? [rack.highRun]).map(run => [run, match.id, index]),
      ),
    ),
    ([length]) => length,
  ).filter(([length]) => length > 0);

export const MEASURES = {
  highRun: match => Math.max(0, ...match.racks.map(rack => rack.highRun)),
  breakAndRuns: match => sum(match.racks, rack => rack.breakAndRun),
  breakAndRunsInARow: match =>
    longest(
      breakersOf(match, winnersOf(match))
        .map((breaker, index) =>
          match.racks[index]?.breakAndRun
            ? 'b'
            : breaker === 'opponent'
              ? ''
              : '-',
        )
        .join(''),
      'b',
    ),
};

export const inOrder = matches =>
  [...matches].sort(
    (a, b) =>
      a.playedAt - b.playedAt ||
      a.createdAt - b.createdAt ||
      (a.id < b.id ? -1 : 1),
  );

export const framesOf = matches =>
  matches.flatMap(match => (match.discipline === 'snooker' ? match.racks : []));

export function framePointsOf(matches) {
  const frames = framesOf(matches).filter(frame => frame.points);
  return {
    frames: frames.length,
    me: sum(frames, frame => frame.points.me),
    opponent: sum(frames, frame => frame.points.opponent),
  };
}
