import * as v from 'valibot';

export const SIDES = ['me', 'opponent'] as const;

export type Side = (typeof SIDES)[number];
export type BySide<Value = number> = Record<Side, Value>;

export const SideSchema = v.picklist(SIDES);
export const numberBySide = v.object({me: v.number(), opponent: v.number()});

export const SCORE_OF = {me: 'myScore', opponent: 'oppScore'} as const;
export const TARGET_OF = {me: 'myTarget', opponent: 'oppTarget'} as const;

export const otherSide = (side: Side): Side =>
  side === 'me' ? 'opponent' : 'me';

export const bySide = <Value>(
  valueOf: (side: Side) => Value,
): BySide<Value> => ({me: valueOf('me'), opponent: valueOf('opponent')});

/** Null when level. */
export const leaderOf = ({me, opponent}: BySide): Side | null =>
  me > opponent ? 'me' : opponent > me ? 'opponent' : null;
