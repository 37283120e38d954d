import { expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS, glutenRiskSchema } from '../records';
import { isRiskProminent } from './riskProminence';

const ALL_RISKS = glutenRiskSchema.options;

it.each([
  ['strict', null, ALL_RISKS],
  ['reducing', null, ['high']],
  ['reducing', 'diagnosed', ALL_RISKS],
  ['none', null, []],
] as const)(
  'for dietType %s and celiacStatus %s, emphasizes %j',
  (dietType, celiacStatus, expectedRisks) => {
    const settings = { ...DEFAULT_DIET_SETTINGS, dietType, celiacStatus };

    expect(ALL_RISKS.filter((risk) => isRiskProminent(risk, settings))).toEqual(expectedRisks);
  },
);
