import {fireEvent, screen} from '@testing-library/react-native';
import {
  button,
  has,
  launch,
  launchWith,
  stored,
  tab,
  tap,
  wait,
} from '../support/app';
import {at, backup, match} from '../support/records';

test('the second half of a double tap does not act on what has come under the finger', async () => {
  await launchWith(backup({matches: [match('win', at(2026, 12, 1))]}));
  await tab('Matches');
  await tap('Sam T.…');
  async function touch(name, timeStamp) {
    fireEvent.press(button(name), {
      timeStamp,
      nativeEvent: {pageX: 200, pageY: 400},
    });
    await wait();
    return (await stored('matches')).length;
  }
  await touch('Delete', 1000);
  expect([
    await touch('Delete match', 1150),
    await touch('Delete match', 2000),
  ]).toEqual([1, 0]);
});

test('a hidden tab is not redrawn until it is opened', async () => {
  await launch();
  await tab('Matches');
  await tab('Home');
  await tap(
    'Log match',
    '9-ball',
    'Solo',
    'Race to 5',
    'Won 5–3',
    'Save…',
    'Done',
  );
  expect(
    screen.queryAllByLabelText(/^Ghost · 5–3/, {includeHiddenElements: true}),
  ).toEqual([]);
  await tab('Matches');
  expect(has('Ghost · 5–3…')).toBe(true);
});
