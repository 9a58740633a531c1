import * as v from 'valibot';
import {numberText} from 'core/input/text';
import {DISCIPLINES, type Discipline} from 'core/matches/disciplines';
import {BREAK_ORDERS, type Match, type Targets} from 'core/matches/match';
import {SideSchema} from 'core/matches/sides';
import {SKILL_TABLES} from 'core/matches/skillLevels';
import type {Choices} from 'core/preferences';
import {lastFormat, lastHandicap, usualBreakOrder, type Habits} from './habits';
import {keyOfChoice, type OpponentChoice} from './opponentChoice';

const breakOrder = v.picklist(BREAK_ORDERS);
const targets = v.nullable(
  v.object({myTarget: v.string(), oppTarget: v.string()}),
);
const level = v.nullable(v.number());
const levels = v.object({me: level, opponent: level});
const headStart = v.nullable(
  v.object({isOn: v.boolean(), side: SideSchema, points: v.string()}),
);

/** How the player last played a discipline on even terms. */
const UsualSchema = v.object({
  discipline: v.nullable(v.picklist(DISCIPLINES)),
  inPoints: v.boolean(),
  raceTo: v.string(),
  pointsRaceTo: v.string(),
  breakOrder,
  ownLevel: level,
});

/** The handicap or head start of the last match against one rival. */
const AllowanceSchema = v.object({
  targets,
  inPoints: v.boolean(),
  levels: v.nullable(levels),
  headStart,
});

const RaceSchema = v.object({
  /** Empty for no race. */
  raceTo: v.nullable(v.string()),
  isHandicap: v.nullable(v.boolean()),
  targets,
});

/**
 * Everything remembered or entered about a match's format, whether or not it
 * applies now. Null is what the player has not said. `formatOf` reads it.
 */
export const TermsSchema = v.object({
  /** These two follow the discipline and the opponent until there is a score. */
  usual: UsualSchema,
  allowances: v.record(v.string(), AllowanceSchema),
  /** By what the discipline counts: a race to 7 racks says nothing of points. */
  races: v.object({racks: RaceSchema, frames: RaceSchema, points: RaceSchema}),
  /** By discipline. */
  levels: v.record(v.string(), levels),
  inPoints: v.nullable(v.boolean()),
  breakOrder: v.nullable(breakOrder),
  headStart,
  isForfeit: v.boolean(),
});

export type Terms = v.InferOutput<typeof TermsSchema>;

/** The habits and settings that a draft's defaults come from. */
export interface Memory {
  habits: Habits;
  choices: Pick<Choices, 'eightBallLevel' | 'nineBallLevel'>;
}

export const targetTexts = ({myTarget, oppTarget}: Targets) => ({
  myTarget: numberText(myTarget),
  oppTarget: numberText(oppTarget),
});

export const allowanceOf = (
  match: Match,
): v.InferOutput<typeof AllowanceSchema> => ({
  targets: match.handicap && targetTexts(match.handicap),
  inPoints: match.inPoints,
  levels: match.skillLevels,
  headStart: match.headStart && {
    isOn: true,
    side: match.headStart.side,
    points: numberText(match.headStart.points),
  },
});

export function usualTerms(
  {habits, choices}: Memory,
  discipline: Discipline | null,
): Terms['usual'] {
  const table = discipline && SKILL_TABLES[discipline];
  return {
    discipline,
    inPoints: lastFormat(habits, discipline)?.inPoints ?? false,
    raceTo: numberText(lastFormat(habits, discipline, false)?.raceTo),
    pointsRaceTo: numberText(lastFormat(habits, discipline, true)?.raceTo),
    breakOrder: usualBreakOrder(habits, discipline),
    ownLevel: table ? choices[table.ownLevel] : null,
  };
}

/** This opponent's standing handicap or head start, and nobody else's. */
export function usualAllowances(
  {habits}: Memory,
  discipline: Discipline | null,
  opponent: OpponentChoice | null,
): Terms['allowances'] {
  const id = opponent?.kind === 'rival' ? opponent.id : null;
  const last =
    id !== null && discipline ? lastHandicap(habits, id, discipline) : null;
  return last?.isStanding
    ? {[keyOfChoice(opponent)]: allowanceOf(last.match)}
    : {};
}

const UNSAID = {raceTo: null, isHandicap: null, targets: null};

export const NOTHING_CHOSEN: Omit<Terms, 'usual' | 'allowances'> = {
  races: {racks: UNSAID, frames: UNSAID, points: UNSAID},
  levels: {},
  inPoints: null,
  breakOrder: null,
  headStart: null,
  isForfeit: false,
};
