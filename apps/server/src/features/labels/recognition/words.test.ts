import { expect, it } from 'vitest';
import { isText, joinWords, removeNoiseMarks } from './words';

function createWords(text: string, confidence = 90) {
  return text.split(' ').map((word) => ({ text: word, confidence }));
}

it.each([
  ['| sugar, salt ~', 'sugar, salt'],
  ['|sugar, salt', 'sugar, salt'],
  ['\\ngrédients : eau', 'Ingrédients : eau'],
])('cleans "%s" to "%s"', (text, expected) => {
  expect(joinWords(removeNoiseMarks(createWords(text)))).toBe(expected);
});

it.each([
  ['xq wheat vv', 10, true],
  ['E330, E471.', 90, true],
  ['Traces de', 90, true],
  ['Traces', 90, false],
  ['rls bd EET', 30, false],
])('classifies "%s" with confidence %i as text: %s', (text, confidence, expected) => {
  expect(isText(createWords(text, confidence))).toBe(expected);
});
