import { describe, expect, it } from 'vitest';
import { estimateServingMacros } from './macros';
import { createRecipe } from './test/createRecipe';

describe('estimateServingMacros', () => {
  it('divides the uncooked weights by the servings and ignores seasoning', () => {
    expect(estimateServingMacros(createRecipe(['200 g rice', 'salt and pepper']))).toEqual({
      macros: { kcal: 365, proteinG: 7.1, carbsG: 80, fatG: 0.7 },
      isPartial: false,
      omittedNames: [],
    });
  });

  it('uses the cooked values for an ingredient that is weighed cooked', () => {
    expect(estimateServingMacros(createRecipe(['200 g cooked brown rice']))?.macros.kcal).toBe(123);
  });

  it('counts tinned beans by their drained weight', () => {
    expect(estimateServingMacros(createRecipe(['400 g tin chickpeas']))).toEqual(
      estimateServingMacros(createRecipe(['240 g cooked chickpeas'])),
    );
  });

  it.each(['butter', '100 g Zorblax', '1 jar pesto'])(
    'marks the estimate as partial without "%s"',
    (line) => {
      expect(estimateServingMacros(createRecipe(['200 g rice', '2 eggs', line]))?.isPartial).toBe(
        true,
      );
    },
  );

  it.each([[[]], [['200 g rice', 'chicken']], [['999999 kg butter']]])(
    'returns null for %j',
    (lines) => {
      expect(estimateServingMacros(createRecipe(lines))).toBeNull();
    },
  );
});
