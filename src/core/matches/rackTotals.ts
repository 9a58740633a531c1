import type {Match} from './match';
import type {Play} from './rows';

export interface RackTotals {
  racks: number;
  /** 0 when no run was recorded. */
  highRun: number;
  highRunIndex: number;
  breakAndRuns: number;

  safetiesAttempted: number;
  safetiesSuccessful: number;
  fouls: number;
}

export function sumRacks(racks: readonly Play[]): RackTotals {
  let highRun = 0;
  let highRunIndex = 0;
  let breakAndRuns = 0;

  let safetiesAttempted = 0;
  let safetiesSuccessful = 0;
  let fouls = 0;
  for (let index = 0; index < racks.length; index++) {
    const rack = racks[index]!;
    if (rack.highRun >= highRun) {
      highRun = rack.highRun;
      highRunIndex = index;
    }
    if (rack.breakAndRun) {
      breakAndRuns++;
    }
    safetiesAttempted += rack.safetiesAttempted;
    safetiesSuccessful += rack.safetiesSuccessful;
    fouls += rack.fouls;
  }
  return {
    racks: racks.length,
    highRun,
    highRunIndex,
    breakAndRuns,

    safetiesAttempted,
    safetiesSuccessful,
    fouls,
  };
}

/** Null for a match that has neither rows nor their sums. */
export const totalsOf = ({racks, totals}: Match): Match['totals'] =>
  racks.length > 0 ? sumRacks(racks) : totals;
