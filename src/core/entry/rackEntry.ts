import {parseNumber} from 'core/input/text';
import type {DisciplineRules} from 'core/matches/disciplines';
import type {Rack} from 'core/matches/rows';
import {memoByReference} from 'core/memo';
import {outcomeOf, parsePoints, readPlay, type RowEntry} from './rowEntry';

function readRack(row: RowEntry, rules: DisciplineRules): Rack {
  const play = readPlay(row);
  const {winner, finish} = outcomeOf(row);
  const entered = parsePoints(row.rack.points);
  const points =
    winner && finish === 'breakAndRun' && rules.clearancePoints !== null
      ? {me: 0, opponent: 0, ...entered, [winner]: rules.clearancePoints}
      : entered;
  return {
    kind: 'rack',
    ...play,
    ...row.rack,
    finish,
    highRun:
      parseNumber(row.highRun) ?? ((play.breakAndRun && rules.clearance) || 0),
    points: rules.scoreUnit === 'points' ? points : null,
  };
}

/** A break-and-run's run and points are not stored in the entry, so removing it removes them. */
export const rackReader = memoByReference((rules: DisciplineRules) =>
  memoByReference((row: RowEntry) => readRack(row, rules)),
);
