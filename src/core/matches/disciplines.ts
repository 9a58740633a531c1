import {memoByReference} from 'core/memo';

export const DISCIPLINES = [
  'eight_ball',
  'nine_ball',
  'ten_ball',
  'snooker',
  'straight_pool',
  'one_pocket',
  'bank_pool',
] as const;

export type Discipline = (typeof DISCIPLINES)[number];

export interface DisciplineRules {
  /** The ball that marks the discipline; null is a snooker red. */
  ball: number | null;
  scoreUnit: 'racks' | 'frames' | 'points';
  /** What a row of a match stands for. Only racks add to "Total racks". */
  rowUnit: 'rack' | 'frame' | 'inning';
  runUnit: 'balls' | 'points';
  runWord: 'run' | 'break';
  /** Long runs are typed, grouped in tens and lead the records. Short ones are picked. */
  hasLongRuns: boolean;
  /** Asks who breaks, and always shows the break-and-run. */
  tracksBreaks: boolean;
  /** The run that a break-and-run implies. */
  clearance: number | null;
  /** A longer run earns a warning. */
  longestRun: number | null;
  /** Runs of at least these lengths are counted as records. */
  milestones: readonly number[];
  raceStyle: 'raceTo' | 'bestOf';
  /** Offered until the player has races of their own. */
  defaultRaces: readonly number[];
  canScoreInPoints: boolean;
}

const pool = (
  ball: number,
  clearance: number | null,
  longestRun: number,
): DisciplineRules => ({
  ball,
  scoreUnit: 'racks',
  rowUnit: 'rack',
  runUnit: 'balls',
  runWord: 'run',
  hasLongRuns: false,
  tracksBreaks: true,
  clearance,
  longestRun,
  milestones: [],
  raceStyle: 'raceTo',
  defaultRaces: [3, 5, 7, 9],
  canScoreInPoints: clearance !== null,
});

const LONG_RUNS = {
  hasLongRuns: true,
  tracksBreaks: false,
  clearance: null,
  canScoreInPoints: false,
};

export const RULES: Record<Discipline, DisciplineRules> = {
  eight_ball: pool(8, 8, 8),
  nine_ball: pool(9, 9, 9),
  ten_ball: pool(10, 10, 10),
  snooker: {
    ...LONG_RUNS,
    ball: null,
    scoreUnit: 'frames',
    rowUnit: 'frame',
    runUnit: 'points',
    runWord: 'break',
    longestRun: 155,
    milestones: [20, 30, 50, 100],
    raceStyle: 'bestOf',
    defaultRaces: [1, 2, 3, 4],
  },
  straight_pool: {
    ...LONG_RUNS,
    ball: 14,
    scoreUnit: 'points',
    rowUnit: 'inning',
    runUnit: 'balls',
    runWord: 'run',
    longestRun: null,
    milestones: [],
    raceStyle: 'raceTo',
    defaultRaces: [50, 75, 100, 125],
  },
  one_pocket: pool(1, null, 15),
  bank_pool: pool(4, null, 15),
};

const inPointsRules = memoByReference(
  (rules: DisciplineRules): DisciplineRules => ({
    ...rules,
    scoreUnit: 'points',
    defaultRaces: [25, 50, 75, 100],
  }),
);

export interface Game {
  discipline: Discipline | null;
  inPoints: boolean;
}

/** Before a discipline is chosen, a form reads like pool and implies no run. */
export function rulesOf({discipline, inPoints}: Game) {
  const rules = RULES[discipline ?? 'one_pocket'];
  return inPoints ? inPointsRules(rules) : rules;
}

export const bestOf = (raceTo: number) => 2 * raceTo - 1;
