import {fireEvent} from '@testing-library/react-native';
import {
  alerts,
  button,
  field,
  has,
  isDisabled,
  isSelected,
  launch,
  launchWith,
  names,
  shows,
  stored,
  tab,
  tap,
  type,
} from '../support/app';
import {at, backup, match, rack, rival} from '../support/records';

const career = () =>
  backup({
    opponents: [rival('Sam T.'), rival('Łukasz Zoë'), rival('Bea')],
    matches: [
      match('win', at(2026, 12, 1), {
        venue: 'Café Carom',
        racks: [rack({breakAndRun: true, highRun: 9})],
      }),
      match('loss', at(2026, 12, 3), {
        discipline: 'eight_ball',
        notes: 'Æsa Þórs’s cœur',
      }),
      match('win', at(2026, 12, 2), {opponentId: 'Łukasz Zoë'}),
    ],
  });
const listedDays = () =>
  names(/ Dec 2026/).map(name => Number(/(\d) Dec/.exec(name)[1]));

describe('Matches', () => {
  beforeEach(async () => {
    await launchWith(career());
    await tab('Matches');
  });

  test('lists newest first, and filters by result and discipline', async () => {
    expect(listedDays()).toEqual([3, 2, 1]);
    expect(
      has('Sam T. · 5–3 · 9-ball · 1 Dec 2026 · Café Carom · 1 B&R · Win'),
    ).toBe(true);
    await tap('Wins');
    expect(listedDays()).toEqual([2, 1]);
    await tap('Discipline filter…', '8-ball');
    expect(shows('Nothing found')).toBe(true);
    await tap('Losses');
    expect(listedDays()).toEqual([3]);
  });

  test.each([
    [' LUKASZ  zoe', [2]],
    ['cafe', [1]],
    ['sam', [3, 1]],
    ['.*', []],
    ['carom sam', [1]],
    ['carom zoe', []],
    ['aesa thors', [3]],
    ['COEUR sam', [3]],
  ])(
    'a search for "%s" finds opponents, venues and notes',
    async (query, days) => {
      await type({'Search matches': query});
      expect(listedDays()).toEqual(days);
    },
  );

  test('a search follows each letter, and a deletion', async () => {
    const found = [];
    for (const query of ['a', 'sa', 'sam', '', 'sam']) {
      await type({'Search matches': query});
      // Recycled rows keep their old places in the tree.
      found.push(listedDays().sort().reverse());
    }
    expect(found).toEqual([
      [3, 2, 1],
      [3, 1],
      [3, 1],
      [3, 2, 1],
      [3, 1],
    ]);
    await tap(/Loss$/, 'Delete', 'Delete match');
    expect(listedDays()).toEqual([1]);
  });

  test('a screen reader deletes through the row’s action, after confirming', async () => {
    const askToDelete = () =>
      fireEvent(button('Łukasz…'), 'accessibilityAction', {
        nativeEvent: {actionName: 'delete'},
      });
    askToDelete();
    await tap('Cancel');
    expect(await stored('matches')).toHaveLength(3);
    askToDelete();
    await tap('Delete match');
    expect([listedDays(), (await stored('matches')).length]).toEqual([
      [3, 1],
      2,
    ]);
  });
});

describe('Rivals', () => {
  test('are sorted by most played, and each shows the head-to-head', async () => {
    await launchWith(career());
    await tab('Rivals');
    expect(names(/, \d-\d, /)).toEqual([
      'Sam T., 1-1, 50%',
      'Łukasz Zoë, 1-0, 100%',
      'Bea, 0-0, —',
    ]);
    await tap('Sam T.…');
    const figures = [
      'Head-to-head: 1-1, 50% won',
      'Last meeting: 3–5, Loss · 3 Dec 2026',
      'Your best run: 9 balls · 9-ball',
      'Your break-and-runs: 1',
      '9-ball: 100%, 1 won, 0 lost',
      '8-ball: 0%, 0 won, 1 lost',
    ];
    expect(figures.filter(has)).toEqual(figures);
    expect([
      has('Recent form: L W'),
      names(/^\d-ball · /).length,
      names('Sam T. ·…'),
    ]).toEqual([true, 2, []]);
    await tap('Log match');
    expect(isSelected('Sam T.')).toBe(true);
  });

  test('a taken name is refused by name, and a free one renames the history', async () => {
    await launchWith(career());
    await tab('Rivals');
    await tap('Sam T.…', 'Edit notes');
    expect(field('Scouting notes').props.autoFocus).toBe(true);
    await type({'Rival name': ' BEA', 'Scouting notes': 'Soft break'});
    await tap('Save');
    expect(alerts()).toEqual(['You already have a rival named Bea']);
    await type({'Rival name': 'SAM T.'});
    await tap('Save');
    expect(shows('Soft break')).toBe(true);
    await tap('Back');
    await tab('Matches');
    expect(names('SAM T. ·…')).toHaveLength(2);
  });

  test('a rival added ahead of a match is offered on the form', async () => {
    await launch();
    await tab('Rivals');
    await tap('Add rival');
    await type({'Scouting notes': 'n'.repeat(2001)});
    await tap('Save');
    expect(alerts()).toEqual(['Enter a name', 'Use at most 2000 characters']);
    await type({'Rival name': 'Kit', 'Scouting notes': ''});
    await tap('Save');
    expect(shows('Matches against Kit will be listed here.')).toBe(true);
    await tap('Back');
    await tab('Home');
    await tap('Log match');
    expect(has('Kit')).toBe(true);
  });

  test('can be searched', async () => {
    await launchWith(career());
    await tab('Rivals');
    await type({'Search rivals': 'zoe luk'});
    expect(names(/, \d-\d, /)).toEqual(['Łukasz Zoë, 1-0, 100%']);
  });

  const twoMikes = notes =>
    backup({
      opponents: [
        rival('Mike R.', {notes: 'Soft break'}),
        rival('Mike Reynolds', {notes}),
      ],
      matches: ['Mike R.', 'Mike Reynolds'].map((opponentId, day) =>
        match('win', at(2026, 12, day + 1), {opponentId}),
      ),
    });

  async function renameMike() {
    await tab('Rivals');
    await tap('Mike R.…', 'Edit');
    await type({'Rival name': 'mike reynolds'});
    await tap('Save');
  }

  test('a merge moves matches and drafts, keeps both notes, and outlives an older backup', async () => {
    const older = twoMikes('Rushes');
    const phone = await launchWith(older);
    await tap('Log match', 'Mike R.', 'Won 5–0', 'Cancel', 'Keep as a draft');
    await renameMike();
    await tap('Merge with Mike Reynolds', 'Merge rivals');
    expect([has('Head-to-head: 2-0…'), shows('Rushes Soft break')]).toEqual([
      true,
      true,
    ]);
    await launch(phone);
    expect(shows(/Mike Reynolds · 5–0/)).toBe(true);
    phone.files.choose(older);
    await tap('Settings', 'Restore backup');
    expect(shows('With these choices, nothing changes.')).toBe(true);
  });

  test('a merge waits until both notes fit', async () => {
    await launchWith(twoMikes('n'.repeat(1995)));
    await renameMike();
    expect([isDisabled('Merge…'), shows('To merge, shorten…')]).toEqual([
      true,
      true,
    ]);
    await type({'Scouting notes': ''});
    expect(isDisabled('Merge…')).toBe(false);
  });

  test('deleting a rival with their matches leaves everyone else’s', async () => {
    await launchWith(career());
    await tab('Rivals');
    await tap('Sam T.…', 'Delete', 'Cancel', 'Delete', 'Delete 2 matches');
    expect(await stored('matches')).toMatchObject([{opponentId: 'Łukasz Zoë'}]);
    expect(names(/, \d-\d, /)).toHaveLength(2);
  });

  test('a match against a deleted rival can still be edited', async () => {
    await launchWith(career());
    await tab('Rivals');
    await tap('Łukasz…', 'Delete', 'Keep matches');
    await tab('Matches');
    await tap('Unknown opponent…', 'Edit', 'Won 5–0', 'Save…');
    expect((await stored('matches'))[1]).toMatchObject({
      opponentId: null,
      isSolo: false,
      oppScore: 0,
    });
  });
});

test('a walkover asks for no racks, and is named when it is deleted', async () => {
  await launch();
  await tap('Log match', '9-ball', 'Solo', 'Forfeit', 'I won', 'Save…');
  expect([has('Edit'), has('Add racks to this match')]).toEqual([true, false]);
  await tap('Delete');
  expect(
    shows(
      'Won by forfeit against Ghost, Wed 6 Jan 2027. This cannot be undone.',
    ),
  ).toBe(true);
});
