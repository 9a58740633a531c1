const OTHER = {me: 'opponent', opponent: 'me'};

// A game of straight pool, a ball at a time. It shares nothing with the app.

export const newGame = ({breaker, isSolo, targets, start}) => ({
  isSolo,
  targets,
  score: {...start},
  shooter: isSolo ? 'me' : breaker,
  balls: 15,
  run: 0,
  fouls: {me: 0, opponent: 0},
  mustBreak: true,
  penalties: 0,
  turns: [],
});

export const winnerOf = ({score, targets}) =>
  Object.keys(OTHER).find(side => score[side] >= targets[side]);

export function pocket(game, count) {
  for (let ball = 0; ball < count && !winnerOf(game); ball++) {
    game.score[game.shooter]++;
    game.fouls[game.shooter] = 0;
    game.mustBreak = false;
    game.run++;
    game.balls--;
  }
  if (game.balls <= 1) {
    game.balls = 15;
  }
}

export function endTurn(game, end) {
  const side = game.shooter;
  game.turns.push({side, run: game.run, end});
  game.run = 0;
  game.shooter = game.isSolo ? side : OTHER[side];
  game.mustBreak = game.isSolo && end === 'illegalBreak';
  if (end === 'illegalBreak') {
    game.score[side] -= 2;
  } else if (end !== 'foul') {
    game.fouls[side] = 0;
  } else if (++game.fouls[side] < 3) {
    game.score[side] -= 1;
  } else {
    game.score[side] -= 1 + 15;
    game.fouls[side] = 0;
    game.penalties++;
    Object.assign(game, {shooter: side, balls: 15, mustBreak: true});
  }
}

export function canBreakAgain({turns, run, shooter}) {
  const last = turns.at(-1);
  return last?.end === 'illegalBreak' && last.side !== shooter && run === 0;
}

export function breakAgain(game) {
  Object.assign(game, {
    shooter: OTHER[game.shooter],
    balls: 15,
    mustBreak: true,
  });
}

/** The player's innings, with the one that is being played. */
export function inningsOf({turns, shooter, run, isSolo}) {
  const all = run > 0 ? [...turns, {side: shooter, run}] : turns;
  return all.flatMap((turn, place) => {
    const isSafety = turn.end === 'safety' && !isSolo;
    return turn.side === 'me'
      ? {
          highRun: turn.run,
          fouls: Number(['foul', 'illegalBreak'].includes(turn.end)),
          safetiesAttempted: Number(isSafety),
          safetiesSuccessful: Number(isSafety && all[place + 1]?.run === 0),
        }
      : [];
  });
}

export const bestRunOf = ({turns, shooter, run}, side) =>
  Math.max(
    shooter === side ? run : 0,
    ...turns.filter(turn => turn.side === side).map(turn => turn.run),
  );
