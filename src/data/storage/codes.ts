import type {Side} from 'core/matches/sides';

/** A table of codes, turned round. */
export function byCode<Name extends string>(codes: Record<Name, number>) {
  const names: (Name | undefined)[] = [];
  (Object.keys(codes) as Name[]).forEach(name => (names[codes[name]] = name));
  return names;
}

export const SIDE_CODES: Record<Side, number> = {me: 1, opponent: 2};
export const SIDES = byCode(SIDE_CODES);
