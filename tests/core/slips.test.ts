import {draftOf, newDraft} from 'core/draft';
import {reduce} from 'core/draft/reducer';
import {
  canNameResult,
  formatOf,
  rulesFor,
  validTargets,
} from 'core/entry/format';
import {checkEntry, factsOf} from 'core/entry/readEntry';
import {hasScore, readRows} from 'core/entry/score';
import {DISCIPLINES} from 'core/matches/disciplines';
import {BREAK_ORDERS, RESULTS} from 'core/matches/match';
import {BREAK_SHOTS} from 'core/matches/rows';
import {otherSide, SIDES} from 'core/matches/sides';
import {SKILL_TABLES} from 'core/matches/skillLevels';
import {surplusMarksIn} from 'core/matches/warnings';
import {boardOf, lacksPoints} from 'core/scoreboard/board';
import {anySetUp, boardControls, formRowControls, MEMORY} from './controls';
import {
  against,
  breaker,
  discipline,
  forSeeds,
  KIT,
  levels,
  NOW,
  race,
  relaunched,
  SAM,
  saved,
  score,
  SOLO,
  turn,
} from './drafts';

const take = (draft, {view, action}) =>
  reduce({...draft, view}, action, MEMORY);

/** The steps that enter a match without a slip, live or afterwards, or that edit one. */
function anyScript(random, {name, match}) {
  const steps = [];
  const drafts = [match ? draftOf(match, 'Sam') : newDraft('m', NOW, MEMORY)];
  const entry = () => drafts.at(-1).entry;
  function add(action, view = 'form') {
    const {draft, refusal} = take(drafts.at(-1), {view, action});
    if (!refusal) {
      steps.push({view, action});
      drafts.push(draft);
    }
  }
  (match ? [] : anySetUp(random, name)).forEach(action => add(action));
  const setUpSteps = steps.length;
  add(turn('league'));
  if (!match && random.chance(0.6)) {
    for (
      let taps = validTargets(entry()) ? 80 : 12;
      taps > 0 && !boardOf(entry()).isOver;
      taps--
    ) {
      add(random.pick(boardControls(entry(), random)), 'scoreboard');
    }
  } else {
    if (!match) {
      const {myTarget = 5, oppTarget = 5} = validTargets(entry()) ?? {};
      add(
        random.pick([
          score(myTarget, random.below(oppTarget)),
          score(random.below(myTarget), oppTarget),
        ]),
      );
      if (random.chance(0.1)) {
        add(turn('forfeit'));
      }
      if (canNameResult(entry())) {
        add({kind: 'result', result: random.pick(RESULTS)});
      }
    }
    for (let taps = random.below(5); taps > 0; taps--) {
      add(
        random.pick(
          formRowControls(entry(), random).filter(
            ({kind}) => kind !== 'removeRow',
          ),
        ),
      );
    }
  }
  add({kind: 'venue', text: 'Corner Club'});
  const isValid =
    Object.keys(checkEntry(entry())).length === 0 &&
    surplusMarksIn(factsOf(entry())).length === 0;
  return isValid
    ? {steps, drafts, setUpSteps, match}
    : anyScript(random, {name, match});
}

function formatChip(entry) {
  const {kind, raceTo} = formatOf(entry);
  return kind === 'race' ? race(raceTo ? Number(raceTo) : null) : turn(kind);
}

/** A slip in one finished row, which `slipIn` is given. */
const inRow = slipIn => (entry, random) => {
  const index = random.below(entry.rows.length);
  const rowOf = some => readRows(some)[index];
  const row = rowOf(entry);
  const slip = row?.winner && slipIn(row, rulesFor(entry), random);
  return (
    slip && {
      wrong: {...slip.wrong, index},
      right: () => ({...slip.right, index}),
      // What is said of that row meanwhile is itself a correction.
      isSpoiltBy: ({action}) => action.index === index,
    }
  );
};

/** Each gives a wrong action, and what puts it right given the entry as it should be. */
const SLIPS = {
  discipline: (_, random) => ({
    wrong: discipline(random.pick(DISCIPLINES)),
    right: entry => discipline(entry.discipline),
  }),
  opponent: ({opponent}) => ({
    wrong: against(opponent.id === 'sam' ? KIT : SAM),
    right: entry => against(entry.opponent),
  }),
  Solo: () => ({wrong: against(SOLO), right: entry => against(entry.opponent)}),
  race: (_, random) => ({
    wrong: race(random.pick([null, 1, 3, 9, 50])),
    right: formatChip,
  }),
  handicap: entry => ({
    wrong: turn('handicap', formatOf(entry).kind !== 'handicap'),
    right: formatChip,
  }),
  forfeit: ({terms}) => ({
    wrong: turn('forfeit', !terms.isForfeit),
    right: entry => turn('forfeit', entry.terms.isForfeit),
  }),
  points: now =>
    rulesFor(now).canScoreInPoints && {
      wrong: turn('inPoints', !formatOf(now).inPoints),
      right: entry => turn('inPoints', formatOf(entry).inPoints),
    },
  level(entry, random) {
    const chosen = formatOf(entry).skillLevels;
    const side = random.pick(SIDES);
    return (
      chosen && {
        wrong: {
          kind: 'level',
          side,
          level: random.pick(SKILL_TABLES[entry.discipline].levels),
        },
        right: () => levels(chosen.me, chosen.opponent)[SIDES.indexOf(side)],
        isSpoiltBy: ({action}) => action.kind === 'forfeit',
      }
    );
  },
  'head start'(entry, random) {
    const {isOn, side} = formatOf(entry).headStart;
    return random.pick([
      {wrong: turn('headStart', !isOn), right: () => turn('headStart', isOn)},
      {
        wrong: {kind: 'headStartSide', side: otherSide(side)},
        right: () => ({kind: 'headStartSide', side}),
      },
    ]);
  },
  breaker: (now, random) =>
    rulesFor(now).tracksBreaks && {
      wrong: breaker(random.pick([...SIDES, null])),
      right: entry => breaker(entry.firstBreaker),
    },
  order: (_, random) => ({
    wrong: {kind: 'breakOrder', order: random.pick(BREAK_ORDERS)},
    right: entry => ({kind: 'breakOrder', order: formatOf(entry).breakOrder}),
  }),
  finish: inRow((row, {finishes}, random) => {
    const side = random.pick(SIDES);
    return (
      row.kind === 'rack' && {
        wrong: {kind: 'finish', side, finish: random.pick(finishes)},
        right: {
          kind: 'finish',
          side,
          finish: side === row.winner ? row.finish : null,
        },
      }
    );
  }),
  winner: inRow(({winner}) => ({
    wrong: {kind: 'winner', side: otherSide(winner)},
    right: {kind: 'winner', side: winner},
  })),
  'break shot': inRow(
    (row, {hasOpenBreak}, random) =>
      hasOpenBreak && {
        wrong: {kind: 'breakShot', shot: random.pick(BREAK_SHOTS)},
        right: {kind: 'breakShot', shot: row.breakShot},
      },
  ),
  'final score': (now, random) =>
    hasScore(now) && {
      wrong: score(random.below(6), random.below(6)),
      right: entry => ({kind: 'finalScore', score: boardOf(entry).score}),
      // Play goes on from the wrong score, and rows close up over those that it lifts.
      isSpoiltBy: ({view, action}, entry) =>
        view === 'scoreboard' ||
        ('index' in action && entry.liftedRows.length > 0),
    },
};

const ONLY_IN = {level: Object.keys(SKILL_TABLES), 'head start': ['snooker']};

const IN_ANY_GAME = ['league', 'venue', 'forfeit', 'finalScore'];
const IN_RACKS_AND_FRAMES = ['giveRow', 'winner', 'count'];

/** Whether the screen, with the slip in it, still has the control that the step uses. */
function isOffered({view, action}, entry, meant) {
  const [rules, meantRules] = [entry, meant].map(rulesFor);
  if (IN_ANY_GAME.includes(action.kind)) {
    return true;
  }
  if (action.kind === 'result') {
    return (
      canNameResult(entry) && entry.terms.isForfeit === meant.terms.isForfeit
    );
  }
  if (view === 'scoreboard' && meantRules.rowUnit === 'inning') {
    // These taps name no player and no run: the board takes both from the table and the target.
    const tableOf = some =>
      JSON.stringify([some.discipline, some.opponent.kind, validTargets(some)]);
    return tableOf(entry) === tableOf(meant);
  }
  if (
    action.kind === 'giveRow' &&
    lacksPoints(boardOf(entry), action.side, action.finish)
  ) {
    return false;
  }
  if (action.kind === 'addPoints' || action.field === 'points') {
    return (
      rules.rowUnit === meantRules.rowUnit &&
      rules.scoreUnit === meantRules.scoreUnit
    );
  }
  return (
    rules.rowUnit === meantRules.rowUnit ||
    (rules.rowUnit !== 'inning' && IN_RACKS_AND_FRAMES.includes(action.kind))
  );
}

/** Null if the slip does not apply to the script. It is put right at random, or when it stops play. */
function playWithSlip({steps, drafts, setUpSteps}, slipOf, random, log) {
  let place = setUpSteps + random.below(steps.length - setUpSteps + 1);
  const slip = slipOf(drafts[place].entry, random);
  if (!slip) {
    return null;
  }
  const view = 'index' in slip.wrong ? drafts[place].view : 'form';
  const slipped = take(drafts[place], {view, action: slip.wrong});
  if (slipped.refusal) {
    return null;
  }
  let {draft} = slipped;
  log.push(...steps.slice(0, place), {slip: slip.wrong});
  const madeAt = place;
  for (; place < steps.length && random.chance(0.85); place++) {
    const step = steps[place];
    const meant = drafts[place].entry;
    const isOnOtherRow =
      step.view === 'scoreboard' &&
      (boardOf(draft.entry).isOver ||
        boardOf(draft.entry).index !== boardOf(meant).index);
    if (
      isOnOtherRow ||
      !isOffered(step, draft.entry, meant) ||
      slip.isSpoiltBy?.(step, draft.entry) ||
      take(draft, step).refusal
    ) {
      break;
    }
    log.push(step);
    draft = take(draft, step).draft;
  }
  const rest = [
    {view: 'form', action: slip.right(drafts[place].entry)},
    ...steps.slice(place),
  ];
  log.push('put right', ...rest);
  return {
    draft: rest.reduce((now, step) => take(now, step).draft, relaunched(draft)),
    stepsBetween: place - madeAt,
  };
}

test.each(Object.entries(SLIPS))(
  'a wrong %s, put right at any later time, saves the same match',
  (slip, slipOf) => {
    let late = 0;
    forSeeds(60, (random, log) => {
      let script, played;
      do {
        script = anyScript(random, {
          name: random.pick(ONLY_IN[slip] ?? DISCIPLINES),
        });
        if (random.chance(0.3)) {
          script = anyScript(random, {match: saved(script.drafts.at(-1))});
        }
        log.splice(0, log.length, {edits: script.match});
        played = playWithSlip(script, slipOf, random, log);
      } while (!played);
      late += Number(played.stepsBetween > 1);
      expect(checkEntry(played.draft.entry)).toEqual({});
      expect(saved(played.draft, script.match)).toEqual(
        saved(script.drafts.at(-1), script.match),
      );
    });
    expect(late).toBeGreaterThan(5);
  },
);
