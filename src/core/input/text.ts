/** One line as a player meant it: composed, trimmed, with single spaces. */
export const cleanLine = (text: string) =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Two names are the same when their keys are. */
export const nameKey = (name: string) => cleanLine(name).toLowerCase();

// Letters whose accent Unicode does not split off, and keyboards' curly quotes.
const PLAIN_FORMS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  '’': "'",
};

export const searchKey = (text: string) =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıß’]/g, letter => PLAIN_FORMS[letter] ?? letter);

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
