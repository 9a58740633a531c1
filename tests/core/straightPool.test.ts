import {draftOf} from 'core/draft';
import {undo} from 'core/draft/reducer';
import {factsOf} from 'core/entry/readEntry';
import {saveConcerns} from 'core/entry/saveConcerns';
import {SIDES} from 'core/matches/sides';
import {boardOf} from 'core/scoreboard/board';
import {straightTable} from 'core/scoreboard/straightTable';
import {
  against,
  board,
  breaker,
  forSeeds,
  play,
  race,
  refusalOf,
  relaunched,
  saved,
  score,
  SOLO,
  targets,
} from './drafts';
import {
  bestRunOf,
  breakAgain,
  canBreakAgain,
  endTurn,
  inningsOf,
  newGame,
  pocket,
  winnerOf,
} from './straightModel';

const left = amount => ({kind: 'ballsLeft', amount});
const end = how => ({kind: 'endTurn', end: how});
const mend = (index, place, run, how) => ({
  kind: 'mendTurn',
  index,
  place,
  turn: {run, end: how},
});
const game = (raceTo, ...taps) =>
  play(board('straight_pool', [race(raceTo), breaker('me')]), taps);

/** Plays on at the model's table, and returns the tap that reports it. */
function playOn(table, random, foulShare) {
  if (canBreakAgain(table) && random.chance(0.5)) {
    breakAgain(table);
    return {kind: 'handBack'};
  }
  if (!random.chance(foulShare) && random.chance(0.7)) {
    const amount = random.below(table.balls);
    pocket(table, table.balls - amount);
    return left(amount);
  }
  const how =
    table.mustBreak && random.chance(0.5)
      ? 'illegalBreak'
      : random.chance(foulShare)
        ? 'foul'
        : random.pick(['miss', 'safety', 'foul']);
  endTurn(table, how);
  return end(how);
}

function expectAgreement({entry}, table) {
  expect(boardOf(entry)).toMatchObject({
    score: {myScore: table.score.me, oppScore: table.score.opponent},
    isOver: Boolean(winnerOf(table)),
  });
  expect(straightTable(entry)).toMatchObject({
    shooter: table.shooter,
    ballsLeft: table.balls,
    run: table.run,
    fouls: table.fouls,
    isOpeningBreak: table.mustBreak,
    canHandBack: canBreakAgain(table),
    bestRuns: {
      me: bestRunOf(table, 'me'),
      opponent: bestRunOf(table, 'opponent'),
    },
  });
  expect(factsOf(entry).racks).toMatchObject(inningsOf(table));
}

test('the board agrees with a plain table at every tap and Undo, and so does the saved match', () => {
  const seen = new Set();
  forSeeds(200, (random, log) => {
    const target = () => 10 + random.below(60);
    const me = target();
    const isMidway = random.chance(0.2);
    const terms = {
      breaker: random.pick(SIDES),
      isSolo: random.chance(0.2),
      targets: {me, opponent: random.chance(0.3) ? target() : me},
      start: isMidway
        ? {me: random.below(3), opponent: 1 + random.below(9)}
        : {me: 0, opponent: 0},
    };
    log.push(terms);
    let draft = board('straight_pool', [
      terms.isSolo ? against(SOLO) : breaker(terms.breaker),
      me === terms.targets.opponent
        ? race(me)
        : targets(me, terms.targets.opponent),
      isMidway ? score(terms.start.me, terms.start.opponent) : [],
    ]);
    const tables = [newGame(terms)];
    const foulShare = random.pick([0, 0.6]);
    while (!winnerOf(tables.at(-1))) {
      tables.push(JSON.parse(JSON.stringify(tables.at(-1))));
      const tap = playOn(
        tables.at(-1),
        random,
        tables.length < 15 ? foulShare : 0,
      );
      log.push(tap);
      seen.add(tap.end ?? tap.kind);
      draft = play(draft, tap);
      expectAgreement(draft, tables.at(-1));
      while (tables.length > 1 && random.chance(0.15)) {
        log.push('undo');
        tables.pop();
        draft = undo(relaunched(draft));
        expectAgreement(draft, tables.at(-1));
      }
    }
    const table = tables.at(-1);
    const isBelowZero = Math.min(...Object.values(table.score)) < 0;
    const match = saved(draft);
    seen
      .add(table.penalties > 0 && 'three fouls')
      .add(isBelowZero && 'below zero');
    expect(match).toMatchObject({
      result: winnerOf(table) === 'me' ? 'win' : 'loss',
      myScore: Math.max(0, table.score.me),
      oppScore: Math.max(0, table.score.opponent),
      innings: (!isMidway && inningsOf(table).length) || null,
      racks: inningsOf(table),
    });
    expect(saveConcerns(draft.entry).map(({code}) => code)).toEqual(
      isBelowZero ? ['storesZero'] : [],
    );
    expect(saved(draftOf(match, 'Sam'), match)).toEqual(match);
  });
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'three fouls',
      'below zero',
      'illegalBreak',
      'handBack',
    ]),
  );
});

test('a run across racks is one inning', () => {
  expect(saved(game(37, left(1), left(1), left(6)))).toMatchObject({
    innings: 1,
    racks: [{highRun: 37}],
  });
});

test('another number corrects a run, also the one that won', () => {
  expect(straightTable(game(50, left(3), left(8)).entry).run).toBe(7);
  expect(boardOf(game(10, left(2), left(8)).entry)).toMatchObject({
    isOver: false,
    score: {myScore: 7},
  });
});

test('a run that the sheet shortens is no longer the high run', () => {
  const draft = game(
    null,
    left(1),
    left(1),
    left(2),
    end('miss'),
    mend(0, null, 14, 'miss'),
  );
  expect(saved(draft)).toMatchObject({myScore: 14, racks: [{highRun: 14}]});
});

test.each([
  ['their turn', [left(6), end('miss'), left(3)], mend(0, null, 10, 'miss')],
  [
    'the player’s turn',
    [end('miss'), left(6), end('miss'), left(3)],
    mend(1, 0, 10, 'miss'),
  ],
  ['a foul', [left(6), end('foul')], mend(0, null, 10, 'foul')],
])(
  'the sheet refuses a run that would have won before %s',
  (_name, taps, mended) => {
    expect(refusalOf(game(10, taps), mended)).toBe('afterTheEnd');
  },
);

test('a run that is taken back to nothing leaves the break open', () => {
  const slip = [left(9), left(15)];
  expect(straightTable(game(50, slip, breaker('opponent')).entry).shooter).toBe(
    'opponent',
  );
  expect(
    straightTable(game(50, end('illegalBreak'), slip).entry).canHandBack,
  ).toBe(true);
});
