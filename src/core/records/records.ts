import type {Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {totalRacks} from 'core/matches/rackTotals';
import type {Tally} from 'core/paging/runningTally';
import {biggerWin} from 'core/stats/overview';
import {monthOf, type Period} from 'core/time';

const TOP_RUNS = 5;
const RECENT_MATCHES = 10;

export interface Run {
  length: number;
  rackIndex: number;
  breakAndRun: boolean;
  match: Match;
}

export interface Best {
  count: number;
  match: Match;
}

export interface BreakAndRunRate {
  breakAndRuns: number;
  racks: number;
}

export interface Records extends BreakAndRunRate {
  topRuns: Run[];
  mostInAMatch: Best | null;
  mostInARow: Best | null;
  /** The last matches that have racks, oldest first. */
  recent: BreakAndRunRate[];
  months: (Period & BreakAndRunRate)[];
  /** How many racks had each high run, by its length. */
  racksByRun: Record<number, number>;
  safetiesAttempted: number;
  safetiesSuccessful: number;
  fouls: number;
  biggestWin: Match | null;
}

const addRates = (first: BreakAndRunRate, second: BreakAndRunRate) => ({
  breakAndRuns: first.breakAndRuns + second.breakAndRuns,
  racks: first.racks + second.racks,
});

// Matches arrive oldest first, so "at least as good" gives ties to the newest.
const better = (best: Best | null, count: number, match: Match) =>
  count >= (best?.count ?? 1) ? {count, match} : best;

function countRuns({topRuns, racksByRun}: Records, match: Match) {
  match.racks.forEach(({highRun: length, breakAndRun}, rackIndex) => {
    racksByRun[length] = (racksByRun[length] ?? 0) + 1;
    if (length >= (topRuns[TOP_RUNS - 1]?.length ?? 1)) {
      const place = topRuns.filter(run => run.length > length).length;
      topRuns.splice(place, 0, {length, rackIndex, breakAndRun, match});
      topRuns.splice(TOP_RUNS);
    }
  });
}

function countMonth({months}: Records, match: Match, rate: BreakAndRunRate) {
  const month = months[months.length - 1];
  if (month && match.playedAt < month.end) {
    month.breakAndRuns += rate.breakAndRuns;
    month.racks += rate.racks;
  } else {
    const {breakAndRuns, racks} = rate;
    months.push({...monthOf(match.playedAt), breakAndRuns, racks});
  }
}

export const recordsTally = (
  discipline: Discipline,
): Tally<Match, Records> => ({
  start: () => ({
    racks: 0,
    breakAndRuns: 0,
    topRuns: [],
    mostInAMatch: null,
    mostInARow: null,
    recent: [],
    months: [],
    racksByRun: {},
    safetiesAttempted: 0,
    safetiesSuccessful: 0,
    fouls: 0,
    biggestWin: null,
  }),
  add(records, match) {
    if (match.discipline !== discipline) {
      return;
    }
    records.biggestWin = biggerWin(records.biggestWin, match);
    if (match.racks.length === 0) {
      return;
    }
    const totals = totalRacks(match.racks);
    const {breakAndRuns, breakAndRunsInARow} = totals;
    records.racks += totals.racks;
    records.breakAndRuns += breakAndRuns;
    records.safetiesAttempted += totals.safetiesAttempted;
    records.safetiesSuccessful += totals.safetiesSuccessful;
    records.fouls += totals.fouls;
    records.mostInAMatch = better(records.mostInAMatch, breakAndRuns, match);
    records.mostInARow = better(records.mostInARow, breakAndRunsInARow, match);
    if (records.recent.push(totals) > RECENT_MATCHES) {
      records.recent.shift();
    }
    countRuns(records, match);
    countMonth(records, match, totals);
  },
  copy: records => ({
    ...records,
    topRuns: [...records.topRuns],
    recent: [...records.recent],
    months: records.months.map(month => ({...month})),
    racksByRun: {...records.racksByRun},
  }),
});

export const recentRate = ({recent}: Records) =>
  recent.reduce(addRates, {breakAndRuns: 0, racks: 0});
