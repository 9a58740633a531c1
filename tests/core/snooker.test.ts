import {draftOf} from 'core/draft';
import {undo} from 'core/draft/reducer';
import {checkEntry} from 'core/entry/readEntry';
import {saveConcerns} from 'core/entry/saveConcerns';
import {countRunsOf} from 'core/records/runLengths';
import {boardOf} from 'core/scoreboard/board';
import {snookerTable} from 'core/scoreboard/snookerTable';
import {
  board,
  form,
  give,
  headStart,
  inForm,
  onBoard,
  play,
  race,
  recordsFrom,
  refusalOf,
  relaunched,
  saved,
  score,
} from './drafts';

const END = {kind: 'endFrame'};
const COLOURS = [2, 3, 4, 5, 6, 7];

const balls = (...values) =>
  values.flat().map(amount => ({kind: 'ball', amount}));
const visit = (side, ...values) => [{kind: 'visit', side}, balls(...values)];
const foul = (side, amount) => ({kind: 'foulPoints', side, amount});
const reds = amount => ({kind: 'reds', amount});
const whole = (side, amount) => ({kind: 'wholeBreak', side, amount});
const type = (field, text) => ({kind: 'typeInRow', index: 0, field, text});

const frame = (...shots) => play(board('snooker', race(1)), shots);
const tableOf = ({entry}) => snookerTable(entry);
const ended = draft => saved(play(draft, END)).racks[0];
const concernsOf = ({entry}) => saveConcerns(entry).map(({code}) => code);

test('a 147 is one break, and its points and the points left always make 147', () => {
  let draft = frame();
  for (const ball of balls(...Array(15).fill([1, 7]), COLOURS)) {
    draft = play(draft, ball);
    expect(tableOf(draft).run + tableOf(draft).left).toBe(147);
  }
  expect(ended(draft)).toMatchObject({
    points: {me: 147, opponent: 0},
    runs: [147],
    highRun: 147,
    winner: 'me',
  });
});

test('a free ball counts as a red that is put back, up to a break of 155', () => {
  const free = frame(foul('opponent', 4), balls(1), reds(15));
  expect(tableOf(free)).toMatchObject({run: 1, reds: 15, left: 154});
  const cleared = play(free, [
    balls(7, ...Array(15).fill([1, 7]), COLOURS),
    END,
  ]);
  expect(saved(cleared).racks[0]).toMatchObject({
    points: {me: 159, opponent: 0},
    runs: [155],
  });
  expect(concernsOf(cleared)).toEqual([]);
});

test('a free ball on the colours takes no second colour off the table', () => {
  expect(
    tableOf(frame(reds(0), foul('opponent', 4), balls(2, 2))),
  ).toMatchObject({run: 4, left: 25});
});

test('a foul that loses a red ends the break, and is in nobody’s break', () => {
  const draft = frame(balls(1, 5), foul('me', 4), reds(13));
  expect(tableOf(draft)).toMatchObject({
    points: {me: 6, opponent: 4},
    shooter: 'opponent',
    run: 0,
    left: 131,
  });
  expect(ended(play(draft, [balls(1), foul('opponent', 7)]))).toMatchObject({
    points: {me: 13, opponent: 5},
    runs: [6],
    opponentRun: 1,
    fouls: 1,
  });
});

test.each([
  ['potted', visit('opponent', 7), 'opponent'],
  ['fouled', foul('opponent', 7), 'me'],
])(
  'a level frame goes on to a re-spotted black, which is %s',
  (_how, shot, winner) => {
    const level = frame(
      reds(0),
      foul('me', 5),
      visit('me', 2, 3, 4),
      visit('opponent', 5, 6),
      visit('me', 7),
    );
    expect(tableOf(level)).toMatchObject({
      points: {me: 16, opponent: 16},
      isRespotted: true,
      left: 7,
    });
    expect(refusalOf(level, END)).toBe('levelFrame');
    const decided = play(level, shot);
    expect(tableOf(decided)).toMatchObject({isRespotted: false, left: 0});
    expect(ended(decided).winner).toBe(winner);
  },
);

test('a frame conceded while ahead is lost, and an edit of its points keeps that', () => {
  const match = saved(
    frame(balls(1, 7), {kind: 'winner', index: 0, side: 'opponent'}),
  );
  expect(match).toMatchObject({
    result: 'loss',
    racks: [{points: {me: 8, opponent: 0}, winner: 'opponent'}],
  });
  expect(
    saved(play(draftOf(match, 'Sam'), type('points', '9-0')), match),
  ).toMatchObject({
    result: 'loss',
    racks: [{points: {me: 9}, runs: [8], winner: 'opponent'}],
  });
});

test.each([
  ['me', 'opponent', 'win'],
  ['opponent', 'me', 'loss'],
])(
  'a head start to %s is in every frame’s points, once, and in no break',
  (side, other, result) => {
    const first = play(board('snooker', [race(2), headStart(side, 14)]), [
      visit(other, 1, 7),
      END,
    ]);
    expect(tableOf(first).points).toEqual({[side]: 14, [other]: 0});
    expect(refusalOf(first, END)).toBe('noPointsYet');
    const match = saved(play(first, [visit(side, 1, 7), END]));
    expect(match).toMatchObject({
      result,
      headStart: {side, points: 14},
      racks: [
        {points: {[side]: 14, [other]: 8}},
        {points: {[side]: 22, [other]: 0}},
      ],
    });
    expect(match.racks.flatMap(row => row.runs)).toEqual([8]);
    expect(saved(draftOf(match, 'Sam'))).toEqual(match);
  },
);

test.each([
  [
    'on the board',
    () => frame(whole('me', 57), whole('me', 12), whole('me', 12), END),
  ],
  [
    'without points',
    () =>
      frame(
        [57, 12, 12].map(amount => ({kind: 'ownBreak', amount})),
        give('me'),
      ),
  ],
  [
    'afterwards',
    () => form('snooker', [race(1), score(1, 0), type('runs', '57, 12 12')]),
  ],
])('every break of a frame counts, entered %s', (_how, enter) => {
  const match = saved(enter());
  expect(match.racks[0]).toMatchObject({runs: [57, 12, 12], highRun: 57});
  expect(
    [10, 20].map(least => countRunsOf(recordsFrom(match).runsByLength, least)),
  ).toEqual([3, 1]);
});

test('67–43 is asked about, and can be made one frame', () => {
  const typed = form('snooker', [race(null), score(67, 43)]);
  expect(concernsOf(typed)).toEqual(['looksLikePoints']);
  const one = play(typed, {kind: 'makeOneFrame'});
  expect(concernsOf(one)).toEqual([]);
  expect(saved(one)).toMatchObject({
    raceTo: 1,
    myScore: 1,
    oppScore: 0,
    racks: [{points: {me: 67, opponent: 43}, winner: 'me'}],
  });
});

test.each([
  ['a red, with its colour to come', [balls(1)], 1, 146],
  ['a red whose colour was missed', [balls(1), visit('opponent')], 1, 139],
  ['two reds in one shot', [balls(1, 1, 6)], 8, 131],
  ['the last red', [reds(1), balls(1)], 1, 34],
  ['the last red and a yellow', [reds(1), balls(1, 2)], 3, 27],
  [
    'their yellow and green',
    [reds(1), balls(1), visit('opponent', 2, 3)],
    -4,
    22,
  ],
  ['a typed break', [whole('opponent', 30)], -30, null],
  ['a typed break and a count of reds', [whole('me', 30), reds(10)], 30, 107],
])('the lead and the points left after %s', (_name, shots, lead, left) => {
  const table = tableOf(frame(shots));
  expect([table.points.me - table.points.opponent, table.left]).toEqual([
    lead,
    left,
  ]);
});

test('balls go on from typed points and breaks, and typing corrects balls', () => {
  const typed = play(inForm(frame(balls(1, 7))), [
    type('points', '30–20'),
    type('runs', '22, 7'),
  ]);
  const more = play(onBoard(typed), [
    balls(1, 5),
    whole('opponent', 11),
    balls(1),
  ]);
  expect(ended(more)).toMatchObject({
    points: {me: 37, opponent: 31},
    runs: [22, 13, 1],
    opponentRun: 11,
  });
});

test('a forgotten break, typed in mid-break, does not become the break in progress', () => {
  const typed = play(inForm(frame(balls(1, 7))), [
    type('points', '30–0'),
    type('runs', '8, 22'),
  ]);
  expect(ended(play(onBoard(typed), balls(1))).runs).toEqual([9, 22]);
});

test('Undo goes back across the end of a frame, into the break', () => {
  const next = play(board('snooker', race(2)), [balls(1, 7), END, balls(1)]);
  const back = undo(undo(relaunched(next)));
  expect(boardOf(back.entry)).toMatchObject({index: 0, score: {myScore: 0}});
  expect(tableOf(play(back, balls(1)))).toMatchObject({run: 9, reds: 13});
});

test('no ball is refused, but a typed break above 155 is', () => {
  expect(tableOf(frame(balls(Array(30).fill(7)))).run).toBe(210);
  expect(refusalOf(frame(), whole('me', 156))).toBe('runAboveMaximum');
  expect(refusalOf(frame(), whole('opponent', 156))).toBe('runAboveMaximum');
});

test('points that are not numbers, and breaks above the points, are named', () => {
  const typed = (...fields) => form('snooker', [race(1), score(1, 0), fields]);
  expect(
    checkEntry(typed(type('points', '67'), type('runs', '2o')).entry),
  ).toEqual({
    'racks/1/points': {code: 'notPoints'},
    'racks/1/runs': {code: 'notBreaks'},
  });
  expect(
    concernsOf(typed(type('points', '50-43'), type('runs', '34 22'))),
  ).toEqual(['breaksAbovePoints']);
});
