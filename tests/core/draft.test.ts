import {dequal} from 'dequal';
import * as v from 'valibot';
import {draftOf, newDraft} from 'core/draft';
import {FRAME_HANDLERS} from 'core/draft/frameHandlers';
import {INNING_HANDLERS} from 'core/draft/inningHandlers';
import {MOST_UNDO_STEPS, reduce, undo} from 'core/draft/reducer';
import {ROW_HANDLERS} from 'core/draft/rowHandlers';
import {SCORE_HANDLERS} from 'core/draft/scoreHandlers';
import {SET_UP_HANDLERS} from 'core/draft/setUpHandlers';
import {validTargets} from 'core/entry/format';
import {checkEntry, factsOf} from 'core/entry/readEntry';
import {saveConcerns} from 'core/entry/saveConcerns';
import {readRows} from 'core/entry/score';
import {MatchSchema} from 'core/matches/match';
import {checkMatch} from 'core/matches/validate';
import {boardOf, faultySetup} from 'core/scoreboard/board';
import {
  anySetUp,
  boardControls,
  formControls,
  MEMORY,
  sheetControls,
} from './controls';
import {
  board,
  form,
  forSeeds,
  give,
  inForm,
  NOW,
  onBoard,
  play,
  race,
  refusalOf,
  relaunched,
  saved,
  score,
} from './drafts';
import {faultsIn} from './referee';

// Jest's own comparison is too slow to run at every step.
const expectSame = (actual, expected) =>
  dequal(actual, expected) || expect(actual).toStrictEqual(expected);

const isValid = ({entry}) => Object.keys(checkEntry(entry)).length === 0;

function anyBoard(random, log) {
  const setUp = anySetUp(random);
  const draft = play(newDraft('m', NOW, MEMORY), setUp, MEMORY);
  const {myTarget = 4, oppTarget = 4} = validTargets(draft.entry) ?? {};
  const midway = random.chance(0.25)
    ? [score(random.below(myTarget), random.below(oppTarget))]
    : [];
  log.push(...setUp, ...midway);
  return onBoard(play(draft, midway, MEMORY));
}

/** Taps at random, with an Undo now and then. `roams` is the chance of a move between board and form. */
function* wander(start, random, log, {steps, roams = 0, extra = []}) {
  let draft = start;
  for (let step = 0; step < steps; step++) {
    if (random.chance(0.08)) {
      log.push('undo');
      draft = undo(draft);
    }
    const {entry} = draft;
    if (random.chance(roams)) {
      const canStart =
        draft.view === 'form' &&
        !entry.terms.isForfeit &&
        faultySetup(entry).length === 0;
      draft = canStart ? onBoard(draft) : inForm(draft);
      log.push(draft.view);
    }
    const action = random.pick(
      draft.view === 'form'
        ? [...formControls(entry, random), ...extra]
        : (random.chance(0.65) ? boardControls : sheetControls)(entry, random),
    );
    const before = draft;
    const outcome = reduce(before, action, MEMORY);
    draft = outcome.draft;
    if (draft !== before) {
      log.push(action);
    }
    yield {before, action, ...outcome};
  }
}

/** A new draft in every view, and then an edit of the last match that it could have saved. */
function* enterAndEdit(random, log) {
  let match;
  const opened = random.chance(0.15)
    ? newDraft('m', NOW, MEMORY)
    : anyBoard(random, log);
  for (const step of wander(opened, random, log, {steps: 35, roams: 0.15})) {
    match = isValid(step.draft) ? saved(step.draft) : match;
    yield step;
  }
  if (match) {
    log.splice(0, log.length, match);
    const edit = draftOf(match, 'Sam');
    const extra = [{kind: 'useSaved', saved: edit.entry}];
    for (const step of wander(edit, random, log, {steps: 15, extra})) {
      yield {...step, match};
    }
  }
}

const fieldOf = action =>
  action &&
  'text' in action &&
  [action.kind, action.field, action.index].join();

test('any action and Undo restore the draft exactly, through a relaunch too', () => {
  const tried = new Set();
  forSeeds(120, (random, log) => {
    for (const {before, action, draft, refusal} of enterAndEdit(random, log)) {
      const goesOnTyping =
        fieldOf(action) &&
        fieldOf(action) === fieldOf(before.undo.at(-1)?.action);
      const base = goesOnTyping ? undo(before) : before;
      const stored = relaunched(draft);
      expectSame(stored, draft);
      if (refusal || dequal(draft.entry, base.entry)) {
        expectSame(draft, refusal ? before : base);
      } else {
        tried.add(action.kind);
        expectSame(undo(stored), base);
        expectSame(
          reduce(relaunched(before), action, MEMORY).draft.entry,
          draft.entry,
        );
      }
    }
  });
  expect([...tried].sort()).toEqual(
    [
      SET_UP_HANDLERS,
      SCORE_HANDLERS,
      ROW_HANDLERS,
      FRAME_HANDLERS,
      INNING_HANDLERS,
    ]
      .flatMap(Object.keys)
      .sort(),
  );
});

const faultsOf = ({entry}) =>
  faultsIn(factsOf(entry), readRows(entry), boardOf(entry).score);

test('the board and its sheet cannot reach the impossible', () => {
  const refused = new Set();
  forSeeds(300, (random, log) => {
    for (const {before, action, draft, refusal} of wander(
      anyBoard(random, log),
      random,
      log,
      {steps: 60},
    )) {
      refused.add(refusal?.code);
      // No ball is refused, so a ball may contradict a break that was noted without points.
      const excused = [
        ...faultsOf(before),
        action.kind === 'ball' && 'breaks above the points',
      ];
      expectSame(
        faultsOf(draft).filter(fault => !excused.includes(fault)),
        [],
      );
    }
  });
  expect([...refused]).toEqual(
    expect.arrayContaining([
      'afterTheEnd',
      'breakAndRunOffBreak',
      'theirBreakAndRunOffBreak',
      'goldenBreakOffBreak',
      'tableRunOnBreak',
      'tableRunAlone',
      'finishAfterFailedBreak',
      'runAboveMaximum',
      'breaksAbovePoints',
      'rackAboveMaximum',
      'pastTarget',
      'scoreOffRace',
      'matchOver',
    ]),
  );
});

test('whenever the board offers Save, the validator passes', () => {
  let offers = 0;
  forSeeds(200, (random, log) => {
    for (const {before, draft} of wander(anyBoard(random, log), random, log, {
      steps: 50,
      roams: 0.2,
    })) {
      for (const {entry, view} of [before, draft]) {
        if (view === 'scoreboard' && boardOf(entry).canSave) {
          offers++;
          expectSame(checkEntry(entry), {});
        }
      }
    }
  });
  expect(offers).toBeGreaterThan(1000);
});

test('whatever is saved is a valid match, which opens and saves unchanged and unasked', () => {
  let matches = 0;
  forSeeds(200, (random, log) => {
    for (const {before, draft, match: edited} of enterAndEdit(random, log)) {
      if (draft !== before && isValid(draft)) {
        matches++;
        const match = saved(draft, edited);
        const opened = relaunched(draftOf(match, 'Sam'));
        expectSame(checkMatch(match), {});
        expectSame(
          v.parse(MatchSchema, JSON.parse(JSON.stringify(match))),
          match,
        );
        expectSame(saved(opened, match), match);
        expectSame(saveConcerns(opened.entry, match), []);
      }
    }
  });
  expect(matches).toBeGreaterThan(1000);
});

test('keystrokes in one field are one action, and the board’s Undo leaves the set-up alone', () => {
  const start = form('nine_ball', race(5));
  const typed = play(
    start,
    ['C', 'Cl', 'Club'].map(text => ({kind: 'venue', text})),
  );
  expect(typed.entry.venue).toBe('Club');
  expect(undo(typed)).toEqual(start);
  expect(undo(undo(play(onBoard(typed), give('me'))))).toEqual(onBoard(typed));
});

test('a 1,000th rack is refused, and the history stays short', () => {
  const full = play(
    board('nine_ball', [race(null), score(400, 290)]),
    Array(309).fill(give('me')),
  );
  expect(refusalOf(full, give('me'))).toBe('rowLimit');
  expect(full.undo).toHaveLength(MOST_UNDO_STEPS);
  expect(saved(undo(full)).racks).toHaveLength(998);
});
