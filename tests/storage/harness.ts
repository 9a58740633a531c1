import {setImmediate as afterPromises} from 'node:timers/promises';
import {readBackup} from 'core/backup/read';
import {newDraft} from 'core/draft';
import {reduce} from 'core/draft/reducer';
import {habitsTally} from 'core/entry/habits';
import {allItems} from 'core/paging';
import {DEFAULT_PREFERENCES} from 'core/preferences';
import {openStore} from 'data/openStore';
import {splitPage} from 'data/storage/pageText';
import {saveBackup} from 'data/transfer/thunks';
import {Phone} from '../support/phone';

/** Runs fake timers until none is left, or `disk` is killed. `isDone` is false if a kill stopped the work. */
export async function drive(work, disk) {
  const outcome = {isDone: false, value: undefined};
  const failures = [];
  Promise.resolve(work).then(
    value => Object.assign(outcome, {isDone: true, value}),
    error => failures.push(error),
  );
  await afterPromises();
  for (let turn = 0; jest.getTimerCount() > 0; turn++) {
    if (disk?.connection === null) {
      jest.clearAllTimers();
      break;
    }
    if (turn > 10_000) {
      throw new Error('The app never came to rest');
    }
    jest.advanceTimersToNextTimer();
    await afterPromises();
  }
  if (failures.length > 0) {
    throw failures[0];
  }
  return outcome;
}

export const finish = async work => (await drive(work)).value;

const listsOf = career =>
  Object.fromEntries(
    Object.entries(career).map(([list, pages]) => [list, allItems(pages)]),
  );

/** All that should outlive the app, without the cuts between pages. */
export function contentOf(store) {
  const {career, drafts, preferences, entitlement} = store.getState();
  return {...listsOf(career), drafts, preferences, entitlement};
}

export function phoneHolding(values) {
  const phone = new Phone().subscribed();
  phone.disk.values = new Map(values);
  return phone;
}

/** What a relaunch would find, without disturbing the phone. */
export const reopened = async phone =>
  contentOf(await finish(phoneHolding(phone.disk.values).openStore()));

export async function phoneWith(backup) {
  const phone = new Phone().subscribed();
  await finish(phone.restore(backup));
  return phone;
}

/** What a launch would put on the recovery screen; null if nothing. */
export async function faultOf(phone) {
  const opening = await finish(openStore(phone.services()));
  return opening.status === 'open' ? finish(opening.verify()) : opening;
}

/** Answers a damaged opening with "Go on", and returns the store. */
export async function openReadable(fault) {
  const names = {rival: number => `R${number}`, drill: number => `D${number}`};
  const {store, verify} = await finish(fault.openReadable(names));
  await finish(verify());
  return store;
}

/** Changes one digit of a page or the manifest, and returns its key. */
export function damageOneDigit({values}, random) {
  const key = random.pick(
    [...values.keys()].filter(
      own => !own.startsWith('damaged/') && /\d/.test(values.get(own)),
    ),
  );
  const text = values.get(key);
  const from = random.below(text.length);
  const offset = text.slice(from).search(/\d/);
  const index = offset < 0 ? text.search(/\d/) : from + offset;
  const digit = (Number(text[index]) + 1 + random.below(9)) % 10;
  values.set(key, text.slice(0, index) + digit + text.slice(index + 1));
  return key;
}

export const keysUnder = (phone, prefix) =>
  [...phone.disk.values.keys()].filter(key => key.startsWith(prefix));

/** Stored pages that the manifest does not name. */
export function strayKeys(phone) {
  const {lists} = JSON.parse(phone.disk.values.get('manifest'));
  return [...phone.disk.values.keys()].filter(key => {
    const [list, id, chunk] = key.split('/');
    return lists[list]?.every(
      entry => entry[0] !== Number(id) || entry[2] <= Number(chunk),
    );
  });
}

/** The versions that wrote the stored pages, lowest first. */
export const pageVersions = ({disk}) =>
  [
    ...new Set(
      [...disk.values]
        .filter(([key]) => /^\w+\/\d+\/0$/.test(key))
        .map(([, text]) => splitPage(text).version),
    ),
  ].sort();

/** Saves a backup, and returns what the file says. */
export async function backupOf(phone) {
  const store = await finish(phone.openStore());
  await finish(store.dispatch(saveBackup(() => {})));
  return JSON.parse(phone.files.shared.at(-1).text);
}

const NO_MEMORY = {habits: habitsTally.start(), choices: DEFAULT_PREFERENCES};

export const blankDraft = (id, playedAt, prefilled) =>
  newDraft(id, playedAt, NO_MEMORY, prefilled);

/** A refused action throws. */
export const played = (start, ...actions) =>
  actions.reduce((before, action) => {
    const {draft, refusal} = reduce(before, action, NO_MEMORY);
    if (refusal) {
      throw new Error(`${action.kind} was refused: ${refusal.code}`);
    }
    return draft;
  }, start);

/** A filled-in form: 9-ball, won 5–3. */
export const draftFor = (id, playedAt, rivalName, prefilled) =>
  played(
    blankDraft(id, playedAt, {discipline: 'nine_ball', ...prefilled}),
    {kind: 'rivalName', text: rivalName},
    {kind: 'race', raceTo: 5},
    {kind: 'finalScore', score: {myScore: 5, oppScore: 3}},
  );

/** Fills every note to its limit with one character. */
export const withFullNotes = (history, character) => ({
  ...history,
  opponents: history.opponents.map(rival => ({
    ...rival,
    notes: character.repeat(2000),
  })),
  matches: history.matches.map(match => ({
    ...match,
    notes: character.repeat(1000),
  })),
  drills: history.drills.map(drill => ({
    ...drill,
    description: character.repeat(2000),
  })),
});

export const read = file => {
  const text = typeof file === 'string' ? file : JSON.stringify(file);
  return runToEnd(readBackup(text, Buffer.byteLength(text)));
};

export function runToEnd(work) {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}
