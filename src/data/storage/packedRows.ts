import {dequal} from 'dequal';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import {MATCH_LIMITS} from 'core/matches/match';
import {
  BLANK_ROWS,
  toRow,
  type BreakShot,
  type Finish,
  type Row,
  type RowKind,
  type WrittenRow,
} from 'core/matches/rows';
import {memoByReference} from 'core/memo';
import {byCode, SIDE_CODES, SIDES} from './codes';

/** One number and, by name, any fields that it has no digits for. */
export type PackedRow = number | [number, Partial<WrittenRow>];

// Released codes and places never change. Each table must name every value.
const FINISH_CODES: Record<Finish, number> = {
  breakAndRun: 1,
  tableRun: 2,
  goldenBreak: 3,
};
const SHOT_CODES: Record<BreakShot, number> = {made: 1, dry: 2, foul: 3};
const FINISHES = byCode(FINISH_CODES);
const SHOTS = byCode(SHOT_CODES);

// A higher limit needs wider digits, and so a new version.
const HIGHEST: {score: 9999; rackCount: 99} = MATCH_LIMITS;

// The digits' places.
const RUN = 2;
const ATTEMPTED = RUN * (HIGHEST.score + 1);
const SUCCESSFUL = ATTEMPTED * (HIGHEST.rackCount + 1);
const FOULS = SUCCESSFUL * (HIGHEST.rackCount + 1);
const WINNER = FOULS * (HIGHEST.rackCount + 1);
const FINISH = WINNER * 3;
const SHOT = FINISH * 4;

const codeOf = (row: Row) =>
  Number(row.breakAndRun) +
  row.highRun * RUN +
  row.safetiesAttempted * ATTEMPTED +
  row.safetiesSuccessful * SUCCESSFUL +
  row.fouls * FOULS +
  (row.winner ? SIDE_CODES[row.winner] * WINNER : 0) +
  (row.kind === 'rack' && row.finish ? FINISH_CODES[row.finish] * FINISH : 0) +
  (row.kind === 'rack' && row.breakShot ? SHOT_CODES[row.breakShot] * SHOT : 0);

const fieldsIn = (code: number): Partial<WrittenRow> => ({
  breakAndRun: code % RUN === 1,
  highRun: Math.floor((code % ATTEMPTED) / RUN),
  safetiesAttempted: Math.floor((code % SUCCESSFUL) / ATTEMPTED),
  safetiesSuccessful: Math.floor((code % FOULS) / SUCCESSFUL),
  fouls: Math.floor((code % WINNER) / FOULS),
  winner: SIDES[Math.floor((code % FINISH) / WINNER)],
  finish: FINISHES[Math.floor((code % SHOT) / FINISH)],
  breakShot: SHOTS[Math.floor(code / SHOT)],
});

function createReader(kind: RowKind) {
  // A career repeats a few hundred rows, so equal ones share one object.
  const known = new Map<number, Row>();
  return (packed: PackedRow): Row => {
    if (typeof packed !== 'number') {
      return toRow(kind, Object.assign(fieldsIn(packed[0]), packed[1]));
    }
    let row = known.get(packed);
    if (row === undefined) {
      row = toRow(kind, fieldsIn(packed));
      known.set(packed, row);
    }
    return row;
  };
}

export const ROW_READERS = mapValues(BLANK_ROWS, ({kind}) =>
  createReader(kind),
);

export const packRow = memoByReference((row: Row): PackedRow => {
  const code = codeOf(row);
  const coded = ROW_READERS[row.kind](code);
  const named = pickBy(
    row,
    (value, name) => !dequal(value, coded[name as keyof Row]),
  );
  return Object.keys(named).length === 0 ? code : [code, named];
});
