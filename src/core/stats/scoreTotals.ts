import {RULES} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {racksPlayed} from 'core/matches/timeline';
import {NO_RESULTS, withResult, type WinLoss} from './rates';

/** What final scores add up to. */
export interface ScoreTotals {
  totalRacks: number;
  /** In matches scored in racks, without forfeits. */
  racksWon: number;
  racksLost: number;
  /** The same three in snooker. */
  totalFrames: number;
  framesWon: number;
  framesLost: number;
  /** Races in which both players stood one rack or frame from their target. */
  deciders: WinLoss;
}

export const NO_SCORES: ScoreTotals = {
  totalRacks: 0,
  racksWon: 0,
  racksLost: 0,
  totalFrames: 0,
  framesWon: 0,
  framesLost: 0,
  deciders: NO_RESULTS,
};

function isDecider({raceTo, handicap, myScore, oppScore}: Match) {
  const bothTargets = handicap
    ? handicap.myTarget + handicap.oppTarget
    : 2 * (raceTo ?? 0);
  return bothTargets > 2 && myScore + oppScore === bothTargets - 1;
}

export function countScore(totals: ScoreTotals, match: Match) {
  const {scoreUnit} = RULES[match.discipline];
  if (match.inPoints) {
    totals.totalRacks += racksPlayed(match) ?? 0;
    return;
  }
  const won = match.forfeit ? 0 : match.myScore;
  const lost = match.forfeit ? 0 : match.oppScore;
  if (scoreUnit === 'racks') {
    totals.totalRacks += match.myScore + match.oppScore;
    totals.racksWon += won;
    totals.racksLost += lost;
  } else if (scoreUnit === 'frames') {
    totals.totalFrames += match.myScore + match.oppScore;
    totals.framesWon += won;
    totals.framesLost += lost;
  }
  if (scoreUnit !== 'points' && isDecider(match)) {
    totals.deciders = withResult(totals.deciders, match.result);
  }
}
