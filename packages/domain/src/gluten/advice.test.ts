import { expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS, type DietSettings } from '../records';
import { getVerdictAdvice } from './advice';
import { assessLabelText } from './assessLabelText';

const TRACES_LABEL = 'Lentils. May contain wheat.';

function getAdvice(text: string, overrides: Partial<DietSettings>) {
  const settings = { ...DEFAULT_DIET_SETTINGS, ...overrides };
  return getVerdictAdvice(assessLabelText(text, { settings }), settings).join(' ');
}

it.each([
  [{ celiacStatus: 'diagnosed' }, 'With coeliac disease, traces matter'],
  [{ dietType: 'reducing', celiacStatus: 'diagnosed' }, 'With coeliac disease, traces matter'],
  [{ dietType: 'strict' }, 'On a strict diet'],
  [{ dietType: 'reducing' }, 'Traces may matter less'],
  [{ dietType: 'none' }, 'for information only'],
] as const)('adapts the advice on traces to %j', (overrides, expectedText) => {
  expect(getAdvice(TRACES_LABEL, overrides)).toContain(expectedText);
});

it.each(['strict', 'reducing', 'none'] as const)(
  'keeps the verdict for diet type %s',
  (dietType) => {
    const settings = { ...DEFAULT_DIET_SETTINGS, dietType };

    expect(assessLabelText(TRACES_LABEL, { settings }).verdict).toBe('may_contain');
  },
);

it.each([
  ['not_tested', true],
  ['tested_negative', false],
  ['diagnosed', false],
] as const)('mentions celiac tests to a user with status %s: %s', (celiacStatus, expected) => {
  expect(getAdvice('Rye, salt', { celiacStatus }).includes('Coeliac tests')).toBe(expected);
});

it('does not understate a warning from a partial list', () => {
  const assessment = assessLabelText('Sugar, wheat dextrose', { incompleteCause: 'cropped' });

  expect(getVerdictAdvice(assessment, DEFAULT_DIET_SETTINGS)).toEqual([
    'Read the whole list on the packet before you eat this.',
  ]);
});

it('advises a diagnosed user against traces that a partial list names', () => {
  const assessment = assessLabelText('Nuts, salt. May contain wheat.', { incompleteCause: 'gap' });

  const advice = getVerdictAdvice(assessment, {
    ...DEFAULT_DIET_SETTINGS,
    celiacStatus: 'diagnosed',
  });

  expect(advice).toEqual([
    'With coeliac disease, traces matter. It is safest to choose another product.',
  ]);
});
