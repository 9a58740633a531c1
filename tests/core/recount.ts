import pick from 'lodash/pick';
import moment from 'moment';
import {
  allWinnersOf,
  breakersOf,
  onBreakOf,
  ownBreaksOf,
  POOL,
  rackFiguresOf,
  rowsAccountForScore,
  sum,
  winnersOf,
} from './recountBreaks';

// Every figure worked out the plain way, from the whole list each time.

const longest = (text, letter) =>
  Math.max(
    0,
    ...(text.match(new RegExp(`${letter}+`, 'g')) ?? []).map(run => run.length),
  );
const lettersOf = matches => matches.map(match => match.result[0]).join('');
const winsAndLosses = matches => ({
  wins: sum(matches, match => match.result === 'win'),
  losses: sum(matches, match => match.result === 'loss'),
});

function groups(items, keyOf, describe) {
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
const ranked = (items, valueOf) =>
  [...items]
    .reverse()
    .sort((first, second) => valueOf(second) - valueOf(first));

const biggestWin = matches =>
  ranked(
    matches.filter(match => match.result === 'win'),
    match => match.myScore - match.oppScore,
  )[0]?.id;

const runsOf = matches =>
  ranked(
    matches.flatMap(match =>
      match.racks.flatMap((rack, index) =>
        (rack.runs ?? [rack.highRun]).map(run => [run, match.id, index]),
      ),
    ),
    ([length]) => length,
  ).filter(([length]) => length > 0);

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

const MEASURES = {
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

function wentToTheHill({
  discipline,
  inPoints,
  raceTo,
  handicap,
  myScore,
  oppScore,
  result,
}) {
  const {myTarget, oppTarget} = handicap ?? {
    myTarget: raceTo,
    oppTarget: raceTo,
  };
  const isOneShort =
    result === 'win' ? oppScore === oppTarget - 1 : myScore === myTarget - 1;
  return (
    discipline !== 'straight_pool' &&
    !inPoints &&
    Math.max(myTarget, oppTarget) > 1 &&
    isOneShort
  );
}

/** `before` is null under Career. `sampleOf` gives hits and tries, and `scale` is 10 for one decimal. */
function changeOf(own, before, sampleOf, scale) {
  const later = before
    ? own
    : own.slice(own.length - Math.floor(own.length / 2));
  const earlier = before ?? own.slice(0, own.length - later.length);
  const [[a, n], [b, m]] = [later, earlier].map(sampleOf);
  const [now, then] = [
    n && Math.round((100 * scale * a) / n),
    m && Math.round((100 * scale * b) / m),
  ];
  // The rule, squared and cleared of fractions.
  const isReal =
    now !== then &&
    (a * m - b * n) ** 2 * (n + m) >= 4 * (a + b) * (n + m - a - b) * n * m;
  return {
    verdict:
      n < 10 || m < 10
        ? 'tooEarly'
        : !isReal
          ? 'steady'
          : now > then
            ? 'up'
            : 'down',
    rate: n ? now / scale : null,
    earlierRate: m ? then / scale : null,
    amount: Math.abs(now - then) / scale,
    since: (!before && later[0]?.playedAt) || null,
  };
}

export const recountWinRateChange = (own, before) =>
  changeOf(own, before, side => [winsAndLosses(side).wins, side.length], 1);

export function recountBreakdown(matches) {
  const listed = (some, keyOf) =>
    Object.entries(groups(some, keyOf, winsAndLosses));
  const byDate = format =>
    listed(matches, match => moment(match.playedAt).format(format)).sort(
      ([a], [b]) => b.localeCompare(a),
    );
  const lastMeeting = id =>
    matches.findLastIndex(match => match.opponentId === id);
  return {
    years: byDate('YYYY'),
    months: byDate('YYYY-MM'),
    venues: listed(
      matches.filter(match => match.venue),
      match => match.venue.toLowerCase(),
    )
      .sort(
        ([a, one], [b, other]) =>
          other.wins + other.losses - one.wins - one.losses || (a < b ? -1 : 1),
      )
      .slice(0, 5),
    rivals: listed(
      matches.filter(match => match.opponentId),
      match => match.opponentId,
    )
      .filter(([, {losses}]) => losses)
      .sort(
        ([a, one], [b, other]) =>
          other.losses - one.losses ||
          one.wins - other.wins ||
          lastMeeting(b) - lastMeeting(a),
      )
      .slice(0, 5),
  };
}

export function recountBreakAndRunChange(own, before, discipline) {
  const kind =
    recountRecords(own, discipline).perBreak.chances > 0
      ? 'perBreak'
      : 'perRack';
  const counting = side =>
    side?.filter(
      match =>
        match.discipline === discipline &&
        (kind === 'perBreak'
          ? ownBreaksOf(match) !== null
          : match.racks.length > 0),
    );
  return changeOf(
    counting(own),
    counting(before),
    side => {
      const {breakAndRuns, chances} = recountRecords(side, discipline)[kind];
      return [breakAndRuns, chances];
    },
    10,
  );
}

export function recountHome(matches) {
  const inRacks = matches.filter(
    match =>
      POOL.includes(match.discipline) && !match.inPoints && !match.forfeit,
  );
  const snooker = matches.filter(match => match.discipline === 'snooker');
  const letters = lettersOf(matches);
  const rivalled = matches.filter(match => match.opponentId !== null);
  const rivals = groups(rivalled, match => match.opponentId, winsAndLosses);
  return {
    byDiscipline: groups(matches, match => match.discipline, winsAndLosses),
    streak: /(w+|l+)$/.exec(letters)?.[0],
    longestWinStreak: longest(letters, 'w'),
    recentForm: [...letters].reverse().slice(0, 10).join(''),
    totalRacks: sum(
      matches,
      match =>
        POOL.includes(match.discipline) &&
        (match.inPoints
          ? rowsAccountForScore(match) && match.racks.length
          : match.myScore + match.oppScore),
    ),
    breakAndRuns: sum(matches, MEASURES.breakAndRuns),
    racksWon: sum(inRacks, match => match.myScore),
    racksLost: sum(inRacks, match => match.oppScore),
    totalFrames: sum(snooker, match => match.myScore + match.oppScore),
    framesWon: sum(snooker, match => !match.forfeit && match.myScore),
    framesLost: sum(snooker, match => !match.forfeit && match.oppScore),
    deciders: winsAndLosses(matches.filter(wentToTheHill)),
    soloEntries: sum(matches, match => match.isSolo),
    bestRun: runsOf(matches)[0]?.slice(0, 2),
    biggestWin: biggestWin(matches),
    rivals,
    mostPlayed: ranked(
      rivalled,
      ({opponentId: id}) => rivals[id].wins + rivals[id].losses,
    )[0]?.opponentId,
    weeks: groups(
      matches,
      match => moment(match.playedAt).format('GGGG-[W]WW'),
      winsAndLosses,
    ),
  };
}

const framesOf = matches =>
  matches.flatMap(match => (match.discipline === 'snooker' ? match.racks : []));

function framePointsOf(matches) {
  const frames = framesOf(matches).filter(frame => frame.points);
  return {
    frames: frames.length,
    me: sum(frames, frame => frame.points.me),
    opponent: sum(frames, frame => frame.points.opponent),
  };
}

export function recountRival(all, id) {
  const matches = all.filter(match => match.opponentId === id);
  return {
    home: recountHome(matches),
    hasRacks: matches.some(
      match => POOL.includes(match.discipline) && match.racks.length > 0,
    ),
    rackFigures: rackFiguresOf(matches),
    framePoints: framePointsOf(matches),
    theirBestBreak: Math.max(
      0,
      ...framesOf(matches).map(frame => frame.opponentRun),
    ),
    matches: matches.map(match => match.id).reverse(),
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
