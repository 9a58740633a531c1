import {draftOf} from 'core/draft';
import {newDrill} from 'core/drills/drill';
import {newRival} from 'core/rivals/opponent';
import {newEvent} from 'core/schedule/event';
import {DAY} from 'core/time';
import {
  drillDeleted,
  matchDeleted,
  rivalDeleted,
  sessionDeleted,
} from 'data/career/slice';
import {mergeRivalInto, saveMatch, saveTo} from 'data/career/thunks';
import {deleteAllData} from 'data/deleteAllData';
import {commit, flushChanges} from 'data/commit';
import {draftChanged} from 'data/drafts/slice';
import {saveChoices} from 'data/preferences/thunks';
import {saveEvent} from 'data/schedule/thunks';
import {restoreBackup} from 'data/transfer/thunks';
import {HISTORY_END, makeHistory} from '../support/history';
import {blankDraft, draftFor, played, read, withFullNotes} from './harness';

const LISTS = {drills: 3, sessions: 70, events: 4};

export const smallHistory = (seed, version = 3) =>
  makeHistory({seed, version, matches: 70, ...LISTS});

/** JSON spends six characters on each of these, so a commit takes several batches. */
export const bulkyHistory = seed =>
  withFullNotes(
    makeHistory({seed, matches: 200, rivals: 2, ...LISTS}),
    '\u0001',
  );

export const BACKUPS = {
  'restore a small backup': read(smallHistory(21)).backup,
  'restore a bulky backup': read(bulkyHistory(22)).backup,
};

const someTime = random => HISTORY_END - random.below(200) * DAY;

const deletingRival = keepMatches => (content, random) => {
  const id = random.pick(content.matches)?.opponentId ?? 'nobody';
  return commit(rivalDeleted({id, keepMatches}));
};

/** Each makes a thunk that resolves once the player is told it is saved. */
export const ACTIONS = {
  'add a match and its rival': (content, random) =>
    saveMatch(
      draftFor(
        content.drafts[0]?.id ?? random.uuid(),
        someTime(random),
        random.uuid(),
        {eventId: content.leagueEvents[0]?.id ?? null},
      ),
    ),
  'edit a match': (content, random) => {
    const match = random.pick(content.matches);
    return saveMatch(
      played(
        match ? draftOf(match, 'Sam') : draftFor(random.uuid(), 0, 'Sam'),
        {kind: 'playedAt', instant: someTime(random)},
        {kind: 'notes', text: random.uuid()},
      ),
    );
  },
  'delete a match': (content, random) =>
    commit(matchDeleted(random.pick(content.matches)?.id ?? 'none')),
  'edit a rival': (content, random) =>
    saveTo(
      'opponents',
      newRival(
        random.pick(content.opponents)?.id ?? random.uuid(),
        random.uuid(),
      ),
    ),
  'delete a rival and keep the matches': deletingRival(true),
  'delete a rival and the matches': deletingRival(false),
  'merge two rivals': ({opponents: [from, into]}) =>
    into ? mergeRivalInto({...from, notes: ''}, into) : flushChanges(),
  'delete a drill': (content, random) =>
    commit(drillDeleted(random.pick(content.drills)?.id ?? 'none')),
  'add a drill': (content, random) =>
    saveTo('drills', {...newDrill(random.uuid(), content.drills), name: 'L'}),
  'delete a session': (content, random) =>
    commit(sessionDeleted(random.pick(content.drillSessions)?.id ?? 'none')),
  'add an event': (_content, random) =>
    saveEvent({
      ...newEvent(random.uuid(), someTime(random)),
      title: 'Cup',
      weeks: '3',
    }),
  'change a draft': (_content, random) =>
    commit(draftChanged(draftFor(random.uuid(), someTime(random), 'Kit'))),
  'score a frame': ({drafts}, random) => {
    const live =
      drafts.find(({view}) => view === 'scoreboard') ??
      blankDraft(random.uuid(), someTime(random), {
        discipline: 'snooker',
        opponent: {kind: 'unknown'},
        view: 'scoreboard',
      });
    const balls = Array(40).fill({kind: 'ball', amount: 1});
    return commit(draftChanged(played(live, ...balls, {kind: 'endFrame'})));
  },
  'change a preference': ({preferences}) =>
    saveChoices({countsSolo: !preferences.countsSolo}),
  ...Object.fromEntries(
    Object.entries(BACKUPS).map(([name, backup]) => [
      name,
      () => restoreBackup(backup),
    ]),
  ),
  'delete all data': () => async dispatch => {
    // It reports a failure at once, and the write is tried again.
    await dispatch(deleteAllData());
    await dispatch(flushChanges());
  },
};
