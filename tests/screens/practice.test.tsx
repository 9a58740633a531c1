import {fireEvent} from '@testing-library/react-native';
import {
  alerts,
  button,
  field,
  has,
  launch,
  launchWith,
  names,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  type,
  wait,
} from '../support/app';
import {at, backup, drill} from '../support/records';

const routine = () => names(/^(Line-up|Long pots|Stops), /);

async function openPractice() {
  const phone = await launchWith(
    backup({
      drills: [
        drill('Line-up', {maxScore: 15}),
        drill('Long pots', {sortOrder: 1, unit: 'percent'}),
        drill('Stops', {sortOrder: 2, unit: 'points'}),
      ],
      drillSessions: [
        {id: 's1', drillId: 'Line-up', score: 12, performedAt: at(2026, 12, 1)},
      ],
    }),
  );
  await tab('Practice');
  return phone;
}

test('a new drill joins the end of the routine', async () => {
  await launch();
  await tab('Practice');
  await tap('Add drill', 'Percent');
  await type({'Max score': 101});
  await tap('Save');
  expect(alerts()).toEqual(['Enter a name', "This can't be more than 100"]);
  await type({Name: 'Stops', 'Max score': ''});
  await tap('Save', 'Add drill');
  await type({
    Name: ' Line-up ',
    Description: 'Fifteen in a row',
    'Max score': 15,
  });
  await tap('Save');
  expect(routine()).toEqual(['Stops, No scores yet', 'Line-up, No scores yet']);
  expect(await stored('drills')).toMatchObject([
    {unit: 'percent', maxScore: null},
    {unit: 'balls', maxScore: 15, description: 'Fifteen in a row'},
  ]);
});

test('a score takes a decimal comma, and a percent stops at 100', async () => {
  await openPractice();
  await tap('Long pots…', 'Add session');
  await type({Score: '100,5'});
  await tap('Save');
  expect([alerts(), field('Score').props.value]).toEqual([
    ["This can't be more than 100"],
    '100,5',
  ]);
  await type({Score: '72,5'});
  await tap('Save');
  expect(has('Last score: 72.5%')).toBe(true);
  expect((await stored('drillSessions')).pop().score).toBe(72.5);
});

test('last goes by date and best by score, and both follow a deleted session', async () => {
  await openPractice();
  await tap('Line-up…', 'Add session');
  await type({Score: 16});
  await tap('Save');
  expect(alerts()).toEqual(["This can't be more than 15"]);
  await type({Score: 14});
  await pickDate(new Date(2026, 10, 1));
  await tap('Save');
  expect([has('Last score: 12'), has('Best score: 14')]).toEqual([true, true]);
  expect(
    has('Score over time chart: 1 Nov 2026: 14 balls, 1 Dec 2026: 12 balls'),
  ).toBe(true);
  await tap('Delete session of 1 Nov…', 'Delete session');
  expect(has('Best score: 12')).toBe(true);
});

test('a max cannot fall below a score already logged', async () => {
  await openPractice();
  await tap('Line-up…', 'Edit');
  await type({'Max score': 10});
  await tap('Save');
  expect(alerts()).toEqual([
    'You have logged 12, which is more than a limit of 10 allows',
  ]);
});

test('a routine stores each score as it is given, and nothing for Skip', async () => {
  await openPractice();
  await tap('Start routine');
  await type({Score: 9});
  await tap('Save and go on');
  expect(await stored('drillSessions')).toHaveLength(2);
  expect([shows('Drill 2 of 3'), field('Score').props.value]).toEqual([
    true,
    '',
  ]);
  await tap('Skip');
  await type({Score: 40});
  await tap('Save and finish');
  expect(names(/^(Line-up|Long pots|Stops): /)).toEqual([
    'Line-up: 9 balls · Last 12 balls · Best 12 balls',
    'Long pots: Skipped',
    'Stops: 40 points',
  ]);
  await tap('Done');
  expect(routine()).toEqual([
    'Line-up, Last 9 balls · Best 12 balls',
    'Long pots, No scores yet',
    'Stops, Last 40 points · Best 40 points',
  ]);
});

test('Skip asks before it drops a typed score', async () => {
  await openPractice();
  await tap('Start routine');
  await type({Score: 4});
  await tap('Skip', 'Keep editing');
  expect(field('Score').props.value).toBe('4');
  await tap('Skip', 'Discard');
  expect([
    shows('Drill 2 of 3'),
    (await stored('drillSessions')).length,
  ]).toEqual([true, 1]);
});

test('a routine resumes after a relaunch, and a step back corrects its score', async () => {
  const phone = await openPractice();
  await tap('Start routine');
  await type({Score: 3});
  await tap('Save and go on');
  await launch(phone);
  await tab('Practice');
  await tap('Resume routine', 'Previous drill');
  expect(field('Score').props.value).toBe('3');
  await type({Score: 13});
  await tap('Save and go on', 'Cancel', 'Start over');
  expect([shows('Drill 1 of 3'), field('Score').props.value]).toEqual([
    true,
    '',
  ]);
  expect(await stored('drillSessions')).toMatchObject([
    {score: 12},
    {score: 13},
  ]);
});

test('a session can be corrected, and a future date is confirmed first', async () => {
  await openPractice();
  await tap('Line-up…', '12 balls…');
  await type({Score: 11});
  await pickDate(new Date(2028, 0, 1));
  await tap('Save', 'Cancel');
  await pickDate(new Date(2027, 0, 1));
  await tap('Save');
  expect(await stored('drillSessions')).toMatchObject([
    {id: 's1', score: 11, performedAt: Date.parse(at(2027, 1, 1))},
  ]);
});

test('of sessions at one time, the last logged is the last score', async () => {
  const phone = await openPractice();
  await tap('Stops…');
  for (const score of [7, 3]) {
    // Ids that sort against the order of logging.
    phone.idsGiven = 100 * score;
    await tap('Add session');
    await type({Score: score});
    await tap('Save');
  }
  expect(has('Last score: 3')).toBe(true);
});

test('a change of unit asks first', async () => {
  await openPractice();
  await tap('Line-up…', 'Edit', 'Percent', 'Save');
  expect(shows(/your best of 12 balls becomes 12%/)).toBe(true);
  await tap('Change the unit');
  expect(has('Best score: 12%')).toBe(true);
});

test('deleting a drill counts its sessions, and takes them with it', async () => {
  await openPractice();
  await tap('Line-up…', 'Delete');
  expect(shows('Its 1 session is deleted too.…')).toBe(true);
  await tap('Delete drill');
  expect([routine().length, await stored('drillSessions')]).toEqual([2, []]);
});

test('an empty tab offers well-known drills, one tap each', async () => {
  await launch();
  await tab('Practice');
  await tap('Add The line-up…', 'Add Stop shots…');
  expect(await stored('drills')).toMatchObject([
    {name: 'The line-up', maxScore: 147},
    {name: 'Stop shots'},
  ]);
  expect([has('Start routine'), has('Add Stop shots…')]).toEqual([true, false]);
});

test('a screen reader reorders drills, and the order lasts', async () => {
  const phone = await openPractice();
  for (const name of ['Stops…', 'Line-up…']) {
    fireEvent(button(name), 'accessibilityAction', {
      nativeEvent: {actionName: 'moveUp'},
    });
    await wait();
  }
  await launch(phone);
  await tab('Practice');
  expect(routine().map(name => name.split(',')[0])).toEqual([
    'Line-up',
    'Stops',
    'Long pots',
  ]);
});

test('archiving takes a drill out of the routine and keeps its history', async () => {
  await openPractice();
  await tap('Line-up…', 'Archive', 'Back');
  expect(routine()).toHaveLength(2);
  await tap('Archived (1)', 'Line-up…', 'Return to routine', 'Back');
  expect(routine()[0]).toBe('Line-up, Last 12 balls · Best 12 balls');
});

test('a paused routine resumes with the drills not yet done, after one is archived', async () => {
  await openPractice();
  await tap('Start routine');
  await type({Score: 9});
  await tap(
    'Save and go on',
    'Cancel',
    'Long pots…',
    'Archive',
    'Back',
    'Resume routine',
  );
  expect([shows('Drill 2 of 2'), shows('Stops')]).toEqual([true, true]);
});

test('a paused routine misses no drill that is moved to its start', async () => {
  await openPractice();
  await tap('Start routine', 'Skip', 'Cancel');
  for (let moves = 0; moves < 2; moves++) {
    fireEvent(button('Drag to reorder Stops'), 'accessibilityAction', {
      nativeEvent: {actionName: 'moveUp'},
    });
    await wait();
  }
  await tap('Resume routine');
  for (const label of ['Save and go on', 'Save and finish']) {
    await type({Score: 5});
    await tap(label);
  }
  expect((await stored('drillSessions')).slice(1)).toMatchObject([
    {drillId: 'Stops'},
    {drillId: 'Long pots'},
  ]);
});

test('a score is timed as it is saved', async () => {
  const phone = await openPractice();
  await tap('Stops…', 'Add session');
  phone.now += 3_600_000;
  await type({Score: 9});
  await tap('Save');
  expect((await stored('drillSessions')).pop().performedAt).toBe(phone.now);
});

test('the well-known drills can be reached beside one’s own', async () => {
  await openPractice();
  await tap('Well-known drills', 'Add Long blues…');
  expect(await stored('drills')).toHaveLength(4);
});
