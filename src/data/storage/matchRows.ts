import type {Discipline} from 'core/matches/disciplines';
import type {Match, Rack} from 'core/matches/match';

/** Stored positions: append only. */
const DISCIPLINE_CODES: readonly Discipline[] = [
  'eight_ball',
  'nine_ball',
  'ten_ball',
  'snooker',
  'straight_pool',
  'one_pocket',
  'bank_pool',
];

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
];

const WIN = 1;
const LEAGUE = 2;
const SOLO = 4;
const FORFEIT = 8;

/* eslint-disable no-bitwise */

// A rack is one number. These are its digits' places, which MATCH_LIMITS fit.
const RUN = 2;
const ATTEMPTED = RUN * 10_000;
const SUCCESSFUL = ATTEMPTED * 100;
const FOULS = SUCCESSFUL * 100;

const packRack = (rack: Rack) =>
  Number(rack.breakAndRun) +
  rack.highRun * RUN +
  rack.safetiesAttempted * ATTEMPTED +
  rack.safetiesSuccessful * SUCCESSFUL +
  rack.fouls * FOULS;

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
      fouls: Math.floor(code / FOULS),
    };
    knownRacks.set(code, rack);
  }
  return rack;
}

export const packMatch = (match: Match): MatchRow => [
  match.id,
  DISCIPLINE_CODES.indexOf(match.discipline),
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
    (match.forfeit ? FORFEIT : 0),
  match.notes,
  match.racks.map(packRack),
];

/** Reads by index: destructuring walks an iterator, which is slow on Hermes. */
export function unpackMatch(row: MatchRow): Match {
  const discipline = DISCIPLINE_CODES[row[1]];
  if (discipline === undefined) {
    throw new Error('Not a match row');
  }
  const race = row[7];
  const flags = row[10];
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
    myScore: row[8],
    oppScore: row[9],
    result: flags & WIN ? 'win' : 'loss',
    isLeague: (flags & LEAGUE) !== 0,
    notes: row[11],
    createdAt,
    updatedAt: createdAt + row[4],
    racks: row[12].map(unpackRack),
  };
}
