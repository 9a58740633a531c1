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
const scoreOf = match => ({me: match.myScore, opponent: match.oppScore});
const countsRacks = match =>
  !match.inPoints && match.discipline !== 'straight_pool';

/** A whitewash needs no marks, and no rows either. */
export function winnersOf(match) {
  const marked = match.racks.map(rack => rack.winner);
  const {myScore, oppScore} = match;
  if (countsRacks(match) && !match.forfeit && !(myScore && oppScore)) {
    for (let index = 0; index < myScore + oppScore; index++) {
      marked[index] ??= myScore ? 'me' : 'opponent';
    }
  }
  return marked;
}

/** In points. A rack whose points are unknown may hold as many as the game allows. */
export function rowsAccountForScore(match) {
  const rest = scoreOf(match);
  let room = 0;
  for (const {points} of match.racks) {
    rest.me -= points?.me ?? 0;
    rest.opponent -= points?.opponent ?? 0;
    room += points ? 0 : match.discipline === 'nine_ball' ? 10 : 30;
  }
  return rest.me >= 0 && rest.opponent >= 0 && rest.me + rest.opponent <= room;
}

/** Every finished rack's winner, or none if one of them is unknown. */
export function allWinnersOf(match) {
  const winners = winnersOf(match);
  if (match.forfeit || match.discipline === 'straight_pool') {
    return [];
  }
  if (match.inPoints) {
    const finished = winners.at(-1) ? winners : winners.slice(0, -1);
    return rowsAccountForScore(match) && finished.every(Boolean)
      ? finished
      : [];
  }
  const agrees = Object.entries(scoreOf(match)).every(
    ([side, won]) => sum(winners, winner => winner === side) === won,
  );
  return agrees ? winners : [];
}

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
  if (
    match.forfeit ||
    match.racks.length === 0 ||
    (match.inPoints && !rowsAccountForScore(match))
  ) {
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
    if (
      match.isSolo &&
      POOL.includes(match.discipline) &&
      !match.inPoints &&
      !match.forfeit
    ) {
      return Object.entries(scoreOf(match)).flatMap(([winner, won]) =>
        side === 'me' ? Array(won).fill(winner) : [],
      );
    }
    const breakers = breakersOf(match, winnersOf(match));
    return allWinnersOf(match).filter((_, index) => breakers[index] === side);
  });
  return {won: sum(winners, winner => winner === 'me'), racks: winners.length};
}

export function rackFiguresOf(matches) {
  const racks = matches.flatMap(match => {
    const breakers = breakersOf(match, winnersOf(match));
    return match.racks.map((rack, index) => ({
      ...rack,
      breaker: breakers[index],
    }));
  });
  const count = (names, isOne) => {
    const of = side =>
      Object.fromEntries(
        names.map(name => [name, sum(racks, rack => isOne(rack, side, name))]),
      );
    return {me: of('me'), opponent: of('opponent')};
  };
  return {
    finishes: count(
      ['breakAndRun', 'tableRun', 'goldenBreak'],
      (rack, side, finish) => rack.winner === side && rack.finish === finish,
    ),
    breakShots: count(
      ['made', 'dry', 'foul'],
      (rack, side, shot) =>
        rack.breaker === side &&
        (rack.breakShot ?? (rack.finish === 'goldenBreak' && 'made')) === shot,
    ),
  };
}
