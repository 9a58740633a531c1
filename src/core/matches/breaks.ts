import {rulesOf} from './disciplines';
import type {Match} from './match';
import {targetsOf} from './result';
import {SCORE_OF, type Side} from './sides';
import {racksPlayed, type Timeline} from './timeline';

function lastRackWinner(match: Match, {steps}: Timeline, played: number) {
  if (match.inPoints) {
    return null;
  }
  const matchWinner: Side = match.result === 'win' ? 'me' : 'opponent';
  return targetsOf(match) ? matchWinner : steps[played - 1]?.winner;
}

/** How often the player broke. Null keeps the match out of the rate per break. */
export function ownBreaks(match: Match, timeline: Timeline): number | null {
  const {breaks} = match;
  const played = racksPlayed(match);
  if (
    !breaks ||
    played === null ||
    match.forfeit ||
    match.racks.length === 0 ||
    !rulesOf(match).tracksBreaks
  ) {
    return null;
  }
  if (match.isSolo) {
    return played;
  }
  if (breaks.order === 'alternate') {
    return Math.floor((played + Number(breaks.first === 'me')) / 2);
  }
  const last = lastRackWinner(match, timeline, played);
  if (!last) {
    const breakers = Array.from(
      {length: played},
      (_, index) => timeline.steps[index]?.breaker ?? null,
    );
    return breakers.includes(null)
      ? null
      : breakers.filter(side => side === 'me').length;
  }
  // Each rack that this side wins gives the player the next break, if there is one.
  const giver = breaks.order === 'winner' ? 'me' : 'opponent';
  return (
    Number(breaks.first === 'me') +
    match[SCORE_OF[giver]] -
    Number(last === giver)
  );
}
