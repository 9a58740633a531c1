// Who broke and won each rack, worked out the plain way.

export const POOL = [
  'eight_ball',
  'nine_ball',
  'ten_ball',
  'one_pocket',
  'bank_pool',
];
export const sum = (items, valueOf) =>
  items.reduce((total, item) => total + Number(valueOf(item)), 0);

const flip = side => ({me: 'opponent', opponent: 'me'})[side];
export const winnersOf = match =>
  match.racks.map(rack =>
    match.discipline === 'straight_pool'
      ? null
      : rack.breakAndRun
        ? 'me'
        : rack.winner,
  );

/** Passes the break from rack to rack; undefined where the chain is broken. */
export function breakersOf({breaks, discipline, isSolo}, winners) {
  let next = POOL.includes(discipline) ? breaks?.first : undefined;
  const isKnown = next !== undefined;
  return winners.map(winner => {
    const breaker = isKnown && isSolo ? 'me' : next;
    next = isKnown
      ? {
          alternate: flip(breaker),
          winner: winner ?? undefined,
          loser: flip(winner),
        }[breaks.order]
      : undefined;
    return breaker;
  });
}

/** Makes up an order of racks that fits the score, and counts along it. */
export function ownBreaksOf(match) {
  if (match.forfeit || match.racks.length === 0) {
    return null;
  }
  let winners = winnersOf(match);
  const hasRace = match.raceTo !== null || match.handicap !== null;
  const isWhitewash = !match.myScore || !match.oppScore;
  const last = hasRace
    ? {win: 'me', loss: 'opponent'}[match.result]
    : isWhitewash
      ? match.myScore
        ? 'me'
        : 'opponent'
      : winners.at(-1);
  if (!match.inPoints && last) {
    const count = side => ({me: match.myScore, opponent: match.oppScore})[side];
    winners = [flip(last), last].flatMap(side => Array(count(side)).fill(side));
  }
  const breakers = breakersOf(match, winners);
  return breakers.includes(undefined)
    ? null
    : sum(breakers, side => side === 'me');
}

export function onBreakOf(matches, side) {
  const winners = matches.flatMap(match => {
    const breakers = breakersOf(match, winnersOf(match));
    return winnersOf(match).filter(
      (winner, index) => winner && breakers[index] === side,
    );
  });
  return {won: sum(winners, winner => winner === 'me'), racks: winners.length};
}
