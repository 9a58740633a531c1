import omit from 'lodash/omit';
import {impossibleIn} from 'core/matches/impossible';
import {timelineOf} from 'core/matches/timeline';
import {describeLeftOut} from 'i18n/describeBackup';
import sparse from '../samples/backup-v3-sparse.json';
import {backupOf, phoneWith, read, reopened} from '../storage/harness';
import {at, backup, match, rack} from '../support/records';

beforeEach(() => jest.useFakeTimers());

const fileOf = (row, fields) =>
  backup({
    version: 3,
    matches: [
      match('win', at(2026, 1, 1), {id: 'm', racks: [rack(row)], ...fields}),
    ],
  });
const SNOOKER = {discipline: 'snooker'};
const STRAIGHT = {discipline: 'straight_pool'};

test('a file with only some of the fields restores, and is saved with all that it said', async () => {
  const phone = await phoneWith(sparse);
  const saved = await backupOf(phone);
  expect(saved).toMatchObject(omit(sparse, 'exportedAt'));
  expect(await backupOf(await phoneWith(saved))).toEqual(saved);
});

test.each(['nine_ball', 'snooker', 'straight_pool'])(
  'in %s, a new field that is null is as one that is absent',
  discipline => {
    const nulls = names =>
      Object.fromEntries(names.split(' ').map(name => [name, null]));
    const row = nulls(
      'finish breakShot points runs opponentRun opponentTurns end',
    );
    const absent = read(fileOf({}, {discipline}));
    expect(absent.backup.matches).toHaveLength(1);
    expect(
      read(fileOf(row, {discipline, ...nulls('headStart skillLevels totals')})),
    ).toEqual(absent);
  },
);

test.each([
  [{breakAndRun: true}, {finish: 'breakAndRun', winner: 'me'}, {}],
  [{finish: 'breakAndRun', winner: 'me'}, {breakAndRun: true}, {}],
  [{finish: 'goldenBreak', winner: 'me'}, {breakShot: 'made'}, {}],
  [{highRun: 57}, {runs: [57]}, SNOOKER],
  [{runs: [22, 34]}, {highRun: 34}, SNOOKER],
  [{points: {me: 43, opponent: 67}}, {winner: 'opponent'}, SNOOKER],
])('%j implies %j', (row, implied, fields) => {
  expect(read(fileOf(row, fields)).backup.matches).toMatchObject([
    {racks: [{...row, ...implied}]},
  ]);
});

test.each([
  [
    'breakAndRunOffBreak',
    {breakAndRun: true},
    {breaks: {order: 'winner', first: 'opponent'}},
  ],
  ['finishAfterFailedBreak', {breakAndRun: true, breakShot: 'dry'}, {}],
  ['runAboveMaximum', {highRun: 40}, {}],
  ['runAbovePoints', {highRun: 40}, STRAIGHT],
  [
    'breaksAbovePoints',
    {runs: [40, 40], points: {me: 67, opponent: 0}},
    SNOOKER,
  ],
  ['afterTheEnd', {}, {racks: Array(6).fill(rack({winner: 'me'}))}],
  [
    'pastTarget',
    {},
    {
      inPoints: true,
      raceTo: null,
      handicap: {myTarget: 31, oppTarget: 38},
      myScore: 91,
    },
  ],
])(
  'a match that holds the impossible still restores: %s',
  async (code, row, fields) => {
    const [restored] = (await reopened(await phoneWith(fileOf(row, fields))))
      .matches;
    expect(impossibleIn(restored, timelineOf(restored))).toMatchObject([
      {code},
    ]);
  },
);

test.each([
  ['racks/1/finish', 'winnerRequired', {finish: 'tableRun'}, {}],
  [
    'racks/1/finish',
    'conflictingFinish',
    {breakAndRun: true, finish: 'tableRun', winner: 'me'},
    {},
  ],
  [
    'racks/1/finish',
    'conflictingFinish',
    {breakAndRun: true, finish: 'breakAndRun', winner: 'opponent'},
    {},
  ],
  ['racks/1/runs', 'notBreaks', {runs: [2.5]}, SNOOKER],
  ['racks/1/points', 'notPoints', {points: {me: 6.5, opponent: 0}}, SNOOKER],
  ['skillLevels', 'unknownLevel', {}, {skillLevels: {me: 5, opponent: 12}}],
])('a contradiction is left out, naming %s: %s', (field, code, row, fields) => {
  const {backup: rest, leftOut} = read(fileOf(row, fields));
  expect([rest.matches, leftOut.listed]).toMatchObject([
    [],
    [{fault: {problem: {code}}}],
  ]);
  expect(describeLeftOut(leftOut)).toMatch(new RegExp(`“${field}”: [A-Z]`));
});
