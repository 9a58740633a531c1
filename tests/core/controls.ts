// The controls that each view offers, with random values, good and bad.
import {canNameResult, formatOf, gameOf, rulesFor} from 'core/entry/format';
import {COUNTERS, FRAME_FIELDS, PLAY_FIELDS} from 'core/entry/rowEntry';
import {shownRows} from 'core/entry/rows';
import {looksLikePoints} from 'core/entry/saveConcerns';
import {allowanceOf} from 'core/entry/terms';
import {DISCIPLINES, RULES} from 'core/matches/disciplines';
import {BREAK_ORDERS, RESULTS} from 'core/matches/match';
import {BREAK_SHOTS, TURN_ENDS} from 'core/matches/rows';
import {SIDES} from 'core/matches/sides';
import {SKILL_TABLES} from 'core/matches/skillLevels';
import {boardOf, lacksPoints} from 'core/scoreboard/board';
import {straightTable} from 'core/scoreboard/straightTable';
import {
  against,
  breaker,
  discipline,
  form,
  give,
  headStart,
  KIT,
  levels,
  memoryOf,
  NOW,
  points,
  race,
  SAM,
  saved,
  score,
  SOLO,
  targets,
  turn,
} from './drafts';

const PAST = [
  form('nine_ball', [race(4), score(4, 1)]),
  form('eight_ball', [
    race(3),
    breaker('me'),
    {kind: 'breakOrder', order: 'loser'},
    score(3, 1),
  ]),
  form('ten_ball', [turn('inPoints'), race(25), score(25, 9)]),
  form('straight_pool', [race(30), score(30, 9)]),
  form('snooker', [against(KIT), race(2), headStart('me', 14), score(2, 1)]),
  form('eight_ball', [against(KIT), targets(2, 4), score(2, 3)]),
  form('nine_ball', [against(KIT), levels(1, 2), score(14, 9)]),
].map(draft => saved(draft));

/** A usual format in five disciplines, and handicaps against Kit in three. */
export const MEMORY = memoryOf(PAST);
export const OPPONENTS = [SAM, KIT, SOLO];

const some = (...controls) => controls.flat(Infinity).filter(Boolean);

/** A playable format, with nothing left to memory. */
export function anyFormat(random, name) {
  const rules = RULES[name];
  const table = SKILL_TABLES[name];
  if (table && random.chance(0.25)) {
    return levels(random.pick(table.levels), random.pick(table.levels));
  }
  const inPoints = rules.canScoreInPoints && random.chance(0.3);
  const target = () =>
    inPoints || rules.scoreUnit === 'points'
      ? 10 + random.below(25)
      : 1 + random.below(4);
  return some(
    random.pick([
      race(target()),
      race(target()),
      targets(target(), target()),
      race(null),
    ]),
    rules.canScoreInPoints && turn('inPoints', inPoints),
    name === 'snooker' &&
      random.pick([headStart(random.pick(SIDES), 7), turn('headStart', false)]),
  );
}

export function anySetUp(random, name = random.pick(DISCIPLINES)) {
  return some(
    discipline(name),
    against(random.pick([SAM, ...OPPONENTS])),
    anyFormat(random, name),
    {kind: 'breakOrder', order: random.pick(BREAK_ORDERS)},
    (name === 'straight_pool' || (name !== 'snooker' && random.chance(0.8))) &&
      breaker(random.pick(SIDES)),
  );
}

const breakControls = random => [
  breaker(random.pick([...SIDES, null])),
  {kind: 'breakOrder', order: random.pick(BREAK_ORDERS)},
];

/** What the form's rows and the sheet's have in common. */
function rowControls(entry, index, random) {
  const {rowUnit, finishes, hasOpenBreak} = rulesFor(entry);
  const side = random.pick(SIDES);
  return some(
    random.chance(0.3) && {kind: 'removeRow', index},
    rowUnit !== 'inning' && [
      {kind: 'winner', index, side},
      {
        kind: 'count',
        index,
        counter: random.pick(COUNTERS),
        step: random.pick([1, 1, -1]),
      },
    ],
    rowUnit === 'rack' && {
      kind: 'finish',
      index,
      side,
      finish: random.pick([...finishes, null]),
    },
    hasOpenBreak && {
      kind: 'breakShot',
      index,
      shot: random.pick([...BREAK_SHOTS, null]),
    },
  );
}

export function formRowControls(entry, random) {
  const {rowUnit} = rulesFor(entry);
  const index = random.below(Math.min(9, shownRows(entry).read.length));
  const field = random.pick(
    some(
      rowUnit === 'frame' ? [FRAME_FIELDS, PLAY_FIELDS.slice(1)] : PLAY_FIELDS,
      gameOf(entry).inPoints && ['points', 'points'],
    ),
  );
  const texts = {
    points: ['7–3', '2-8', '5 5', '67-43', ''],
    runs: ['34, 22', '5', ''],
    safetiesSuccessful: ['0', '', '1'],
  }[field] ?? ['1', '2', '12', '0', ''];
  return some(rowControls(entry, index, random), {
    kind: 'typeInRow',
    index,
    field,
    text: random.chance(0.05) ? 'x' : random.pick(texts),
  });
}

export function formControls(entry, random) {
  const rules = rulesFor(entry);
  const table = SKILL_TABLES[entry.discipline];
  const side = random.pick(SIDES);
  const field = random.pick(['myScore', 'oppScore']);
  const text = random.pick(['1', '2', '3', '4', '14', '67', '0', '', 'x']);
  const last = PAST.findLast(match => match.discipline === entry.discipline);
  return some(
    discipline(random.pick(DISCIPLINES)),
    against(random.pick(OPPONENTS)),
    {kind: random.pick(['rivalName', 'venue', 'notes', 'typeRace']), text},
    {kind: 'playedAt', instant: NOW - random.below(1e9)},
    turn(random.pick(['league', 'handicap', 'forfeit']), random.chance(0.4)),
    race(random.pick([null, 2, 3, 25])),
    rules.canScoreInPoints && turn('inPoints', random.chance(0.5)),
    formatOf(entry).kind === 'handicap' && {
      kind: 'typeTarget',
      field: random.pick(['myTarget', 'oppTarget']),
      text,
    },
    table && levels(random.pick(table.levels), random.pick(table.levels)),
    last?.opponentId === 'kit' &&
      entry.opponent?.id === 'kit' && {
        kind: 'allowance',
        allowance: allowanceOf(last),
      },
    rules.rowUnit === 'frame' && [
      turn('headStart', random.chance(0.5)),
      formatOf(entry).headStart.isOn && headStart(side, text).slice(1),
      score(67, 43),
      looksLikePoints(entry) && {kind: 'makeOneFrame'},
    ],
    rules.rowUnit === 'inning' && {kind: 'innings', text},
    rules.tracksBreaks && breakControls(random),
    score(random.below(4), random.below(4)),
    {kind: 'typeScore', field, text},
    {kind: 'stepScore', field, step: random.pick([1, -1])},
    canNameResult(entry) && {kind: 'result', result: random.pick(RESULTS)},
    {kind: random.pick(['addRow', 'fitRows'])},
    entry.rows.length === 0 && turn('nothingToRecord', entry.leastRows === 0),
    rules.rowUnit !== 'inning' && {kind: 'winner', index: 0, side: null},
    formRowControls(entry, random),
  );
}

function inningControls(entry, index, random) {
  const row = shownRows(entry).read[index];
  const turns = some(
    row?.opponentTurns.map((theirs, place) => ({place, turn: theirs})),
    row && {place: null, turn: {run: row.highRun, end: row.end}},
  );
  return some(
    {kind: 'ballsOnTable', amount: 2 + random.below(14)},
    turns.map(({place, turn: {run, end}}) =>
      some(
        {run: run + 1, end},
        run > 0 && {run: run - 1, end},
        end && {run, end: random.pick(TURN_ENDS)},
      ).map(mended => ({kind: 'mendTurn', index, place, turn: mended})),
    ),
  );
}

export function sheetControls(entry, random) {
  const {rules, rowCount} = boardOf(entry);
  const index = random.below(rowCount);
  return some(
    rowControls(entry, index, random),
    rules.tracksBreaks && breakControls(random),
    gameOf(entry).inPoints &&
      SIDES.map(side => ({...points(side, random.pick([1, 1, -1])), index})),
    rules.rowUnit === 'inning' && inningControls(entry, index, random),
  );
}

export function boardControls(entry, random) {
  const board = boardOf(entry);
  const {rowUnit, hasOpenBreak, finishes} = board.rules;
  const side = random.pick(SIDES);
  const count = {kind: 'count', counter: random.pick(COUNTERS), step: 1};
  if (rowUnit === 'inning') {
    const {ballsLeft, run, isOpeningBreak, canHandBack} = straightTable(entry);
    return some(
      {
        kind: 'ballsLeft',
        amount: random.below(Math.min(15, ballsLeft + run) + 1),
      },
      {kind: 'endTurn', end: random.pick(['miss', 'safety', 'foul'])},
      // These are seldom on offer, so they get more chances.
      isOpeningBreak && Array(3).fill({kind: 'endTurn', end: 'illegalBreak'}),
      canHandBack && Array(3).fill({kind: 'handBack'}),
    );
  }
  if (rowUnit === 'frame') {
    const amount = random.pick([0, 8, 34, 200]);
    return [
      count,
      give(side),
      {kind: 'visit', side},
      {kind: 'ball', amount: 1},
      {kind: 'ball', amount: 2 + random.below(6)},
      {kind: 'reds', amount: random.below(16)},
      {kind: 'foulPoints', side, amount: 4 + random.below(4)},
      {kind: 'wholeBreak', side, amount},
      {kind: 'ownBreak', amount},
      {kind: 'endFrame'},
    ];
  }
  return some(
    count,
    {kind: 'run', amount: random.below(17)},
    some(
      give(side),
      hasOpenBreak && [
        {...give(side), usualShot: 'made'},
        give(side, random.pick(finishes)),
      ],
    ).filter(given => !lacksPoints(board, given.side, given.finish)),
    hasOpenBreak && {
      kind: 'breakShot',
      shot: random.pick([null, 'dry', 'foul']),
    },
    gameOf(entry).inPoints && [
      SIDES.map(scorer => points(scorer, 1 + random.below(10))),
      points(side, random.pick([-2, 91])),
    ],
  );
}
