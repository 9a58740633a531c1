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
import {
  BLANK_RACK,
  isBlankRack,
  stepCount,
  withImpliedRun,
  type RackEntry,
} from './rackEntry';
import {scoreOf, shownRacks} from './readEntry';

/** What one tap does to the form. */
export type Change = (entry: MatchEntry) => Partial<MatchEntry>;

export const chooseDiscipline =
  (discipline: Discipline, habits: Habits): Change =>
  entry => ({
    discipline,
    raceTo: entry.isRaceChosen ? entry.raceTo : usualRace(habits, discipline),
    racks: entry.racks.map(rack =>
      rack.breakAndRun ? withImpliedRun(rack, RULES[discipline]) : rack,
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

export const chooseScore =
  ({myScore, oppScore}: Score): Change =>
  () => ({myScore: String(myScore), oppScore: String(oppScore)});

/** Counting along starts the other side at 0. */
export const stepScore =
  (side: keyof Score, step: number): Change =>
  entry => ({
    myScore: entry.myScore || '0',
    oppScore: entry.oppScore || '0',
    [side]: stepCount(entry[side], step),
  });

/** Agreeing with the score is no override, so the result keeps following it. */
export const nameResult =
  (result: Result): Change =>
  entry => {
    const score = scoreOf(entry);
    const followsScore =
      entry.format === 'race' && score && resultByScore(score) === result;
    return {namedResult: followsScore ? null : result};
  };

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
});

export const removeRack =
  (index: number): Change =>
  entry => ({
    racks: shownRacks(entry).filter((_, other) => other !== index),
    racksFollowScore: false,
  });

/** Drops the blank rows past the last rack played or filled in. */
export const trimRacks =
  (played: number): Change =>
  ({racks}) => {
    let kept = racks.length;
    while (kept > played && isBlankRack(racks[kept - 1]!)) {
      kept--;
    }
    return {racks: racks.slice(0, kept)};
  };
