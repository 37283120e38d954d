import {
  applySubstitution,
  assessRecipe,
  type RecipeContent,
  type RecipeFinding,
  type RecipeFormValues,
  toRecipeContent,
  toRecipeFormValues,
} from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { GlutenCheck } from '@/features/recipes/GlutenCheck';
import { useProfile } from '@/features/session/useRecords';
import { playHaptic } from '@/hooks/haptics';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Long enough that a partly typed word is not reported as unrecognized. */
const CHECK_DELAY_MS = 700;

export function LiveGlutenCheck({ initialContent }: { initialContent?: RecipeContent }): ReactNode {
  const profile = useProfile();
  const { control, getValues, setValue } = useFormContext<RecipeFormValues>();
  const ingredients = useDebouncedValue(useWatch({ control, name: 'ingredients' }), CHECK_DELAY_MS);
  const steps = useDebouncedValue(useWatch({ control, name: 'steps' }), CHECK_DELAY_MS);
  const content = toRecipeContent({ ...toRecipeFormValues(), ingredients, steps }, initialContent);

  function substituteIngredient(finding: RecipeFinding): void {
    const currentContent = toRecipeContent(getValues(), initialContent);
    const values = toRecipeFormValues({
      ...currentContent,
      ...applySubstitution(currentContent, finding),
    });
    setValue('ingredients', values.ingredients, { shouldDirty: true });
    setValue('steps', values.steps, { shouldDirty: true });
    playHaptic('success');
  }

  return (
    <GlutenCheck assessment={assessRecipe(content, profile)} onSubstitute={substituteIngredient} />
  );
}
