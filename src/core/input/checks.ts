import type {Problem} from './problems';

const YEARS = {first: 1900, last: 2199};
const EARLIEST = Date.UTC(YEARS.first, 0, 1);
const LATEST = Date.UTC(YEARS.last + 1, 0, 1);

export function checkNumber(
  value: number,
  min: number,
  max: number,
): Problem | null {
  if (Number.isNaN(value)) {
    return {code: 'notNumber'};
  }
  if (value < min) {
    return min === 0 ? {code: 'negative'} : {code: 'tooSmall', values: {min}};
  }
  return value > max ? {code: 'tooLarge', values: {max}} : null;
}

export const checkWholeNumber = (
  value: number,
  min: number,
  max: number,
): Problem | null =>
  Number.isNaN(value) || (Number.isFinite(value) && !Number.isInteger(value))
    ? {code: 'notWhole'}
    : checkNumber(value, min, max);

/** Counts code points, so that an emoji is one character. */
export const checkLength = (text: string, max: number): Problem | null =>
  text.length > max && (text.length > 2 * max || [...text].length > max)
    ? {code: 'tooLong', values: {max}}
    : null;

export const checkDate = (instant: number): Problem | null =>
  instant >= EARLIEST && instant < LATEST
    ? null
    : {code: 'dateOutOfRange', values: YEARS};

export const MAX_NAME_LENGTH = 60;

export const checkName = (name: string): Problem | null =>
  name === '' ? {code: 'nameRequired'} : checkLength(name, MAX_NAME_LENGTH);
