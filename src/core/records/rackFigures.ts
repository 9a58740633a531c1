import type {BreakShot, Finish} from 'core/matches/rows';
import {bySide, type BySide} from 'core/matches/sides';
import type {Timeline} from 'core/matches/timeline';

/** How racks began and ended, for each player. */
export interface RackFigures {
  /** By who won. */
  finishes: BySide<Record<Finish, number>>;
  /** By who broke, where both the breaker and the shot are known. */
  breakShots: BySide<Record<BreakShot, number>>;
}

export const noRackFigures = (): RackFigures => ({
  finishes: bySide(() => ({breakAndRun: 0, tableRun: 0, goldenBreak: 0})),
  breakShots: bySide(() => ({made: 0, dry: 0, foul: 0})),
});

export function countRackFigures(figures: RackFigures, {steps}: Timeline) {
  steps.forEach(({row, breaker, winner}) => {
    if (row.kind !== 'rack') {
      return;
    }
    if (row.finish && winner) {
      figures.finishes[winner][row.finish]++;
    }
    if (row.breakShot && breaker) {
      figures.breakShots[breaker][row.breakShot]++;
    }
  });
  return figures;
}

/** Until some other finish is noted beside the player's own break-and-runs, none noted does not mean none played. */
export const notesFinishes = ({me, opponent}: RackFigures['finishes']) =>
  me.tableRun + me.goldenBreak > 0 || Object.values(opponent).some(Boolean);
