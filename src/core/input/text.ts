import deburr from 'lodash/deburr';

/** One line as a player meant it: composed, trimmed, with single spaces. */
export const cleanLine = (text: string) =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Two names are the same when their keys are. */
export const nameKey = (name: string) => cleanLine(name).toLowerCase();

const NOT_ASCII = /[^ -~\s]/;

const APOSTROPHES = /['’‘ʼ`´]/g;
const HYPHENS = /[-‐‑–]/g;

/** Without accents, apostrophes or hyphens, and with æ as ae. */
export const searchKey = (text: string) =>
  (NOT_ASCII.test(text)
    ? deburr(nameKey(text).normalize('NFD'))
    : text.toLowerCase().replace(/\s+/g, ' ').trim()
  )
    .replace(APOSTROPHES, '')
    .replace(HYPHENS, '');

export const searchWords = (query: string) =>
  searchKey(query.replace(HYPHENS, ' ')).split(' ').filter(Boolean);

/**
 * Null for an empty field and NaN for anything but a number. A comma is a
 * decimal mark; three digits after the mark could be thousands, so are refused.
 */
export function parseNumber(text: string): number | null {
  const typed = text.normalize('NFKC').trim().replace('−', '-');
  if (typed === '') {
    return null;
  }
  return /^[+-]?(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/.test(typed)
    ? Number(typed.replace(',', '.')) + 0
    : NaN;
}

export const numberText = (value: number | null | undefined) =>
  value === null || value === undefined ? '' : String(value);

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** Bytes that are not UTF-8 each become U+FFFD, which is longer than they were. */
export const wasGarbled = (text: string, bytes: number) =>
  text.includes('\uFFFD') && new TextEncoder().encode(text).length > bytes;
