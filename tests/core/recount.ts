import moment from 'moment';

// Every figure worked out the plain way, from the whole list each time.

const POOL = ['eight_ball', 'nine_ball', 'ten_ball', 'one_pocket', 'bank_pool'];
const sum = (items, valueOf) =>
  items.reduce((total, item) => total + Number(valueOf(item)), 0);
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
      match.racks.map((rack, index) => [rack.highRun, match.id, index]),
    ),
    ([length]) => length,
  ).filter(([length]) => length > 0);

const MEASURES = {
  highRun: match => Math.max(0, ...match.racks.map(rack => rack.highRun)),
  breakAndRuns: match => sum(match.racks, rack => rack.breakAndRun),
  breakAndRunsInARow: match =>
    longest(
      match.racks.map(rack => (rack.breakAndRun ? 'b' : '-')).join(''),
      'b',
    ),
};

const rateOf = matches => ({
  breakAndRuns: sum(matches, MEASURES.breakAndRuns),
  racks: sum(matches, match => match.racks.length),
});

export const inOrder = matches =>
  [...matches].sort(
    (a, b) =>
      a.playedAt - b.playedAt ||
      a.createdAt - b.createdAt ||
      (a.id < b.id ? -1 : 1),
  );

export function recountHome(matches) {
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
        POOL.includes(match.discipline) && match.myScore + match.oppScore,
    ),
    breakAndRuns: rateOf(matches).breakAndRuns,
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

export function recountRecords(all, discipline) {
  const matches = all.filter(match => match.discipline === discipline);
  const withRacks = matches.filter(match => match.racks.length > 0);
  const racks = matches.flatMap(match => match.racks);
  const best = measure => {
    const [match] = ranked(matches.filter(measure), measure);
    return match && [measure(match), match.id];
  };
  return {
    ...rateOf(matches),
    topRuns: runsOf(matches).slice(0, 5),
    mostInAMatch: best(MEASURES.breakAndRuns),
    mostInARow: best(MEASURES.breakAndRunsInARow),
    recent: rateOf(withRacks.slice(-10)),
    months: groups(
      withRacks,
      match => moment(match.playedAt).format('YYYY-MM'),
      rateOf,
    ),
    racksWithARun: sum(racks, rack => rack.highRun > 0),
    fifties: sum(racks, rack => rack.highRun >= 50),
    safetiesAttempted: sum(racks, rack => rack.safetiesAttempted),
    safetiesSuccessful: sum(racks, rack => rack.safetiesSuccessful),
    fouls: sum(racks, rack => rack.fouls),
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
