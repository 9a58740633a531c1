import {draftOf} from 'core/draft';
import {undo} from 'core/draft/reducer';
import {formatOf, readFormat} from 'core/entry/format';
import {saveConcerns} from 'core/entry/saveConcerns';
import {boardOf, faultySetup} from 'core/scoreboard/board';
import {MEMORY} from './controls';
import {
  against,
  board,
  breaker,
  discipline,
  form,
  give,
  inForm,
  KIT,
  levels,
  onBoard,
  play,
  points,
  race,
  recordsFrom,
  refusalOf,
  SAM,
  saved,
  score,
  SOLO,
  targets,
  turn,
} from './drafts';

const star = (index, finish = 'breakAndRun') => ({
  kind: 'finish',
  index,
  side: 'me',
  finish,
});
const winner = (index, side) => ({kind: 'winner', index, side});
const racks = letters =>
  [...letters].map(letter => give(letter === 'w' ? 'me' : 'opponent'));
const live = (setUp, ...taps) => play(board('nine_ball', setUp), taps);
const scoreIn = ({entry}) => Object.values(boardOf(entry).score);
const concernsOf = ({entry}, match) =>
  saveConcerns(entry, match).map(({code}) => code);
const edit = (match, ...actions) =>
  play(draftOf(match, 'Sam'), actions, MEMORY);

describe('an edit', () => {
  const handicapWin = saved(form('nine_ball', [targets(3, 5), score(3, 4)]));
  const namedWin = saved(
    form('nine_ball', [
      race(null),
      score(2, 4),
      {kind: 'result', result: 'win'},
    ]),
  );

  test('of the discipline changes only that', () => {
    expect(
      saved(edit(handicapWin, discipline('straight_pool')), handicapWin),
    ).toEqual({...handicapWin, discipline: 'straight_pool'});
  });

  test.each([
    ['Forfeit, then No race', [turn('forfeit'), race(null)]],
    ['a wrong score, then the right one', [score(5, 4), score(2, 4)]],
  ])('keeps a named result through %s', (_name, actions) => {
    expect(saved(edit(namedWin, actions), namedWin)).toEqual(namedWin);
  });

  test('opens in points although its skill levels count racks', () => {
    const match = saved(
      form('eight_ball', [levels(3, 2), turn('inPoints'), score(0, 3)]),
    );
    expect(saved(edit(match))).toEqual(match);
  });

  test('says first what it will turn round or drop', () => {
    expect(concernsOf(edit(handicapWin, race(null)), handicapWin)).toEqual([
      'turnsIntoLoss',
      'dropsHandicap',
    ]);
  });

  test('outlives "Use the saved match"', () => {
    const edited = edit(handicapWin, turn('league'));
    const useSaved = {
      kind: 'useSaved',
      saved: draftOf(handicapWin, 'Sam').entry,
    };
    expect(play(edited, useSaved).entry).toEqual(useSaved.saved);
    expect(undo(play(edited, useSaved))).toEqual(edited);
  });
});

describe('the format', () => {
  const remembering = (...actions) => form('nine_ball', actions, MEMORY).entry;

  test('follows the discipline only until there is a score', () => {
    expect(readFormat(remembering(discipline('eight_ball'))).raceTo).toBe(3);
    expect(
      readFormat(remembering(score(3, 1), discipline('eight_ball'))).raceTo,
    ).toBe(4);
  });

  test('is the one that was entered, after play in the wrong discipline', () => {
    const slip = [discipline('snooker'), score(1, 0), discipline('nine_ball')];
    expect(readFormat(remembering(race(7), slip)).raceTo).toBe(7);
    expect(readFormat(remembering(levels(4, 5), slip))).toMatchObject({
      inPoints: true,
      handicap: {myTarget: 31, oppTarget: 38},
    });
  });

  test('keeps a rival’s handicap for that rival alone', () => {
    const handicapAfter = (...actions) =>
      readFormat(remembering(against(KIT), actions)).handicap;
    expect(
      [against(SAM), against(SOLO), discipline('ten_ball')].map(action =>
        handicapAfter(action),
      ),
    ).toEqual([null, null, null]);
    expect(handicapAfter(against(SAM), score(14, 3), against(KIT))).toEqual({
      myTarget: 14,
      oppTarget: 19,
    });
  });

  test('takes skill levels from the discipline that is chosen now', () => {
    const changed = form('eight_ball', [
      levels(3, 3),
      score(31, 60),
      discipline('nine_ball'),
    ]);
    expect(formatOf(changed.entry).levels).toEqual({me: null, opponent: null});
    expect(saved(play(changed, levels(4, 9)))).toMatchObject({
      result: 'win',
      inPoints: true,
      handicap: {myTarget: 31, oppTarget: 75},
      skillLevels: {me: 4, opponent: 9},
    });
  });

  test('counts racks that were scored in points by mistake as racks', () => {
    const played = live(
      [turn('inPoints'), race(null)],
      points('me', 7),
      racks('w'),
      points('opponent', 6),
      racks('l'),
      give('me', 'breakAndRun'),
    );
    expect(scoreIn(played)).toEqual([17, 6]);
    expect(scoreIn(play(inForm(played), turn('inPoints', false)))).toEqual([
      2, 1,
    ]);
  });

  test('must fit the score before play goes on', () => {
    const played = inForm(live(race(5), racks('wwww')));
    expect(faultySetup(played.entry)).toEqual([]);
    expect(faultySetup(play(played, race(3)).entry)).toEqual(['result']);
  });
});

describe('a rack', () => {
  test('that is starred twice goes back to its winner', () => {
    expect(scoreIn(live(race(5), racks('wl'), star(1), star(1, null)))).toEqual(
      [1, 1],
    );
  });

  test.each([
    ['afterTheEnd', racks('wwlll'), winner(2, 'me')],
    ['breakAndRunOffBreak', give('me', 'breakAndRun'), breaker('opponent')],
    ['runAboveMaximum', [], {kind: 'run', amount: 10}],
  ])('is refused with %s', (code, taps, action) => {
    expect(refusalOf(live([race(3), breaker('me')], taps), action)).toBe(code);
  });

  test('keeps its run through another discipline', () => {
    const draft = form('nine_ball', [
      race(1),
      score(1, 0),
      star(0),
      discipline('snooker'),
      turn('league'),
      discipline('nine_ball'),
    ]);
    expect(saved(draft).racks).toMatchObject([{breakAndRun: true, highRun: 9}]);
  });

  test('goes with a lowered score, and comes back with it', () => {
    const step = by => ({kind: 'stepScore', field: 'myScore', step: by});
    const played = inForm(
      live(race(null), racks('w'), give('me', 'breakAndRun')),
    );
    expect(saved(play(played, step(-1))).racks).toMatchObject([
      {breakAndRun: false},
    ]);
    expect(saved(play(played, [step(-1), step(1)]))).toEqual(saved(played));
  });

  test('from before the scoring began is removed without a change to the score', () => {
    const joined = onBoard(
      form('nine_ball', [race(5), score(2, 1), winner(2, 'me')]),
    );
    expect(scoreIn(play(joined, {kind: 'removeRow', index: 0}))).toEqual([
      2, 1,
    ]);
  });

  test('that was only started is asked about, and left out', () => {
    const draft = live(race(null), racks('wlw'), {
      kind: 'count',
      counter: 'foul',
      step: 1,
    });
    expect(concernsOf(draft)).toEqual(['unfinishedRow']);
    expect(saved(draft).racks).toHaveLength(3);
  });
});

describe('the records', () => {
  const recordsAfter = (...actions) =>
    recordsFrom(saved(form('nine_ball', [race(7), breaker('me'), actions])));

  test('count breaks with nothing else to record', () => {
    expect(
      recordsAfter(score(7, 2), turn('nothingToRecord')).perBreak.chances,
    ).toBe(5);
  });

  test('take no share of racks won from one star', () => {
    expect(recordsAfter(score(1, 7), star(0)).onBreakOf.me.racks).toBe(0);
  });

  test('count a whitewash whole, and no row beyond its score', () => {
    expect(
      recordsAfter(score(7, 0), star(0), winner(7, 'me')).mostRacksInARow.count,
    ).toBe(7);
  });
});
