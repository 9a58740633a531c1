import {BackupError} from 'core/backup/format';
import {checkBackupSize, readBackup} from 'core/backup/read';
import {writeBackup} from 'core/backup/write';
import {deleteAllData} from 'data/career/thunks';
import {restoreBackup, saveBackup} from 'data/transfer/thunks';
import {describeBackupFault} from 'i18n/describeBackup';
import {
  contentOf,
  finish,
  phoneWith,
  reopened,
  runToEnd,
  withFullNotes,
} from '../storage/harness';
import {makeHistory, seeded} from '../support/history';
import {Phone} from '../support/phone';
import {at, backup, match, rival} from '../support/records';

beforeEach(() => jest.useFakeTimers());

const history = (seed, matches = 150) =>
  makeHistory({seed, matches, drills: 5, sessions: 9, events: 4});
const read = text => runToEnd(readBackup(text));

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

test('a history past the size limit is written in parts that restore whole', async () => {
  const store = await finish(
    new Phone().restore(withFullNotes(history(6, 400), '丁')),
  );
  const parts = runToEnd(writeBackup(store.getState().career, 0, 800_000));
  expect(parts.length).toBeGreaterThan(1);
  const phone = new Phone();
  for (const part of parts.reverse()) {
    expect(Buffer.byteLength(part)).toBeLessThanOrEqual(800_000);
    await finish(phone.restore(part));
  }
  expect(await reopened(phone)).toEqual(contentOf(store));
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
  ['newer version', file({version: 2})],
  ['“drills” list is missing', file({drills: null})],
  [
    "Match 1 (id “m”) has an invalid “result”: Scores don't match",
    file({matches: [won({myScore: 4})]}),
  ],
  [
    'invalid “createdAt”',
    file({matches: [won({createdAt: '9999-12-31T23:00-12:00'})]}),
  ],
  ['Match 2 (id “m”) has a duplicate id', file({matches: [won(), won()]})],
  [
    'names a rival (“x”) who is missing',
    file({matches: [won({opponentId: 'x'})]}),
  ],
])('a refusal says: %s', async (message, text) => {
  const phone = new Phone();
  const error = await finish(phone.restore(text).catch(thrown => thrown));
  expect(describeBackupFault(error.fault)).toContain(message);
  expect(phone.disk.values.size).toBe(0);
});

test('a file past 100 MB is refused by its size', () => {
  expect(() => checkBackupSize(100 * 2 ** 20)).not.toThrow();
  expect(() => checkBackupSize(100 * 2 ** 20 + 1)).toThrow('tooLarge');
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
    store.dispatch(
      restoreBackup(read(JSON.stringify(withFullNotes(large, '丁')))),
    ),
  );
  const sizes = [...phone.disk.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(256_000);
  expect((await reopened(phone)).matches).toHaveLength(25_000);
});
