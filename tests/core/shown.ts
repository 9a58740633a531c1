// The app's figures, in the shape of the plain recount's.
import moment from 'moment';
import {RULES} from 'core/matches/disciplines';
import {recentRate, sumOfRates} from 'core/records/breakAndRunRate';
import {rivalry} from 'core/records/rivalry';
import {countRunsOf, runBands, topRuns} from 'core/records/runLengths';
import {runsFrom} from 'core/records/runs';
import {
  isInGroup,
  resultsByPeriod,
  resultsByVenue,
  toughestRivals,
} from 'core/stats/breakdown';
import {resultsOf} from 'core/stats/rates';
import {weekKey} from 'core/time';
import {selectMatches} from 'data/career/selectors';
import {
  selectCountedMatches,
  selectOverview,
  selectRecentForm,
  selectRecords,
  selectWeeks,
} from 'data/figures/selectors';

export const withInstants = match => ({
  ...match,
  playedAt: Date.parse(match.playedAt),
  createdAt: Date.parse(match.createdAt),
  updatedAt: Date.parse(match.updatedAt),
});

function summaryOf(overview, recentForm) {
  const {streak, bestRun} = overview;
  return {
    ...overview,
    streak: streak?.result[0].repeat(streak.length),
    recentForm: recentForm.map(result => result[0]).join(''),
    bestRun: bestRun ? [bestRun.length, bestRun.match.id] : undefined,
    biggestWin: overview.biggestWin?.id,
    rivals: Object.fromEntries(
      overview.rivals.flatMap(({opponentId, wins, losses}) => [
        [opponentId, {wins, losses}],
      ]),
    ),
    mostPlayed: overview.mostPlayed?.opponentId,
    rivalPlaces: undefined,
  };
}

export const homeOf = (state, scope) => ({
  ...summaryOf(selectOverview(state, scope), selectRecentForm(state, scope)),
  weeks: Object.fromEntries(
    selectWeeks(state, scope, null).map(({start, results}) => [
      weekKey(start),
      results,
    ]),
  ),
});

export function rivalOf(state, id) {
  const {overview, recentForm, matches, ...rest} = rivalry(
    selectMatches(state),
    id,
  );
  return {
    ...rest,
    home: summaryOf(overview, recentForm),
    matches: matches.map(match => match.id),
  };
}

const placeOf = run => [run.length, run.match.id, run.rackIndex];

const best = found => (found ? [found.count, found.match.id] : undefined);

const historyOf = history => ({
  ...history,
  matches: history.matches.length,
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
    fouls: records.fouls.all,
    runsByLength: undefined,
    perRack: historyOf(records.perRack),
    perBreak: historyOf(records.perBreak),
    topRuns: topRuns(records.runsByLength).map(({latest}) => placeOf(latest)),
    mostInAMatch: best(records.mostInAMatch),
    mostInARow: best(records.mostInARow),
    mostRacksInARow: best(records.mostRacksInARow),
    biggestComeback: best(records.biggestComeback),
    runsInBands: runBands(records.runsByLength, RULES[discipline]).reduce(
      (sum, band) => sum + band.count,
      0,
    ),
    runsFrom: RULES.snooker.milestones.map(least => ({
      count: countRunsOf(records.runsByLength, least),
      list: runsFrom(selectCountedMatches(state, scope), discipline, least).map(
        placeOf,
      ),
    })),
    monthlyRuns: Object.fromEntries(
      records.monthlyRuns.map(({start, length}) => [
        moment(start).format('YYYY-MM'),
        length,
      ]),
    ),
    biggestWin: records.biggestWin?.id,
  };
}

/** Each line must also agree with the matches that it opens. */
export function breakdownOf(state, scope) {
  const pages = selectCountedMatches(state, scope);
  const listed = (lines, keyOf) =>
    lines.map(({group, results}) => {
      expect(resultsOf(pages.flat().filter(isInGroup(group)))).toEqual(results);
      return [keyOf(group), results];
    });
  const byDate = (kind, format) =>
    listed(resultsByPeriod(pages, kind), ({start}) =>
      moment(start).format(format),
    );
  return {
    years: byDate('year', 'YYYY'),
    months: byDate('month', 'YYYY-MM'),
    venues: listed(resultsByVenue(pages), ({venue}) => venue.toLowerCase()),
    rivals: listed(
      toughestRivals(selectOverview(state, scope).rivals),
      group => group.opponentId,
    ),
  };
}
