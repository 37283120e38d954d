import {
  assessRecipe,
  formatIngredientCount,
  getRecipeSensitivities,
  type RecipeFinding,
} from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { GlutenCheck } from '@/features/recipes/GlutenCheck';
import { IngredientList } from '@/features/recipes/IngredientList';
import { usePreference } from '@/features/session/usePreference';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useScaledRecipe } from '@/features/recipes/useScaledRecipe';
import { SensitivityNotes } from '@/features/sensitivities/SensitivityNotes';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { RECIPE_UNIT_SYSTEM } from '@/stores/recipes/preferences';
import { substituteRecipeIngredient } from '@/stores/recipes/recipeActions';
import { ShoppingListButton } from './ShoppingListButton';

interface IngredientsSectionProps {
  recipe: StoredRecipe;
  servings: number;
}

/** The ingredients with their gluten check and sensitivity notes. */
export function IngredientsSection({ recipe, servings }: IngredientsSectionProps): ReactNode {
  const session = useSession();
  const profile = useProfile();
  const showSnackbar = useSnackbar();
  const [unitSystem, setUnitSystem] = usePreference(RECIPE_UNIT_SYSTEM);
  const scaledRecipe = useScaledRecipe(recipe, servings);

  const [substituteIngredient] = useAsyncAction(async (finding: RecipeFinding) => {
    await substituteRecipeIngredient(session, recipe.id, finding, profile);
    showSnackbar({ message: 'Ingredient swapped' });
  });

  const assessment = assessRecipe(recipe, profile);
  const { excludedIngredients, fodmapNotes } = getRecipeSensitivities(recipe, profile);
  const isMetric = unitSystem === 'metric';

  return (
    <>
      <GlutenCheck assessment={assessment} onSubstitute={substituteIngredient} />
      <SensitivityNotes excludedIngredients={excludedIngredients} fodmapNotes={[]} />
      <SectionHeading
        title={`Ingredients · ${formatIngredientCount(recipe)}`}
        action={{
          label: isMetric ? 'US units' : 'Metric',
          icon: 'swap-horizontal',
          onPress: () => setUnitSystem(isMetric ? 'us' : 'metric'),
        }}
      />
      <IngredientList scaledRecipe={scaledRecipe} findings={assessment.findings} />
      <ShoppingListButton scaledRecipe={scaledRecipe} />
      <SensitivityNotes excludedIngredients={[]} fodmapNotes={fodmapNotes} />
    </>
  );
}
