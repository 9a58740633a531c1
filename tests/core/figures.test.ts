import fc from 'fast-check';
import moment from 'moment';
import {toEntry} from 'core/entry/matchEntry';
import {DISCIPLINES, RULES} from 'core/matches/disciplines';
import {allItems} from 'core/paging';
import {personalBests} from 'core/records/personalBests';
import {sumOfRates} from 'core/records/breakAndRunRate';
import {racksWithRun, runBands} from 'core/records/runLengths';
import {weeklyResults} from 'core/stats/trends';
import {DAY, weekKey} from 'core/time';
import {
  selectMatches,
  selectOverview,
  selectRecentForm,
  selectRecords,
} from 'data/career/selectors';
import {matchDeleted} from 'data/career/slice';
import {saveMatch} from 'data/career/thunks';
import {commit} from 'data/commit';
import {saveChoices} from 'data/preferences/thunks';
import {
  HISTORY_END,
  makeHistory,
  makeMatch,
  seeded,
  withPlay,
} from '../support/history';
import {Phone} from '../support/phone';
import {inOrder, recountBests, recountHome, recountRecords} from './recount';

const withInstants = match => ({
  ...match,
  playedAt: Date.parse(match.playedAt),
  createdAt: Date.parse(match.createdAt),
  updatedAt: Date.parse(match.updatedAt),
});

function homeOf(state) {
  const overview = selectOverview(state);
  const {
    byDiscipline,
    longestWinStreak,
    totalRacks,
    breakAndRuns,
    streak,
    bestRun,
  } = overview;
  return {
    byDiscipline,
    longestWinStreak,
    totalRacks,
    breakAndRuns,
    streak: streak?.result[0].repeat(streak.length),
    recentForm: selectRecentForm(state)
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

function recordsOf(state, discipline) {
  const records = selectRecords(state, discipline);
  const best = found => (found ? [found.count, found.match.id] : undefined);
  const history = ({recent, months, ...totals}) => ({
    ...totals,
    recent: sumOfRates(recent),
    months: Object.fromEntries(
      months.map(month => [
        moment(month.start).format('YYYY-MM'),
        sumOfRates([month]),
      ]),
    ),
  });
  return {
    ...records,
    racksByRun: undefined,
    perRack: history(records.perRack),
    perBreak: history(records.perBreak),
    mostRacksInARow: best(records.mostRacksInARow),
    biggestComeback: best(records.biggestComeback),
    topRuns: records.topRuns.map(run => [
      run.length,
      run.match.id,
      run.rackIndex,
    ]),
    mostInAMatch: best(records.mostInAMatch),
    mostInARow: best(records.mostInARow),
    racksWithARun: runBands(records, RULES[discipline]).reduce(
      (sum, band) => sum + band.racks,
      0,
    ),
    fifties: racksWithRun(records, 50),
    biggestWin: records.biggestWin?.id,
  };
}

/** Plays random changes on the real store and on a plain list, comparing after each. */
async function compareAfterChanges(seed, size, changes) {
  const random = seeded(seed + 1);
  const days = 30 + size / 8;
  const history = makeHistory({seed, matches: size, rivals: 5, days});
  history.matches = history.matches.map(match => withPlay(random, match));
  const phone = new Phone();
  const store = await phone.restore(history);
  let model = history.matches.map(withInstants);
  let countsSolo = true;

  for (const change of changes) {
    const target = random.pick(model);
    // Whole days, so that the tie-breaks get their turn.
    const playedAt =
      HISTORY_END - (change === 'add' ? 0 : random.below(days) * DAY);
    phone.now += 1;
    if (change === 'solo') {
      countsSolo = !countsSolo;
      await store.dispatch(saveChoices({countsSolo}));
    } else if (change === 'delete') {
      model = model.filter(match => match !== target);
      await store.dispatch(commit(matchDeleted(target?.id)));
    } else {
      const edited = change === 'edit' ? target : undefined;
      const made = withInstants(
        withPlay(random, makeMatch(random, playedAt, history.opponents)),
      );
      const match = {
        ...made,
        id: edited?.id ?? made.id,
        createdAt: edited?.createdAt ?? phone.now,
        updatedAt: phone.now,
      };
      model = [...model.filter(other => other !== edited), match];
      await store.dispatch(saveMatch(toEntry(match, 'Found by id')));
    }

    const state = store.getState();
    model = inOrder(model);
    const counted = model.filter(match => countsSolo || !match.isSolo);
    expect(homeOf(state)).toEqual(recountHome(counted));
    for (const discipline of DISCIPLINES) {
      expect(recordsOf(state, discipline)).toEqual(
        recountRecords(counted, discipline),
      );
    }
    for (const match of [...model.slice(0, 15), ...model.slice(-3)]) {
      expect(personalBests(selectMatches(state), match)).toEqual(
        recountBests(model, match),
      );
    }
  }
  expect(allItems(selectMatches((await phone.openStore()).getState()))).toEqual(
    model,
  );
}

const changesOf = length =>
  fc.array(
    fc.constantFrom('add', 'add', 'backfill', 'edit', 'delete', 'solo'),
    {
      minLength: length,
      maxLength: length,
    },
  );

test.each([
  ['an empty history', 0, 25, 8],
  ['a page that is about to fill', 62, 15, 5],
  ['a few pages', 200, 10, 3],
  ['a history with checkpoints', 2200, 8, 1],
])(
  'every figure equals a plain recount, from %s',
  (_name, size, length, numRuns) =>
    fc.assert(
      fc.asyncProperty(fc.nat(1e6), changesOf(length), (seed, changes) =>
        compareAfterChanges(seed, size, changes),
      ),
      {seed: 2027, numRuns, endOnFailure: true},
    ),
);
