import {
  checkDate,
  checkLength,
  checkName,
  checkNumber,
  checkWholeNumber,
} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, numberText, parseNumber} from 'core/input/text';
import {byId, type Order} from 'core/paging';

export const DRILL_UNITS = ['balls', 'points', 'percent'] as const;

export interface Drill {
  id: string;
  name: string;
  description: string;
  unit: (typeof DRILL_UNITS)[number];
  maxScore: number | null;
  sortOrder: number;
  archived: boolean;
}

export interface DrillSession {
  id: string;
  drillId: string;
  score: number;
  performedAt: number;
}

export type DrillEntry = Omit<Drill, 'maxScore'> & {maxScore: string};
export type SessionEntry = Omit<DrillSession, 'score'> & {score: string};

const MAX_DESCRIPTION = 2000;

const ceilingOfUnit = (unit: Drill['unit']) =>
  unit === 'percent' ? 100 : 9999;

export const highestScore = ({unit, maxScore}: Drill) =>
  maxScore ?? ceilingOfUnit(unit);

export const inRoutineOrder: Order<Drill> = (first, second) =>
  first.sortOrder - second.sortOrder || byId(first, second);

export const inSessionOrder: Order<DrillSession> = (first, second) =>
  first.performedAt - second.performedAt || byId(first, second);

export const nextSortOrder = (drills: readonly Drill[]) =>
  drills.reduce((next, drill) => Math.max(next, drill.sortOrder + 1), 0);

export const newDrill = (id: string, drills: readonly Drill[]): Drill => ({
  id,
  name: '',
  description: '',
  unit: 'balls',
  maxScore: null,
  sortOrder: nextSortOrder(drills),
  archived: false,
});

export const toDrillEntry = (drill: Drill): DrillEntry => ({
  ...drill,
  maxScore: numberText(drill.maxScore),
});

export const toDrill = (entry: DrillEntry): Drill => ({
  ...entry,
  name: cleanLine(entry.name),
  maxScore: parseNumber(entry.maxScore),
});

/** A drill's limit may not fall below a score that it already holds. */
export function checkDrill(drill: Drill, bestScore = 0): Problems {
  const {maxScore, unit} = drill;
  const limitProblem =
    maxScore !== null && checkWholeNumber(maxScore, 1, ceilingOfUnit(unit));
  return collectProblems({
    name: checkName(cleanLine(drill.name)),
    description: checkLength(drill.description, MAX_DESCRIPTION),
    maxScore:
      limitProblem ||
      (bestScore > highestScore(drill) && {
        code: 'belowBestScore',
        values: {best: bestScore, max: highestScore(drill)},
      }),
  });
}

export const toSession = (entry: SessionEntry): DrillSession => ({
  ...entry,
  score: parseNumber(entry.score) ?? NaN,
});

export const checkSession = (session: DrillSession, drill: Drill): Problems =>
  collectProblems({
    score: checkNumber(session.score, 0, highestScore(drill)),
    performedAt: checkDate(session.performedAt),
  });
