import type {MatchEntry} from 'core/entry/matchEntry';
import {
  BLANK_RACK,
  countText,
  readRack,
  tapRack,
  withWinner,
  type RackEntry,
} from 'core/entry/rackEntry';
import {otherSide, SCORE_OF, winnerOf} from 'core/matches/breaks';
import {MATCH_LIMITS, type Side} from 'core/matches/match';
import {mayPassTarget} from 'core/matches/result';
import {checkRack} from 'core/matches/validate';
import {boardOf, TARGET_OF} from './board';
import type {Scored, Tap} from './tap';

/** What a tap changes; null if it cannot be made now. */
type Effect = Partial<Scored> | null;

/** Rows are added up to `index` and no further, so one never started is not stored. */
function withRow(
  entry: MatchEntry,
  index: number,
  change: (row: RackEntry) => RackEntry,
): Effect {
  const row = change(entry.racks[index] ?? BLANK_RACK);
  if (
    index >= MATCH_LIMITS.racks ||
    Object.keys(checkRack(readRack(row))).length > 0
  ) {
    return null;
  }
  const length = Math.max(entry.racks.length, index + 1);
  return {
    racks: Array.from({length}, (_, other) =>
      other === index ? row : (entry.racks[other] ?? BLANK_RACK),
    ),
    keepsRacks: true,
  };
}

/** A winner has exactly their target, unless the format lets them pass it. */
function highestScore(entry: MatchEntry, side: Side) {
  const {targets} = boardOf(entry);
  const handicap = entry.format === 'handicap' ? targets : null;
  return targets && !mayPassTarget({handicap, inPoints: entry.inPoints})
    ? targets[TARGET_OF[side]]
    : MATCH_LIMITS.score;
}

function addToScore(entry: MatchEntry, side: Side, amount: number) {
  const sum = boardOf(entry).score[SCORE_OF[side]] + amount;
  return {
    [SCORE_OF[side]]: String(
      Math.max(0, Math.min(sum, highestScore(entry, side))),
    ),
  };
}

function giveRack(
  entry: MatchEntry,
  side: Side,
  isBreakAndRun: boolean,
): Effect {
  const {rules, index, canGiveRack, breaker} = boardOf(entry);
  if (!canGiveRack || (isBreakAndRun && breaker === 'opponent')) {
    return null;
  }
  const rows = withRow(entry, index, row =>
    withWinner(
      isBreakAndRun && !row.breakAndRun
        ? tapRack(row, 'breakAndRun', rules)
        : row,
      side,
      rules,
    ),
  );
  return entry.inPoints ? rows : {...rows, ...addToScore(entry, side, 1)};
}

/** Some players give a rack first, and then enter its points. */
const pointsFollowRack = ({tapLog}: MatchEntry) =>
  tapLog?.taps.find(({kind}) => kind === 'rack' || kind === 'addPoints')
    ?.kind === 'rack';

function addPoints(entry: MatchEntry, side: Side, points: number): Effect {
  const {rules, index} = boardOf(entry);
  const score = addToScore(entry, side, points);
  if (rules.rowUnit !== 'inning') {
    return points > 0
      ? {
          ...score,
          ...(!pointsFollowRack(entry) && withRow(entry, index, row => row)),
        }
      : null;
  }
  if (side === 'opponent') {
    return points > 0 ? score : null;
  }
  const rows = withRow(entry, index, row => ({
    ...row,
    highRun: countText(points),
  }));
  return {...score, ...(rows && {...rows, innings: String(index + 1)})};
}

/** The score follows a rack that changes hands. */
function correctRack(
  entry: MatchEntry,
  index: number,
  change: (row: RackEntry) => RackEntry,
): Effect {
  const before = winnerOf(entry.racks[index]);
  const rows =
    index < boardOf(entry).index ? withRow(entry, index, change) : null;
  const after = winnerOf(rows?.racks?.[index]);
  if (!before || !after || before === after || entry.inPoints) {
    return rows;
  }
  const {score} = boardOf(entry);
  return score[SCORE_OF[after]] < highestScore(entry, after) &&
    score[SCORE_OF[before]] > 0
    ? {
        ...rows,
        ...addToScore(entry, after, 1),
        ...addToScore(entry, otherSide(after), -1),
      }
    : null;
}

export function effectOf(entry: MatchEntry, tap: Tap): Effect {
  const {rules, index, isOver, score} = boardOf(entry);
  const inCurrentRow = (change: (row: RackEntry) => RackEntry) =>
    isOver ? null : withRow(entry, index, change);
  const takesPoints = !isOver && rules.scoreUnit === 'points';
  switch (tap.kind) {
    case 'rack':
      return giveRack(entry, tap.side, false);
    case 'breakAndRun':
      return giveRack(entry, 'me', true);
    case 'safetyMade':
    case 'safetyMissed':
    case 'foul': {
      const {kind} = tap;
      return inCurrentRow(row => tapRack(row, kind, rules));
    }
    case 'run':
      return inCurrentRow(row => ({...row, highRun: countText(tap.length)}));
    case 'addPoints':
      return takesPoints ? addPoints(entry, tap.side, tap.points) : null;
    case 'takePoints':
      return takesPoints && Math.min(tap.points, score[SCORE_OF[tap.side]]) > 0
        ? addToScore(entry, tap.side, -tap.points)
        : null;
    case 'firstBreaker':
      return tap.side === entry.firstBreaker
        ? null
        : {firstBreaker: tap.side, keepsRacks: true};
    case 'breakOrder':
      return tap.order === entry.breakOrder ? null : {breakOrder: tap.order};
    case 'correctWinner':
      return winnerOf(entry.racks[tap.index]) === tap.side
        ? null
        : correctRack(entry, tap.index, row =>
            withWinner(row, tap.side, rules),
          );
    case 'correctStar':
      return correctRack(entry, tap.index, row =>
        tapRack(row, 'breakAndRun', rules),
      );
  }
}
