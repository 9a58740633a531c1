import {dequal} from 'dequal';
import {produce, produceWithPatches} from 'immer';
import dropRightWhile from 'lodash/dropRightWhile';
import type {Draft, UndoStep} from 'core/draft';
import {MOST_UNDO_STEPS} from 'core/draft/reducer';
import {letRowsTellScore} from 'core/draft/rowAccess';
import {rulesFor} from 'core/entry/format';
import type {MatchEntry} from 'core/entry/matchEntry';
import {BLANK_ROW, isBlankRow, outcomeOf} from 'core/entry/rowEntry';
import {NO_POINTS, runningScore} from 'core/entry/score';
import {boardOf} from 'core/scoreboard/board';

/** Steps that take back the last racks with a winner, oldest first. */
function stepsBack(told: MatchEntry) {
  const {me, opponent} = told.scoring?.start ?? NO_POINTS;
  const untold = rulesFor(told).scoreUnit === 'points' ? 0 : me + opponent;
  const finished = boardOf(told).index;
  const first = Math.max(untold, finished - MOST_UNDO_STEPS);
  const steps: UndoStep[] = [];
  let entry = told;
  for (let index = finished - 1; index >= first; index--) {
    const {winner: side, finish} = outcomeOf(entry.rows[index] ?? BLANK_ROW);
    if (!side) {
      break;
    }
    const [earlier, patches] = produceWithPatches(entry, ({rows}) => {
      rows[index]!.claims = [];
      rows.splice(dropRightWhile(rows, isBlankRow).length);
    });
    // A break-and-run takes its points with it, which may never have been entered.
    if (Object.values(runningScore(earlier)).some(score => score < 0)) {
      break;
    }
    const action = {kind: 'giveRow', side, ...(finish && {finish})} as const;
    steps.unshift({action, patches, isOnBoard: true});
    entry = earlier;
  }
  return steps;
}

/** Lets Undo take back the racks of a live draft that has no steps of its own. */
export function withRackUndo(draft: Draft): Draft {
  const entry = produce(draft.entry, next =>
    letRowsTellScore(next, draft.entry),
  );
  const undo = stepsBack(entry);
  return undo.length > 0 &&
    dequal(runningScore(entry), runningScore(draft.entry))
    ? {...draft, entry, undo}
    : draft;
}
