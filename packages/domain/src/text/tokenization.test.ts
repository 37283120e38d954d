import { expect, it } from 'vitest';
import { tokenizeWords } from './tokenization';

it('returns normalized words with their original offsets', () => {
  expect(tokenizeWords('_Blé_, Grieß')).toEqual([
    { text: 'ble', start: 1, end: 4 },
    { text: 'griess', start: 7, end: 12 },
  ]);
});

it.each([
  ['a soft hyphen', 'bar\u00adley', 'barley'],
  ['a combining accent', 'ble\u0301', 'ble'],
  ['a ligature', '\ufb02our', 'flour'],
  ['full-width letters', 'ｒｙｅ', 'rye'],
])('normalizes a word with %s', (_, text, expected) => {
  expect(tokenizeWords(text).map((word) => word.text)).toEqual([expected]);
});
