import { expect, it } from 'vitest';
import { needsMedicalAdvice } from './reactions';

it.each([
  ['Stomach pain', 4, '', true],
  ['Stomach pain', 3, '', false],
  ['Cramps', 5, '', true],
  ['Bloating', 5, '', false],
  ['Blood in stool', 1, '', true],
  ['Diarrhoea', 2, 'Saw some BLOOD', true],
  ['Diarrhoea', 2, 'severe tummy pain', true],
  ['Diarrhoea', 2, 'No blood', false],
  ['Tiredness', 2, 'blood test tomorrow', false],
])(
  'needsMedicalAdvice for %s at severity %i with the note "%s" is %s',
  (symptom, severity, text, expected) => {
    expect(needsMedicalAdvice({ type: 'reaction', text, reactions: [{ symptom, severity }] })).toBe(
      expected,
    );
  },
);

it('gives no medical advice for a drink', () => {
  expect(needsMedicalAdvice({ type: 'drink', text: 'Bloody Mary', reactions: [] })).toBe(false);
});
