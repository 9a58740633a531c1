import {device, DOCUMENTS} from './nativeFiles';
import {parse} from 'csv-parse/sync';
import {AccessibilityInfo, Platform} from 'react-native';
import {files} from 'services/files';
import {withFullNotes} from '../storage/harness';
import {
  alerts,
  has,
  launch,
  launchWith,
  shows,
  stored,
  tap,
  type,
} from '../support/app';
import {makeHistory} from '../support/history';
import {withImpliedWinners} from '../support/records';
import {at, backup, match, rival} from '../support/records';

const SAVED = `${DOCUMENTS}/billiards-backup-2027-01-06.json`;
const isIos = Platform.OS === 'ios';

beforeEach(device.reset);

async function openSettings(history) {
  await launch(Object.assign(await launchWith(history), {files}));
  await tap('Settings');
}

const long = () => withFullNotes(makeHistory({seed: 1, matches: 150}), '🎱');

test('a backup is saved through the system’s dialog, converted natively, and said aloud', async () => {
  await openSettings(long());
  expect(has('Last backup: Never')).toBe(true);
  await tap('Save backup');
  expect(JSON.parse(device.files.get(SAVED)).matches).toMatchObject(
    withImpliedWinners(long().matches),
  );
  expect([
    shows('Backup saved.'),
    has('Last backup: Wed 6 Jan 2027'),
    device.longestConversion,
  ]).toEqual([true, true, 0]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Backup saved.',
  );
});

test.each([
  ['cancel', []],
  ['fail', [expect.stringContaining('could not be written')]],
])('a save that ends in "%s" is no backup', async (answer, errors) => {
  await openSettings(backup());
  device.answer = answer;
  await tap('Save backup');
  expect([alerts(), shows('Backup saved.'), has('Last backup: Never')]).toEqual(
    [errors, false, true],
  );
});

describe('a backup saved over a longer file', () => {
  beforeEach(async () => {
    await openSettings(backup());
    device.files.set(SAVED, Buffer.alloc(2000, 'x'));
  });

  test('keeps none of the old one', async () => {
    await tap('Save backup');
    expect(JSON.parse(device.files.get(SAVED)).opponents).toHaveLength(1);
    expect(shows('Backup saved.')).toBe(true);
  });

  if (!isIos) {
    test.each(['ignores', 'refuses'])(
      'is no backup where the provider %s a request to truncate',
      async truncation => {
        device.truncation = truncation;
        await tap('Save backup');
        expect([
          alerts(),
          shows('Backup saved.'),
          has('Last backup: Never'),
        ]).toEqual([
          [expect.stringContaining('could not be written')],
          false,
          true,
        ]);
      },
    );
  }
});

test('a shared backup reaches the sheet, and is not called saved', async () => {
  await openSettings(backup());
  await tap('Share backup');
  expect(JSON.parse(device.shared[0].bytes).opponents).toHaveLength(1);
  expect([alerts(), has('Last backup: Never')]).toEqual([[], true]);
});

test('the CSV is written in slices that break no character', async () => {
  await openSettings(long());
  await tap('Export CSV');
  const [{type: mimeType, bytes}] = device.shared;
  expect([mimeType, ...bytes.subarray(0, 3)]).toEqual([
    'text/csv',
    0xef,
    0xbb,
    0xbf,
  ]);
  expect(
    parse(bytes, {bom: true, columns: true}).map(row => row.notes),
  ).toEqual(Array(150).fill('🎱'.repeat(1000)));
  expect(device.longestConversion).toBeLessThan(bytes.length / 3);
});

test.each([true, false])(
  'a picked file restores, twice, and leaves no copy (size told: %s)',
  async tellsSize => {
    await openSettings(backup());
    device.answer = 'cancel';
    await tap('Restore backup');
    expect(alerts()).toEqual([]);
    for (const name of ['Zoë', 'Łukasz']) {
      Object.assign(device, {
        tellsSize,
        answer: Buffer.from(JSON.stringify(backup({opponents: [rival(name)]}))),
      });
      await tap('Restore backup', 'Add to my data');
    }
    expect(await stored('opponents')).toHaveLength(3);
    await tap('Delete all data');
    await type({'Type DELETE to confirm': 'DELETE'});
    await tap('Delete everything');
    expect(
      [...device.files.keys()].filter(path => /^\/(cache|tmp)/.test(path)),
    ).toEqual([]);
  },
);

test('a file that is not UTF-8 is refused as such', async () => {
  await openSettings(backup());
  device.answer = Buffer.from(
    JSON.stringify(backup({opponents: [rival('Zoë')]})),
    'latin1',
  );
  await tap('Restore backup');
  expect(alerts()).toEqual([expect.stringContaining('UTF-8')]);
});

test('iOS is told at launch to leave the history out of cloud backups', async () => {
  await openSettings(backup());
  expect(device.excluded).toEqual(
    isIos ? ['/Library/Application Support'] : [],
  );
});

describe('the reminder on Home', () => {
  const isShown = () => shows('Some matches are in no backup yet.');
  const logOne = () => tap('Log match', 'Sam T.', 'Won 5–0', 'Save…', 'Done');
  const old = () => backup({matches: [match('win', at(2020, 1, 1))]});

  test('comes with the 20th match outside a backup, and goes once one is saved', async () => {
    await launch(Object.assign(await launchWith(old()), {files}));
    for (let count = 0; count < 19; count++) {
      await logOne();
    }
    expect(isShown()).toBe(false);
    await logOne();
    await tap('Back up', 'Save backup', 'Back');
    expect(isShown()).toBe(false);
  });

  test('comes once such a match is 90 days old, and stays dismissed', async () => {
    const phone = await launchWith(old());
    await logOne();
    phone.now = Date.parse(at(2027, 4, 7, 12));
    await launch(phone.subscribed());
    await tap('Dismiss');
    await launch(phone);
    expect(isShown()).toBe(false);
  });
});
