import cloneDeep from 'lodash/cloneDeep';
import type {Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {
  countInRows,
  NO_COUNT,
  rowsBehindTotals,
  sumRacks,
  totalsOf,
  type CountInRows,
} from 'core/matches/rackTotals';
import {deficitOf, sequenceOf, type Share} from 'core/matches/sequence';
import type {BySide} from 'core/matches/sides';
import {timelineOf, type Timeline} from 'core/matches/timeline';
import type {Tally} from 'core/paging/runningTally';
import {biggerWin} from 'core/stats/overview';
import {NO_RESULTS, withResult, type WinLoss} from 'core/stats/rates';
import {countScore, NO_SCORES, type ScoreTotals} from 'core/stats/scoreTotals';
import {monthOf, type Period} from 'core/time';
import {
  copyHistory,
  countRate,
  emptyHistory,
  ratePerBreak,
  type RateHistory,
} from './breakAndRunRate';
import {framePoints, NO_FRAME_POINTS, type FramePoints} from './frameFigures';
import {countRackFigures, noRackFigures, type RackFigures} from './rackFigures';
import {countRuns, type RunsByLength} from './runLengths';

export interface Best {
  count: number;
  match: Match;
}

/** Over the matches with a count of innings. Fouls are known only where rows were logged. */
export interface InningTotals {
  innings: number;
  points: number;
  inningsWithRows: number;
  fouls: number;
}

export interface Records {
  results: WinLoss;
  scores: ScoreTotals;
  perRack: RateHistory;
  perBreak: RateHistory;
  onBreakOf: BySide<Share>;
  rackFigures: RackFigures;
  framePoints: FramePoints;
  /** The longest run of each month that has one. */
  monthlyRuns: (Period & {length: number})[];
  mostInAMatch: Best | null;
  mostInARow: Best | null;
  mostRacksInARow: Best | null;
  /** Its count is the deficit. */
  biggestComeback: Best | null;
  runsByLength: RunsByLength;
  /** Some match has rows, or their sums. */
  hasTotals: boolean;
  racks: number;
  breakAndRuns: number;
  safetiesAttempted: number;
  safetiesSuccessful: number;
  fouls: CountInRows;
  byInning: InningTotals;
  biggestWin: Match | null;
}

const NO_INNINGS: InningTotals = {
  innings: 0,
  points: 0,
  inningsWithRows: 0,
  fouls: 0,
};
const NO_SHARE: Share = {won: 0, racks: 0};

export const inningTotals = (
  match: Match,
  before = NO_INNINGS,
): InningTotals =>
  match.innings === null
    ? before
    : {
        innings: before.innings + match.innings,
        points: before.points + match.myScore,
        inningsWithRows:
          before.inningsWithRows + (match.racks.length > 0 ? match.innings : 0),
        fouls: before.fouls + sumRacks(match.racks).fouls,
      };

// Matches arrive oldest first, so "at least as good" gives ties to the newest.
const better = (best: Best | null, count: number, match: Match) =>
  count >= (best?.count ?? 1) ? {count, match} : best;

const addShares = (first: Share, second: Share) => ({
  won: first.won + second.won,
  racks: first.racks + second.racks,
});

function countMonthlyRun(
  {monthlyRuns}: Records,
  length: number,
  playedAt: number,
) {
  const last = monthlyRuns[monthlyRuns.length - 1];
  if (length > 0 && (!last || playedAt >= last.end)) {
    monthlyRuns.push({...monthOf(playedAt), length});
  } else if (last && length > last.length) {
    monthlyRuns[monthlyRuns.length - 1] = {...last, length};
  }
}

function countTotals(records: Records, match: Match, timeline: Timeline) {
  const totals = totalsOf(match);
  if (!totals) {
    return;
  }
  const breakAndRuns = countInRows(match, totals.breakAndRuns);
  records.hasTotals = true;
  records.racks += rowsBehindTotals(match);
  records.breakAndRuns += breakAndRuns.all;
  records.safetiesAttempted += totals.safetiesAttempted;
  records.safetiesSuccessful += totals.safetiesSuccessful;
  records.fouls = countInRows(match, totals.fouls, records.fouls);
  records.framePoints = framePoints(match, records.framePoints);
  records.mostInAMatch = better(records.mostInAMatch, breakAndRuns.all, match);
  countMonthlyRun(records, totals.highRun, match.playedAt);
  countRackFigures(records.rackFigures, timeline);
  countRuns(records.runsByLength, match);
  if (breakAndRuns.rows > 0) {
    countRate(
      records.perRack,
      {
        breakAndRuns: Math.min(breakAndRuns.all, breakAndRuns.rows),
        chances: breakAndRuns.rows,
      },
      match.playedAt,
    );
  }
  const perBreak =
    match.racks.length > 0 && ratePerBreak(match, timeline, breakAndRuns.all);
  if (perBreak) {
    countRate(records.perBreak, perBreak, match.playedAt);
  }
}

function countSequence(records: Records, match: Match, timeline: Timeline) {
  const {breakAndRunsInARow, racksInARow, onBreakOf, comebackFrom} = sequenceOf(
    match,
    timeline,
  );
  records.mostInARow = better(records.mostInARow, breakAndRunsInARow, match);
  records.mostRacksInARow = better(records.mostRacksInARow, racksInARow, match);
  records.biggestComeback = better(
    records.biggestComeback,
    deficitOf(comebackFrom),
    match,
  );
  records.onBreakOf = {
    me: addShares(records.onBreakOf.me, onBreakOf.me),
    opponent: addShares(records.onBreakOf.opponent, onBreakOf.opponent),
  };
}

export const recordsTally = (
  discipline: Discipline,
): Tally<Match, Records> => ({
  start: () => ({
    results: NO_RESULTS,
    scores: {...NO_SCORES},
    perRack: emptyHistory(),
    perBreak: emptyHistory(),
    onBreakOf: {me: NO_SHARE, opponent: NO_SHARE},
    rackFigures: noRackFigures(),
    framePoints: NO_FRAME_POINTS,
    monthlyRuns: [],
    mostInAMatch: null,
    mostInARow: null,
    mostRacksInARow: null,
    biggestComeback: null,
    runsByLength: [],
    hasTotals: false,
    racks: 0,
    breakAndRuns: 0,
    safetiesAttempted: 0,
    safetiesSuccessful: 0,
    fouls: NO_COUNT,
    byInning: NO_INNINGS,
    biggestWin: null,
  }),
  add(records, match) {
    if (match.discipline !== discipline) {
      return;
    }
    records.results = withResult(records.results, match.result);
    countScore(records.scores, match);
    records.biggestWin = biggerWin(records.biggestWin, match);
    records.byInning = inningTotals(match, records.byInning);
    const timeline = timelineOf(match);
    countSequence(records, match, timeline);
    countTotals(records, match, timeline);
  },
  copy: records => ({
    ...records,
    scores: {...records.scores},
    perRack: copyHistory(records.perRack),
    perBreak: copyHistory(records.perBreak),
    rackFigures: cloneDeep(records.rackFigures),
    monthlyRuns: [...records.monthlyRuns],
    runsByLength: records.runsByLength.slice(),
  }),
});

/** The rate per own break leads, once any breaks are known. */
export const headlineOf = ({perBreak}: Records) =>
  perBreak.chances > 0 ? 'perBreak' : 'perRack';
