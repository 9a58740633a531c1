import type {Discipline} from 'core/matches/disciplines';
import type {Match, Result} from 'core/matches/match';
import type {Tally} from 'core/paging/runningTally';
import {weekOf, type Period} from 'core/time';
import {
  addResults,
  NO_RESULTS,
  played,
  withResult,
  type WinLoss,
} from './rates';
import {countScore, NO_SCORES, type ScoreTotals} from './scoreTotals';

export type ResultsByDiscipline = Partial<Record<Discipline, WinLoss>>;

export interface Week extends Period {
  results: WinLoss;
  byDiscipline: ResultsByDiscipline;
}

export interface HeadToHead extends WinLoss {
  opponentId: string;
  last: Match;
}

/** Every figure on Home, counted in play order. */
export interface Overview extends ScoreTotals {
  byDiscipline: ResultsByDiscipline;
  streak: {result: Result; length: number; since: number} | null;
  longestWinStreak: number;
  soloEntries: number;
  breakAndRuns: number;
  bestRun: {length: number; match: Match} | null;
  biggestWin: Match | null;
  rivals: Map<string, HeadToHead>;
  mostPlayed: HeadToHead | null;
  weeks: Week[];
}

/** `match` is the later of the two, and ties go to the most recent. */
export const biggerWin = (best: Match | null, match: Match) =>
  match.result === 'win' &&
  (!best || match.myScore - match.oppScore >= best.myScore - best.oppScore)
    ? match
    : best;

function countResult(results: ResultsByDiscipline, match: Match) {
  results[match.discipline] = withResult(
    results[match.discipline] ?? NO_RESULTS,
    match.result,
  );
}

export const overallResults = (results: ResultsByDiscipline) =>
  Object.values(results).reduce(addResults, NO_RESULTS);

/** Such a player reads of frames and breaks, not racks and runs. */
export const isOnlySnooker = ({byDiscipline}: Overview) =>
  Object.keys(byDiscipline).join() === 'snooker';

function countStreak(overview: Overview, {result, playedAt}: Match) {
  if (overview.streak?.result !== result) {
    overview.streak = {result, length: 0, since: playedAt};
  }
  const length = ++overview.streak.length;
  if (result === 'win' && length > overview.longestWinStreak) {
    overview.longestWinStreak = length;
  }
}

function countRacks(overview: Overview, match: Match) {
  const {racks, totals} = match;
  let toEqual = overview.bestRun?.length ?? 1;
  if (totals && racks.length === 0) {
    overview.breakAndRuns += totals.breakAndRuns ?? 0;
    if (totals.highRun >= toEqual) {
      overview.bestRun = {length: totals.highRun, match};
    }
  }
  for (let index = 0; index < racks.length; index++) {
    const rack = racks[index]!;
    if (rack.breakAndRun) {
      overview.breakAndRuns++;
    }
    if (rack.highRun >= toEqual) {
      toEqual = rack.highRun;
      overview.bestRun = {length: toEqual, match};
    }
  }
}

function countRival(overview: Overview, match: Match) {
  const {opponentId} = match;
  if (opponentId === null) {
    return;
  }
  const before = overview.rivals.get(opponentId) ?? NO_RESULTS;
  const {wins, losses} = withResult(before, match.result);
  const rival = {wins, losses, opponentId, last: match};
  overview.rivals.set(opponentId, rival);
  if (!overview.mostPlayed || wins + losses >= played(overview.mostPlayed)) {
    overview.mostPlayed = rival;
  }
}

function countWeek({weeks}: Overview, match: Match) {
  let week = weeks[weeks.length - 1];
  if (!week || match.playedAt >= week.end) {
    const {start, end} = weekOf(match.playedAt);
    week = {start, end, results: NO_RESULTS, byDiscipline: {}};
    weeks.push(week);
  }
  week.results = withResult(week.results, match.result);
  countResult(week.byDiscipline, match);
}

export const overviewTally: Tally<Match, Overview> = {
  start: () => ({
    byDiscipline: {},
    streak: null,
    longestWinStreak: 0,
    ...NO_SCORES,
    soloEntries: 0,
    breakAndRuns: 0,
    bestRun: null,
    biggestWin: null,
    rivals: new Map(),
    mostPlayed: null,
    weeks: [],
  }),
  add(overview, match) {
    countResult(overview.byDiscipline, match);
    countStreak(overview, match);
    countScore(overview, match);
    countRacks(overview, match);
    overview.soloEntries += match.isSolo ? 1 : 0;
    countRival(overview, match);
    countWeek(overview, match);
    overview.biggestWin = biggerWin(overview.biggestWin, match);
  },
  copy: overview => ({
    ...overview,
    byDiscipline: {...overview.byDiscipline},
    streak: overview.streak && {...overview.streak},
    rivals: new Map(overview.rivals),
    // Only the last week can still gain a match.
    weeks: overview.weeks
      .slice(0, -1)
      .concat(
        overview.weeks
          .slice(-1)
          .map(week => ({...week, byDiscipline: {...week.byDiscipline}})),
      ),
  }),
};
