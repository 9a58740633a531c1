import {SMALL, USUAL} from '../models';
import {LONG_NAME, makeSeason} from '../../tests/support/season';
import {phoneWith, startBoard, subscribedPhone} from './steps';

const MODELS = [SMALL, USUAL].flatMap(model =>
  [1, 2].map(textScale => ({...model, textScale})),
);

const RACK = 'Rack to me…';
const SKILL_LEVELS = ['APA skill levels', 'My level 5', 'Opponent level 6'];

// A discipline and format, and the taps that play it.
const BOARDS = [
  [
    ['9-ball', 'Race to 3'],
    [
      'I break',
      'Run: 0',
      'Run of 5',
      RACK,
      'Correct the racks…',
      'Close',
      RACK,
      RACK,
    ],
  ],
  [['8-ball', 'No race'], Array(10).fill(RACK)],
  [
    ['10-ball', 'No race'],
    ['Note breaks', 'They break', 'Dry', 'Table run', 'Golden'],
  ],
  [['One pocket', 'No race'], [RACK]],
  [['Bank pool', 'No race'], [RACK]],
  [
    ['Snooker', 'No race'],
    [
      'Count points',
      'Run, your break…',
      ...'147',
      'Set to 147',
      'Frame to me…',
    ],
  ],
  [
    ['Snooker', 'No race'],
    [
      'Red',
      '14 reds',
      '6 reds left',
      'Type a break',
      ...'140',
      'Add 140',
      'End frame',
      'Foul…',
      'My foul 4',
      'Correct the frames…',
    ],
  ],
  [
    ['Straight pool', 'Race to 100'],
    [
      'They break',
      'Illegal break',
      'Foul',
      'Foul',
      'Correct the innings',
      'Close',
      ...Array(8).fill('New rack…'),
    ],
  ],
  [
    ['9-ball', ...SKILL_LEVELS],
    [
      'Note breaks',
      'I break',
      'Points to me…',
      'Add 8',
      RACK,
      ...Array(3).fill('Break-and-run'),
    ],
  ],
];

describe.each(MODELS)('$width×$height, text ×$textScale', model => {
  /** Checks the screen as it is, and after each tap. */
  async function faultsAlong(phone, ...taps) {
    const faults = phone.layoutFaults();
    for (const name of taps) {
      await phone.tap(name);
      faults.push(...phone.layoutFaults());
    }
    return [...new Set(faults)];
  }

  test('Home, Records and Settings', async () => {
    const phone = await phoneWith(makeSeason(), model);
    expect(
      await faultsAlong(
        phone,
        'By venue',
        'Toughest rivals',
        'Records',
        '9-ball',
        'Snooker',
        'Breaks of 100+…',
        'Back',
        'Straight pool',
        'Back',
        'Settings',
      ),
    ).toEqual([]);
  });

  test('the match form', async () => {
    const phone = await phoneWith(makeSeason(), model);
    await phone.tap('Log match');
    const taps = [
      ['9-ball', 'Search rivals', LONG_NAME, 'Race to 7', 'Won 7–5'],
      ['Racks…', 'Rack 1 run', 'Run of 4', 'Edit rack 5'],
      ['Handicap', ...SKILL_LEVELS, 'Forfeit', 'Straight pool', 'Race to 100'],
      ['Snooker', 'Head start'],
    ];
    expect(await faultsAlong(phone, ...taps.flat())).toEqual([]);
  });

  test.each([
    ['9-ball', '12', '10'],
    ['9-ball', '120', '100'],
    ['Straight pool', '9999', '1000'],
  ])('a typed %s score of %s–%s', async (discipline, mine, theirs) => {
    const phone = await subscribedPhone(model);
    await phone.tap('Log match', discipline, 'Solo', 'No race');
    await phone.type('My score', mine);
    await phone.type('Opponent score', theirs);
    await phone.pressReturn();
    expect(await faultsAlong(phone, 'Save…', 'Done', 'Matches')).toEqual([]);
  });

  test.each(BOARDS)('the board for %j', async (format, taps) => {
    const phone = await subscribedPhone(model);
    await startBoard(phone, ...format);
    expect(await faultsAlong(phone, ...taps)).toEqual([]);
  });
});
