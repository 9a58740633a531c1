import type {Discipline} from 'core/matches/disciplines';
import {
  MATCH_LIMITS,
  type BreakOrder,
  type Match,
  type Rack,
  type Side,
} from 'core/matches/match';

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
const SIDE_CODES: Record<Side, number> = {me: 1, opponent: 2};
const ORDER_CODES: Record<BreakOrder, number> = {
  alternate: 1,
  winner: 2,
  loser: 3,
};

function byCode<Name extends string>(codes: Record<Name, number>) {
  const names: (Name | undefined)[] = [];
  (Object.keys(codes) as Name[]).forEach(name => (names[codes[name]] = name));
  return names;
}

const DISCIPLINES = byCode(DISCIPLINE_CODES);
const SIDES = byCode(SIDE_CODES);
const ORDERS = byCode(ORDER_CODES);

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
  racks: number[],
  innings?: number,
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

// A higher limit needs wider digits, and so a new version.
const HIGHEST: {score: 9999; rackCount: 99} = MATCH_LIMITS;

// A rack is one number. These are its digits' places.
const RUN = 2;
const ATTEMPTED = RUN * (HIGHEST.score + 1);
const SUCCESSFUL = ATTEMPTED * (HIGHEST.rackCount + 1);
const FOULS = SUCCESSFUL * (HIGHEST.rackCount + 1);
const WINNER = FOULS * (HIGHEST.rackCount + 1);

const packRack = (rack: Rack) =>
  Number(rack.breakAndRun) +
  rack.highRun * RUN +
  rack.safetiesAttempted * ATTEMPTED +
  rack.safetiesSuccessful * SUCCESSFUL +
  rack.fouls * FOULS +
  (rack.winner ? SIDE_CODES[rack.winner] * WINNER : 0);

// A career repeats a few hundred racks, so equal ones share one object.
const knownRacks = new Map<number, Rack>();

function unpackRack(code: number): Rack {
  let rack = knownRacks.get(code);
  if (rack === undefined) {
    rack = {
      breakAndRun: code % RUN === 1,
      highRun: Math.floor((code % ATTEMPTED) / RUN),
      safetiesAttempted: Math.floor((code % SUCCESSFUL) / ATTEMPTED),
      safetiesSuccessful: Math.floor((code % FOULS) / SUCCESSFUL),
      fouls: Math.floor((code % WINNER) / FOULS),
      winner: SIDES[Math.floor(code / WINNER)] ?? null,
    };
    knownRacks.set(code, rack);
  }
  return rack;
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
  match.racks.map(packRack),
  ...(match.innings === null ? ([] as const) : ([match.innings] as const)),
];

/** Reads by index: destructuring walks an iterator, which is slow on Hermes. */
export function unpackMatch(row: MatchRow): Match {
  const discipline = DISCIPLINES[row[1]];
  if (discipline === undefined) {
    throw new Error('Not a match row');
  }
  const race = row[7];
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
    racks: row[12].map(unpackRack),
  };
}
