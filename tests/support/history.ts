// Seeded careers in the backup format. This imports nothing from the app, so
// that tests and benchmarks can hold the app to it.

const DAY = 86_400_000;
export const HISTORY_END = Date.UTC(2027, 0, 5, 21);

/** A small, well-mixed generator (Park–Miller), the same on every engine. */
export function seeded(seed) {
  let state = ((seed * 7919 + 104729) % 2147483646) + 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = limit => Math.floor(next() * limit);
  return {
    next,
    below,
    chance: share => next() < share,
    pick: items => items[below(items.length)],
    uuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        below(16).toString(16),
      ),
  };
}

const GIVEN = 'Sam Ana Kit Łukasz Zoë Omar Mei Ray Ivo Bea Noor Teo'.split(' ');
const VENUES = ['Corner Club', 'The Rack Room', 'Café Carom', 'Union Hall', ''];
const NOTES = ['Slow cloth', 'Broke well, "hill-hill"', '+2 start\nTired 🎱'];
// Discipline, races, longest run; repeated rows are played more often.
const GAMES = [
  ['nine_ball', [5, 7], 9],
  ['nine_ball', [5, 7, 9], 9],
  ['nine_ball', [7], 9],
  ['eight_ball', [3, 5], 8],
  ['eight_ball', [5], 8],
  ['ten_ball', [7], 10],
  ['snooker', [2, 3, 4], 120],
  ['straight_pool', [50, 100], 45],
  ['one_pocket', [3], 8],
  ['bank_pool', [3], 5],
];

const iso = instant => new Date(instant).toISOString();

function makeRack(random, longestRun, canClear) {
  const breakAndRun = canClear && random.chance(0.08);
  const attempted = breakAndRun ? 0 : random.below(3);
  return {
    breakAndRun,
    highRun: breakAndRun
      ? longestRun
      : Math.floor(random.next() * random.next() * (longestRun + 1)),
    safetiesAttempted: attempted,
    safetiesSuccessful: random.below(attempted + 1),
    fouls: !breakAndRun && random.chance(0.25) ? 1 + random.below(2) : 0,
    winner: null,
  };
}

export function makeMatch(random, playedAt, opponents, winShare = 0.58) {
  const [discipline, races, longestRun] = random.pick(GAMES);
  const format = random.pick([
    ...Array(26).fill('race'),
    ...['handicap', 'handicap', 'open', 'forfeit'],
  ]);
  const myTarget = random.pick(races);
  const oppTarget = format === 'handicap' ? myTarget + 2 : myTarget;
  const hasWon = random.chance(winShare);
  const isPlayed = format !== 'forfeit';
  const myScore = !isPlayed ? 0 : hasWon ? myTarget : random.below(myTarget);
  const oppScore = !isPlayed ? 0 : hasWon ? random.below(oppTarget) : oppTarget;
  const isOverridden = format === 'open' && random.chance(0.3);
  const isSolo = random.chance(0.03);
  // A few rivals are met far more often than the rest.
  const rival = opponents[Math.floor(random.next() ** 3 * opponents.length)];
  const rackCount = discipline === 'straight_pool' ? 3 : myScore + oppScore;
  const createdAt = playedAt + random.below(600_000);
  return {
    id: random.uuid(),
    discipline,
    playedAt: iso(playedAt),
    opponentId: isSolo || !rival || random.chance(0.01) ? null : rival.id,
    isSolo,
    venue: random.pick(VENUES),
    raceTo: format === 'race' ? myTarget : null,
    handicap: format === 'handicap' ? {myTarget, oppTarget} : null,
    forfeit: !isPlayed,
    inPoints: false,
    breaks: null,
    innings: null,
    myScore,
    oppScore,
    result: hasWon !== isOverridden ? 'win' : 'loss',
    isLeague: random.chance(0.4),
    notes: random.chance(0.1) ? random.pick(NOTES) : '',
    createdAt: iso(createdAt),
    updatedAt: iso(createdAt + (random.chance(0.1) ? random.below(DAY) : 0)),
    racks: Array.from({length: random.chance(0.95) ? rackCount : 0}, () =>
      makeRack(random, longestRun, longestRun >= 8 && longestRun <= 10),
    ),
  };
}

/** With breaks, and some or all winners. */
function withWinners(random, match) {
  const sides = [
    ...Array(match.myScore).fill('me'),
    ...Array(match.oppScore).fill('opponent'),
  ];
  const isInnings = match.discipline === 'straight_pool';
  const last = match.result === 'win' ? sides.shift() : sides.pop();
  const winners = sides
    .map(side => [random.next(), side])
    .sort(([a], [b]) => a - b)
    .map(([, side]) => side);
  winners.push(last);
  const known = random.pick([0, 0.7, 1, 1]);
  return {
    ...match,
    inPoints: match.discipline.endsWith('_ball') && random.chance(0.1),
    innings: isInnings && random.chance(0.7) ? 3 + random.below(30) : null,
    breaks: random.chance(0.8)
      ? {
          order: random.pick(['alternate', 'winner', 'loser']),
          first: random.pick(['me', 'opponent']),
        }
      : null,
    racks: match.racks.map((rack, index) => ({
      ...rack,
      breakAndRun: rack.breakAndRun && winners[index] === 'me',
      winner: !isInnings && random.chance(known) ? winners[index] : null,
    })),
  };
}

/** `total` in `count` parts, each as even as can be. */
const shareOf = (total, count, index) => Math.floor((total + index) / count);

/** Finishes take no notice of who broke, so some racks hold the impossible. */
function withRackPlay(random, match) {
  const {discipline, racks, myScore, oppScore} = match;
  const hasOpenBreak = discipline.endsWith('_ball');
  const notesBreaks = hasOpenBreak && random.chance(0.5);
  const hasPoints = match.inPoints && random.chance(0.7);
  const level = () => 2 + random.below(6);
  function playRack(rack, index) {
    const winner = rack.breakAndRun ? 'me' : rack.winner;
    const finishes = [
      winner === 'opponent' ? 'breakAndRun' : null,
      ...(hasOpenBreak ? ['tableRun', 'goldenBreak'] : []),
    ];
    const other = winner && random.chance(0.25) ? random.pick(finishes) : null;
    const finish = rack.breakAndRun ? 'breakAndRun' : other;
    const shots =
      finish && finish !== 'tableRun' ? ['made'] : ['made', 'dry', 'foul'];
    return {
      ...rack,
      winner,
      finish,
      breakShot:
        notesBreaks || finish === 'goldenBreak' ? random.pick(shots) : null,
      points: hasPoints
        ? {
            me: shareOf(myScore, racks.length, index),
            opponent: shareOf(oppScore, racks.length, racks.length - 1 - index),
          }
        : null,
    };
  }
  return {
    ...match,
    skillLevels:
      match.handicap && ['eight_ball', 'nine_ball'].includes(discipline)
        ? {me: level(), opponent: level()}
        : null,
    racks: racks.map(playRack),
  };
}

function withFramePlay(random, match) {
  const hasPoints = random.chance(0.7);
  const headStart = random.chance(0.3)
    ? {side: random.pick(['me', 'opponent']), points: random.pick([7, 14, 21])}
    : null;
  function playFrame(frame) {
    const {highRun, winner} = frame;
    const runs = [random.below(Math.min(highRun, 25)), highRun].filter(Boolean);
    if (!hasPoints || !winner) {
      return {...frame, points: null, runs, opponentRun: 0};
    }
    const opponentRun = random.below(50);
    const points = {
      me: runs.reduce((sum, run) => sum + run, 0),
      opponent: opponentRun,
    };
    if (headStart) {
      points[headStart.side] += headStart.points;
    }
    points[winner] = Math.max(points.me, points.opponent) + 1 + random.below(9);
    return {...frame, points, runs, opponentRun};
  }
  return {...match, headStart, racks: match.racks.map(playFrame)};
}

/** Half are scored at the table, where both sides' turns add up to the score. */
function withInningPlay(random, match) {
  if (match.forfeit || random.chance(0.5)) {
    return {
      ...match,
      racks: match.racks.map(row => ({...row, opponentTurns: [], end: null})),
    };
  }
  const innings = 4 + random.below(20);
  const theirRun = index => shareOf(match.oppScore, innings, index);
  const racks = Array.from({length: innings}, (_, index) => {
    // A foul costs a point. None follows another, so there is no third.
    const ends = index % 2 ? ['miss', 'safety'] : ['miss', 'safety', 'foul'];
    const end = index < innings - 1 ? random.pick(ends) : null;
    return {
      breakAndRun: false,
      highRun: shareOf(match.myScore, innings, index) + Number(end === 'foul'),
      safetiesAttempted: Number(end === 'safety'),
      safetiesSuccessful: Number(end === 'safety' && theirRun(index + 1) === 0),
      fouls: Number(end === 'foul'),
      winner: null,
      opponentTurns: [{run: theirRun(index), end: 'miss'}],
      end,
    };
  });
  return {...match, innings, racks};
}

const ROW_PLAY = {snooker: withFramePlay, straight_pool: withInningPlay};

/** The same match as scored live or in points, with all that a file of that version can say of it. */
export function withPlay(random, match, version = 2) {
  const played = withWinners(random, match);
  return version < 3
    ? played
    : (ROW_PLAY[match.discipline] ?? withRackPlay)(random, {
        ...played,
        skillLevels: null,
        headStart: null,
        totals: null,
      });
}

/** In version 2 its matches are as typed in afterwards; in version 3, as played. */
export function makeHistory({
  seed = 1,
  version = 2,
  matches = 0,
  rivals = Math.min(1000, Math.ceil(matches / 25) + 3),
  drills = 0,
  sessions = 0,
  events = 0,
  // About 300 matches a year, as a keen club player; no career passes 30 years.
  days = Math.min(30 * 365, Math.ceil(matches * 1.2) + 30),
} = {}) {
  const random = seeded(seed);
  const start = HISTORY_END - days * DAY;
  const someTime = () => start + random.below(days * 24 * 60) * 60_000;

  const opponents = Array.from({length: rivals}, (_, index) => {
    const round = Math.floor(index / GIVEN.length);
    const initial = String.fromCharCode(65 + ((index * 7 + 19) % 26));
    return {
      id: random.uuid(),
      name: `${GIVEN[index % GIVEN.length]} ${initial}.${round ? ` ${round}` : ''}`,
      notes: random.chance(0.3) ? 'Strong break, avoids long pots.' : '',
      createdAt: iso(start),
      updatedAt: iso(start + random.below(DAY)),
    };
  });
  const played = Array.from({length: matches}, someTime)
    .sort((first, second) => first - second)
    .map((time, index) =>
      makeMatch(random, time, opponents, 0.45 + (0.25 * index) / matches),
    )
    .map(match => (version < 3 ? match : withPlay(random, match, version)));
  const routine = Array.from({length: drills}, (_, index) => ({
    id: random.uuid(),
    name: `${['Line-up', 'Long pots', 'Stop shots'][index % 3]} ${index + 1}`,
    description:
      index % 2 ? '' : 'Ball in hand to start; stop at the first miss.',
    unit: ['balls', 'percent', 'points'][index % 3],
    maxScore: index % 3 === 0 ? 15 : null,
    sortOrder: index,
    archived: index % 5 === 4,
  }));

  return {
    format: 'billiards-stats-backup',
    version,
    exportedAt: iso(HISTORY_END),
    opponents,
    matches: played,
    drills: routine,
    drillSessions: Array.from({length: sessions}, () => {
      const drill = random.pick(routine);
      return {
        id: random.uuid(),
        drillId: drill.id,
        score: drill.maxScore ? random.below(16) : random.below(200) / 2,
        performedAt: iso(someTime()),
      };
    }),
    leagueEvents: Array.from({length: events}, (_, index) => ({
      id: random.uuid(),
      startsAt: iso(HISTORY_END + (index * 7 - events * 3) * DAY),
      title: opponents.length ? random.pick(opponents).name : 'League night',
      venue: random.pick(VENUES),
      discipline: random.chance(0.8) ? random.pick(GAMES)[0] : null,
      reminderMinutes: random.pick([0, 30, 60, 120, 1440]),
      loggedMatchId: index === 0 && played.length ? played[0].id : null,
    })),
  };
}
