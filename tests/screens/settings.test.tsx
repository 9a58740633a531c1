import {parse} from 'csv-parse/sync';
import {
  alerts,
  field,
  has,
  isDisabled,
  isSelected,
  launch,
  launchWith,
  shows,
  tab,
  tap,
  type,
  wait,
} from '../support/app';
import {makeHistory} from '../support/history';
import {Phone} from '../support/phone';
import {at, backup, match, rack, rival} from '../support/records';

async function exported(file) {
  const phone = await launchWith(file);
  await tap('Settings', 'Export CSV');
  return phone.files.shared[0].text;
}
const rowsOf = text => parse(text, {bom: true, columns: true});

describe('CSV', () => {
  test('has a byte-order mark, 15 quoted columns and CRLF, oldest first', async () => {
    const text = await exported(
      backup({
        opponents: [rival('Łukasz 丁')],
        matches: [
          match('loss', at(2026, 12, 2, 9, 5, 7), {
            opponentId: null,
            isSolo: true,
            raceTo: null,
          }),
          match('win', at(2026, 12, 1, 21, 40), {
            opponentId: 'Łukasz 丁',
            venue: 'Café "8"',
            isLeague: true,
            notes: '+2 start, "hill"\nthen won',
            racks: [
              rack({breakAndRun: true, highRun: 9}),
              rack({
                highRun: 4,
                safetiesAttempted: 3,
                safetiesSuccessful: 2,
                fouls: 1,
              }),
            ],
          }),
        ],
      }),
    );
    expect(text.split('\r\n')).toEqual([
      '\uFEFF"date","discipline","opponent","venue","race_to","my_score","opp_score","result","league","high_run","break_and_runs","safeties_attempted","safeties_successful","fouls","notes"',
      '"2026-12-01 21:40:00","nine_ball","Łukasz 丁","Café ""8""","5","5","3","win","true","9","1","3","2","1","\'+2 start, ""hill""\nthen won"',
      '"2026-12-02 09:05:07","nine_ball","Ghost","","","3","5","loss","false","","","","","",""',
      '',
    ]);
  });

  test('keeps anything that a spreadsheet would run as text', async () => {
    const risky = ['=1+1', '-2', '@me', '＝1', '\t=1', '\n=1', ' =1'];
    const rows = rowsOf(
      await exported(
        backup({
          opponents: [rival('=cmd()')],
          matches: [...risky, 'a=b'].map((notes, day) =>
            match('win', at(2026, 12, day + 1), {
              notes,
              opponentId: '=cmd()',
              venue: '@Joe',
            }),
          ),
        }),
      ),
    );
    expect(rows.map(row => row.notes)).toEqual([
      ...risky.map(text => `'${text}`),
      'a=b',
    ]);
    expect(rows[0]).toMatchObject({opponent: "'=cmd()", venue: "'@Joe"});
  });

  test('reads back to the same values in an independent parser', async () => {
    const history = makeHistory({seed: 11, matches: 200});
    const total = (racks, cell) =>
      racks.length
        ? `${racks.reduce((sum, one) => sum + Number(one[cell]), 0)}`
        : '';
    const rows = rowsOf(await exported(history));
    expect(
      rows.map(row => ({
        ...row,
        date: new Date(row.date).toISOString(),
        notes: row.notes.replace(/^'/, ''),
      })),
    ).toEqual(
      history.matches.map(({racks, ...played}) => ({
        date: played.playedAt,
        discipline: played.discipline,
        opponent:
          history.opponents.find(({id}) => id === played.opponentId)?.name ??
          (played.isSolo ? 'Ghost' : 'Unknown opponent'),
        venue: played.venue,
        race_to: `${played.raceTo ?? ''}`,
        my_score: `${played.myScore}`,
        opp_score: `${played.oppScore}`,
        result: played.result,
        league: `${played.isLeague}`,
        high_run: racks.length
          ? `${Math.max(...racks.map(one => one.highRun))}`
          : '',
        break_and_runs: total(racks, 'breakAndRun'),
        safeties_attempted: total(racks, 'safetiesAttempted'),
        safeties_successful: total(racks, 'safetiesSuccessful'),
        fouls: total(racks, 'fouls'),
        notes: played.notes,
      })),
    );
  });

  test('is disabled with no matches', async () => {
    await launch();
    await tap('Settings');
    expect(isDisabled('Export CSV')).toBe(true);
  });

  test('shows an error when the file cannot be written, and clears old files at launch', async () => {
    const phone = await launchWith(makeHistory({matches: 1}));
    phone.files.isDiskFull = true;
    await tap('Settings', 'Export CSV');
    expect(alerts()).toEqual([
      'The file could not be written. Free some storage space, or choose another name or folder, and try again.',
    ]);
    phone.files.isDiskFull = false;
    await tap('Export CSV');
    expect([alerts(), phone.files.cached.length]).toEqual([[], 1]);
    await launch(phone);
    expect(phone.files.cached).toEqual([]);
  });
});

test('Delete all data needs the word, and leaves nothing but the subscription', async () => {
  const phone = new Phone().subscribed();
  await phone.reminders.requestAccess();
  const history = makeHistory({
    seed: 2,
    matches: 70,
    drills: 2,
    sessions: 5,
    events: 6,
  });
  await launchWith(history, phone);
  await tap(
    'Log match',
    'Solo',
    'Cancel',
    'Keep as a draft',
    'Settings',
    'Export CSV',
  );
  expect([
    has('Permission: Allowed'),
    phone.reminders.pending.size > 0,
  ]).toEqual([true, true]);

  await tap('Delete all data');
  await type({'Type DELETE to confirm': 'DELET'});
  await tap('Delete everything');
  expect(alerts()).toEqual(['Type the word DELETE first']);
  await type({'Type DELETE to confirm': 'DELETE '});
  await tap('Delete everything');
  expect(shows('All data was deleted.')).toBe(true);
  expect([phone.reminders.pending.size, phone.files.cached]).toEqual([0, []]);
  const lists = [...phone.disk.values.keys()].map(key => key.split('/')[0]);
  expect(lists.sort()).toEqual(['entitlement', 'manifest', 'preferences']);

  phone.billing.reachable = false;
  await launch(phone);
  expect([shows('No matches yet'), has('Resume')]).toEqual([true, false]);
  await tap('Log match');
  expect(isSelected('No race')).toBe(true);
});

async function deleteAll() {
  await tap('Settings', 'Delete all data');
  await type({'Type DELETE to confirm': 'DELETE'});
  await tap('Delete everything');
}

test('Delete all data forgets what was searched for', async () => {
  const history = makeHistory({matches: 30});
  const phone = await launchWith(history);
  await tab('Matches');
  await type({'Search…': 'Sam'});
  await tab('Home');
  await deleteAll();
  phone.files.choose(history);
  await tap('Restore backup', 'Add to my data', 'Back');
  await tab('Matches');
  expect(field('Search…').props.value).toBe('');
});

test('Delete all data says when writes fail, and can be tried again', async () => {
  const phone = await launchWith(makeHistory({matches: 3}));
  phone.disk.failWrites();
  await deleteAll();
  expect(shows('Some of your data could not be removed…')).toBe(true);
  phone.disk.heal();
  await tap('Try again');
  await wait(4000);
  expect(shows('All data was deleted.')).toBe(true);
});
