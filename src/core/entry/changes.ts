import {numberText} from 'core/input/text';
import {
  RULES,
  rulesOf,
  type Discipline,
  type DisciplineRules,
} from 'core/matches/disciplines';
import type {Result, Score, Targets} from 'core/matches/match';
import {resultByScore} from 'core/matches/result';
import type {Habits} from './habits';
import {usualRace, type MatchEntry} from './matchEntry';
import {BLANK_RACK, inDiscipline, stepCount, type RackEntry} from './rackEntry';
import {playedIn, scoreOf, shownRacks} from './readEntry';

/** What one tap does to the form. */
export type Change = (entry: MatchEntry) => Partial<MatchEntry>;

export const chooseDiscipline =
  (discipline: Discipline, habits: Habits): Change =>
  entry => ({
    discipline,
    raceTo: entry.isRaceChosen ? entry.raceTo : usualRace(habits, discipline),
    racks: entry.racks.map(rack =>
      inDiscipline(rack, rulesOf(entry.discipline), RULES[discipline]),
    ),
  });

// A winner named under one format says nothing about another.
const switchFormat = (entry: MatchEntry, format: MatchEntry['format']) => ({
  format,
  namedResult: entry.format === format ? entry.namedResult : null,
});

export const chooseRace =
  (raceTo: string): Change =>
  entry => ({...switchFormat(entry, 'race'), raceTo, isRaceChosen: true});

export const chooseHandicap =
  (targets: Targets | null): Change =>
  entry => ({
    ...switchFormat(entry, 'handicap'),
    myTarget: entry.myTarget || numberText(targets?.myTarget),
    oppTarget: entry.oppTarget || numberText(targets?.oppTarget),
  });

export const chooseForfeit: Change = entry => ({
  ...switchFormat(entry, 'forfeit'),
  myScore: entry.myScore.trim() || '0',
  oppScore: entry.oppScore.trim() || '0',
});

export const backToRace: Change = entry => switchFormat(entry, 'race');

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
      other === index ? change(rack, rulesOf(entry.discipline)) : rack,
    ),
  });

export const addRack: Change = entry => ({
  racks: [...shownRacks(entry), BLANK_RACK],
  rowsHeldAt: playedIn(entry),
});

export const removeRack =
  (index: number): Change =>
  entry => ({
    racks: shownRacks(entry).filter((_, other) => other !== index),
    rowsHeldAt: playedIn(entry),
  });

export const fitRowsToScore: Change = () => ({rowsHeldAt: null});
