import mapValues from 'lodash/mapValues';
import type {Discipline} from 'core/matches/disciplines';
import type {Match, Result} from 'core/matches/match';
import type {Tally} from 'core/paging/runningTally';
import {
  addResults,
  countResult,
  NO_RESULTS,
  played,
  withResult,
  type WinLoss,
} from './rates';
import {countScore, NO_SCORES, type ScoreTotals} from './scoreTotals';

export type ResultsByDiscipline = Partial<Record<Discipline, WinLoss>>;

export interface HeadToHead extends WinLoss {
  opponentId: string;
  last: Match;
}

/** The totals and bests on Home, counted in play order. */
export interface Overview extends ScoreTotals {
  byDiscipline: ResultsByDiscipline;
  streak: {result: Result; length: number; since: number} | null;
  longestWinStreak: number;
  soloEntries: number;
  breakAndRuns: number;
  bestRun: {length: number; match: Match} | null;
  biggestWin: Match | null;
  /** A list, since each save copies it and a Map is slow to copy. It can have holes. */
  rivals: HeadToHead[];
  /** Each rival's place in that list. It only grows, so copies share it. */
  rivalPlaces: Map<string, number>;
  mostPlayed: HeadToHead | null;
}

/** `match` is the later of the two, and ties go to the most recent. */
export const biggerWin = (best: Match | null, match: Match) =>
  match.result === 'win' &&
  (!best || match.myScore - match.oppScore >= best.myScore - best.oppScore)
    ? match
    : best;

export const overallResults = (results: ResultsByDiscipline) =>
  Object.values(results).reduce(addResults, NO_RESULTS);

/** Such a player reads of frames and breaks, not racks and runs. */
export const isOnlySnooker = ({byDiscipline}: Overview) =>
  Object.keys(byDiscipline).join() === 'snooker';

export const headToHeadIn = ({rivals, rivalPlaces}: Overview, id: string) =>
  rivals[rivalPlaces.get(id) ?? -1];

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
  const {rivals, rivalPlaces} = overview;
  let place = rivalPlaces.get(opponentId);
  if (place === undefined) {
    place = rivalPlaces.size;
    rivalPlaces.set(opponentId, place);
  }
  const before = rivals[place] ?? NO_RESULTS;
  const {wins, losses} = withResult(before, match.result);
  const rival = {wins, losses, opponentId, last: match};
  rivals[place] = rival;
  if (!overview.mostPlayed || wins + losses >= played(overview.mostPlayed)) {
    overview.mostPlayed = rival;
  }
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
    rivals: [],
    rivalPlaces: new Map(),
    mostPlayed: null,
  }),
  add(overview, match) {
    countResult(
      (overview.byDiscipline[match.discipline] ??= {...NO_RESULTS}),
      match.result,
    );
    countStreak(overview, match);
    countScore(overview, match);
    countRacks(overview, match);
    overview.soloEntries += match.isSolo ? 1 : 0;
    countRival(overview, match);
    overview.biggestWin = biggerWin(overview.biggestWin, match);
  },
  copy: overview => ({
    ...overview,
    byDiscipline: mapValues(
      overview.byDiscipline,
      results => results && {...results},
    ),
    streak: overview.streak && {...overview.streak},
    rivals: overview.rivals.slice(),
  }),
};
