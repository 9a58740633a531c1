import {makeHistory} from '../../tests/support/history';
import {chooseBackup, logWin, phoneWith, subscribedPhone} from './steps';

const NAME = 'backup.json';

async function saveBackup(phone) {
  phone.device.files.chosen = NAME;
  await phone.tap('Settings', 'Save backup');
  phone.sees('Backup saved.');
  return phone.device.files.readDocument(NAME);
}

test('a backup moves a match to a new phone', async () => {
  const old = await subscribedPhone();
  await logWin(old, 'Zoë 🎱');
  const backup = await saveBackup(old);

  const phone = await subscribedPhone();
  await phone.tap('Settings');
  await chooseBackup(phone, backup);
  await phone.tap('Add to my data');
  phone.sees('The backup was restored.');
  await phone.relaunch();
  await phone.tap('Matches');
  phone.sees('Zoë 🎱 · 5–3…');
});

test('a backup saved over a longer one leaves none of it behind', async () => {
  const phone = await subscribedPhone();
  await logWin(phone, 'Sam T.');
  const longer = JSON.stringify(makeHistory({matches: 50}));
  phone.device.files.addDocument(NAME, longer);
  expect(JSON.parse(await saveBackup(phone)).matches).toHaveLength(1);
});

test('a cancelled save is no backup', async () => {
  const phone = await subscribedPhone();
  await phone.tap('Settings', 'Save backup');
  phone.sees('Last backup: Never');
  expect(phone.shows('Backup saved.')).toBe(false);
});

test('a restore’s long differences scroll to their choices', async () => {
  const history = makeHistory({rivals: 1});
  const withNotes = (letter, updatedAt) => ({
    ...history,
    opponents: history.opponents.map(rival => ({
      ...rival,
      notes: letter.repeat(1999),
      updatedAt,
    })),
  });
  const phone = await phoneWith(withNotes('a', '2027-01-01T12:00:00.000Z'));
  await phone.tap('Settings');
  await chooseBackup(
    phone,
    JSON.stringify(withNotes('b', '2027-01-02T12:00:00.000Z')),
  );
  expect(phone.layoutFaults()).toEqual([]);
  await phone.tap('Keep mine', 'Use the backup’s', 'Add to my data');
  phone.sees('The backup was restored.');
});
