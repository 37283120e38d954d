import { expect, it } from 'vitest';
import { appendMissedFindings, findTermFlags } from './missedFindings';
import { createTranscript } from './transcripts';

function mergeReadings(text: string, otherText: string) {
  return appendMissedFindings(createTranscript(text), findTermFlags(otherText)).text;
}

it.each([
  ['Ingredients: rice, meat starch.', 'Ingredients: rice, wheat starch.', 'wheat starch'],
  [
    'Ingredients: rice, salt.',
    'Ingredients: rice, salt. May contain barley.',
    'May contain barley',
  ],
  ['Ingredients: oats, salt.', 'Ingredients: oats. May contain gluten.', 'May contain gluten'],
  [
    'Gluten free. Ingredients: rice.',
    'Ingredients: rice. May contain gluten.',
    'May contain gluten',
  ],
  ['Ingredients: rice. May contain wheat.', 'Ingredients: rice, wheat flour.', 'wheat flour'],
])('adds to "%s" what only "%s" found', (text, otherText, expected) => {
  expect(mergeReadings(text, otherText)).toContain(`${text}\n\n${expected}`);
});

it.each([
  ['Ingredients: wheat flour, salt.', 'Ingredients: wheat flovr, sait.'],
  ['Ingredients: rice flour, salt.', 'Ingredients: flour, salt.'],
  ['Gluten free. Ingredients: rice.', 'Gluten tree. Ingredients: rice.'],
])('adds nothing to "%s" from the poorer reading "%s"', (text, otherText) => {
  expect(mergeReadings(text, otherText)).toBe(text);
});
