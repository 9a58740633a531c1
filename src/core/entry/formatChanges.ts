import {numberText} from 'core/input/text';
import {RULES, rulesOf, type Discipline} from 'core/matches/disciplines';
import type {Targets} from 'core/matches/match';
import type {Change} from './changes';
import {lastFormat, usualBreakOrder, type Habits} from './habits';
import {formatOf, type MatchEntry} from './matchEntry';
import {inDiscipline, withoutBlankEnd} from './rackEntry';

export const isNoRace = ({format, raceTo}: MatchEntry) =>
  format === 'race' && raceTo.trim() === '';

function formatIn(discipline: Discipline, entry: MatchEntry, habits: Habits) {
  const inPoints = entry.inPoints && RULES[discipline].canScoreInPoints;
  const isSameUnit =
    rulesOf({discipline, inPoints}).scoreUnit === rulesOf(entry).scoreUnit;
  if (
    entry.format === 'forfeit' ||
    (entry.isRaceChosen && (isSameUnit || isNoRace(entry)))
  ) {
    return {inPoints};
  }
  return {
    ...formatOf(lastFormat(habits, discipline)),
    isRaceChosen: false,
    namedResult: null,
  };
}

export const chooseDiscipline =
  (discipline: Discipline, habits: Habits): Change =>
  entry => {
    if (discipline === entry.discipline) {
      return {};
    }
    const rules = RULES[discipline];
    return {
      discipline,
      ...formatIn(discipline, entry, habits),
      breakOrder: entry.firstBreaker
        ? entry.breakOrder
        : usualBreakOrder(habits, discipline),
      innings: rulesOf(entry).rowUnit === 'inning' ? '' : entry.innings,
      racks: entry.racks.map(rack => inDiscipline(rack, rulesOf(entry), rules)),
    };
  };

/** In points, rows no longer follow the score, so those that only did so go. */
const inUnit = (entry: MatchEntry, inPoints: boolean) => ({
  inPoints,
  racks:
    inPoints && !entry.inPoints ? withoutBlankEnd(entry.racks) : entry.racks,
});

export const chooseUnit =
  (inPoints: boolean, habits: Habits): Change =>
  entry => {
    if (inPoints === entry.inPoints) {
      return {};
    }
    const keepsFormat = entry.isRaceChosen || entry.format === 'forfeit';
    return {
      ...(!keepsFormat &&
        formatOf(lastFormat(habits, entry.discipline, inPoints))),
      ...inUnit(entry, inPoints),
    };
  };

// A winner named under one format says nothing about another.
const switchFormat = (entry: MatchEntry, format: MatchEntry['format']) => ({
  format,
  isRaceChosen: true,
  namedResult: entry.format === format ? entry.namedResult : null,
});

export const chooseRace =
  (raceTo: string): Change =>
  entry => ({...switchFormat(entry, 'race'), raceTo});

export const typeTargets =
  (typed: Partial<Pick<MatchEntry, keyof Targets>>): Change =>
  entry => ({...switchFormat(entry, 'handicap'), ...typed});

export const chooseTargets =
  ({myTarget, oppTarget}: Targets, inPoints: boolean): Change =>
  entry => ({
    ...typeTargets({
      myTarget: numberText(myTarget),
      oppTarget: numberText(oppTarget),
    })(entry),
    ...inUnit(entry, inPoints),
  });

/** An empty side stands at 0. */
export const startingScore = ({myScore, oppScore}: MatchEntry) => ({
  myScore: myScore.trim() || '0',
  oppScore: oppScore.trim() || '0',
});

export const chooseForfeit: Change = entry => ({
  ...switchFormat(entry, 'forfeit'),
  ...startingScore(entry),
});

export const backToRace: Change = entry => switchFormat(entry, 'race');
