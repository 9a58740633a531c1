import * as v from 'valibot';
import {cleanLine} from 'core/input/text';

/** Outside these years, a time could not be written to a backup. */
const FIRST_INSTANT = Date.parse('0000-01-01T00:00:00.000Z');
const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** Milliseconds since 1970. A backup writes each such field as ISO 8601. */
export const instant = v.pipe(
  v.number(),
  v.minValue(FIRST_INSTANT),
  v.maxValue(LAST_INSTANT),
);

export const line = v.pipe(v.string(), v.transform(cleanLine));

export const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.readonly());

/** Null where it is unknown, or was stored before the field existed. */
export const orNull = <Value extends v.GenericSchema>(value: Value) =>
  v.optional(v.nullable(value), null);

export const stamps = {createdAt: instant, updatedAt: instant};

/** A record from before it had stamps is older than any edit. */
export const optionalStamps = {
  createdAt: v.nullish(instant, 0),
  updatedAt: v.nullish(instant, 0),
};

/** The ids of the records that were joined into this one. */
export const mergedIds = v.nullish(listOf(v.string()), () => []);

/** The clock's time, unless the clock has gone back since `previous`. */
export const timeAfter = (previous: number, now: number) =>
  Math.min(Math.max(now, previous + 1), LAST_INSTANT);

export interface Stamped {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export type Unstamped<Item> = Omit<Item, 'createdAt' | 'updatedAt'>;
