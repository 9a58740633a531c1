import {makeHistory, seeded, withPlay} from '../tests/support/history';
import {expect} from './player';

export const LONG_NAME =
  'Maximiliana Featherstonehaugh-Wolfeschlegelstein the Third';

export function season() {
  const history = makeHistory({
    seed: 5,
    matches: 120,
    rivals: 9,
    drills: 5,
    sessions: 40,
    events: 5,
  });
  const random = seeded(6);
  history.matches = history.matches.map(match => withPlay(random, match));
  history.opponents[1].name = LONG_NAME;
  return history;
}

/** Each tour calls `look` with a name once a screen is ready. */
export async function tourEmpty(player, look) {
  const {page, tap, tab} = player;
  await page.goto('/?notifications=denied');
  await player.sees('Yearly…');
  await look('paywall');
  for (const name of ['Terms', 'Privacy', 'Settings']) {
    await tap(name);
    await look(`locked-${name}`);
    await tap('Back');
  }
  await tap('Yearly…');
  for (const name of ['Matches', 'Rivals', 'Practice', 'Schedule', 'Home']) {
    await tab(name);
    await look(`empty-${name}`);
  }
  await player.chooseFile('Import CSV', 'tests/samples/league-results.csv');
  await tap('Ana', 'Snooker', 'One frame a row');
  await player.sees('Add 3 matches');
  await look('import');
  await tap('home_team…');
  await look('import-column');
  await tap('Cancel', 'Back', 'Log match');
  await look('empty-form');
  await tap('Save');
  await look('form-errors');
  await tap('Search rivals');
  await look('empty-sheet');
  await tap('Close', 'Solo', '9-ball', 'Race to 3', 'Won 3–1', 'Save…');
  await player.sees('Done');
  await look('detail-without-racks');
  await tap('Done');
  await look('home-one-match');
  await tap('Records');
  await look('empty-records');
  await tap('Back');
  await tab('Rivals');
  await tap('Add rival');
  await player.type('Rival name', 'Sam T.');
  await look('rival-form');
  await tap('Save');
  await look('empty-rival');
  await tap('Back');
  await tab('Practice');
  await tap('Add drill');
  await player.type('Name', 'Line-up');
  await look('drill-form');
  await tap('Save', 'Line-up…');
  await look('empty-drill');
  await tap('Back');
  await tab('Schedule');
  await tap('Add event', 'Repeat weekly');
  await player.type('Opponent or team', 'The Kings Arms');
  await look('event-form');
  await tap('Save');
  await expect(page.getByText('Notifications are off, so')).toBeVisible();
  await look('schedule-denied');
}

export async function tourFull(player, look) {
  const {page, tap, tab} = player;
  await player.subscribe();
  await tap('Settings');
  await look('settings');
  await player.chooseBackup(season());
  await player.sees('Add to my data');
  await look('restore-preview');
  await tap('Add to my data');
  const edited = season();
  edited.opponents[0].notes = 'Rushes the last ball';
  edited.matches[3].venue = 'Union Hall';
  await player.chooseBackup(edited);
  await player.sees('All: mine');
  await look('restore-differences');
  await tap('Cancel', 'Delete all data');
  await look('delete-all');
  await tap('Cancel', 'Back');
  await look('home');
  await tap('Toughest rivals');
  await look('home-toughest');
  await tap('Sam T.: …');
  await look('match-group');
  await tap('Back');
  await tap('Period…');
  await look('periods');
  await tap('Season…');
  await look('season');
  await tap('Show this season');
  await look('home-season');
  await tap('Period…', 'Career');
  await tap('Discipline filter…');
  await look('discipline-sheet');
  await tap('Close', 'Records', '9-ball');
  await look('records');
  await tap('Snooker');
  await look('records-snooker');
  await tap('Back', 'Log match', '9-ball', 'Search rivals');
  await look('opponent-sheet');
  await player.click(
    page.getByRole('dialog').getByRole('button', {name: LONG_NAME}),
  );
  await tap('Race to 7', 'Won 7–5');
  await look('form');
  await tap('Racks…', 'Rack 2 break-and-run', 'Rack 3 break-and-run');
  await tap('Rack 1 safety made', 'Rack 4 foul', 'Rack 1 run');
  await look('run-chips');
  await tap('Run of 4', 'Edit rack 5');
  await player.type('Safeties attempted', '3');
  await player.type('Safeties successful', '4');
  await look('rack-fields');
  await player.type('Safeties successful', '2');
  await tap('Handicap');
  await look('handicap');
  await tap('APA skill levels', 'My level 5', 'Opponent level 6');
  await look('skill-levels');
  await tap('Score in points', 'Forfeit');
  await look('forfeit');
  await tap('Straight pool', 'Race to 100');
  await player.type('My score', '100');
  await look('form-straight-pool');
  await tap('9-ball', 'Race to 7', 'Won 7–5', 'Cancel');
  await look('discard');
  await tap('Keep as a draft');
  await look('home-draft');
  await tap('Resume', 'Save…');
  await player.sees('Done');
  await look('detail');
  await tap('Done');
  await tab('Matches');
  await look('matches');
  await tab('Rivals');
  await look('rivals');
  await tap(`${LONG_NAME}…`);
  await look('rival');
  await tap('Edit');
  await player.type('Rival name', 'Sam T.');
  await tap('Save');
  await look('merge');
  await tap('Cancel', 'Discard', 'Delete');
  await look('delete-rival');
  await tap('Cancel', 'Back');
  await tab('Practice');
  await look('practice');
  await tap('Archived…');
  await look('archive-sheet');
  await tap('Close', 'Line-up 1…');
  await look('drill');
  await tap('Add session');
  await look('session-form');
  await tap('Cancel', 'Back', 'Start routine');
  await look('routine');
  await player.type('Score', '15');
  await tap('Save and go on');
  await expect(page.getByText('Drill 2 of 4')).toBeVisible();
  await tap('Skip', 'Skip', 'Skip');
  await look('routine-done');
  await tap('Done');
  await tab('Schedule');
  await look('schedule');
}
