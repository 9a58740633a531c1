import {breakerOf, racksPlayed, winnerOf, type BreakFacts} from './breaks';
import type {DisciplineRules} from './disciplines';
import {MATCH_LIMITS, type Rack, type Score} from './match';

/** Something unlikely but possible, so it never blocks a save. */
export interface Warning {
  code:
    | 'moreRowsThanPlayed'
    | 'fewerRowsThanPlayed'
    | 'moreMarkedWon'
    | 'moreMarkedLost'
    | 'breakAndRunOnTheirBreak'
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

function scoreWarnings(
  racks: readonly Rack[],
  score: Score,
  played: number,
  isUnderWay: boolean,
) {
  const rows = racks.length;
  let [breakAndRuns, won, lost] = [0, 0, 0];
  for (const rack of racks) {
    breakAndRuns += Number(rack.breakAndRun);
    won += Number(winnerOf(rack) === 'me');
    lost += Number(winnerOf(rack) === 'opponent');
  }
  const warnings: Warning[] = [];
  if (rows > played + Number(isUnderWay)) {
    warnings.push({code: 'moreRowsThanPlayed', values: {rows, played}});
  } else if (rows > 0 && rows < Math.min(played, MATCH_LIMITS.racks)) {
    warnings.push({code: 'fewerRowsThanPlayed', values: {count: rows, played}});
  }
  if (breakAndRuns > score.myScore) {
    warnings.push({
      code: 'moreBreakAndRunsThanWon',
      values: {breakAndRuns, won: score.myScore},
    });
  } else if (won > score.myScore) {
    warnings.push({
      code: 'moreMarkedWon',
      values: {marked: won, score: score.myScore},
    });
  }
  if (lost > score.oppScore) {
    warnings.push({
      code: 'moreMarkedLost',
      values: {marked: lost, score: score.oppScore},
    });
  }
  return warnings;
}

/** Where the rows disagree with the score or the breaks. A race under way has one row more. */
export function matchWarnings(
  match: BreakFacts,
  score: Score | null,
  isUnderWay: boolean,
): Warning[] {
  const played = racksPlayed(score, match);
  const warnings =
    score && played !== null
      ? scoreWarnings(match.racks, score, played, isUnderWay)
      : [];
  const misplaced = match.racks.findIndex(
    (rack, index) => rack.breakAndRun && breakerOf(match, index) === 'opponent',
  );
  return misplaced < 0
    ? warnings
    : [
        ...warnings,
        {code: 'breakAndRunOnTheirBreak', values: {rack: misplaced + 1}},
      ];
}
