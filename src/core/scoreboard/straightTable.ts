import {FULL_RACK} from 'core/entry/inningEntry';
import {isSolo, type MatchEntry} from 'core/entry/matchEntry';
import {countIn, type RowEntry} from 'core/entry/rowEntry';
import {readRows} from 'core/entry/score';
import {scoreInnings} from 'core/matches/innings';
import {longestOf, type Turn} from 'core/matches/rows';
import {otherSide, type Side} from 'core/matches/sides';
import {inningsIn} from 'core/matches/timeline';
import {memoByReference} from 'core/memo';

const turnsIn = ({inning, highRun}: RowEntry): (Turn & {side: Side})[] => [
  ...(inning?.theirs ?? []).map(turn => ({...turn, side: 'opponent' as const})),
  ...(inning?.mine
    ? [{...inning.mine, run: countIn(highRun), side: 'me' as const}]
    : []),
];

/** A game of straight pool as it stands: who is at the table, and what is on it. */
export const straightTable = memoByReference((entry: MatchEntry) => {
  const {rows} = entry;
  const lastRow = rows[rows.length - 1]?.inning;
  const turns = rows.flatMap(turnsIn);
  const innings = inningsIn(readRows(entry));
  const open =
    lastRow && turns[turns.length - 1]?.end === null ? turns.pop() : undefined;
  const before = turns.pop();
  const shooter = isSolo(entry)
    ? 'me'
    : (open?.side ?? (before ? otherSide(before.side) : entry.firstBreaker));
  const run = open?.run ?? 0;
  const ballsLeft = lastRow?.ballsLeft ?? FULL_RACK;
  const {fouls} = scoreInnings(innings);
  const mustBreakAgain =
    before?.side === shooter &&
    (before.end === 'illegalBreak' ||
      (before.end === 'foul' && fouls[before.side] === 0));
  return {
    /** Null until the player has said who breaks. */
    shooter,
    /** The row that holds the shooter's turn. */
    index: rows.length - Number(Boolean(lastRow) && !lastRow?.mine?.end),
    hasBegun: before !== undefined,
    isTurnOpen: open !== undefined,
    /** The shooter had the turn before this one too. */
    playsAgain: before?.side === shooter,
    run,
    ballsLeft,
    fouls,
    bestRuns: {
      me: longestOf(innings.map(inning => inning.highRun)),
      opponent: longestOf(
        innings.flatMap(inning => inning.opponentTurns.map(turn => turn.run)),
      ),
    },
    isOpeningBreak:
      run === 0 && ballsLeft === FULL_RACK && (!before || mustBreakAgain),
    /** After an illegal break, the other player may have it played again. */
    canHandBack:
      !open && before?.end === 'illegalBreak' && before.side !== shooter,
  };
});
