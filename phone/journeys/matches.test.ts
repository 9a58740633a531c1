import {makeHistory} from '../../tests/support/history';
import {isIos} from '../models';
import {logWin, phoneWith, subscribedPhone} from './steps';

async function phoneOnTwoMatches() {
  const phone = await subscribedPhone();
  await logWin(phone, 'Sam T.');
  await logWin(phone, 'Ana B.');
  await phone.tap('Matches');
  return phone;
}

test('a swiped row asks to be deleted, and stays deleted', async () => {
  const phone = await phoneOnTwoMatches();
  await phone.swipe('Sam T.…', -160);
  phone.sees('Delete this match?', /against Sam T\./);
  await phone.tap('Delete match');

  await phone.relaunch();
  await phone.tap('Matches');
  phone.sees('Ana B.…');
  expect(phone.shows('Sam T.…')).toBe(false);
});

test('a short swipe does nothing, and the next tap opens the row', async () => {
  const phone = await phoneOnTwoMatches();
  await phone.swipe('Sam T.…', -30);
  await phone.tap('Sam T.…');
  phone.sees('Head-to-head with Sam T.');
});

if (!isIos) {
  test('TalkBack opens a row that was swiped before', async () => {
    const phone = await phoneOnTwoMatches();
    await phone.swipe('Sam T.…', -160);
    await phone.tap('Cancel');
    await phone.activate('Sam T.…');
    phone.sees('Head-to-head with Sam T.');
  });
}

test('ten times the matches open with about as many views', async () => {
  const viewsFor = async matches => {
    const phone = await phoneWith(makeHistory({matches}));
    return phone.countViews(() => phone.tap('Matches'));
  };
  expect(await viewsFor(500)).toBeLessThan(1.25 * (await viewsFor(50)));
});

test('a line of Home’s breakdown opens its matches', async () => {
  const phone = await phoneOnTwoMatches();
  await phone.tap('Home', 'Log match', 'Ana B.', 'Lost 2–5', 'Save…', 'Done');
  await phone.tap('Toughest rivals', 'Ana B.: 50%…');
  phone.sees('Ana B. · 2–5…', 'Ana B. · 5–3…');
  expect(phone.shows('Sam T.…')).toBe(false);
  await phone.tap('Ana B. · 2–5…');
  phone.sees('Head-to-head with Ana B.');
});
