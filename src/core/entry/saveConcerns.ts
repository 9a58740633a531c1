import {dequal} from 'dequal';
import {impossibleIn, type Impossibility} from 'core/matches/impossible';
import type {Match} from 'core/matches/match';
import {BLANK_ROWS, type Row} from 'core/matches/rows';
import {timelineOf} from 'core/matches/timeline';
import {surplusMarksIn, type Oddity, type Warning} from 'core/matches/warnings';
import {rulesFor} from './format';
import type {MatchEntry} from './matchEntry';
import {enteredCount, storedCount} from './rows';
import {runningScore, scoreOf} from './score';
import {toMatch, type MatchContent} from './toMatch';

export const MOST_FRAMES = 35;

export type Concern =
  | Impossibility
  | Oddity
  | Warning<
      | 'turnsIntoWin'
      | 'turnsIntoLoss'
      | 'dropsHandicap'
      | 'dropsLevels'
      | 'dropsHeadStart'
      | 'keepsFramePoints'
      | 'dropsInnings'
      | 'dropsTotals'
      | 'dropsRows'
      | 'dropsRowDetails'
      | 'unfinishedRow'
      | 'storesZero'
      | 'looksLikePoints'
    >;

/** No match runs to so many frames, so it may be one frame's points. */
export function looksLikePoints(entry: MatchEntry) {
  const score = scoreOf(entry);
  return (
    rulesFor(entry).scoreUnit === 'frames' &&
    entry.typedScore !== null &&
    score !== null &&
    score.myScore !== score.oppScore &&
    Math.max(score.myScore, score.oppScore) > MOST_FRAMES
  );
}

/** The names of a row's fields that hold something. A lone break is only the high run again. */
const notedIn = (row: Row) =>
  Object.entries(BLANK_ROWS[row.kind])
    .filter(([name, blank]) => !dequal(row[name as keyof Row], blank))
    .map(([name]) => name)
    .filter(
      name => name !== 'runs' || (row.kind === 'frame' && row.runs.length > 1),
    );

const countNoted = ({racks}: MatchContent) =>
  racks.filter(row => notedIn(row).length > 0).length;

function lossesOf(
  saved: Match,
  next: MatchContent,
  {liftedRows}: MatchEntry,
): Concern[] {
  const isOtherGame =
    next.discipline !== saved.discipline || next.inPoints !== saved.inPoints;
  const removed =
    next.racks.length < saved.racks.length
      ? countNoted(saved) - countNoted(next)
      : 0;
  const count = Math.max(removed, liftedRows.length);
  const losesDetail = (row: Row, index: number) => {
    const kept = notedIn(next.racks[index] ?? row);
    return notedIn(row).some(name => !kept.includes(name));
  };
  const losses: (Concern | false | null)[] = [
    next.result !== saved.result && {
      code: next.result === 'win' ? 'turnsIntoWin' : 'turnsIntoLoss',
    },
    saved.handicap && !next.handicap && {code: 'dropsHandicap'},
    saved.skillLevels && !next.skillLevels && {code: 'dropsLevels'},
    saved.headStart && !next.headStart && {code: 'dropsHeadStart'},
    !dequal(saved.headStart, next.headStart) &&
      next.racks.some(
        (row, index) =>
          row.kind === 'frame' && row.points && dequal(row, saved.racks[index]),
      ) && {code: 'keepsFramePoints'},
    saved.totals && !next.totals && {code: 'dropsTotals'},
    saved.innings !== null && next.innings === null && {code: 'dropsInnings'},
    count > 0 && {code: 'dropsRows', values: {count}},
    isOtherGame && saved.racks.some(losesDetail) && {code: 'dropsRowDetails'},
  ];
  return losses.filter(loss => !!loss);
}

const contradictionsIn = (match: MatchContent) => [
  ...impossibleIn(match, timelineOf(match)),
  ...surplusMarksIn(match),
];

/** What the player should confirm before a valid entry is saved, and has not already. */
export function saveConcerns(entry: MatchEntry, saved?: Match): Concern[] {
  const next = toMatch(entry, saved);
  const accepted = saved ? contradictionsIn(saved) : [];
  const concerns: Concern[] = contradictionsIn(next).filter(
    fault => !accepted.some(known => dequal(known, fault)),
  );
  if (saved) {
    concerns.unshift(...lossesOf(saved, next, entry));
  }
  if (storedCount(entry) < enteredCount(entry)) {
    concerns.push({code: 'unfinishedRow', index: storedCount(entry)});
  }
  const isSameScore =
    saved?.discipline === next.discipline &&
    saved.myScore === next.myScore &&
    saved.oppScore === next.oppScore;
  for (const score of Object.values(runningScore(entry))) {
    if (score < 0 && !isSameScore) {
      concerns.push({code: 'storesZero', values: {below: -score}});
    }
  }
  if (looksLikePoints(entry) && !isSameScore) {
    const {myScore, oppScore} = next;
    concerns.push({code: 'looksLikePoints', values: {myScore, oppScore}});
  }
  return concerns;
}
