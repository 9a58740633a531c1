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
  /** What the score counts. Only racks add to "Total racks". */
  scoreUnit: 'racks' | 'frames' | 'points';
  rowUnit: 'rack' | 'frame';
  runUnit: 'balls' | 'points';
  /** The run that a break-and-run implies. */
  clearance: number | null;
  /** A longer run earns a warning. */
  longestRun: number | null;
  /** Short runs are picked from chips; long ones are typed and grouped. */
  runStep: number;
  /** Runs of at least these lengths are counted as records. */
  milestones: readonly number[];
  raceStyle: 'raceTo' | 'bestOf';
  races: readonly number[];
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
  clearance,
  longestRun,
  runStep: 1,
  milestones: [],
  raceStyle: 'raceTo',
  races: [3, 5, 7, 9],
});

export const RULES: Record<Discipline, DisciplineRules> = {
  eight_ball: pool(8, 8, 8),
  nine_ball: pool(9, 9, 9),
  ten_ball: pool(10, 10, 10),
  snooker: {
    ball: null,
    scoreUnit: 'frames',
    rowUnit: 'frame',
    runUnit: 'points',
    clearance: null,
    longestRun: 155,
    runStep: 10,
    milestones: [30, 50, 100],
    raceStyle: 'bestOf',
    races: [2, 3, 4, 5],
  },
  straight_pool: {
    ball: 14,
    scoreUnit: 'points',
    rowUnit: 'rack',
    runUnit: 'balls',
    clearance: null,
    longestRun: null,
    runStep: 10,
    milestones: [],
    raceStyle: 'raceTo',
    races: [50, 75, 100, 125, 150],
  },
  one_pocket: pool(1, null, 15),
  bank_pool: pool(4, null, 15),
};

/** Before a discipline is chosen, a form reads like pool and implies no run. */
export const rulesOf = (discipline: Discipline | null) =>
  RULES[discipline ?? 'one_pocket'];

export const bestOf = (raceTo: number) => 2 * raceTo - 1;
