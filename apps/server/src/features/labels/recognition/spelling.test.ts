import { expect, it } from 'vitest';
import { correctSpelling } from './spelling';

it.each([
  ['coramel,', 'caramel,'],
  ['(Emuisifier', '(Emulsifier'],
  ['bariey', 'barley'],
  ['barely', 'barely'],
  ['Hackettstown', 'Hackettstown'],
])('reads "%s" as "%s"', (text, expected) => {
  expect(correctSpelling({ words: [{ text, confidence: 50 }] }).words[0]?.text).toBe(expected);
});
