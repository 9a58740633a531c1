import * as v from 'valibot';
import {orNull} from 'core/career/fields';
import {numberText, parseNumber} from 'core/input/text';
import type {DisciplineRules} from 'core/matches/disciplines';
import {SIDES, type Rack, type Side} from 'core/matches/match';
import {memoByReference} from 'core/memo';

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
  /** Only the star names the winner, who leaves with it. */
  isWinnerImplied: v.optional(v.boolean(), false),
});

export type RackEntry = v.InferOutput<typeof RackEntrySchema>;

export const COUNTED_TAPS = ['safetyMade', 'safetyMissed', 'foul'] as const;

export type RackTap = 'breakAndRun' | (typeof COUNTED_TAPS)[number];

export const tapCounts = (rack: Rack) => ({
  safetyMade: rack.safetiesSuccessful,
  safetyMissed: rack.safetiesAttempted - rack.safetiesSuccessful,
  foul: rack.fouls,
});

export const countText = (count: number) => (count === 0 ? '' : String(count));

export const toRackEntry = (rack: Rack): RackEntry => ({
  breakAndRun: rack.breakAndRun,
  winner: rack.winner,
  isWinnerImplied: false,
  highRun: countText(rack.highRun),
  safetiesAttempted: countText(rack.safetiesAttempted),
  safetiesSuccessful: countText(rack.safetiesSuccessful),
  fouls: countText(rack.fouls),
});

export const BLANK_RACK: RackEntry = {
  breakAndRun: false,
  winner: null,
  isWinnerImplied: false,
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

export const isBlankRack = memoByReference(
  (entry: RackEntry) =>
    !entry.breakAndRun &&
    entry.winner === null &&
    RACK_FIELDS.every(field => readRack(entry)[field] === 0),
);

export function withoutBlankEnd(rows: readonly RackEntry[]) {
  let length = rows.length;
  while (length > 0 && isBlankRack(rows[length - 1]!)) {
    length--;
  }
  return rows.slice(0, length);
}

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
    const winner = entry.isWinnerImplied ? null : entry.winner;
    return {
      ...entry,
      breakAndRun: false,
      highRun,
      winner,
      isWinnerImplied: false,
    };
  }
  const isEmpty = readRack(entry).highRun === 0;
  const highRun = isEmpty ? numberText(rules.clearance) : entry.highRun;
  const isWinnerImplied = entry.winner === null;
  return {...entry, breakAndRun: true, highRun, winner: 'me', isWinnerImplied};
}

/** A rack that is not the player's was no break-and-run. */
export const withWinner = (
  entry: RackEntry,
  winner: Side | null,
  rules: DisciplineRules,
): RackEntry => ({
  ...(entry.breakAndRun && winner !== 'me' ? toggleStar(entry, rules) : entry),
  winner,
  isWinnerImplied: false,
});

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
