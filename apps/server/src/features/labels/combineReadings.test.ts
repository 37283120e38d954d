import { assessLabelText } from '@platesift/domain/gluten';
import { MAX_LABEL_TEXT_LENGTH } from '@platesift/domain/records';
import { expect, it } from 'vitest';
import { combineReadings } from './combineReadings';
import type { PhotoReading } from './readLabelPhoto';

function createReading(text: string, overrides: Partial<PhotoReading> = {}): PhotoReading {
  return {
    text,
    uncertainRanges: [],
    incompleteCause: 'cropped',
    isStatementPanel: false,
    ...overrides,
  };
}

it('moves the uncertain ranges of a later photo with its text', () => {
  const { text, uncertainRanges } = combineReadings([
    createReading('Ingredients: rice, sugar'),
    createReading('cocoa, sxlt.', { uncertainRanges: [{ kind: 'word', start: 7, end: 11 }] }),
  ]);

  expect(uncertainRanges.map(({ start, end }) => text.slice(start, end))).toEqual(['sxlt']);
});

it('shows the text of two equal photos once', () => {
  const reading = createReading('Ingredients: rice, salt.');

  expect(combineReadings([reading, reading]).text).toBe('Ingredients: rice, salt.');
});

it('does not let the end of one photo negate the start of the next', () => {
  const { text } = combineReadings([
    createReading('Ingredients: rice, sugar. Free from'),
    createReading('wheat, cocoa, salt.'),
  ]);

  expect(assessLabelText(text, { source: 'ocr' }).outcome).toBe('contains');
});

it('keeps a gluten term that is past the length limit', () => {
  const { text } = combineReadings([
    createReading(`Ingredients: ${'sugar, '.repeat(2000)}barley.`),
  ]);

  expect(text.length).toBeLessThanOrEqual(MAX_LABEL_TEXT_LENGTH);
  expect(text).toContain('barley');
});
