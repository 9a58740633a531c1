import {readFileSync} from 'node:fs';
import {
  alerts,
  has,
  launch,
  missing,
  shows,
  stored,
  tab,
  tap,
  type,
  wait,
} from '../support/app';

const OWN_LOG = readFileSync('tests/samples/own-log.csv', 'utf8');

async function choose(content, phone) {
  phone ??= await launch();
  phone.files.choose(content);
  await tap('Import CSV');
  await wait();
  return phone;
}

test('a log is previewed, added once, and undone', async () => {
  const phone = await choose(`${OWN_LOG}10-Apr,Sam T.,9-ball,5-3\n`);
  expect(
    [
      '5 matches · 3 won, 2 lost · 3 new rivals',
      'Lost 2–7 v Łukasz',
      'Row 7: “10-Apr” has no year',
    ].filter(text => !shows(text)),
  ).toEqual([]);
  await tap('Add 5 matches', 'Undo');
  expect([await stored('matches'), await stored('opponents')]).toEqual([
    [],
    [],
  ]);
  await tap('Add 5 matches', 'Done');
  expect(has('Win rate: 60%…')).toBe(true);

  await tab('Rivals');
  await tap('Sam T.…', 'Edit');
  await type({'Rival name': 'Samuel'});
  await tap('Save', 'Back');
  await tab('Home');
  await tap('Settings');
  await choose(OWN_LOG, phone);
  expect([shows('5 matches are already here.'), has(/^Add \d/)]).toEqual([
    true,
    false,
  ]);
  await tap('Back');
  await choose(`${OWN_LOG}2025-12-01,Sam T.,9-ball,5-0`, phone);
  await tap('Add 1 match');
  expect(await stored('opponents')).toHaveLength(3);
});

test('a league’s sheet gives one player’s frames', async () => {
  await choose(readFileSync('tests/samples/league-results.csv'));
  await type({'Your name': 'an'});
  await tap(
    'Ana',
    'Snooker',
    'One frame a row',
    'Add 3 matches',
    'Done',
    'Records',
  );
  expect(missing(['Frames won: 67%…', 'Points a frame: 42…'])).toEqual([]);
});

test('columns with unknown headings are named by the player', async () => {
  await choose('Tag;Gegner;Stand\n03/04/2025;Ana;5:3');
  expect(alerts()).toHaveLength(3);
  await tap(
    'Tag: Not used',
    'Date',
    'Gegner…',
    'Opponent',
    'Stand…',
    'Score, as 5-3',
  );
  await tap('9-ball', 'Month first', 'Add 1 match');
  expect(await stored('matches')).toMatchObject([
    {playedAt: new Date(2025, 2, 4, 12).getTime(), myScore: 5},
  ]);
});

test('a file with no readable row offers nothing, and says why', async () => {
  await choose('date,opponent,game,score\n2025-04-13,Ana,9-ball,5-Mar');
  expect([
    alerts(),
    has(/^Add \d/),
    shows(/^Row 2: .* into a date, “5-Mar”/),
  ]).toEqual([
    ['No row could be read, so there is nothing to add.'],
    false,
    true,
  ]);
});

test('an oversized file is refused unread, and Restore backup points a sheet here', async () => {
  const phone = await launch();
  const readText = jest.fn();
  phone.files.nextPick = {bytes: 20 * 1024 * 1024 + 1, readText};
  await tap('Import CSV');
  expect([shows(/limit of 20 MB/), readText.mock.calls]).toEqual([true, []]);
  phone.files.choose(OWN_LOG);
  await tap('Choose another file');
  await wait();
  expect(has('Add 5 matches')).toBe(true);
  await tap('Back', 'Settings', 'Restore backup');
  expect(alerts()).toEqual([expect.stringContaining('Use Import CSV')]);
});

test('a full disk adds nothing, and the import can be tried again', async () => {
  const phone = await choose(OWN_LOG);
  phone.disk.failWrites();
  await tap('Add 5 matches');
  expect([shows('This could not be stored…'), await stored('matches')]).toEqual(
    [true, []],
  );
  phone.disk.heal();
  await wait(4000);
  await tap('Add 5 matches');
  expect(await stored('matches')).toHaveLength(5);
});

test.each([
  ['beforeCall', [0, 0]],
  ['afterCall', [505, 4]],
])(
  'a kill %s to the disk leaves all of an import or none',
  async (moment, counts) => {
    const phone = await choose(
      OWN_LOG + '2025-04-13,Ana,9-ball,5-3\n'.repeat(500),
    );
    phone.disk[moment] = name => name === 'setMany' && phone.disk.kill();
    await tap('Add 505 matches');
    expect(phone.disk.connection).toBeNull();
    phone.disk.heal();
    expect([
      (await stored('matches')).length,
      (await stored('opponents')).length,
    ]).toEqual(counts);
  },
);

test('totals count without racks, and a level handicap match can be edited', async () => {
  await choose(
    [
      'date,discipline,opponent,my_score,opp_score,result,high_run,break_and_runs,safeties_attempted,safeties_successful,fouls',
      '2026-04-13,nine_ball,Ana,4,4,loss,9,2,4,3,2',
      '2026-04-14,nine_ball,Bea,5,0,win,6,,,,',
    ].join('\n'),
  );
  await tap('Add 2 matches', 'Done');
  expect(has('Best high run: 9…')).toBe(true);
  const figures = [
    'Break-and-runs: 2…',
    'Safety success: 75%…',
    'Fouls per rack: 0.25…',
  ];
  await tap('Records');
  expect(missing([...figures, /^Break-and-runs: 2 in 8 racks/])).toEqual([]);
  await tap('Back');
  await tab('Matches');
  await tap('Ana…', 'Edit', 'League', 'Save…');
  expect(missing(figures)).toEqual([]);
  expect((await stored('matches'))[0]).toMatchObject({
    isLeague: true,
    result: 'loss',
    racks: [],
  });
});
