import {makeHistory} from '../../tests/support/history';
import {isIos} from '../models';
import {phoneWith} from './steps';

const BUDGETS = {launch: 255, matches: 260, form: 161};

test('the common screens keep to their budgets of native views', async () => {
  const phone = await phoneWith(makeHistory({matches: 250}));
  await phone.tap(
    'Log match',
    '9-ball',
    'Sam T.',
    'Race to 7',
    'Won 7–5',
    'Save…',
  );
  await phone.relaunch();
  const counts = {launch: phone.app.screen.viewsCreated};
  counts.form = await phone.countViews(() => phone.tap('Log match'));
  await phone.tap('Cancel');
  counts.matches = await phone.countViews(() => phone.tap('Matches'));
  console.log(`Native views on ${isIos ? 'iOS' : 'Android'}:`, counts);
  expect(
    Object.keys(BUDGETS).filter(name => counts[name] > BUDGETS[name]),
  ).toEqual([]);
});
