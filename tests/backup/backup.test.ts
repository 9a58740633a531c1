import {BackupError} from 'core/backup/format';
import {checkBackupSize} from 'core/backup/limits';
import {deleteAllData} from 'data/deleteAllData';
import {restoreBackup, saveBackup} from 'data/transfer/thunks';
import {describeFileFault, describeLeftOut} from 'i18n/describeBackup';
import {
  contentOf,
  finish,
  phoneWith,
  read,
  reopened,
  withFullNotes,
} from '../storage/harness';
import {makeHistory, seeded} from '../support/history';
import {Phone} from '../support/phone';
import {at, backup, match, rival} from '../support/records';

beforeEach(() => jest.useFakeTimers());

const history = (seed, matches = 150) =>
  makeHistory({seed, version: 3, matches, drills: 5, sessions: 9, events: 4});

test.each([1, 2, 3, 4, 5])(
  'backup, delete and restore gives back history %i',
  async seed => {
    const phone = new Phone();
    const store = await finish(phone.restore(history(seed)));
    const before = contentOf(store);
    await finish(store.dispatch(saveBackup(() => {})));
    const [{text}] = phone.files.shared;
    expect(JSON.parse(text).matches).toEqual(history(seed).matches);
    await finish(store.dispatch(deleteAllData()));
    expect((await reopened(phone)).matches).toEqual([]);
    await finish(phone.restore(text, store));
    expect(await reopened(phone)).toEqual(before);
    const bytes = new Map(phone.disk.values);
    await finish(phone.restore(text, store));
    expect(phone.disk.values).toEqual(bytes);
  },
);

test('a merge takes the later version, joins namesakes and deletes nothing', async () => {
  const [old, kept] = [1, 2].map(day => match('win', at(2026, 1, day)));
  const phone = await phoneWith(
    backup({opponents: [rival('Sam T.', {notes: 'A'})], matches: [old, kept]}),
  );
  await finish(
    phone.restore(
      backup({
        opponents: [rival('sam t.', {notes: 'B'})],
        matches: [
          {
            ...old,
            opponentId: 'sam t.',
            notes: 'Later',
            updatedAt: at(2026, 2, 1),
          },
        ],
      }),
    ),
  );
  expect(await reopened(phone)).toMatchObject({
    opponents: [{name: 'Sam T.', notes: 'A\n\nB'}],
    matches: [{notes: 'Later', opponentId: 'Sam T.'}, {id: kept.id}],
  });
});

test('an editor’s mark, line ends, indents and key order change nothing', () => {
  const reversed = (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const resaved = JSON.stringify(history(7), reversed, '\t').replace(
    /\n/g,
    '\r\n',
  );
  expect(read(`\ufeff${resaved}`)).toEqual(read(JSON.stringify(history(7))));
});

const won = fields => match('win', at(2026, 1, 1), {id: 'm', ...fields});
const file = lists => JSON.stringify(backup(lists));

test.each([
  ['This file is empty', ' \n'],
  ['damaged or cut short', file().slice(0, 20)],
  ['not a backup', '{"a":1}'],
  ['newer version', file({version: 4})],
  ['must be a whole number without quotes', file({version: '1'})],
  ['“drills” list is missing', file({drills: null})],
  [
    'save it as UTF-8',
    Buffer.from(file({opponents: [rival('Zoë')]}), 'latin1'),
  ],
  ['save it as UTF-8', Buffer.from(`\ufeff${file()}`, 'utf16le')],
  ['not a backup', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['deeper than the limit of 10', '['.repeat(1e6)],
  ['limit of 2,000,000 records', `[${'{},'.repeat(2e6)}{}]`],
  ['limit of 10,000,000 values', `[${','.repeat(1e7)},]`],
  ['limit of 100,000 characters', file({opponents: [rival('x'.repeat(2e5))]})],
  ['limit of 100,000 characters', file({notes: '"'.repeat(2e5)})],
])('a refusal says: %s', async (message, text) => {
  const phone = new Phone();
  const error = await finish(phone.restore(text).catch(thrown => thrown));
  expect(describeFileFault(error.fault)).toContain(message);
  expect(phone.disk.values.size).toBe(0);
});

test.each([
  [
    "Match 1 (id “m”) has an invalid “result”: Scores don't match",
    {myScore: 4},
  ],
  ["“result”: The result doesn't match the scores", {result: 'loss'}],
  ['“createdAt”: Expected a date', {createdAt: '9999-12-31T23:00-12:00'}],
  [
    '“playedAt”: Expected a date and time with a zone',
    {playedAt: '2026-01-01T19:00'},
  ],
  ['“playedAt”: It is missing', {playedAt: undefined}],
  ['“myScore”: Expected a number without quotes', {myScore: '5'}],
  ['“result”: Expected one of ("win" | "loss")', {result: 'draw'}],
  ['id longer than the limit of 200', {id: 'm'.repeat(201)}],
  ['Match 2 (id “good”) has a duplicate id', {id: 'good'}],
  ['names a rival (“x”) who is missing', {opponentId: 'x'}],
])('a faulty record is left out, with: %s', (message, fields) => {
  const {backup: rest, leftOut} = read(
    file({matches: [won(fields), won({id: 'good'})]}),
  );
  expect(describeLeftOut(leftOut)).toContain(message);
  expect(rest.matches).toMatchObject([{id: 'good'}]);
});

test('brackets, quotes and replacement marks in a player’s text are only text', () => {
  const notes = `${'[{'.repeat(50)}\\"\uFFFD\\`;
  expect(read(file({matches: [won({notes})]})).backup.matches).toMatchObject([
    {notes},
  ]);
});

test('a file past 100 MB is refused by its size', () => {
  expect(() => checkBackupSize(100 * 2 ** 20)).not.toThrow();
  expect(() => checkBackupSize(100 * 2 ** 20 + 1)).toThrow('pastLimit');
});

test('a fuzzed file is read or refused, and never crashes the reader', () => {
  const random = seeded(9);
  const odd = [
    undefined,
    null,
    -1,
    0.5,
    1e300,
    '',
    '__proto__',
    true,
    [],
    [null],
    {},
  ];
  const sample = history(8, 3);
  const crashes = [];
  for (let run = 0; run < 2000; run++) {
    const text = JSON.stringify(sample, (key, value) =>
      key && random.chance(0.005) ? random.pick(odd) : value,
    );
    try {
      read(
        random.chance(0.1) ? text.slice(0, random.below(text.length)) : text,
      );
    } catch (error) {
      if (!(error instanceof BackupError)) {
        crashes.push(`${run}: ${error}`);
      }
    }
  }
  expect(crashes).toEqual([]);
});

test('25,000 matches with full notes load again, and no value passes 256 KB', async () => {
  const phone = new Phone();
  const store = await finish(phone.openStore());
  const large = makeHistory({
    matches: 25_000,
    rivals: 1000,
    drills: 5,
    sessions: 5000,
  });
  await finish(
    store.dispatch(restoreBackup(read(withFullNotes(large, '丁')).backup)),
  );
  const sizes = [...phone.disk.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(256_000);
  expect((await reopened(phone)).matches).toHaveLength(25_000);
});
