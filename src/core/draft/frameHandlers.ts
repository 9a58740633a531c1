import {tallyFrame} from 'core/entry/frameEntry';
import type {MatchEntry} from 'core/entry/matchEntry';
import {BLANK_ROW, type Shot} from 'core/entry/rowEntry';
import {leaderOf} from 'core/matches/sides';
import {boardOf} from 'core/scoreboard/board';
import {snookerTable} from 'core/scoreboard/snookerTable';
import type {FrameAction, Handlers} from './actions';
import {rowAt} from './rowAccess';
import {ROW_HANDLERS, typeInFrame} from './rowHandlers';

function play(next: MatchEntry, shot: Shot, entry: MatchEntry) {
  rowAt(next, boardOf(entry).index).frame.push(shot);
}

export const FRAME_HANDLERS: Handlers<FrameAction> = {
  visit(next, {side}, entry) {
    const {shooter, run} = snookerTable(entry);
    if (side !== shooter || run > 0) {
      play(next, {visit: side}, entry);
    }
  },
  ball: (next, {amount}, entry) => play(next, {ball: amount}, entry),
  reds: (next, {amount}, entry) => play(next, {reds: amount}, entry),
  foulPoints(next, {side, amount}, entry, memory) {
    if (side === 'me') {
      ROW_HANDLERS.count(
        next,
        {kind: 'count', counter: 'foul', step: 1},
        entry,
        memory,
      );
    }
    play(next, {foul: amount, by: side}, entry);
  },
  wholeBreak(next, {side, amount}, entry) {
    if (amount > 0) {
      play(next, {wholeBreak: amount, by: side}, entry);
    }
  },
  /** A break noted without the frame's points. */
  ownBreak(next, {amount}, entry) {
    const {index} = boardOf(entry);
    const {runs} = tallyFrame(entry.rows[index] ?? BLANK_ROW);
    const text = [...runs, amount].filter(Boolean).join(', ');
    typeInFrame(next, {index, field: 'runs', text}, entry);
  },
  endFrame(next, _action, entry) {
    const {points, hasPoints} = snookerTable(entry);
    if (!hasPoints || !leaderOf(points)) {
      return {code: hasPoints ? 'levelFrame' : 'noPointsYet'};
    }
    play(next, {ends: true}, entry);
  },
};
