import fc from 'fast-check';
import {draftOf} from 'core/draft';
import {DISCIPLINES} from 'core/matches/disciplines';
import {allItems} from 'core/paging';
import {personalBests} from 'core/records/personalBests';
import {CAREER} from 'core/stats/scope';
import {DAY} from 'core/time';
import {selectMatches} from 'data/career/selectors';
import {matchDeleted} from 'data/career/slice';
import {saveMatch} from 'data/career/thunks';
import {commit} from 'data/commit';
import {saveChoices} from 'data/preferences/thunks';
import {HISTORY_END, makeHistory, makeMatch, seeded} from '../support/history';
import {Phone} from '../support/phone';
import {asEntered, asStored, withDetails} from './details';
import {inOrder} from './recount/counting';
import {recountHome, recountRival} from './recount/home';
import {recountBests, recountRecords} from './recount/records';
import {homeOf, recordsOf, rivalOf} from './shown';

/** Plays random changes on the real store and on a plain list, comparing after each. */
async function compareAfterChanges(seed, size, changes) {
  const random = seeded(seed + 1);
  const days = 30 + size / 8;
  const history = makeHistory({seed, matches: size, rivals: 5, days});
  history.matches = history.matches.map(match => withDetails(random, match));
  const phone = new Phone();
  const store = await phone.restore({...history, version: 3});
  let model = history.matches.map(asStored);
  let countsSolo = true;

  for (const change of changes) {
    const target = random.pick(model);
    // Whole days, so that the tie-breaks get their turn.
    const playedAt =
      HISTORY_END - (change === 'add' ? 0 : random.below(days) * DAY);
    phone.now += 1;
    if (change === 'solo') {
      countsSolo = !countsSolo;
      await store.dispatch(saveChoices({countsSolo}));
    } else if (change === 'delete') {
      model = model.filter(match => match !== target);
      await store.dispatch(commit(matchDeleted(target?.id)));
    } else {
      const edited = change === 'edit' ? target : undefined;
      const made = asEntered(
        withDetails(random, makeMatch(random, playedAt, history.opponents)),
      );
      const match = {
        ...made,
        id: edited?.id ?? made.id,
        createdAt: edited?.createdAt ?? phone.now,
        updatedAt: phone.now,
      };
      model = [...model.filter(other => other !== edited), match];
      await store.dispatch(saveMatch(draftOf(match, 'Found by id')));
    }

    const state = store.getState();
    model = inOrder(model);
    const counted = model.filter(match => countsSolo || !match.isSolo);
    expect(homeOf(state, CAREER)).toEqual(recountHome(counted));
    for (const discipline of DISCIPLINES) {
      expect(recordsOf(state, CAREER, discipline)).toEqual(
        recountRecords(counted, discipline),
      );
    }
    const {id} = random.pick(history.opponents);
    expect(rivalOf(state, id)).toEqual(recountRival(model, id));
    for (const match of [...model.slice(0, 15), ...model.slice(-3)]) {
      expect(personalBests(selectMatches(state), match)).toEqual(
        recountBests(model, match),
      );
    }
  }
  // A store that is killed in mid-call asks again for ever, which keeps Jest alive.
  await new Promise(resolve => setTimeout(resolve));
  expect(allItems(selectMatches((await phone.openStore()).getState()))).toEqual(
    model,
  );
}

const changesOf = length =>
  fc.array(
    fc.constantFrom('add', 'add', 'backfill', 'edit', 'delete', 'solo'),
    {
      minLength: length,
      maxLength: length,
    },
  );

test.each([
  ['an empty history', 0, 25, 8],
  ['a page that is about to fill', 62, 15, 5],
  ['a few pages', 200, 10, 3],
  ['a history with checkpoints', 2200, 8, 1],
])(
  'every figure equals a plain recount, from %s',
  (_name, size, length, numRuns) =>
    fc.assert(
      fc.asyncProperty(fc.nat(1e6), changesOf(length), (seed, changes) =>
        compareAfterChanges(seed, size, changes),
      ),
      {seed: 2027, numRuns, endOnFailure: true},
    ),
);
