import type {Inning} from 'core/matches/rows';
import {isBlankRow, readPlay, type RowEntry} from './rowEntry';

export const FULL_RACK = 15;

/** False for a row that so far holds only the opponent's turns. */
export const hasOwnInning = (row: RowEntry) =>
  Boolean(row.inning?.mine?.end) || !isBlankRow({...row, inning: null});

/**
 * How an inning ended gives its safety or foul. A safety is successful when the
 * reply, in the next row, scores nothing; alone, there is nobody to play safe against.
 */
export function readInning(
  row: RowEntry,
  next: RowEntry | undefined,
  isSolo: boolean,
): Inning {
  const end = row.inning?.mine?.end ?? null;
  const reply = next?.inning?.theirs[0];
  const isSafety = end === 'safety' && !isSolo;
  return {
    kind: 'inning',
    ...readPlay(row),
    ...(end && {
      safetiesAttempted: Number(isSafety),
      safetiesSuccessful: Number(
        isSafety && reply?.run === 0 && reply.end !== null,
      ),
      fouls: Number(end === 'foul' || end === 'illegalBreak'),
    }),
    opponentTurns: row.inning?.theirs ?? [],
    end,
  };
}
