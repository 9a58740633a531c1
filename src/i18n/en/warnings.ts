import type {Refusal} from 'core/draft/actions';
import type {Concern} from 'core/entry/saveConcerns';

// "row" is "rack", "place" is "rack 2", and "Place" is "Rack 2".
export const warnings = {
  moreRowsThanPlayed:
    'There are %{rows} rows, but the score adds up to %{played}',
  fewerRowsThanPlayed: {
    one: 'There is 1 row, but the score adds up to %{played}',
    other: 'There are %{count} rows, but the score adds up to %{played}',
  },
  moreMarkedWon:
    'More %{row}s are marked as yours (%{marked}) than you won (%{score})',
  moreMarkedLost:
    'More %{row}s are marked as theirs (%{marked}) than they won (%{score})',
  moreBreakAndRunsThanWon:
    'There are more break-and-runs (%{breakAndRuns}) than you won (%{won})',
  interruptedBreakAndRun: 'A break-and-run has no foul or safety in it',

  afterTheEnd: '%{Place} comes after the match was won',
  breakAndRunOffBreak:
    '%{Place} has a break-and-run, but it was the opponent’s break',
  theirBreakAndRunOffBreak:
    '%{Place} has their break-and-run, but it was your break',
  goldenBreakOffBreak:
    '%{Place} has a golden break by the player who did not break',
  tableRunOnBreak: '%{Place} has a table run by the player who broke',
  tableRunAlone: '%{Place} has a table run, but solo every break is yours',
  finishAfterFailedBreak:
    'A dry break or a scratch rules out a break-and-run or a golden break in %{place}',
  runAboveMaximum:
    'The %{run} in %{place} is above %{max}, the most that this game allows',
  runAbovePoints:
    'The run in %{place} is more than your %{points} points allow',
  breaksAbovePoints:
    'Your breaks in %{place} add up to %{total}, more than your %{points} points',
  theirBreakAbovePoints:
    'Their break in %{place} is more than their %{points} points',
  rackAboveMaximum: '%{Place} cannot hold more than %{max} points',
  pastTarget: '%{score} is more than one point past the target of %{target}',

  matchOver: 'The match is over',
  rowLimit: 'A match holds at most %{max} %{row}s',
  countLimit:
    'A score goes up to %{#score}, and a %{row}’s safeties or fouls to %{rackCount}',
  scoreOffRace: 'This race cannot end %{myScore}–%{oppScore}',
  noPointsYet: 'Nobody has scored in this frame yet',
  levelFrame: 'The scores are level, so the black is re-spotted',
  breakerUnknown: 'Say who breaks first',
  fewerPointsInRack:
    '%{Place} has only %{points} to take away. Tap an earlier rack to correct it',

  turnsIntoWin: 'This match is saved as a loss, and will become a win',
  turnsIntoLoss: 'This match is saved as a win, and will become a loss',
  dropsHandicap: 'Its handicap will be dropped',
  dropsLevels: 'Its APA skill levels will be dropped',
  dropsHeadStart: 'Its head start will be dropped',
  keepsFramePoints:
    'The frames’ points stay as they are, with the earlier head start in them',
  dropsInnings: 'Its count of innings will be dropped',
  dropsTotals:
    'These %{row}s will replace its totals of runs, safeties and fouls',
  dropsRows: {
    one: 'What is recorded for 1 %{row} will be dropped',
    other: 'What is recorded for %{count} %{row}s will be dropped',
  },
  dropsRowDetails:
    'Runs, points or other details that only the earlier game has will be dropped',
  unfinishedRow: '%{Place} was started but not finished, and will be left out',
  storesZero:
    'A saved score cannot be below 0, so −%{below} will be stored as 0',
  looksLikePoints:
    '%{myScore}–%{oppScore} looks like one frame’s points, but would be saved as frames',
} satisfies Record<(Refusal | Concern)['code'], unknown>;
