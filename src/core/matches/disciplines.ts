import {memoByReference} from 'core/memo';
import {FINISHES, type Finish, type RowKind} from './rows';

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
  rowUnit: RowKind;
  runUnit: 'balls' | 'points';
  runWord: 'run' | 'break';
  /** Long runs are typed, grouped in tens and lead the records. Short ones are picked. */
  hasLongRuns: boolean;
  /** Asks who breaks, and always shows the break-and-run. */
  tracksBreaks: boolean;
  /** The break scatters the balls, so its outcome is noted and racks are often won in one visit. */
  hasOpenBreak: boolean;
  /** The ways to win a rack that are noted. */
  finishes: readonly Finish[];
  /** The run that a break-and-run implies. */
  clearance: number | null;
  /** A longer run is impossible. */
  longestRun: number | null;
  /** Runs of at least these lengths are counted as records. */
  milestones: readonly number[];
  raceStyle: 'raceTo' | 'bestOf';
  /** Offered until the player has races of their own. */
  defaultRaces: readonly number[];
  canScoreInPoints: boolean;
  /** In points: the most that both players can take from one rack. */
  mostRackPoints: number;
  /** In points: what a break-and-run is worth, where every league agrees. */
  clearancePoints: number | null;
  /** In points: how far one shot can take a score past its target. */
  mostPastTarget: number;
}

// Leagues score 8-ball and 10-ball in many ways, so only a wild figure is refused.
const ANY_POINTS = {
  mostRackPoints: 30,
  clearancePoints: null,
  mostPastTarget: Infinity,
};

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
  hasOpenBreak: clearance !== null,
  finishes: clearance === null ? ['breakAndRun'] : FINISHES,
  clearance,
  longestRun,
  milestones: [],
  raceStyle: 'raceTo',
  defaultRaces: [3, 5, 7, 9],
  canScoreInPoints: clearance !== null,
  ...ANY_POINTS,
});

const LONG_RUNS = {
  hasLongRuns: true,
  tracksBreaks: false,
  hasOpenBreak: false,
  finishes: [],
  clearance: null,
  canScoreInPoints: false,
  ...ANY_POINTS,
};

export const RULES: Record<Discipline, DisciplineRules> = {
  eight_ball: pool(8, 8, 8),
  // Each ball is a point, and the 9 is two.
  nine_ball: {
    ...pool(9, 9, 9),
    mostRackPoints: 10,
    clearancePoints: 10,
    mostPastTarget: 1,
  },
  ten_ball: pool(10, 10, 10),
  snooker: {
    ...LONG_RUNS,
    ball: null,
    scoreUnit: 'frames',
    rowUnit: 'frame',
    runUnit: 'points',
    runWord: 'break',
    longestRun: 155,
    milestones: [10, 20, 30, 50, 100],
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
