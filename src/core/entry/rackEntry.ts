import * as v from 'valibot';
import {orNull} from 'core/career/fields';
import {numberText, parseNumber} from 'core/input/text';
import type {DisciplineRules} from 'core/matches/disciplines';
import {SIDES, type Rack} from 'core/matches/match';
import {memoByReference} from 'core/paging';

export const RACK_FIELDS = [
  'highRun',
  'safetiesAttempted',
  'safetiesSuccessful',
  'fouls',
] as const;

export type RackField = (typeof RACK_FIELDS)[number];

/** A rack as typed. An empty field counts as 0. */
export const RackEntrySchema = v.object({
  ...v.entriesFromList(RACK_FIELDS, v.string()),
  breakAndRun: v.boolean(),
  winner: orNull(v.picklist(SIDES)),
});

export type RackEntry = v.InferOutput<typeof RackEntrySchema>;

export type RackTap = 'breakAndRun' | 'safetyMade' | 'safetyMissed' | 'foul';

const countText = (count: number) => (count === 0 ? '' : String(count));

export const toRackEntry = (rack: Rack): RackEntry => ({
  breakAndRun: rack.breakAndRun,
  winner: rack.winner,
  highRun: countText(rack.highRun),
  safetiesAttempted: countText(rack.safetiesAttempted),
  safetiesSuccessful: countText(rack.safetiesSuccessful),
  fouls: countText(rack.fouls),
});

export const BLANK_RACK: RackEntry = {
  breakAndRun: false,
  winner: null,
  highRun: '',
  safetiesAttempted: '',
  safetiesSuccessful: '',
  fouls: '',
};

export const readRack = memoByReference((entry: RackEntry): Rack => ({
  breakAndRun: entry.breakAndRun,
  highRun: parseNumber(entry.highRun) ?? 0,
  safetiesAttempted: parseNumber(entry.safetiesAttempted) ?? 0,
  safetiesSuccessful: parseNumber(entry.safetiesSuccessful) ?? 0,
  fouls: parseNumber(entry.fouls) ?? 0,
  winner: entry.winner,
}));

export const isBlankRack = (entry: RackEntry) =>
  !entry.breakAndRun &&
  entry.winner === null &&
  RACK_FIELDS.every(field => readRack(entry)[field] === 0);

export const stepCount = (text: string, step: number) =>
  String(Math.max(0, (parseNumber(text) || 0) + step));

/** A break-and-run's run is implied when it is the discipline's clearance. */
const hasImpliedRun = (entry: RackEntry, {clearance}: DisciplineRules) =>
  entry.breakAndRun && readRack(entry).highRun === clearance;

/** An implied run follows a change of discipline. An empty run stays empty. */
export const inDiscipline = (
  entry: RackEntry,
  from: DisciplineRules,
  to: DisciplineRules,
): RackEntry =>
  hasImpliedRun(entry, from)
    ? {...entry, highRun: numberText(to.clearance)}
    : entry;

function toggleStar(entry: RackEntry, rules: DisciplineRules): RackEntry {
  if (entry.breakAndRun) {
    const highRun = hasImpliedRun(entry, rules) ? '' : entry.highRun;
    return {...entry, breakAndRun: false, highRun};
  }
  const isEmpty = readRack(entry).highRun === 0;
  const highRun = isEmpty ? numberText(rules.clearance) : entry.highRun;
  return {...entry, breakAndRun: true, highRun};
}

export function tapRack(
  entry: RackEntry,
  tap: RackTap,
  rules: DisciplineRules,
): RackEntry {
  const safetiesAttempted = stepCount(entry.safetiesAttempted, 1);
  switch (tap) {
    case 'breakAndRun':
      return toggleStar(entry, rules);
    case 'safetyMade':
      return {
        ...entry,
        safetiesAttempted,
        safetiesSuccessful: stepCount(entry.safetiesSuccessful, 1),
      };
    case 'safetyMissed':
      return {...entry, safetiesAttempted};
    case 'foul':
      return {...entry, fouls: stepCount(entry.fouls, 1)};
  }
}
