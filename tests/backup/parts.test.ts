import {splitToFit} from 'core/backup/parts';
import {saveBackup} from 'data/transfer/thunks';
import {contentOf, finish, reopened, withFullNotes} from '../storage/harness';
import {makeHistory} from '../support/history';
import {Phone} from '../support/phone';

const MB = 2 ** 20;

beforeEach(() => jest.useFakeTimers());

test('a file of 100 MB restores, and is saved in parts of 20 MB that restore in any order', async () => {
  const history = makeHistory({
    seed: 6,
    matches: 7000,
    drills: 5,
    sessions: 9,
    events: 4,
  });
  const file = Buffer.alloc(100 * MB, ' ');
  file.write(JSON.stringify(withFullNotes(history, '丁')));
  const [oldPhone, newPhone] = [new Phone(), new Phone()];
  const store = await finish(oldPhone.restore(file));
  const before = contentOf(store);
  await finish(store.dispatch(saveBackup(() => {})));

  const parts = oldPhone.files.shared;
  expect(parts.map(({name}) => name)).toEqual([
    'billiards-backup-part-1-of-2-2027-01-06.json',
    'billiards-backup-part-2-of-2-2027-01-06.json',
  ]);
  for (const {text} of parts.reverse()) {
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(20 * MB);
    await finish(newPhone.restore(text));
  }
  const restored = await reopened(newPhone);
  expect(restored.matches).toHaveLength(7000);
  expect(restored).toEqual(before);
});

describe('the lists that every part repeats', () => {
  const pagesOf = megabytes => Array(megabytes).fill('x'.repeat(MB - 1000));
  const megabytesOfParts = (opponents, matches) =>
    splitToFit({
      opponents: pagesOf(opponents),
      matches: pagesOf(matches),
      drills: [],
      drillSessions: [],
      leagueEvents: [],
    }).map(part => Object.values(part).flat().length);

  test.each([
    [1, 19, [20]],
    [5, 31, [20, 20, 6]],
    [19, 30, [38, 30]],
    [30, 0, [30]],
    [90, 15, [100, 95]],
  ])(
    'at %i MB, with %i MB of matches, give parts of %j MB',
    (opponents, matches, sizes) => {
      expect(megabytesOfParts(opponents, matches)).toEqual(sizes);
    },
  );

  test('are refused once no restore would accept a part', () => {
    expect(() => megabytesOfParts(100, 1)).toThrow('pastLimit');
  });
});
