// Seeded careers in the backup format. This imports nothing from the app, so
// that tests and benchmarks can hold the app to it.
import {withPlay} from './play';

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
