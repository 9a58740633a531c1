import {LONG_NAME, makeSeason} from '../tests/support/season';

const [ME, THEM] = ['Rack to me…', 'Rack to opponent…'];

async function setUp(player, ...taps) {
  await player.subscribe();
  await player.restore(makeSeason());
  await player.tap('Keep score', taps.shift());
  await player.newRival('Sam T.');
  await player.tap(...taps);
}

async function save(player) {
  await player.tap('Save…');
  await player.sees('Done');
}

export async function tourPool(player, look) {
  const {tap, tapApart} = player;
  await setUp(player, '9-ball', 'Race to 5');
  await look('set-up');
  await tap('Start', 'Note breaks');
  await look('board-start');
  await tapApart('Alternate break', 'I break', 'Break-and-run', THEM, 'Foul…');
  await tapApart('Dry', 'Their table run', 'Table run', 'Golden', 'Run…');
  await look('run-picker');
  await tapApart('Run of 5', ME, 'Safety made…', 'Scratch');
  await look('board');
  await tap('Break-and-run');
  await look('board-refusal');
  await tap('Correct the racks…');
  await look('racks-sheet');
  await tapApart('Close', ME);
  await look('board-over');
  await tap('Details', 'Racks…', 'Edit rack 3');
  await look('form-racks');
  await save(player);
  await look('detail');
  await player.figure('Table runs…').scrollIntoViewIfNeeded();
  await look('detail-figures');
  await tap('Head-to-head…');
  await player.figure('Table runs…').scrollIntoViewIfNeeded();
  await look('rival');
  await tap('Back', 'Done', 'Records');
  await look('records');
}

export async function tourSnooker(player, look) {
  const {tap} = player;
  await setUp(player, 'Snooker', 'Head start');
  await player.type('Race to', '2');
  await player.type('Head start', '14');
  await look('head-start');
  await tap('Start', 'Red', 'Black', 'Red', 'Pink', 'Type a break', '3', '4');
  await look('typed-break');
  await tap('Add 34', 'End frame', 'Their break…', 'Red', 'Blue', 'Foul…');
  await look('foul');
  await tap('Their foul 6', 'Red', 'Black', 'Red', 'Black');
  await look('board');
  await tap('12 reds');
  await look('reds');
  await tap('11 reds left', 'Correct the frames…');
  await look('frames-sheet');
  await tap('Close', 'Count points');
  await look('board-of-frames');
  await tap('Count points', 'End frame');
  await look('board-over');
  await tap('Details', 'Frames…', 'Edit frame 2');
  await look('form-frames');
  await save(player);
  await look('detail');
  await tap('Done', 'Records');
  await look('records');
  await tap('Breaks of 30+…');
  await look('breaks');
}

export async function tourPoints(player, look) {
  const {page, tap} = player;
  await setUp(player, 'Straight pool');
  await player.type('Race to', '30');
  await tap('Start', 'They break');
  await look('board-innings-start');
  await tap(
    'Illegal break',
    'New rack…',
    'Balls left 8',
    'Safety',
    'Foul',
    'Balls left 5',
  );
  await look('board-innings');
  await tap('Correct the innings');
  await look('innings-sheet');
  await tap('Close', 'New rack…', 'Balls left 3');
  await look('board-innings-over');
  await tap('Details', 'Innings,…');
  await look('form-innings');
  await tap('Save…');
  await look('save-question');
  await tap('Save anyway');
  await player.sees('Done');
  await look('detail-innings');
  await tap('Log another', '9-ball', 'Search rivals');
  await player.click(
    page.getByRole('dialog').getByRole('button', {name: LONG_NAME}),
  );
  await tap('APA skill levels', 'My level 5', 'Opponent level 6', 'Keep score');
  await tap('Note breaks', 'I break');
  await look('board-points-start');
  await tap('Points to me…');
  await look('points');
  await tap('Other', '9', '1', 'Add 91');
  await look('number-pad');
  await tap(
    'Delete the last digit',
    'Add 9',
    ME,
    'Points to opponent…',
    'Add 3',
  );
  await look('board-points');
  await tap('Details', 'Racks…');
  await look('form-points');
  await tap('Cancel', 'Discard');
  await look('discarded');
}
