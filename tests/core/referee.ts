// What cannot have happened at a table, judged without the app's rules.
import {breakersOf, sum} from './recount/breaks';

const SIDES = ['me', 'opponent'];
const LONGEST_RUN = {
  eight_ball: 8,
  nine_ball: 9,
  ten_ball: 10,
  one_pocket: 15,
  bank_pool: 15,
  snooker: 155,
};

/** Each change to the score, in order. A foul comes after the balls that were pocketed before it. */
function inningGains(rows) {
  const fouls = {me: 0, opponent: 0};
  return rows
    .flatMap(row => [
      ...row.opponentTurns.map(turn => ['opponent', turn.run, turn.end]),
      ['me', row.highRun, row.end],
    ])
    .filter(([, run, end]) => run > 0 || end)
    .flatMap(([side, run, end]) => {
      const cost = {foul: 1, illegalBreak: 2}[end];
      if (run > 0 || !cost) {
        fouls[side] = 0;
      }
      const penalty = end === 'foul' && ++fouls[side] % 3 === 0 ? 15 : 0;
      return [{[side]: run}, ...(cost ? [{[side]: -cost - penalty}] : [])];
    });
}

function goesOnAfterTheEnd(match, rows, score, targets) {
  const gains =
    match.discipline === 'straight_pool'
      ? inningGains(rows)
      : rows.map(row => (match.inPoints ? {...row.points} : {[row.winner]: 1}));
  // Counted back from the score, since a match may be joined midway.
  return gains.some((_, index) =>
    SIDES.some(
      side =>
        score[side] - sum(gains.slice(index), gain => gain[side] ?? 0) >=
        targets[side],
    ),
  );
}

const named = faults => Object.keys(faults).filter(name => faults[name]);

function faultsInRow(match, row, breaker) {
  const {finish, winner, points, breakShot} = row;
  const isFromTheBreak = finish === 'breakAndRun' || finish === 'goldenBreak';
  return named({
    'won from the other’s break':
      isFromTheBreak && breaker && breaker !== winner,
    'won from a failed break':
      isFromTheBreak && ['dry', 'foul'].includes(breakShot),
    'a table run by the breaker':
      finish === 'tableRun' && (match.isSolo || breaker === winner),
    'too long a run': row.highRun > LONGEST_RUN[match.discipline],
    'too many points in a rack':
      match.inPoints &&
      points &&
      points.me + points.opponent >
        (match.discipline === 'nine_ball' ? 10 : 30),
    'breaks above the points':
      row.runs &&
      points &&
      (sum(row.runs, run => run) > points.me ||
        row.opponentRun > points.opponent),
  });
}

export function faultsIn(match, rows, {myScore, oppScore}) {
  const score = {me: myScore, opponent: oppScore};
  const targets = {
    me: match.handicap?.myTarget ?? match.raceTo ?? Infinity,
    opponent: match.handicap?.oppTarget ?? match.raceTo ?? Infinity,
  };
  const mostPast = !match.inPoints
    ? 0
    : match.discipline === 'nine_ball'
      ? 1
      : Infinity;
  const breakers = breakersOf(
    match,
    rows.map(row => row.winner),
  );
  return [
    ...rows.flatMap((row, index) => faultsInRow(match, row, breakers[index])),
    ...named({
      'play after the end': goesOnAfterTheEnd(match, rows, score, targets),
      'past the target': SIDES.some(
        side => score[side] > targets[side] + mostPast,
      ),
      'two winners': SIDES.every(side => score[side] >= targets[side]),
    }),
  ];
}
