import {rulesOf, type DisciplineRules} from 'core/matches/disciplines';
import type {Result, Score, Side} from 'core/matches/match';
import {resultByScore} from 'core/matches/result';
import type {MatchEntry, OpponentChoice} from './matchEntry';
import {BLANK_RACK, stepCount, tapRack, type RackEntry} from './rackEntry';
import {playedIn, scoreOf, shownRacks} from './readEntry';

/** What one tap does to the form. */
export type Change = (entry: MatchEntry) => Partial<MatchEntry>;

/** Solo, every break is the player's; against a rival that is no longer known. */
export const chooseOpponent =
  (opponent: OpponentChoice): Change =>
  entry => {
    const isSolo = opponent.kind === 'solo';
    return isSolo === (entry.opponent?.kind === 'solo')
      ? {opponent}
      : {opponent, firstBreaker: isSolo ? 'me' : null};
  };

/** Agreeing with the score is no override, so the result follows the score again. */
function overrideOf(entry: MatchEntry) {
  const score = scoreOf(entry);
  const agrees =
    entry.format === 'race' &&
    score !== null &&
    score.myScore !== score.oppScore &&
    resultByScore(score) === entry.namedResult;
  return agrees ? null : entry.namedResult;
}

export const typeScore =
  (typed: Partial<Pick<MatchEntry, keyof Score>>): Change =>
  entry => ({...typed, namedResult: overrideOf({...entry, ...typed})});

export const chooseScore = ({myScore, oppScore}: Score) =>
  typeScore({myScore: String(myScore), oppScore: String(oppScore)});

/** Counting along starts the other side at 0. */
export const stepScore =
  (side: keyof Score, step: number): Change =>
  entry =>
    typeScore({
      myScore: entry.myScore || '0',
      oppScore: entry.oppScore || '0',
      [side]: stepCount(entry[side], step),
    })(entry);

export const nameResult =
  (namedResult: Result): Change =>
  entry => ({namedResult: overrideOf({...entry, namedResult})});

/** Touching one row keeps every row that is shown. */
export const changeRack =
  (
    index: number,
    change: (rack: RackEntry, rules: DisciplineRules) => RackEntry,
  ): Change =>
  entry => ({
    racks: shownRacks(entry).map((rack, other) =>
      other === index ? change(rack, rulesOf(entry)) : rack,
    ),
  });

export const addRack: Change = entry => ({
  racks: [...shownRacks(entry), BLANK_RACK],
  keepsRacks: true,
  rowsHeldAt: playedIn(entry),
});

export const removeRack =
  (index: number): Change =>
  entry => ({
    racks: shownRacks(entry).filter((_, other) => other !== index),
    rowsHeldAt: playedIn(entry),
  });

export const chooseStar =
  (index: number, isStarred: boolean): Change =>
  entry =>
    isStarred === shownRacks(entry)[index]?.breakAndRun
      ? {}
      : changeRack(index, (rack, rules) => tapRack(rack, 'breakAndRun', rules))(
          entry,
        );

/** Naming the first breaker stores the racks, and naming nobody takes that back. */
export const chooseFirstBreaker =
  (firstBreaker: Side | null): Change =>
  entry =>
    firstBreaker === entry.firstBreaker
      ? {}
      : {firstBreaker, keepsRacks: firstBreaker !== null};

export const fitRowsToScore: Change = () => ({rowsHeldAt: null});
