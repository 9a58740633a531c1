import {RULES, type DisciplineRules} from 'core/matches/disciplines';
import type {RackTotals} from 'core/matches/rackTotals';
import type {Warning} from 'core/matches/warnings';
import type {Overview} from 'core/stats/overview';
import {t} from '.';
import {disciplineName, joinParts} from './describeMatch';

export const rowWord = ({rowUnit}: DisciplineRules) =>
  t(`racks.${rowUnit}Word`);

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

export const describeWarning = ({code, values}: Warning) =>
  t(`racks.${code}`, values);

export const summariseRacks = (totals: RackTotals) =>
  joinParts(
    totals.breakAndRuns > 0 && t('match.breakAndRunsShort', {...totals}),
    totals.highRun > 0 && t('racks.highRunSummary', {run: totals.highRun}),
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
