import {gameOf, rulesFor} from 'core/entry/format';
import type {MatchEntry} from 'core/entry/matchEntry';
import {newRow, type RowEntry} from 'core/entry/rowEntry';
import {
  gainedInRows,
  hasScore,
  isToldByRows,
  readRows,
  runningScore,
} from 'core/entry/score';
import {bySide, SCORE_OF} from 'core/matches/sides';

/** The row to change, after blank ones if there are too few. */
export function rowAt(next: MatchEntry, index: number): RowEntry {
  while (next.rows.length <= index) {
    next.rows.push(newRow());
  }
  return next.rows[index]!;
}

/** The part of the score that the rows do not explain. */
function scoreBeforeRows(entry: MatchEntry) {
  const score = runningScore(entry);
  const start = bySide(side => score[SCORE_OF[side]]);
  if (rulesFor(entry).scoreUnit === 'points') {
    const gained = gainedInRows(entry, gameOf(entry));
    return bySide(side => start[side] - gained[side]);
  }
  const rows = readRows(entry);
  for (;;) {
    const winner = rows[start.me + start.opponent - 1]?.winner;
    if (!winner || start[winner] === 0) {
      return start;
    }
    start[winner]--;
  }
}

/** Makes the score follow the rows from now on, without changing it. */
export function letRowsTellScore(next: MatchEntry, entry: MatchEntry) {
  next.liftedRows.splice(0);
  if (!isToldByRows(entry) || entry.scoring?.discipline !== entry.discipline) {
    next.scoring = {...gameOf(entry), start: scoreBeforeRows(entry)};
    next.typedScore = null;
    next.namedResults.noRace = next.override = null;
    // Innings that were counted by hand would go out of date.
    next.innings = hasScore(entry) ? '' : entry.innings;
  }
}
