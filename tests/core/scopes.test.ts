/** @jest-environment ./tests/support/zonedEnvironment.js */
import fc from 'fast-check';
import {draftOf} from 'core/draft';
import {rollingRates} from 'core/stats/trends';
import {DAY, HOUR} from 'core/time';
import {matchDeleted} from 'data/career/slice';
import {saveMatch} from 'data/career/thunks';
import {
  selectBreakAndRunChange,
  selectCountedMatches,
  selectWeeks,
  selectWinRateChange,
} from 'data/figures/selectors';
import {saveChoices} from 'data/preferences/thunks';
import {makeHistory, makeMatch, seeded} from '../support/history';
import {Phone} from '../support/phone';
import {asEntered, asStored, withDetails} from './details';
import {recountBreakAndRunChange, recountWinRateChange} from './recount/change';
import {inOrder} from './recount/counting';
import {recountBreakdown, recountHome} from './recount/home';
import {recountRecords} from './recount/records';
import {breakdownOf, homeOf, recordsOf} from './shown';

// Calendar days as plain numbers, which no clock change can stretch.
const dayNumber = text => Date.parse(text) / DAY;
const localDay = instant =>
  Math.floor((instant - new Date(instant).getTimezoneOffset() * 60_000) / DAY);

// New Year, and days on which the four zones' clocks change.
const EDGES = [
  '2026-01-01',
  '2026-03-29',
  '2026-09-06',
  '2026-10-04',
  '2026-10-07',
  '2026-11-01',
  '2027-01-01',
];

const SAVED_SEASON = {from: '2025-09-01', to: '2026-04-30'};

function daysOf(period) {
  if (typeof period === 'number') {
    const year = number => [
      dayNumber(`${number}-01-01`),
      dayNumber(`${number}-12-31`),
    ];
    return [year(period), year(period - 1)];
  }
  if (period === 'recent') {
    return [
      ['2026-10-07', '2027-01-06'],
      ['2026-07-07', '2026-10-06'],
    ].map(days => days.map(dayNumber));
  }
  const days = [period.from, period.to];
  const earlier =
    period.from > SAVED_SEASON.to
      ? [SAVED_SEASON.from, SAVED_SEASON.to]
      : days.map(day => `${day.slice(0, 4) - 1}${day.slice(4)}`);
  return [days.map(dayNumber), earlier.map(dayNumber)];
}

const anyScope = fc.record({
  leagueOnly: fc.boolean(),
  period: fc.oneof(
    fc.constantFrom('career', 'recent', 2024, 2025, 2026, 2027),
    fc
      .tuple(fc.constantFrom(...EDGES), fc.constantFrom(...EDGES))
      .map(days => days.sort())
      .map(([from, to]) => ({from, to})),
  ),
});

function expectRecount(state, scope, model, countsSolo) {
  const counted = inOrder(model).filter(
    match =>
      (countsSolo || !match.isSolo) && (match.isLeague || !scope.leagueOnly),
  );
  const during = ([from, to]) =>
    counted.filter(
      ({playedAt}) => localDay(playedAt) >= from && localDay(playedAt) <= to,
    );
  const [own, before] =
    scope.period === 'career'
      ? [counted, null]
      : daysOf(scope.period).map(during);
  const weeks = selectWeeks(state, scope, 'nine_ball').slice(-40, -3);
  const rolling = weeks.map(({end}) => {
    const last = own
      .filter(match => match.discipline === 'nine_ball' && match.playedAt < end)
      .slice(-10);
    return Math.round(
      (100 * last.filter(match => match.result === 'win').length) / last.length,
    );
  });
  expect([
    homeOf(state, scope),
    breakdownOf(state, scope),
    recordsOf(state, scope, 'nine_ball'),
    selectWinRateChange(state, scope),
    selectBreakAndRunChange(state, scope, 'nine_ball'),
    rollingRates(selectCountedMatches(state, scope), weeks, 'nine_ball'),
  ]).toEqual([
    recountHome(own),
    recountBreakdown(own),
    recountRecords(own, 'nine_ball'),
    recountWinRateChange(own, before),
    recountBreakAndRunChange(own, before, 'nine_ball'),
    rolling,
  ]);
}

test.each([
  'Europe/London',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'America/Santiago',
])(
  'in %s, every scoped figure equals a plain recount, also after a save, an edit and a delete',
  async zone => {
    setTimeZone(zone);
    const random = seeded(zone.length);
    const history = makeHistory({seed: 7, matches: 150, rivals: 5, days: 700});
    const nearAnEdge = () =>
      Date.parse(`${random.pick(EDGES)}T00:00`) +
      random.pick([-1, 0, -HOUR, HOUR, DAY - 1, DAY]);
    const made = () =>
      withDetails(random, makeMatch(random, nearAnEdge(), history.opponents));
    history.matches = [
      ...history.matches.map(match => withDetails(random, match)),
      ...Array.from({length: 100}, made),
    ];
    const phone = Object.assign(new Phone(), {timeZone: zone});
    const store = await phone.restore({...history, version: 3});
    const model = history.matches.map(asStored);

    await fc.assert(
      fc.asyncProperty(anyScope, fc.boolean(), async (scope, countsSolo) => {
        await store.dispatch(saveChoices({countsSolo, season: SAVED_SEASON}));
        expectRecount(store.getState(), scope, model, countsSolo);
        const added = {...asEntered(made()), createdAt: ++phone.now};
        model.push(added);
        await store.dispatch(saveMatch(draftOf(added, 'Found by id')));
        const [edited, deleted] = model.splice(
          random.below(model.length - 1),
          2,
        );
        model.push({
          ...asEntered(made()),
          id: edited.id,
          createdAt: edited.createdAt,
        });
        await store.dispatch(saveMatch(draftOf(model.at(-1), 'Found by id')));
        store.dispatch(matchDeleted(deleted.id));
        expectRecount(store.getState(), scope, model, countsSolo);
      }),
      {seed: 2027, numRuns: 30, endOnFailure: true},
    );
  },
);
