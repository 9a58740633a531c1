import {parseNumber} from 'core/input/text';
import type {DisciplineRules} from 'core/matches/disciplines';
import type {Rack} from 'core/matches/match';
import {memoByReference} from 'core/paging';

export const RACK_FIELDS = [
  'highRun',
  'safetiesAttempted',
  'safetiesSuccessful',
  'fouls',
] as const;

export type RackField = (typeof RACK_FIELDS)[number];

/** A rack as typed. An empty field counts as 0. */
export interface RackEntry extends Record<RackField, string> {
  breakAndRun: boolean;
  /** The run came from the break-and-run, and leaves with it. */
  isRunImplied: boolean;
}

export type RackTap = 'breakAndRun' | 'safetyMade' | 'safetyMissed' | 'foul';

const countText = (count: number) => (count === 0 ? '' : String(count));

export const toRackEntry = (rack: Rack): RackEntry => ({
  breakAndRun: rack.breakAndRun,
  isRunImplied: false,
  highRun: countText(rack.highRun),
  safetiesAttempted: countText(rack.safetiesAttempted),
  safetiesSuccessful: countText(rack.safetiesSuccessful),
  fouls: countText(rack.fouls),
});

export const BLANK_RACK: RackEntry = {
  breakAndRun: false,
  isRunImplied: false,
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
}));

export const isBlankRack = (entry: RackEntry) =>
  !entry.breakAndRun &&
  RACK_FIELDS.every(field => readRack(entry)[field] === 0);

export const stepCount = (text: string, step: number) =>
  String(Math.max(0, (parseNumber(text) || 0) + step));

export const typeIntoRack = (
  entry: RackEntry,
  field: RackField,
  text: string,
): RackEntry => ({
  ...entry,
  [field]: text,
  isRunImplied: entry.isRunImplied && field !== 'highRun',
});

/** Brings an implied run in line with the break-and-run and the discipline. */
export function withImpliedRun(
  entry: RackEntry,
  {clearance}: DisciplineRules,
): RackEntry {
  if (!entry.isRunImplied && readRack(entry).highRun !== 0) {
    return entry;
  }
  const isRunImplied = entry.breakAndRun && clearance !== null;
  return {...entry, isRunImplied, highRun: isRunImplied ? `${clearance}` : ''};
}

export function tapRack(
  entry: RackEntry,
  tap: RackTap,
  rules: DisciplineRules,
): RackEntry {
  const safetiesAttempted = stepCount(entry.safetiesAttempted, 1);
  switch (tap) {
    case 'breakAndRun':
      return withImpliedRun({...entry, breakAndRun: !entry.breakAndRun}, rules);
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
