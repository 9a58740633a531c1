import {savedDraft} from 'core/career/followCareer';
import {undo} from 'core/draft/reducer';
import {formatOf} from 'core/entry/format';
import {rivalChoice} from 'core/entry/opponentChoice';
import {rivalDeleted} from 'data/career/slice';
import {mergeRivalInto, saveMatch, saveTo} from 'data/career/thunks';
import {commit} from 'data/commit';
import {draftChanged} from 'data/drafts/slice';
import {
  blankDraft,
  contentOf,
  draftFor,
  finish,
  phoneWith,
  played,
  reopened,
} from '../storage/harness';
import {at, backup, event, match, rack, rival} from '../support/records';

beforeEach(() => jest.useFakeTimers());

const [SAM, KIT, ANA] = ['Sam T.', 'Kit', 'Ana'].map(name => rival(name));
const SAVED = match('win', at(2026, 1, 1), {
  id: 'm',
  racks: [rack({highRun: 3}), rack({highRun: 4})],
});
const FILE = backup({
  version: 3,
  opponents: [SAM, KIT, ANA],
  matches: [SAVED],
  leagueEvents: [event('Cup', at(2026, 1, 1), {opponentId: SAM.id})],
});
const choose = opponent => ({
  kind: 'opponent',
  opponent: rivalChoice(opponent),
});

async function open() {
  const phone = await phoneWith(FILE);
  const store = await finish(phone.openStore());
  const run = thunk => finish(store.dispatch(thunk));
  return {
    run,
    edit: savedDraft(store.getState().career, 'm'),
    keep: draft => run(commit(draftChanged(draft))),
    restore: lists => finish(phone.restore({...FILE, ...lists}, store)),
    stored: () => reopened(phone),
    own: ({id}) => contentOf(store).opponents.find(other => other.id === id),
  };
}

const foulIn = index => ({kind: 'count', index, counter: 'foul', step: 1});

test.each([
  [
    {kind: 'venue', text: 'Club'},
    {myScore: 2, oppScore: 5, result: 'loss', isLeague: true},
    {venue: 'Club'},
  ],
  [
    {kind: 'venue', text: 'Club'},
    {venue: 'Hall', opponentId: KIT.id},
    {venue: 'Club'},
  ],
  [
    {kind: 'stepScore', field: 'oppScore', step: 1},
    {raceTo: 7, myScore: 7},
    {oppScore: 4},
  ],
  [
    {kind: 'discipline', discipline: 'ten_ball'},
    {raceTo: null, handicap: {myTarget: 5, oppTarget: 7}},
    {discipline: 'ten_ball'},
  ],
  [
    choose(ANA),
    {opponentId: KIT.id, discipline: 'snooker'},
    {opponentId: ANA.id},
  ],
  [
    foulIn(1),
    {racks: [rack({highRun: 7}), rack({highRun: 8})]},
    {
      racks: [
        {highRun: 7, fouls: 0},
        {highRun: 8, fouls: 1},
      ],
    },
  ],
])(
  'the edit %j changes nothing else of a match restored with %j',
  async (action, restored, edited) => {
    const {edit, keep, restore, stored, run} = await open();
    await keep(played(edit, action));
    await restore({
      matches: [{...SAVED, ...restored, updatedAt: at(2026, 2, 1)}],
    });
    const [draft] = (await stored()).drafts;
    expect(undo(draft)).toEqual(draft);
    await run(saveMatch(draft));
    expect((await stored()).matches).toMatchObject([{...restored, ...edited}]);
  },
);

const deleteSam = () => commit(rivalDeleted({id: SAM.id, keepMatches: true}));

describe.each([
  ['deleted', deleteSam, null],
  [
    'renamed',
    own => saveTo('opponents', {...own(SAM), name: 'Samuel'}),
    SAM.id,
  ],
  ['merged', own => mergeRivalInto(own(SAM), own(ANA)), ANA.id],
])('once a rival is %s', (_change, change, opponentId) => {
  test.each([
    ['an edit', edit => edit],
    [
      'a draft that chose them',
      () => played(draftFor('new', 0, 'X'), choose(SAM)),
    ],
    ['a draft that typed their name', () => draftFor('new', 0, 'sam t.')],
  ])('Undo in %s does not bring the old one back', async (_draft, start) => {
    const {edit, keep, stored, run, own} = await open();
    await keep(played(start(edit), choose(KIT)));
    await run(change(own));
    const {
      drafts: [draft],
      opponents,
    } = await stored();
    expect(undo(draft).entry.opponent).toEqual(
      opponentId ? rivalChoice(own({id: opponentId})) : {kind: 'unknown'},
    );
    await run(saveMatch(undo(draft)));
    const after = await stored();
    expect(after.opponents).toEqual(opponents);
    expect(after.matches.find(({id}) => id === draft.id)).toMatchObject({
      opponentId,
    });
  });

  test('their events follow, as their matches do', async () => {
    const {stored, run, own, restore} = await open();
    await run(change(own));
    expect((await stored()).leagueEvents).toMatchObject([{opponentId}]);
    await restore();
    expect((await stored()).leagueEvents).toMatchObject([
      {opponentId: opponentId ?? SAM.id},
    ]);
  });

  test('Undo still gives back the handicap that was remembered for them', async () => {
    const {edit, keep, stored, run, own} = await open();
    const targets = {myTarget: '3', oppTarget: '5'};
    const start = blankDraft('new', 0, {opponent: edit.entry.opponent});
    start.entry.terms.allowances = {
      [`rival/${SAM.id}`]: {
        targets,
        inPoints: false,
        levels: null,
        headStart: null,
      },
    };
    await keep(played(start, choose(KIT)));
    await run(change(own));
    const [draft] = (await stored()).drafts;
    expect(formatOf(undo(draft).entry).targets).toEqual(targets);
  });
});

test('Undo does not take away a rival whom a restore gave back', async () => {
  const {edit, keep, restore, stored, run} = await open();
  await keep(played(edit, foulIn(0), choose(KIT)));
  await run(deleteSam());
  await restore();
  await run(saveMatch(undo((await stored()).drafts[0])));
  expect((await stored()).matches).toMatchObject([{opponentId: SAM.id}]);
});
