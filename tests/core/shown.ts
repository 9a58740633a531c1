// The app's figures, in the shape of the plain recount's.
import moment from 'moment';
import {RULES} from 'core/matches/disciplines';
import {recentRate, sumOfRates} from 'core/records/breakAndRunRate';
import {racksWithRun, runBands} from 'core/records/runLengths';
import {weeklyResults} from 'core/stats/trends';
import {weekKey} from 'core/time';
import {
  selectOverview,
  selectRecentForm,
  selectRecords,
} from 'data/figures/selectors';

export const withInstants = match => ({
  ...match,
  playedAt: Date.parse(match.playedAt),
  createdAt: Date.parse(match.createdAt),
  updatedAt: Date.parse(match.updatedAt),
});

export function homeOf(state, scope) {
  const overview = selectOverview(state, scope);
  const {streak, bestRun} = overview;
  return {
    ...overview,
    streak: streak?.result[0].repeat(streak.length),
    recentForm: selectRecentForm(state, scope)
      .map(result => result[0])
      .join(''),
    bestRun: bestRun ? [bestRun.length, bestRun.match.id] : undefined,
    biggestWin: overview.biggestWin?.id,
    rivals: Object.fromEntries(
      [...overview.rivals].map(([id, {wins, losses}]) => [id, {wins, losses}]),
    ),
    mostPlayed: overview.mostPlayed?.opponentId,
    weeks: Object.fromEntries(
      weeklyResults(overview.weeks, null).map(({start, results}) => [
        weekKey(start),
        results,
      ]),
    ),
  };
}

const best = found => (found ? [found.count, found.match.id] : undefined);

const historyOf = history => ({
  ...history,
  recent: recentRate(history),
  months: Object.fromEntries(
    history.months.map(month => [
      moment(month.start).format('YYYY-MM'),
      sumOfRates([month]),
    ]),
  ),
});

export function recordsOf(state, scope, discipline) {
  const records = selectRecords(state, scope, discipline);
  return {
    ...records,
    racksByRun: undefined,
    perRack: historyOf(records.perRack),
    perBreak: historyOf(records.perBreak),
    topRuns: records.topRuns.map(run => [
      run.length,
      run.match.id,
      run.rackIndex,
    ]),
    mostInAMatch: best(records.mostInAMatch),
    mostInARow: best(records.mostInARow),
    mostRacksInARow: best(records.mostRacksInARow),
    biggestComeback: best(records.biggestComeback),
    racksWithARun: runBands(records, RULES[discipline]).reduce(
      (sum, band) => sum + band.racks,
      0,
    ),
    fifties: racksWithRun(records, 50),
    biggestWin: records.biggestWin?.id,
  };
}
