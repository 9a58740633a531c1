import pickBy from 'lodash/pickBy';
import {RULES, type Discipline} from 'core/matches/disciplines';
import type {BreakOrder, Match} from 'core/matches/match';
import {byCode, SIDE_CODES, SIDES} from './codes';
import {packRow, ROW_READERS, type PackedRow} from './packedRows';

// Released codes and places never change. Each table must name every value.
const DISCIPLINE_CODES: Record<Discipline, number> = {
  eight_ball: 0,
  nine_ball: 1,
  ten_ball: 2,
  snooker: 3,
  straight_pool: 4,
  one_pocket: 5,
  bank_pool: 6,
};
const ORDER_CODES: Record<BreakOrder, number> = {
  alternate: 1,
  winner: 2,
  loser: 3,
};

const DISCIPLINES = byCode(DISCIPLINE_CODES);
const ORDERS = byCode(ORDER_CODES);

/** Few matches have these, so they are stored by name. */
type RareFields = Pick<Match, 'skillLevels' | 'headStart' | 'totals'>;

type MatchRow = [
  id: string,
  discipline: number,
  playedAt: number,
  createdAfterPlayed: number,
  updatedAfterCreated: number,
  opponentId: string | null,
  venue: string,
  race: number | null | [myTarget: number, oppTarget: number],
  myScore: number,
  oppScore: number,
  flags: number,
  notes: string,
  racks: PackedRow[],
  innings?: number | null,
  rare?: Partial<RareFields>,
];

const WIN = 1;
const LEAGUE = 2;
const SOLO = 4;
const FORFEIT = 8;
const IN_POINTS = 16;
// Two bits each.
const ORDER_SHIFT = 5;
const FIRST_SHIFT = 7;

/* eslint-disable no-bitwise */

function tailOf({innings, skillLevels, headStart, totals}: Match) {
  if (skillLevels || headStart || totals) {
    return [innings, pickBy({skillLevels, headStart, totals})] as const;
  }
  return innings === null ? ([] as const) : ([innings] as const);
}

export const packMatch = (match: Match): MatchRow => [
  match.id,
  DISCIPLINE_CODES[match.discipline],
  match.playedAt,
  match.createdAt - match.playedAt,
  match.updatedAt - match.createdAt,
  match.opponentId,
  match.venue,
  match.handicap
    ? [match.handicap.myTarget, match.handicap.oppTarget]
    : match.raceTo,
  match.myScore,
  match.oppScore,
  (match.result === 'win' ? WIN : 0) |
    (match.isLeague ? LEAGUE : 0) |
    (match.isSolo ? SOLO : 0) |
    (match.forfeit ? FORFEIT : 0) |
    (match.inPoints ? IN_POINTS : 0) |
    (match.breaks
      ? (ORDER_CODES[match.breaks.order] << ORDER_SHIFT) |
        (SIDE_CODES[match.breaks.first] << FIRST_SHIFT)
      : 0),
  match.notes,
  match.racks.map(packRow),
  ...tailOf(match),
];

/** Reads by index: destructuring walks an iterator, which is slow on Hermes. */
export function unpackMatch(row: MatchRow): Match {
  const discipline = DISCIPLINES[row[1]];
  if (discipline === undefined) {
    throw new Error('Not a match row');
  }
  const race = row[7];
  const rare = row[14];
  const flags = row[10];
  const order = ORDERS[(flags >> ORDER_SHIFT) & 3];
  const first = SIDES[(flags >> FIRST_SHIFT) & 3];
  const createdAt = row[2] + row[3];
  const isHandicap = typeof race === 'object' && race !== null;
  return {
    id: row[0],
    discipline,
    playedAt: row[2],
    opponentId: row[5],
    isSolo: (flags & SOLO) !== 0,
    venue: row[6],
    raceTo: isHandicap ? null : race,
    handicap: isHandicap ? {myTarget: race[0], oppTarget: race[1]} : null,
    skillLevels: rare?.skillLevels ?? null,
    headStart: rare?.headStart ?? null,
    forfeit: (flags & FORFEIT) !== 0,
    inPoints: (flags & IN_POINTS) !== 0,
    myScore: row[8],
    oppScore: row[9],
    result: flags & WIN ? 'win' : 'loss',
    breaks: order && first ? {order, first} : null,
    innings: row[13] ?? null,
    isLeague: (flags & LEAGUE) !== 0,
    notes: row[11],
    createdAt,
    updatedAt: createdAt + row[4],
    racks: row[12].map(ROW_READERS[RULES[discipline].rowUnit]),
    totals: rare?.totals ?? null,
  };
}
