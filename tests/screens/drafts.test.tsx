import {
  all,
  field,
  has,
  isSelected,
  launch,
  launchWith,
  names,
  shows,
  stored,
  tab,
  tap,
  type,
  wait,
} from '../support/app';
import {fireEvent} from '@testing-library/react-native';
import {at, backup, event, match, rival} from '../support/records';

const oneWin = (lists = {}) =>
  backup({
    opponents: [rival('Sam T.'), rival('Ana')],
    matches: [match('win', at(2026, 12, 1))],
    ...lists,
  });

const KEEP = ['Cancel', 'Keep as a draft'];

async function keepAnEdit() {
  await tab('Matches');
  await tap('Sam T.…', 'Edit', 'Lost 1–5', ...KEEP, 'Done');
}

test('an edit that reopens on its draft says so, and offers the saved match', async () => {
  const phone = await launchWith(oneWin());
  await keepAnEdit();
  await launch(phone);
  await tab('Matches');
  await tap('Sam T.…', 'Edit');
  expect(shows('This form holds unsaved changes from earlier.')).toBe(true);
  await tap('Use the saved match');
  await type({Notes: 'Late thought'});
  await tap('Save · Won 5–3…', 'Done');
  expect(await stored('matches')).toMatchObject([
    {result: 'win', notes: 'Late thought'},
  ]);
  await tab('Home');
  expect(has('Resume')).toBe(false);
});

test('a draft goes with its match when their rival is deleted', async () => {
  await launchWith(oneWin());
  await keepAnEdit();
  await tab('Rivals');
  await tap('Sam T.…', 'Delete', 'Delete 1 match');
  await tab('Home');
  expect(has('Resume')).toBe(false);
});

test('a draft follows its rival’s rename and deletion', async () => {
  await launchWith(oneWin());
  await tap('Log match', 'Ana', 'Won 5–0', ...KEEP);
  await tab('Rivals');
  await tap('Ana…', 'Edit');
  await type({'Rival name': 'Anna'});
  await tap('Save', 'Back');
  await tab('Home');
  expect(shows(/Anna · 5–0/)).toBe(true);
  await tab('Rivals');
  await tap('Anna…', 'Delete', 'Delete rival');
  await tab('Home');
  await tap('Resume', 'Save…');
  expect(await stored('opponents')).toHaveLength(1);
  expect((await stored('matches'))[1]).toMatchObject({
    opponentId: null,
    isSolo: false,
  });
});

test('discarding a resumed draft says what goes, and can be undone until the next screen', async () => {
  await launchWith(oneWin());
  await tap('Log match', 'Ana', 'Won 5–2', ...KEEP, 'Resume', 'Cancel');
  expect(shows('This match has not been saved: 9-ball · Ana · 5–2…')).toBe(
    true,
  );
  await tap('Discard');
  expect(has('Resume')).toBe(false);
  await tap('Undo', 'Resume');
  expect(names('Save…')).toEqual(['Save · Won 5–2']);
  await tap('Cancel', 'Discard');
  await tab('Rivals');
  expect(has('Undo')).toBe(false);
});

test('each of two drafts can be reached', async () => {
  await launchWith(oneWin());
  await tap(
    'Log match',
    'Ana',
    'Won 5–2',
    ...KEEP,
    'Log match',
    'Sam T.',
    'Lost 0–5',
    ...KEEP,
  );
  const saves = [];
  for (const index of [0, 1]) {
    fireEvent.press(all('Resume')[index]);
    await wait();
    saves.push(...names('Save…'));
    await tap(...KEEP);
  }
  expect(saves).toEqual(['Save · Lost 0–5', 'Save · Won 5–2']);
});

test('Log result reopens the event’s draft', async () => {
  await launchWith(oneWin({leagueEvents: [event('Ana', at(2027, 1, 4, 19))]}));
  await tab('Schedule');
  await tap('Past events…', 'Log result', 'Won 5–2', ...KEEP, 'Log result');
  expect([isSelected('Ana'), field('Opponent score').props.value]).toEqual([
    true,
    '2',
  ]);
  await tap('Save…', 'Done');
  await tab('Home');
  expect([has('Resume'), (await stored('matches')).length]).toEqual([false, 2]);
});
