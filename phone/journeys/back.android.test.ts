import {makeSeason} from '../../tests/support/season';
import {chooseBackup, phoneWith, subscribedPhone} from './steps';

const BOARD = ['Log match', '9-ball', 'Solo', 'Race to 7', 'Keep score'];
const SNOOKER = ['Keep score', 'Snooker', 'Solo', 'Start'];
const RIVAL = ['Rivals', 'Sam T.…'];
const DRILL = ['Practice', 'Line-up 1…'];
const EVENT = ['Schedule', /The Kings Arms/];
const MATCH = ['Matches', /The Crucible/];
const ROUTINE = ['Practice', 'Start routine', ['Score', '5']];

/** A step is a control to tap, or a field and its text. */
async function phoneAfter(steps) {
  const season = makeSeason();
  season.matches.at(-1).venue = 'The Crucible';
  season.leagueEvents.at(-1).title = 'The Kings Arms';
  season.drillSessions = [
    {...season.drillSessions[0], drillId: season.drills[0].id, score: 9},
  ];
  const phone = await phoneWith(season);
  for (const step of steps) {
    if (Array.isArray(step)) {
      await phone.type(...step);
      await phone.pressBack();
    } else {
      await phone.tap(step);
    }
  }
  return phone;
}

test.each([
  ['the discipline sheet', [], 'Discipline filter…'],
  ['the rival sheet', ['Log match'], 'Search rivals'],
  ['the racks sheet', [...BOARD, 'Rack to me…'], 'Correct the racks…'],
  ['the archive sheet', ['Practice'], 'Archived…'],
  ['the periods', [], 'Period…'],
  ['the run picker', BOARD, 'Run: 0'],
  [
    'a rack’s points',
    [
      'Log match',
      '9-ball',
      'Solo',
      'APA skill levels',
      'My level 3',
      'Opponent level 4',
      'Keep score',
    ],
    'Points to me…',
  ],
  ['a foul’s points', SNOOKER, 'Foul…'],
  ['a typed break', SNOOKER, 'Type a break'],
  ['the count of reds', SNOOKER, '15 reds'],
  ['discarding a form', ['Log match', 'League'], 'Cancel'],
  ['a question before saving', [...DRILL, 'Edit', 'Points'], 'Save'],
  ['dropping a routine’s score', ROUTINE, 'Skip'],
  [
    'merging rivals',
    [...RIVAL, 'Edit', ['Rival name', 'Kit H.'], 'Save'],
    'Merge with…',
  ],
  ['deleting a match', MATCH, 'Delete'],
  ['deleting a rival', RIVAL, 'Delete'],
  ['deleting a drill', DRILL, 'Delete'],
  ['deleting a session', DRILL, 'Delete session…'],
  ['deleting an event', EVENT, 'Delete'],
  ['deleting all data', ['Settings'], 'Delete all data'],
])('Back closes %s, and nothing else', async (_name, steps, opener) => {
  const phone = await phoneAfter(steps);
  const before = phone.names;
  await phone.tap(opener);
  expect(phone.names).not.toEqual(before);
  await phone.pressBack();
  expect(phone.names).toEqual(before);
});

test('Back cancels a restore', async () => {
  const phone = await subscribedPhone();
  await phone.tap('Settings');
  await chooseBackup(phone, JSON.stringify(makeSeason()));
  phone.sees('Restore this backup?');
  await phone.pressBack();
  await phone.tap('Back');
  phone.sees('Win rate: —');
});

test.each([
  ['a new match', ['Log match', 'League']],
  ['an edited match', [...MATCH, 'Edit', 'League']],
  ['a scoreboard', [...BOARD, 'Rack to me…']],
  ['a rival', [...RIVAL, 'Edit', ['Rival name', 'Samuel']]],
  ['a drill', [...DRILL, 'Edit', 'Points']],
  ['a session', [...DRILL, 'Add session', ['Score', '5']]],
  ['a routine', ROUTINE],
  ['an event', [...EVENT, ['Venue', 'Upstairs']]],
])('Back asks before dropping the changes to %s', async (_name, steps) => {
  const phone = await phoneAfter(steps);
  const before = phone.names;
  await phone.pressBack();
  await phone.tap('Keep editing');
  expect(phone.names).toEqual(before);

  await phone.pressBack();
  await phone.tap('Discard');
  expect(phone.shows('Cancel')).toBe(false);
  expect(phone.device.hasLeftApp).toBe(false);
});

test('Back leaves an unchanged form at once, and then the app', async () => {
  const phone = await phoneAfter(['Log match']);
  await phone.pressBack();
  phone.sees('Win rate…');
  expect(phone.device.hasLeftApp).toBe(false);
  await phone.pressBack();
  expect(phone.device.hasLeftApp).toBe(true);
});
