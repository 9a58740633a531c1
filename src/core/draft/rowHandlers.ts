import {rulesFor} from 'core/entry/format';
import type {MatchEntry} from 'core/entry/matchEntry';
import {
  BLANK_ROW,
  countersOf,
  countIn,
  countText,
  parsePoints,
  pointsText,
  readPlay,
  type Counter,
  type FrameField,
  type RowEntry,
} from 'core/entry/rowEntry';
import {fieldTexts, racksInScore, shownRows} from 'core/entry/rows';
import {NO_POINTS, readRows} from 'core/entry/score';
import {MATCH_LIMITS} from 'core/matches/match';
import type {Finish} from 'core/matches/rows';
import type {Side} from 'core/matches/sides';
import {pointsOf} from 'core/matches/timeline';
import {boardOf} from 'core/scoreboard/board';
import {snookerTable} from 'core/scoreboard/snookerTable';
import type {Handlers, RowAction} from './actions';
import {rowAt} from './rowAccess';

const COUNTED_IN = {
  safetyMade: ['safetiesAttempted', 'safetiesSuccessful'],
  safetyMissed: ['safetiesAttempted'],
  foul: ['fouls'],
} as const satisfies Record<Counter, unknown>;

function claimWin(row: RowEntry, by: Side | null) {
  const finishes = row.claims.filter(claim => claim.finish);
  row.claims = by ? [...finishes, {by, finish: null}] : finishes;
}

function claimFinish(row: RowEntry, by: Side, finish: Finish | null) {
  const others = row.claims.filter(claim => claim.by !== by || !claim.finish);
  row.claims = finish ? [...others, {by, finish}] : others;
}

/** Typing is logged among a frame's shots. Only the last text between two shots is kept, and only if it changes the field. */
export function typeInFrame(
  next: MatchEntry,
  {index, field, text}: {index: number; field: FrameField; text: string},
  entry: MatchEntry,
) {
  const row = entry.rows[index] ?? BLANK_ROW;
  const frame = row.frame.filter(
    (shot, place) =>
      !('field' in shot && shot.field === field) ||
      !row.frame.slice(place).every(later => 'field' in later),
  );
  const untyped = {...row, frame};
  const isNew =
    fieldTexts(untyped, readRows(entry, [untyped])[0]!)[field] !== text;
  rowAt(next, index).frame = isNew ? [...frame, {field, text}] : frame;
}

/** Once the match is won, points still go to its last rack. */
function pointsRow(entry: MatchEntry) {
  const {index, rowCount} = boardOf(entry);
  return Math.max(0, Math.min(index, rowCount - 1));
}

function isInOwnBreak(entry: MatchEntry) {
  const {shooter, run} = snookerTable(entry);
  return shooter === 'me' && run > 0;
}

export const ROW_HANDLERS: Handlers<RowAction> = {
  typeInRow(next, {index, field, text}, entry) {
    if (field === 'points' && rulesFor(entry).rowUnit === 'rack') {
      rowAt(next, index).rack.points = text;
    } else if (
      field === 'points' ||
      field === 'runs' ||
      field === 'opponentRun'
    ) {
      typeInFrame(next, {index, field, text}, entry);
    } else {
      rowAt(next, index)[field] = text;
    }
  },
  count(next, {index, counter, step}, entry) {
    const row = rowAt(next, index ?? boardOf(entry).index);
    // A safety played at the table ends the player's break.
    if (index === undefined && isInOwnBreak(entry)) {
      row.frame.push({visit: 'me'});
    }
    if (step > 0 || countersOf(readPlay(row))[counter] > 0) {
      for (const field of COUNTED_IN[counter]) {
        row[field] = countText((countIn(row[field]) || 0) + step);
      }
    }
  },
  run(next, {index, amount}, entry) {
    rowAt(next, index ?? boardOf(entry).index).highRun = countText(amount);
  },
  addPoints(next, {index, side, amount}, entry) {
    index ??= pointsRow(entry);
    const {rack} = rowAt(next, index);
    const entered = parsePoints(rack.points) ?? NO_POINTS;
    const row = shownRows(entry).read[index];
    const counted = (row && pointsOf(row)) ?? NO_POINTS;
    // Points that went past the target are not shown, so none can be taken from them.
    const before = {...entered, [side]: Math.min(entered[side], counted[side])};
    const points = {...before, [side]: before[side] + amount};
    if (points[side] < 0) {
      return {code: 'fewerPointsInRack', index, values: {points: before[side]}};
    }
    rack.points = points.me || points.opponent ? pointsText(points) : '';
  },
  breakShot(next, {index, shot}, entry) {
    rowAt(next, index ?? boardOf(entry).index).rack.breakShot = shot;
  },
  winner: (next, {index, side}) => claimWin(rowAt(next, index), side),
  finish: (next, {index, side, finish}) =>
    claimFinish(rowAt(next, index), side, finish),
  giveRow(next, {side, finish = null, usualShot = null}, entry) {
    const row = rowAt(next, boardOf(entry).index);
    claimWin(row, side);
    claimFinish(row, side, finish);
    row.rack.breakShot ??= usualShot;
  },
  addRow(next, _action, entry) {
    const count = shownRows(entry).entered.length;
    if (count >= MATCH_LIMITS.racks) {
      return {code: 'rowLimit', values: {max: MATCH_LIMITS.racks}};
    }
    next.leastRows = count + 1;
    next.unloggedRacks = Math.max(0, entry.unloggedRacks - 1);
  },
  removeRow(next, {index}, entry) {
    const count = shownRows(entry).entered.length - 1;
    const {me, opponent} = next.scoring?.start ?? NO_POINTS;
    const isBeforeScoring =
      !next.typedScore && index < Math.min(me + opponent, racksInScore(entry));
    // The rows that tell the score must keep their places after those that do not.
    next.rows.splice(index, 1, ...(isBeforeScoring ? [BLANK_ROW] : []));
    next.leastRows = Math.min(entry.leastRows, count);
    if (next.typedScore) {
      next.unloggedRacks = Math.max(0, racksInScore(entry) - count);
    }
  },
  fitRows(next) {
    next.unloggedRacks = 0;
    next.leastRows = Math.min(next.leastRows, 1);
  },
  nothingToRecord(next, {isOn}) {
    next.leastRows = Number(isOn);
  },
};
