import {
  getResultTriggers,
  type PatternResult,
  toExcludedIngredient,
} from '@platesift/domain/patterns';
import { hasExcludedIngredient } from '@platesift/domain/profile';
import { type FoodReference, MAX_EXCLUDED_INGREDIENT_COUNT } from '@platesift/domain/records';
import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import type { Action } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { CheckRow } from '@/components/lists/CheckRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { Disclaimer } from '@/components/text/Disclaimer';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { PATTERN_DISCLAIMER } from '@/features/patterns/patternText';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { setIngredientExcluded } from '@/stores/patterns/patternActions';

interface ExclusionControlProps {
  result: PatternResult;
  renderButton: (action: Action) => ReactNode;
}

/** Excludes a single trigger at once. A sheet chooses among merged triggers, or undoes the choice. */
export function ExclusionControl({ result, renderButton }: ExclusionControlProps): ReactNode {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { excludedIngredients } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ingredients = getResultTriggers(result).map(toExcludedIngredient);

  function isExcluded(ingredient: FoodReference): boolean {
    return hasExcludedIngredient(excludedIngredients, ingredient);
  }

  const [toggleIngredient] = useAsyncAction(async (ingredient: FoodReference) => {
    if (isExcluded(ingredient)) {
      await setIngredientExcluded(session, ingredient, false);
    } else if (excludedIngredients.length >= MAX_EXCLUDED_INGREDIENT_COUNT) {
      showSnackbar({
        status: 'error',
        message: 'Your avoid list is full. Remove a food in Profile first.',
      });
    } else {
      await setIngredientExcluded(session, ingredient, true);
      if (!isSheetOpen)
        showSnackbar({ message: `Scans, meals and recipes will now point out ${ingredient.name}` });
    }
  });

  const hasExclusion = ingredients.some(isExcluded);

  function handlePress(): void {
    if (hasExclusion || ingredients.length > 1) setIsSheetOpen(true);
    else void toggleIngredient(toExcludedIngredient(result.trigger));
  }

  return (
    <>
      {renderButton({
        label: hasExclusion ? 'On your avoid list' : 'Add to foods I avoid',
        icon: hasExclusion ? 'check' : 'plus',
        onPress: handlePress,
      })}
      <Sheet title="Foods I avoid" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {ingredients.map((ingredient) => (
            <CheckRow
              key={ingredient.name}
              title={upperFirst(ingredient.name)}
              isChecked={isExcluded(ingredient)}
              onPress={() => void toggleIngredient(ingredient)}
            />
          ))}
        </ListGroup>
        <Disclaimer>{`Scans, meals and recipes point out ticked foods. ${PATTERN_DISCLAIMER}`}</Disclaimer>
      </Sheet>
    </>
  );
}
