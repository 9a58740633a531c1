import {RULES, type DisciplineRules} from 'core/matches/disciplines';
import type {RackTotals} from 'core/matches/rackTotals';
import type {Warning} from 'core/matches/warnings';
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
  {code, values}: Warning,
  rules: DisciplineRules,
) =>
  t(`racks.${code}`, {
    ...values,
    row: rowWord(rules),
    run: t(`racks.${rules.runWord}Column`).toLowerCase(),
  });

export const rateText = (rate: Rate) => percentText(percentOf(rate));

/** "10 in 84 breaks" */
export const perBreakText = ({breakAndRuns, chances}: Rate) =>
  t('racks.countInRows', {
    amount: breakAndRuns,
    rows: t('racks.breakCount', {count: chances}),
  });

export const summariseRacks = (
  totals: RackTotals,
  {runWord}: DisciplineRules,
) =>
  joinParts(
    totals.breakAndRuns > 0 && t('match.breakAndRunsShort', {...totals}),
    totals.highRun > 0 && t(`racks.${runWord}Summary`, {run: totals.highRun}),
    totals.safetiesAttempted > 0 &&
      t('racks.safetiesSummary', {
        made: totals.safetiesSuccessful,
        attempted: totals.safetiesAttempted,
      }),
    totals.fouls > 0 && t('racks.foulsSummary', {count: totals.fouls}),
  );

/** "points · Snooker" */
export const bestRunUnit = (best: Overview['bestRun']) =>
  best &&
  joinParts(
    t(`racks.${RULES[best.match.discipline].runUnit}`),
    disciplineName(best.match.discipline),
  );
