import {readFileSync} from 'node:fs';
import {SMALL} from '../models';
import {subscribedPhone} from './steps';

async function choose(phone, content) {
  const {files} = phone.device;
  files.chosen = 'my results.csv';
  files.addDocument(files.chosen, content);
  await phone.tap('Import CSV');
}

test('a league’s sheet is imported on a small phone, and outlives a relaunch', async () => {
  const phone = await subscribedPhone(SMALL);
  await choose(phone, readFileSync('tests/samples/league-results.csv', 'utf8'));
  await phone.type('Your name', 'an');
  await phone.tap('Ana', 'Snooker', 'One frame a row', 'home_team…');
  expect(phone.layoutFaults()).toEqual([]);
  await phone.tap('Venue');
  expect(phone.layoutFaults()).toEqual([]);
  await phone.tap('Add 3 matches');
  phone.sees('3 matches were added.');
  await phone.relaunch();
  phone.sees('Win rate: 67%…');
});

test('a sheet in another encoding is told how to save it', async () => {
  const phone = await subscribedPhone();
  await choose(
    phone,
    Buffer.from('date,opponent,score\n2025-04-13,Zoë,5-3', 'latin1'),
  );
  phone.sees(/CSV UTF-8/);
});
