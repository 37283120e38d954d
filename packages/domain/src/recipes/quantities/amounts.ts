const AMOUNT_BY_WORD = new Map([
  ['half', 0.5],
  ['a', 1],
  ['an', 1],
  ['one', 1],
  ['two', 2],
  ['three', 3],
  ['four', 4],
  ['five', 5],
  ['six', 6],
  ['seven', 7],
  ['eight', 8],
  ['nine', 9],
  ['ten', 10],
  ['twelve', 12],
  ['fifteen', 15],
  ['twenty', 20],
  ['thirty', 30],
]);

const GLYPH_BY_FRACTION: [fraction: number, glyph: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
];

const FRACTION_SOURCE = String.raw`(?:[¼-¾⅓-⅞]|[1-9][/⁄][1-9]\d?(?!\d))`;

/** Matches "2", "1.5", "1,5", "½", "1½", "1 1/2" and "1-1/2". It has no capture group. */
export const NUMERAL_SOURCE = String.raw`(?:(?:\d{1,3}(?:[ -]| and |(?=[¼-¾⅓-⅞])))?${FRACTION_SOURCE}|\d{1,6}(?:[.,]\d{1,3})?|\.\d{1,3})`;
export const AMOUNT_WORD_SOURCE = String.raw`(?:${[...AMOUNT_BY_WORD.keys()].join('|')})\b`;
export const RANGE_SEPARATOR_SOURCE = '(?: ?[-–—] ?| to | or )';

/** Returns the value of `text`, which matches `NUMERAL_SOURCE` or `AMOUNT_WORD_SOURCE`. */
export function parseAmount(text: string): number {
  // NFKC expands "½" to "1⁄2", so a space must separate it from the whole number first.
  const expandedText = text.replace(/[¼-¾⅓-⅞]/, ' $&').normalize('NFKC');
  const fraction = /(?:(\d+)\D+)?(\d)[/⁄](\d+)/.exec(expandedText);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  return AMOUNT_BY_WORD.get(text.toLowerCase()) ?? Number(text.replace(',', '.'));
}

export function formatDecimal(amount: number): string {
  return String(Number(amount.toFixed(3)));
}

/** Formats 1.5 as "1½". An amount that has no common fraction is formatted as a decimal. */
export function formatFraction(amount: number): string {
  const wholePart = Math.floor(amount);
  const entry = GLYPH_BY_FRACTION.find(([value]) => Math.abs(amount - wholePart - value) < 0.005);
  return entry ? `${wholePart || ''}${entry[1]}` : formatDecimal(amount);
}

/** Returns the multiple of `step` that is nearest to `amount`, and never less than `step`. */
export function roundToStep(amount: number, step: number): number {
  return Math.max(1, Math.round(amount / step)) * step;
}
