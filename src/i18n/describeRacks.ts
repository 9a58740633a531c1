import type {Refusal} from 'core/draft/actions';
import {pointsText} from 'core/entry/rowEntry';
import type {Concern} from 'core/entry/saveConcerns';
import {RULES, type DisciplineRules} from 'core/matches/disciplines';
import {sumRacks, type RackTotals} from 'core/matches/rackTotals';
import type {Inning, Play, Row, Turn} from 'core/matches/rows';
import type {Side} from 'core/matches/sides';
import type {Step} from 'core/matches/timeline';
import {percentOf, type Rate} from 'core/records/breakAndRunRate';
import type {Overview} from 'core/stats/overview';
import {t} from '.';
import {disciplineName, joinParts, percentText} from './describeMatch';

export const rowWord = ({rowUnit}: DisciplineRules) =>
  t(`racks.${rowUnit}Word`);

export const rowsWord = ({rowUnit}: DisciplineRules) =>
  t(`racks.${rowUnit}Section`).toLowerCase();

/** "rack 2", for the middle of a sentence. */
export const rowPlace = (rules: DisciplineRules, index: number) =>
  `${rowWord(rules)} ${index + 1}`;

/** "Rack 2", for its start. */
export const rowName = ({rowUnit}: DisciplineRules, index: number) =>
  `${t(`racks.${rowUnit}`)} ${index + 1}`;

export const rowCount = (count: number, {rowUnit}: DisciplineRules) =>
  t(`racks.${rowUnit}Count`, {count});

export const amountInRows = (
  amount: number,
  rows: number,
  rules: DisciplineRules,
) => t('racks.countInRows', {amount, rows: rowCount(rows, rules)});

export const describeWarning = (
  {code, index = 0, values}: Refusal | Concern,
  rules: DisciplineRules,
) =>
  t(`warnings.${code}`, {
    ...values,
    row: rowWord(rules),
    place: rowPlace(rules, index),
    Place: rowName(rules, index),
    run: t(`racks.${rules.runWord}Column`).toLowerCase(),
  });

export const rateText = (rate: Rate) => percentText(percentOf(rate));

/** "10 in 84 breaks" */
export const perBreakText = ({breakAndRuns, chances}: Rate) =>
  t('racks.countInRows', {
    amount: breakAndRuns,
    rows: t('racks.breakCount', {count: chances}),
  });

export const controlText = (
  play: Pick<Play, 'safetiesAttempted' | 'safetiesSuccessful' | 'fouls'>,
) =>
  joinParts(
    play.safetiesAttempted > 0 &&
      t('racks.safetiesSummary', {
        made: play.safetiesSuccessful,
        attempted: play.safetiesAttempted,
      }),
    play.fouls > 0 && t('racks.foulsSummary', {count: play.fouls}),
  );

export const summariseRacks = (
  totals: RackTotals,
  {runWord}: DisciplineRules,
) =>
  joinParts(
    totals.breakAndRuns > 0 && t('match.breakAndRunsShort', {...totals}),
    totals.highRun > 0 && t(`racks.${runWord}Summary`, {run: totals.highRun}),
    controlText(totals),
  );

/** "won", or how the rack was won. */
export const outcomeText = (row: Row, winner: Side | null) =>
  winner &&
  joinParts(
    t(`racks.${winner}Outcome`),
    row.kind === 'rack' &&
      row.finish &&
      !row.breakAndRun &&
      t(`finishes.${winner}_${row.finish}`).toLowerCase(),
  );

const turnText = (side: Side, {run, end}: Turn) =>
  t(`straight.${side}Turn`, {
    turn: end ? `${run}, ${t(`straight.${end}`).toLowerCase()}` : run,
  });

/** "them 4, miss · you 14, safety" */
export const inningText = ({opponentTurns, highRun: run, end}: Inning) =>
  joinParts(
    ...opponentTurns.map(turn => turnText('opponent', turn)),
    (run > 0 || end) && turnText('me', {run, end}),
  );

/** All that is known of one row. */
export function stepText(
  {row, winner, breaker, score}: Step,
  rules: DisciplineRules,
) {
  const summary = summariseRacks(sumRacks([row]), rules);
  switch (row.kind) {
    case 'rack':
      return joinParts(
        pointsText(row.points),
        summary,
        outcomeText(row, winner),
        breaker && t(`racks.${breaker}Broke`),
        row.breakShot && t(`finishes.${row.breakShot}`).toLowerCase(),
      );
    case 'frame':
      return joinParts(
        pointsText(row.points),
        row.runs.length > 0 &&
          t('snooker.breaks', {
            count: row.runs.length,
            runs: row.runs.join(', '),
          }),
        row.breakAndRun && t('racks.breakAndRunMark'),
        row.opponentRun > 0 && t('snooker.theirRun', {run: row.opponentRun}),
        controlText(row),
        outcomeText(row, winner),
      );
    case 'inning':
      return score || row.end || row.opponentTurns.length > 0
        ? inningText(row)
        : summary;
  }
}

/** "points · Snooker" */
export const bestRunUnit = (best: Overview['bestRun']) =>
  best &&
  joinParts(
    t(`racks.${RULES[best.match.discipline].runUnit}`),
    disciplineName(best.match.discipline),
  );
