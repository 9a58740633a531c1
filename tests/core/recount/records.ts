import pick from 'lodash/pick';
import moment from 'moment';
import {
  allWinnersOf,
  onBreakOf,
  ownBreaksOf,
  rackFiguresOf,
  sum,
} from './breaks';
import {
  biggestWin,
  framePointsOf,
  groups,
  longest,
  MEASURES,
  ranked,
  runsOf,
  winsAndLosses,
} from './counting';
import {recountHome} from './home';

function deficitOf(match) {
  const known = allWinnersOf(match);
  const isEvenWin =
    match.result === 'win' && match.raceTo !== null && !match.inPoints;
  const after = count =>
    sum(known.slice(0, count + 1), side => (side === 'me' ? -1 : 1));
  return isEvenWin ? Math.max(0, ...known.map((_, index) => after(index))) : 0;
}

function rateHistory(matches, rateOfMatch) {
  const total = some => ({
    breakAndRuns: sum(some, match => rateOfMatch(match).breakAndRuns),
    chances: sum(some, match => rateOfMatch(match).chances),
  });
  return {
    ...total(matches),
    matches: matches.length,
    recent: total(matches.slice(-10)),
    months: groups(
      matches.filter(match => rateOfMatch(match).chances > 0),
      match => moment(match.playedAt).format('YYYY-MM'),
      total,
    ),
  };
}

export function recountRecords(all, discipline) {
  const matches = all.filter(match => match.discipline === discipline);
  const withRacks = matches.filter(match => match.racks.length > 0);
  const racks = matches.flatMap(match => match.racks);
  const best = measure => {
    const [match] = ranked(matches.filter(measure), measure);
    return match && [measure(match), match.id];
  };
  const counted = matches.filter(match => match.innings !== null);
  return {
    results: winsAndLosses(matches),
    racks: racks.length,
    perRack: rateHistory(withRacks, match => ({
      breakAndRuns: MEASURES.breakAndRuns(match),
      chances: match.racks.length,
    })),
    perBreak: rateHistory(
      matches.filter(match => ownBreaksOf(match) !== null),
      match => ({
        breakAndRuns: Math.min(
          MEASURES.breakAndRuns(match),
          ownBreaksOf(match),
        ),
        chances: ownBreaksOf(match),
      }),
    ),
    onBreakOf: {
      me: onBreakOf(matches, 'me'),
      opponent: onBreakOf(matches, 'opponent'),
    },
    mostRacksInARow: best(match =>
      longest(
        allWinnersOf(match)
          .map(side => side[0])
          .join(''),
        'm',
      ),
    ),
    biggestComeback: best(deficitOf),
    byInning: {
      innings: sum(counted, match => match.innings),
      points: sum(counted, match => match.myScore),
      inningsWithRows: sum(
        counted,
        match => match.racks.length && match.innings,
      ),
      fouls: sum(
        counted.flatMap(match => match.racks),
        rack => rack.fouls,
      ),
    },
    topRuns: runsOf(matches)
      .filter(([length], place, runs) => length !== runs[place - 1]?.[0])
      .slice(0, 5),
    scores: pick(recountHome(matches), [
      'totalRacks',
      'racksWon',
      'racksLost',
      'totalFrames',
      'framesWon',
      'framesLost',
      'deciders',
    ]),
    mostInAMatch: best(MEASURES.breakAndRuns),
    mostInARow: best(MEASURES.breakAndRunsInARow),
    runsInBands: runsOf(matches).length,
    runsFrom: [10, 20, 30, 50, 100].map(least => {
      const list = runsOf(matches).filter(([length]) => length >= least);
      return {count: list.length, list};
    }),
    monthlyRuns: groups(
      matches.filter(MEASURES.highRun),
      match => moment(match.playedAt).format('YYYY-MM'),
      month => Math.max(...month.map(MEASURES.highRun)),
    ),
    rackFigures: rackFiguresOf(matches),
    framePoints: framePointsOf(matches),
    safetiesAttempted: sum(racks, rack => rack.safetiesAttempted),
    safetiesSuccessful: sum(racks, rack => rack.safetiesSuccessful),
    fouls: sum(racks, rack => rack.fouls),
    breakAndRuns: racks.filter(rack => rack.breakAndRun).length,
    hasTotals: racks.length > 0,
    biggestWin: biggestWin(matches),
  };
}

export function recountBests(matches, match) {
  const earlier = matches
    .slice(0, matches.indexOf(match))
    .filter(other => other.discipline === match.discipline);
  return Object.entries(MEASURES)
    .filter(
      ([kind, measure]) =>
        measure(match) >
        Math.max(
          kind === 'breakAndRunsInARow' ? 1 : 0,
          ...earlier.map(measure),
        ),
    )
    .map(([kind, measure]) => ({kind, count: measure(match)}));
}
