import {undo} from 'core/draft/reducer';
import {commit} from 'data/commit';
import {draftChanged} from 'data/drafts/slice';
import {
  blankDraft,
  contentOf,
  faultOf,
  finish,
  keysUnder,
  openReadable,
  phoneHolding,
  played,
  reopened,
  strayKeys,
} from './harness';

beforeEach(() => jest.useFakeTimers());

const RED = {kind: 'ball', amount: 1};
const FRAME = [...Array(15).fill(RED), {kind: 'endFrame'}];
const RACK = {kind: 'giveRow', side: 'me'};

async function scoring(discipline, actions) {
  const phone = phoneHolding([]);
  const store = await finish(phone.openStore());
  const keep = draft => finish(store.dispatch(commit(draftChanged(draft))));
  const opponent = {kind: 'unknown'};
  const start = blankDraft('live', 0, {
    discipline,
    opponent,
    view: 'scoreboard',
  });
  const draft = played(start, ...actions);
  await keep(draft);
  return {phone, draft, keep};
}

test.each([
  ['snooker', Array(34).fill(FRAME).flat(), RED],
  ['nine_ball', Array(320).fill(RACK), RACK],
])(
  'late in a long %s match, a tap or its Undo writes a small share of the draft',
  async (discipline, actions, tap) => {
    let {phone, draft, keep} = await scoring(discipline, actions);
    const lengths = [];
    phone.disk.beforeCall = (name, entries) =>
      name === 'setMany' &&
      lengths.push(Object.values(entries).join('').length);
    for (let count = 0; count < 60; count++) {
      draft = count < 40 ? played(draft, tap) : undo(draft);
      await keep(draft);
    }
    expect(lengths).toHaveLength(60);
    expect(Math.max(...lengths)).toBeLessThan(phone.disk.size / 5);
    expect([(await reopened(phone)).drafts, strayKeys(phone)]).toEqual([
      [draft],
      [],
    ]);
  },
);

test('salvage finds the newest draft among the parts of older ones', async () => {
  const {phone, draft, keep} = await scoring('nine_ball', Array(20).fill(RACK));
  phone.disk.beforeCall = name =>
    name === 'removeMany' && Promise.reject(new Error('I/O'));
  await keep(played(draft, RACK));
  await keep(undo(draft));
  phone.disk.heal();
  phone.disk.values.delete('manifest');
  expect(contentOf(await openReadable(await faultOf(phone))).drafts).toEqual([
    undo(draft),
  ]);
});

test('a draft that has lost a part is reported, and never opens with a false score', async () => {
  const {phone} = await scoring('nine_ball', Array(20).fill(RACK));
  phone.disk.values.delete(keysUnder(phone, 'drafts/')[0]);
  const fault = await faultOf(phone);
  expect(fault.lostRows).toEqual({drafts: 1});
  expect(contentOf(await openReadable(fault)).drafts).toEqual([]);
});
