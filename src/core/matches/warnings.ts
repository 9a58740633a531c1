import {MINUTE} from 'core/time';
import type {DisciplineRules} from './disciplines';
import type {Rack, Score} from './match';
import {totalRacks} from './rackTotals';

/** Something unlikely but possible, so it never blocks a save. */
export interface Warning {
  code:
    | 'moreRowsThanPlayed'
    | 'moreBreakAndRunsThanWon'
    | 'interruptedBreakAndRun'
    | 'longRun';
  values: Record<string, number>;
}

export function rackWarnings(rack: Rack, rules: DisciplineRules): Warning[] {
  const warnings: Warning[] = [];
  if (rack.breakAndRun && rack.fouls + rack.safetiesAttempted > 0) {
    warnings.push({code: 'interruptedBreakAndRun', values: {}});
  }
  if (rules.longestRun !== null && rack.highRun > rules.longestRun) {
    warnings.push({code: 'longRun', values: {max: rules.longestRun}});
  }
  return warnings;
}

/** A score in points says nothing of how many racks were played. */
export const racksPlayed = (score: Score | null, rules: DisciplineRules) =>
  score && rules.scoreUnit !== 'points' ? score.myScore + score.oppScore : null;

export function rackCountWarnings(
  racks: readonly Rack[],
  score: Score | null,
  rules: DisciplineRules,
): Warning[] {
  const played = racksPlayed(score, rules);
  if (!score || played === null) {
    return [];
  }
  const warnings: Warning[] = [];
  if (racks.length > played) {
    warnings.push({
      code: 'moreRowsThanPlayed',
      values: {rows: racks.length, played},
    });
  }
  const {breakAndRuns} = totalRacks(racks);
  if (breakAndRuns > score.myScore) {
    warnings.push({
      code: 'moreBreakAndRunsThanWon',
      values: {breakAndRuns, won: score.myScore},
    });
  }
  return warnings;
}

// The slack allows for a `now` that was read to the minute.
export const isInFuture = (playedAt: number, now: number) =>
  playedAt > now + 2 * MINUTE;
