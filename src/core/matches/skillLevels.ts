import type {Discipline} from './disciplines';
import type {Targets} from './match';

/** How the APA's skill levels set a handicap in one discipline. */
export interface SkillTable {
  levels: readonly number[];
  inPoints: boolean;
  /** The preference that remembers the player's own level. */
  ownLevel: 'eightBallLevel' | 'nineBallLevel';
  targetOf(level: number, against: number): number;
}

export const EIGHT_BALL_LEVELS = [2, 3, 4, 5, 6, 7];
export const NINE_BALL_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

// Racks needed: a row for each level from 2 to 7, a column for each level faced.
const EIGHT_BALL_RACKS = [
  [2, 2, 2, 2, 2, 2],
  [3, 2, 2, 2, 2, 2],
  [4, 3, 3, 3, 3, 2],
  [5, 4, 4, 4, 4, 3],
  [6, 5, 5, 5, 5, 4],
  [7, 6, 5, 5, 5, 5],
];

const NINE_BALL_POINTS = [14, 19, 25, 31, 38, 46, 55, 65, 75];

export const SKILL_TABLES: Partial<Record<Discipline, SkillTable>> = {
  eight_ball: {
    levels: EIGHT_BALL_LEVELS,
    inPoints: false,
    ownLevel: 'eightBallLevel',
    targetOf: (level, against) => EIGHT_BALL_RACKS[level - 2]![against - 2]!,
  },
  nine_ball: {
    levels: NINE_BALL_LEVELS,
    inPoints: true,
    ownLevel: 'nineBallLevel',
    targetOf: level => NINE_BALL_POINTS[level - 1]!,
  },
};

export const targetsByLevel = (
  table: SkillTable,
  mine: number,
  theirs: number,
): Targets => ({
  myTarget: table.targetOf(mine, theirs),
  oppTarget: table.targetOf(theirs, mine),
});
