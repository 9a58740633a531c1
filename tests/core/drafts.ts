// Drafts, built by the actions that the screens send.
import * as v from 'valibot';
import {DraftSchema, newDraft} from 'core/draft';
import {reduce} from 'core/draft/reducer';
import {habitsTally} from 'core/entry/habits';
import {toMatch} from 'core/entry/toMatch';
import {runningTally} from 'core/paging/runningTally';
import {recordsTally} from 'core/records/records';
import {seeded} from '../support/history';

export const NOW = Date.UTC(2027, 0, 6);
export const SAM = {kind: 'rival', id: 'sam', name: 'Sam'};
export const KIT = {kind: 'rival', id: 'kit', name: 'Kit'};
export const SOLO = {kind: 'solo'};

export const memoryOf = matches => ({
  habits: runningTally(habitsTally)([matches]),
  choices: {eightBallLevel: null, nineBallLevel: null},
});
export const NO_MEMORY = memoryOf([]);

export const discipline = name => ({kind: 'discipline', discipline: name});
export const against = opponent => ({kind: 'opponent', opponent});
export const race = raceTo => ({kind: 'race', raceTo});
export const turn = (kind, isOn = true) => ({kind, isOn});
export const breaker = side => ({kind: 'firstBreaker', side});
export const give = (side, finish) => ({
  kind: 'giveRow',
  side,
  ...(finish && {finish}),
});
export const points = (side, amount) => ({kind: 'addPoints', side, amount});
export const score = (myScore, oppScore) => ({
  kind: 'finalScore',
  score: {myScore, oppScore},
});
export const levels = (me, opponent) => [
  {kind: 'level', side: 'me', level: me},
  {kind: 'level', side: 'opponent', level: opponent},
];
export const targets = (mine, theirs) => [
  turn('handicap'),
  {kind: 'typeTarget', field: 'myTarget', text: `${mine}`},
  {kind: 'typeTarget', field: 'oppTarget', text: `${theirs}`},
];
export const headStart = (side, amount) => [
  turn('headStart'),
  {kind: 'headStartSide', side},
  {kind: 'typeHeadStart', text: `${amount}`},
];

export const refusalOf = (draft, action) =>
  reduce(draft, action, NO_MEMORY).refusal?.code;

/** Takes every action, in lists of any depth, and fails at one that is refused. */
export const play = (draft, actions, memory = NO_MEMORY) =>
  [actions].flat(Infinity).reduce((before, action) => {
    const {draft: after, refusal} = reduce(before, action, memory);
    if (refusal) {
      throw new Error(`${JSON.stringify(action)}: ${refusal.code}`);
    }
    return after;
  }, draft);

export const onBoard = draft => ({...draft, view: 'scoreboard'});
export const inForm = draft => ({...draft, view: 'form'});

export const form = (name, setUp = [], memory = NO_MEMORY) =>
  play(
    newDraft('m', NOW, memory),
    [discipline(name), against(SAM), setUp],
    memory,
  );
export const board = (...setUp) => onBoard(form(...setUp));

export const relaunched = draft =>
  v.parse(DraftSchema, JSON.parse(JSON.stringify(draft)));

export const saved = ({id, entry}, before) => ({
  ...toMatch(entry, before),
  id,
  opponentId: entry.opponent.id ?? null,
  createdAt: NOW,
  updatedAt: NOW,
});

export const recordsFrom = (...matches) =>
  runningTally(recordsTally(matches[0].discipline))([matches]);

/** A failure names its seed, and whatever `check` has pushed on its log. SEED_FACTOR=10 tries ten times as many. */
export function forSeeds(count, check) {
  const runs = count * Number(process.env.SEED_FACTOR ?? 1);
  for (let seed = 1; seed <= runs; seed++) {
    const log = [];
    try {
      check(seeded(seed), log);
    } catch (error) {
      const steps = log.map(step => JSON.stringify(step)).join('\n');
      throw new Error(`Seed ${seed}\n${steps}\n${error.stack}`);
    }
  }
}
