import {MINUTE} from 'core/time';

export const DATE_ORDERS = ['day', 'month'] as const;

/** Which comes first in 03/04/2025. */
export type DateOrder = (typeof DATE_ORDERS)[number];

export type ReadDate =
  | {instant: number; hasTime: boolean}
  | {code: 'notDate' | 'noYear' | 'dateIsNumber'};

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME =
  /(?:t|[\s,]+(?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*([ap])?(?:\.?m\.?)?\s*(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/;
const FILLER = /\b(mon|tue|wed|thu|fri|sat|sun|of)[a-z]*|(\d)(st|nd|rd|th)\b/g;
const ALL_NUMBERS = /^(?:[a-z]{3,9},? )?(\d\d?) ?[./-] ?(\d\d?) ?[./-] ?\d\d/i;
/** As in spreadsheets' own reading of a two-digit year. */
const LAST_SHORT_YEAR = 49;
const NOON = ['', '12', '0'];

/** The orders in which a date of numbers alone can be read. None, if the order makes no difference. */
export function possibleOrders(cell: string): DateOrder[] {
  const [, first, second] = (ALL_NUMBERS.exec(cell) ?? []).map(Number);
  const month = {day: second, month: first};
  return first === second
    ? []
    : DATE_ORDERS.filter(order => month[order]! <= 12);
}

function yearMonthDay(parts: string[], order: DateOrder) {
  const [first = '', second = '', third] = parts;
  const named = parts.findIndex(part => part >= 'a');
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  return named === 0 || (named < 0 && order === 'month')
    ? [third, first, second]
    : [third, second, first];
}

/** Local unless it names a zone, and at noon unless it has a time. */
export function readDate(cell: string, order: DateOrder): ReadDate {
  const text = cell
    .trim()
    .toLowerCase()
    .replace(/( \d\d?) ?([ap]m)$/, '$1:00$2');
  // Spreadsheets do not all count these from the same day.
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return {code: 'dateIsNumber'};
  }
  const time = TIME.exec(text);
  const parts =
    text
      .slice(0, time?.index)
      .replace(FILLER, '$2')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .match(/\d+|[a-z]+/g) ?? [];
  const [yearText, monthText = '', dayText] = yearMonthDay(parts, order);
  const month =
    (Number(monthText) || MONTHS.indexOf(monthText.slice(0, 3)) + 1) - 1;
  const day = Number(dayText);
  if (yearText === undefined) {
    return {code: month >= 0 && day > 0 ? 'noYear' : 'notDate'};
  }
  const typed = Number(yearText);
  const year =
    typed + (yearText.length !== 2 ? 0 : typed > LAST_SHORT_YEAR ? 1900 : 2000);
  const [
    ,
    hourText,
    minuteText,
    secondText,
    half,
    utc,
    sign,
    zoneHours,
    zoneMinutes,
  ] = time ?? NOON;
  const hour = half
    ? (Number(hourText) % 12) + (half === 'p' ? 12 : 0)
    : Number(hourText);
  const [minute, second] = [Number(minuteText), Number(secondText ?? 0)];
  const isReal =
    parts.length === 3 &&
    year >= 1000 &&
    new Date(Date.UTC(year, month, day)).getUTCMonth() === month &&
    day <= 31 &&
    hour < 24 &&
    minute < 60 &&
    second < 60;
  if (!isReal) {
    return {code: 'notDate'};
  }
  const offset =
    (sign === '-' ? -1 : 1) *
    (Number(zoneHours ?? 0) * 60 + Number(zoneMinutes ?? 0));
  return {
    instant:
      utc || sign
        ? Date.UTC(year, month, day, hour, minute, second) - offset * MINUTE
        : new Date(year, month, day, hour, minute, second).getTime(),
    hasTime: time !== null,
  };
}
