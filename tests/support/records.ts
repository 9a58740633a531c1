// Single records in the backup format, with plain defaults.

export const at = (...local) =>
  new Date(local[0], local[1] - 1, ...local.slice(2)).toISOString();

export const rival = (name, fields = {}) => ({
  id: name,
  name,
  notes: '',
  createdAt: at(2020, 1, 1),
  updatedAt: at(2020, 1, 1),
  ...fields,
});

export const rack = (fields = {}) => ({
  breakAndRun: false,
  highRun: 0,
  safetiesAttempted: 0,
  safetiesSuccessful: 0,
  fouls: 0,
  winner: null,
  ...fields,
});

/** A stored row that holds these fields, whatever else its kind has. */
export const rowLike = (fields = {}) => expect.objectContaining(rack(fields));

let matchesMade = 0;

/** A 9-ball race to 5 against Sam T., won 5–3 or lost 3–5. */
export const match = (result, playedAt, fields = {}) => ({
  id: `m${++matchesMade}`,
  discipline: 'nine_ball',
  playedAt,
  opponentId: 'Sam T.',
  isSolo: false,
  venue: '',
  raceTo: 5,
  handicap: null,
  forfeit: false,
  myScore: result === 'win' ? 5 : 3,
  oppScore: result === 'win' ? 3 : 5,
  result,
  isLeague: false,
  notes: '',
  createdAt: playedAt,
  updatedAt: playedAt,
  racks: [],
  ...fields,
});

export const drill = (name, fields = {}) => ({
  id: name,
  name,
  description: '',
  unit: 'balls',
  maxScore: null,
  sortOrder: 0,
  archived: false,
  ...fields,
});

export const event = (title, startsAt, fields = {}) => ({
  id: title,
  title,
  startsAt,
  venue: '',
  discipline: null,
  reminderMinutes: 60,
  loggedMatchId: null,
  ...fields,
});

export const backup = (lists = {}) => ({
  format: 'billiards-stats-backup',
  version: 2,
  exportedAt: at(2027, 1, 1),
  opponents: [rival('Sam T.')],
  matches: [],
  drills: [],
  drillSessions: [],
  leagueEvents: [],
  ...lists,
});

/** A backup of one match of 237 racks. */
export const marathon = rackAt =>
  backup({
    matches: [
      match('win', at(2026, 12, 1), {
        raceTo: 120,
        myScore: 120,
        oppScore: 117,
        racks: Array.from({length: 237}, (_, index) => rackAt(index)),
      }),
    ],
  });

/** An older file's matches, with the winner that each break-and-run implies. */
export const withImpliedWinners = matches =>
  matches.map(own => ({
    ...own,
    racks: own.racks.map(row =>
      row.breakAndRun ? {...row, winner: 'me'} : row,
    ),
  }));
