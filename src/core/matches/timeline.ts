import {rulesOf, type Game} from './disciplines';
import {scoreInnings} from './innings';
import type {Match, Score, Scoreline} from './match';
import {BLANK_ROWS, type Row} from './rows';
import {bySide, otherSide, SCORE_OF, type BySide, type Side} from './sides';

/** What a timeline is made from: a match, or a draft so far. */
export type Played = Game &
  Scoreline &
  Pick<Match, 'breaks' | 'isSolo' | 'racks' | 'innings'>;

/** One row in its place in the match. Null is what cannot be told. */
export interface Step {
  row: Row;
  breaker: Side | null;
  winner: Side | null;
  /** The match's score once the row was over. */
  score: Score | null;
}

export interface Timeline {
  steps: Step[];
  /** Every finished rack's or frame's winner is known, and they agree with the score. */
  isComplete: boolean;
}

const ONE_TO = {me: {me: 1, opponent: 0}, opponent: {me: 0, opponent: 1}};

export const pointsOf = (row: Row) =>
  row.kind === 'inning' ? null : row.points;

export const inningsIn = (rows: readonly Row[]) =>
  rows.filter(row => row.kind === 'inning');

export function sumBySide(gains: readonly (BySide | null)[]): BySide {
  const sum = {me: 0, opponent: 0};
  gains.forEach(gain => {
    sum.me += gain?.me ?? 0;
    sum.opponent += gain?.opponent ?? 0;
  });
  return sum;
}

/** Their points add up to the score, or the racks without points can hold the rest of it. */
function accountForPoints(match: Played) {
  const points = match.racks.map(pointsOf);
  const sum = sumBySide(points);
  const {me, opponent} = bySide(side => match[SCORE_OF[side]] - sum[side]);
  const unknown = points.filter(known => known === null).length;
  return (
    Math.min(me, opponent) >= 0 &&
    me + opponent <= unknown * rulesOf(match).mostRackPoints
  );
}

/** Racks or frames. Null in straight pool, and in points unless the rows account for the score. */
export function racksPlayed(match: Played) {
  if (rulesOf(match).scoreUnit !== 'points') {
    return match.myScore + match.oppScore;
  }
  return match.inPoints && accountForPoints(match) ? match.racks.length : null;
}

/** Who breaks at `index`, given who won the rack before. */
export function breakerAt(
  match: Played,
  index: number,
  lastWinner: Side | null,
): Side | null {
  const {breaks} = match;
  if (!breaks || !rulesOf(match).tracksBreaks) {
    return null;
  }
  if (match.isSolo) {
    return 'me';
  }
  if (breaks.order === 'alternate' || index === 0) {
    return index % 2 === 0 ? breaks.first : otherSide(breaks.first);
  }
  return (
    lastWinner &&
    (breaks.order === 'winner' ? lastWinner : otherSide(lastWinner))
  );
}

function whitewashBy(match: Played): Side | null {
  const {forfeit, myScore, oppScore} = match;
  if (forfeit || rulesOf(match).scoreUnit === 'points') {
    return null;
  }
  return oppScore === 0 ? 'me' : myScore === 0 ? 'opponent' : null;
}

/** Innings tell the score only if each was scored at the table. */
function inningGains({racks, innings}: Played) {
  const rows = inningsIn(racks);
  const isWhole =
    innings === rows.length &&
    rows.some(row => row.end !== null || row.opponentTurns.length > 0);
  return isWhole ? scoreInnings(rows).gains : rows.map(() => null);
}

/** Counts up to the first unknown gain, and again from the last if `rest`, their sum, is known. */
function addScores(
  steps: Step[],
  gains: (BySide | null)[],
  rest: BySide | null,
) {
  const firstUnknown = gains.indexOf(null);
  const lastUnknown = gains.lastIndexOf(null);
  let myScore = 0;
  let oppScore = 0;
  gains.forEach((gain, index) => {
    myScore += gain?.me ?? 0;
    oppScore += gain?.opponent ?? 0;
    if (rest && index >= lastUnknown) {
      steps[index]!.score = {
        myScore: myScore + rest.me,
        oppScore: oppScore + rest.opponent,
      };
    } else if (firstUnknown < 0 || index < firstUnknown) {
      steps[index]!.score = {myScore, oppScore};
    }
  });
}

/** A whitewash needs no rows to tell who won each. */
function stepsOf(match: Played, played: number) {
  const sweeper = whitewashBy(match);
  const length = Math.max(match.racks.length, sweeper ? played : 0);
  const steps: Step[] = [];
  let winner: Side | null = null;
  for (let index = 0; index < length; index++) {
    const row = match.racks[index] ?? BLANK_ROWS[rulesOf(match).rowUnit];
    const breaker = breakerAt(match, index, winner);
    winner = row.winner ?? (index < played ? sweeper : null);
    steps[index] = {row, breaker, winner, score: null};
  }
  return steps;
}

/** The breaker, winner and score after each row. */
export function timelineOf(match: Played): Timeline {
  const {rowUnit, scoreUnit} = rulesOf(match);
  const played = racksPlayed(match) || 0;
  const steps = stepsOf(match, played);
  const gains =
    rowUnit === 'inning'
      ? inningGains(match)
      : scoreUnit === 'points'
        ? match.racks.map(pointsOf)
        : steps.slice(0, played).map(({winner}) => winner && ONE_TO[winner]);
  const told = sumBySide(gains);
  const rest = bySide(side => match[SCORE_OF[side]] - told[side]);
  const unknown = gains.filter(gain => gain === null).length;
  const isRestKnown =
    Math.min(rest.me, rest.opponent) >= 0 &&
    (scoreUnit === 'points'
      ? match.inPoints
      : rest.me + rest.opponent === unknown);
  addScores(steps, gains, isRestKnown ? rest : null);
  return {
    steps,
    isComplete:
      played > 0 &&
      !match.forfeit &&
      // Points can end a match in the middle of its last rack.
      (match.inPoints
        ? steps.slice(0, -1).every(({winner}) => winner !== null)
        : isRestKnown && unknown === 0),
  };
}

/** What the opponent scored after the player's last inning, which no row holds. 0 if it cannot be told. */
export function closingRun({oppScore}: Played, {steps}: Timeline) {
  const last = steps[steps.length - 1];
  return last?.row.kind === 'inning' && last.score && oppScore > 0
    ? Math.max(0, oppScore - last.score.oppScore)
    : 0;
}
