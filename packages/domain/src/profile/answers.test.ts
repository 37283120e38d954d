import { describe, expect, it } from 'vitest';
import {
  applyChangedAnswers,
  completeAnswersSchema,
  getCeliacTestingAdvice,
  getOnboardingSteps,
  getSummaryStatements,
  INITIAL_ANSWERS,
  type ProfileAnswers,
  summarizeNames,
  toggleFodmapGroup,
  toProfileAnswers,
  toProfileFields,
} from '.';

function createProfile(overrides: Partial<ProfileAnswers> = {}) {
  return toProfileFields({
    ...INITIAL_ANSWERS,
    dietType: 'strict',
    hasIbs: false,
    disclaimerAcceptedAt: 1000,
    healthDataConsentAt: 2000,
    ...overrides,
  });
}

describe('getOnboardingSteps', () => {
  it.each([null, 'strict', 'reducing'] as const)('has seven steps for dietType %s', (dietType) => {
    expect(getOnboardingSteps({ dietType })).toHaveLength(7);
  });

  it('skips the gluten details for an unrestricted diet', () => {
    expect(getOnboardingSteps({ dietType: 'none' })).not.toContain('gluten_details');
  });
});

describe('completeAnswersSchema', () => {
  it('requires only the diet type, the IBS answer and the two consents', () => {
    const { error } = completeAnswersSchema.safeParse(INITIAL_ANSWERS);

    expect(error?.issues.flatMap(({ path }) => path)).toEqual([
      'dietType',
      'hasIbs',
      'disclaimerAcceptedAt',
      'healthDataConsentAt',
    ]);
  });
});

describe('toProfileFields', () => {
  it.each(['disclaimerAcceptedAt', 'healthDataConsentAt'])('throws without %s', (name) => {
    expect(() => createProfile({ [name]: null })).toThrow(name);
  });

  it('resets the gluten answers for an unrestricted diet', () => {
    const profile = createProfile({
      dietType: 'none',
      celiacStatus: 'diagnosed',
      eatsGlutenFreeOats: true,
    });

    expect(profile).toMatchObject({ celiacStatus: null, eatsGlutenFreeOats: false });
  });

  it('keeps celiacStatus for an unrestricted diet with IBS', () => {
    const profile = createProfile({ dietType: 'none', hasIbs: true, celiacStatus: 'not_tested' });

    expect(profile.celiacStatus).toBe('not_tested');
  });

  it('resets the IBS details without IBS', () => {
    const profile = createProfile({ ibsPattern: 'mixed', fodmapGroups: ['lactose'] });

    expect(profile).toMatchObject({ ibsPattern: null, fodmapGroups: [] });
  });

  it('keeps an edited symptom list, even an empty one', () => {
    expect(createProfile({ hasIbs: true, trackedSymptoms: [] }).trackedSymptoms).toEqual([]);
  });

  it('includes names that were typed but not added', () => {
    const profile = createProfile({
      trackedSymptoms: [],
      symptomInput: 'cramp',
      ingredientInput: 'Leek',
    });

    expect(profile).toMatchObject({
      trackedSymptoms: ['Cramp'],
      excludedIngredients: [{ foodId: 'leek', name: 'leek' }],
    });
  });
});

describe('toProfileAnswers', () => {
  it('offers all FODMAP groups to a user who has not chosen any', () => {
    expect(toProfileAnswers(createProfile({ hasIbs: false })).fodmapGroups).toHaveLength(6);
  });

  it('converts back to the same profile', () => {
    const profile = createProfile({ hasIbs: true, fodmapGroups: [], ingredientInput: 'milk' });

    expect(toProfileFields(toProfileAnswers(profile))).toEqual(profile);
  });
});

describe('applyChangedAnswers', () => {
  const original = createProfile({ hasIbs: true });
  const answers: ProfileAnswers = { ...toProfileAnswers(original), ibsPattern: 'mixed' };

  it('keeps a concurrent change to another field', () => {
    const current = { ...original, trackedSymptoms: ['Nausea'] };

    expect(applyChangedAnswers(current, original, answers)).toEqual({
      ...current,
      ibsPattern: 'mixed',
    });
  });

  it('drops a changed answer that a concurrent change has hidden', () => {
    const current = createProfile({ hasIbs: false });

    expect(applyChangedAnswers(current, original, answers).ibsPattern).toBeNull();
  });
});

describe('toggleFodmapGroup', () => {
  it.each([
    ['fructans', ['fructans', 'lactose']],
    ['lactose', []],
  ] as const)('toggles %s in the schema’s order', (group, expected) => {
    expect(toggleFodmapGroup(['lactose'], group)).toEqual(expected);
  });
});

describe('getCeliacTestingAdvice', () => {
  it.each([null, 'diagnosed', 'tested_negative'] as const)(
    'is null for status %s',
    (celiacStatus) => {
      expect(getCeliacTestingAdvice({ dietType: 'strict', celiacStatus })).toBeNull();
    },
  );

  it.each([
    ['strict', 'before eating it again'],
    ['reducing', 'before eating it again'],
    ['none', 'before cutting it out'],
  ] as const)('tells an untested user with dietType %s to ask "%s"', (dietType, expected) => {
    expect(getCeliacTestingAdvice({ dietType, celiacStatus: 'not_tested' })).toContain(expected);
  });
});

describe('getSummaryStatements', () => {
  it.each<[Partial<ProfileAnswers>, string[]]>([
    [{ dietType: 'none' }, ['gluten', 'symptoms']],
    [{ hasIbs: true, fodmapGroups: [] }, ['gluten', 'oats', 'symptoms']],
    [
      { hasIbs: true, ingredientInput: 'milk' },
      ['gluten', 'oats', 'fodmaps', 'excluded_ingredients', 'symptoms'],
    ],
  ])('states only what applies to %o', (answers, expected) => {
    const statements = getSummaryStatements(createProfile(answers));

    expect(statements.map(({ topic }) => topic)).toEqual(expected);
  });
});

describe('summarizeNames', () => {
  it.each([
    [['milk', 'egg'], 'Milk, egg'],
    [['milk', 'egg', 'nuts', 'soya', 'fish', 'corn'], 'Milk, egg, nuts and 3 more'],
    [['Fructans', 'GOS', 'Lactose'], 'Fructans, GOS, lactose'],
  ])('summarizes %o', (names, expected) => {
    expect(summarizeNames(names)).toBe(expected);
  });
});
