import { describe, expect, it } from 'vitest';
import { getAllFoods, toFoodReference } from '../foods';
import { DEFAULT_DIET_SETTINGS } from '../records';
import { findExcludedIngredients } from '../sensitivities';
import {
  createTriggeredReactions,
  getResults,
  getTriggerNames,
  CONTROL_MEALS,
  TRIGGER_DAYS,
} from './test/diaries';
import { getTestingAdvice } from './testingAdvice';
import { getTriggers, toExcludedIngredient } from './triggers';

describe('triggers', () => {
  it('prefers confirmed ingredients to the text', () => {
    const confirmedIngredients = [{ foodId: 'onion', name: 'onion' }];
    const entries = createTriggeredReactions('milk').map((entry) => ({
      ...entry,
      confirmedIngredients,
    }));

    expect(getTriggerNames(entries)).toEqual(['onion']);
  });

  it('ignores foods named in a note', () => {
    const entries = createTriggeredReactions('milk').map((entry) =>
      entry.type === 'meal' ? { ...entry, type: 'note' } : entry,
    );

    expect(getResults(entries)).toEqual([]);
  });

  it.each([
    ['gluten', ['seitan', 'beer', 'couscous', 'bagel']],
    ['fructose', ['honey', 'mango', 'apple', 'pear']],
    ['shellfish', ['prawns', 'crab', 'mussels', 'lobster']],
  ])('finds the tag %s across different foods', (expectedName, texts) => {
    const entries = texts.flatMap((text, index) =>
      createTriggeredReactions(text, { days: [TRIGGER_DAYS[index]] }),
    );

    expect(getTriggerNames([...entries, ...CONTROL_MEALS])[0]).toBe(expectedName);
  });

  it('merges ingredients of the same meals, and omits their tags', () => {
    expect(getResults(createTriggeredReactions('milk and coffee'))).toMatchObject([
      { trigger: { name: 'coffee' }, mergedTriggers: [{ name: 'milk' }] },
    ]);
  });

  it('converts every tag to an excluded ingredient that matches its foods', () => {
    const examplesByTagId = new Map(
      getAllFoods()
        .map(toFoodReference)
        .flatMap((food) =>
          getTriggers(food)
            .filter(({ isTag }) => isTag)
            .map((tag) => [tag.id, { tag, food }]),
        ),
    );

    const unmatched = [...examplesByTagId.values()].filter(({ tag, food }) => {
      const settings = {
        ...DEFAULT_DIET_SETTINGS,
        excludedIngredients: [toExcludedIngredient(tag)],
      };
      return findExcludedIngredients([food], settings).length === 0;
    });

    expect(unmatched).toEqual([]);
  });
});

it.each([
  ['wheat', 'not_tested', true],
  ['wheat', null, true],
  ['wheat', 'diagnosed', false],
  ['wheat', 'tested_negative', false],
  ['milk', 'not_tested', false],
])('for %s and celiacStatus %s, gives testing advice: %s', (text, celiacStatus, expected) => {
  const advice = getTestingAdvice(getResults(createTriggeredReactions(text)), {
    ...DEFAULT_DIET_SETTINGS,
    celiacStatus,
  });

  expect(advice !== null).toBe(expected);
});
