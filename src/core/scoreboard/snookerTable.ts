import {readFormat} from 'core/entry/format';
import {tallyFrame} from 'core/entry/frameEntry';
import type {MatchEntry} from 'core/entry/matchEntry';
import {BLANK_ROW, type Shot} from 'core/entry/rowEntry';
import {bySide} from 'core/matches/sides';
import {pointsOf} from 'core/matches/timeline';
import {memoByReference} from 'core/memo';
import {boardOf} from './board';

/** Each is worth its place in the list. */
export const BALLS = [
  'red',
  'yellow',
  'green',
  'brown',
  'blue',
  'pink',
  'black',
] as const;
export const FOUL_VALUES = [4, 5, 6, 7];
export const MOST_REDS = 15;

const [RED, YELLOW, BLACK] = [1, 2, 7];

/** What is left to pot. A break that was typed leaves the reds unknown. */
function tableAfter(shots: readonly Shot[]) {
  let reds: number | null = MOST_REDS;
  let lowestColour = YELLOW;
  let isOnColour = false;
  for (const shot of shots) {
    if ('reds' in shot) {
      reds = shot.reds;
      lowestColour = reds > 0 ? YELLOW : lowestColour;
    } else if ('ball' in shot) {
      if (shot.ball === RED) {
        reds &&= reds - 1;
        lowestColour = YELLOW;
      } else if (reds === 0 && !isOnColour) {
        lowestColour = Math.max(lowestColour, shot.ball + 1);
      }
      isOnColour = shot.ball === RED;
    } else if (!('field' in shot)) {
      isOnColour = false;
      reds = 'wholeBreak' in shot ? null : reds;
      // With only the black left, a foul ends the frame too.
      lowestColour += Number('foul' in shot && lowestColour === BLACK);
    }
  }
  const colours = ((lowestColour + BLACK) * (BLACK + 1 - lowestColour)) / 2;
  return {
    reds,
    left:
      reds === null
        ? null
        : reds * (RED + BLACK) + Number(isOnColour) * BLACK + colours,
  };
}

/** The frame being played. */
export const snookerTable = memoByReference((entry: MatchEntry) => {
  const {index, current} = boardOf(entry);
  const row = entry.rows[index] ?? BLANK_ROW;
  const {shooter, run} = tallyFrame(row);
  const {headStart} = readFormat(entry);
  const scored = pointsOf(current);
  const points =
    scored ?? bySide(side => (side === headStart?.side ? headStart.points : 0));
  const {reds, left} = tableAfter(row.frame);
  const isRespotted = left === 0 && points.me === points.opponent;
  return {
    points,
    hasPoints: scored !== null,
    shooter,
    /** The break in progress. */
    run,
    reds,
    left: isRespotted ? BLACK : left,
    isRespotted,
  };
});
