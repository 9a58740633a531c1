import {dequal} from 'dequal';
import type {Change} from 'core/entry/changes';
import {startingScore} from 'core/entry/formatChanges';
import type {MatchEntry} from 'core/entry/matchEntry';
import {withWinner} from 'core/entry/rackEntry';
import {checkEntry} from 'core/entry/readEntry';
import {SCORE_OF, winnerOf} from 'core/matches/breaks';
import {effectOf} from './applyTap';
import {boardOf} from './board';
import {SCORED_FIELDS, type Scored, type Tap} from './tap';

const SETUP_FIELDS = [
  'discipline',
  'opponent',
  'raceTo',
  'myTarget',
  'oppTarget',
  'myScore',
  'oppScore',
  'innings',
];

/** The fields that must be mended before play can start. */
export function faultySetup(entry: MatchEntry) {
  const problems = checkEntry({...entry, ...startingScore(entry)});
  return SETUP_FIELDS.filter(field => problems[field]);
}

const scoredIn = (entry: MatchEntry) =>
  Object.fromEntries(
    Object.keys(SCORED_FIELDS).map(field => [
      field,
      entry[field as keyof Scored],
    ]),
  ) as Scored;

export const makeTap =
  (tap: Tap): Change =>
  entry => {
    const effect = effectOf(entry, tap);
    const {start, taps} = entry.tapLog ?? {start: scoredIn(entry), taps: []};
    return effect ? {...effect, tapLog: {start, taps: [...taps, tap]}} : {};
  };

const replay = (entry: MatchEntry, start: Scored, taps: readonly Tap[]) =>
  taps.reduce<MatchEntry>(
    (played, tap) => ({...played, ...makeTap(tap)(played)}),
    {...entry, ...start, tapLog: null},
  );

/** The log is dropped if the form has since changed what it led to. */
export const openScoreboard: Change = entry => {
  const {tapLog} = entry;
  const isTrue =
    tapLog &&
    dequal(scoredIn(replay(entry, tapLog.start, tapLog.taps)), scoredIn(entry));

  return {
    view: 'scoreboard',
    ...startingScore(entry),
    namedResult: null,
    rowsHeldAt: null,
    tapLog: isTrue ? tapLog : null,
  };
};

/** The tap that Undo would take back. With no log, that is the last rack with a winner. */
export function lastTap(entry: MatchEntry): Tap | null {
  const logged = entry.tapLog?.taps[entry.tapLog.taps.length - 1];
  const {index, score, rules} = boardOf(entry);
  const side =
    rules.rowUnit === 'inning' ? null : winnerOf(entry.racks[index - 1]);
  const canGoBack = side && (entry.inPoints || score[SCORE_OF[side]] > 0);
  return logged ?? (canGoBack ? {kind: 'rack', side} : null);
}

export const undoTap: Change = entry => {
  const {tapLog} = entry;
  if (tapLog) {
    const earlier = replay(entry, tapLog.start, tapLog.taps.slice(0, -1));
    return {...scoredIn(earlier), tapLog: earlier.tapLog};
  }
  const tap = lastTap(entry);
  if (tap?.kind !== 'rack') {
    return {};
  }
  const {index, rules, score} = boardOf(entry);
  const field = SCORE_OF[tap.side];
  return {
    racks: entry.racks.map((row, other) =>
      other === index - 1 ? withWinner(row, null, rules) : row,
    ),
    ...(!entry.inPoints && {[field]: String(score[field] - 1)}),
  };
};
