import * as v from 'valibot';
import {
  instant,
  line,
  mergedIds,
  optionalStamps,
  type Unstamped,
} from 'core/fields';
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

export const DrillSchema = v.object({
  id: v.string(),
  name: line,
  description: v.string(),
  unit: v.picklist(DRILL_UNITS),
  maxScore: v.nullable(v.number()),
  sortOrder: v.pipe(v.number(), v.integer()),
  archived: v.boolean(),
  mergedIds,
  ...optionalStamps,
});

export const SessionSchema = v.object({
  id: v.string(),
  drillId: v.string(),
  score: v.number(),
  performedAt: instant,
  ...optionalStamps,
});

export type Drill = v.InferOutput<typeof DrillSchema>;
export type DrillSession = v.InferOutput<typeof SessionSchema>;

type DrillFields = Unstamped<Drill>;
type SessionFields = Unstamped<DrillSession>;

export type DrillEntry = Omit<DrillFields, 'maxScore'> & {maxScore: string};
export type SessionEntry = Omit<SessionFields, 'score'> & {score: string};

export const MAX_DESCRIPTION = 2000;

const ceilingOfUnit = (unit: Drill['unit']) =>
  unit === 'percent' ? 100 : 9999;

export const highestScore = ({unit, maxScore}: DrillFields) =>
  maxScore ?? ceilingOfUnit(unit);

export const inRoutineOrder: Order<Drill> = (first, second) =>
  first.sortOrder - second.sortOrder || byId(first, second);

export const inSessionOrder: Order<DrillSession> = (first, second) =>
  first.performedAt - second.performedAt ||
  first.createdAt - second.createdAt ||
  byId(first, second);

export const nextSortOrder = (drills: readonly Drill[]) =>
  drills.reduce((next, drill) => Math.max(next, drill.sortOrder + 1), 0);

export const newDrill = (
  id: string,
  drills: readonly Drill[],
): DrillFields => ({
  id,
  name: '',
  description: '',
  unit: 'balls',
  maxScore: null,
  sortOrder: nextSortOrder(drills),
  archived: false,
  mergedIds: [],
});

export const toDrillEntry = (drill: DrillFields): DrillEntry => ({
  ...drill,
  maxScore: numberText(drill.maxScore),
});

export const toDrill = (entry: DrillEntry): DrillFields => ({
  ...entry,
  name: cleanLine(entry.name),
  maxScore: parseNumber(entry.maxScore),
});

/** A drill's limit may not fall below a score that it already holds. */
export function checkDrill(drill: DrillFields, bestScore = 0): Problems {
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

export const toSessionEntry = (session: DrillSession): SessionEntry => ({
  ...session,
  score: numberText(session.score),
});

export const toSession = (entry: SessionEntry): SessionFields => ({
  ...entry,
  score: parseNumber(entry.score) ?? NaN,
});

export const checkSession = (session: SessionFields, drill: Drill): Problems =>
  collectProblems({
    score: checkNumber(session.score, 0, highestScore(drill)),
    performedAt: checkDate(session.performedAt),
  });
