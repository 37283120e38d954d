import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { IconButton } from '@/components/buttons/IconButton';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Screen } from '@/components/layout/Screen';
import { Sheet } from '@/components/overlays/Sheet';
import { DeletedRecordScreen } from '@/features/errors/DeletedRecordScreen';
import { CookedButton } from '@/features/recipes/CookedButton';
import { IngredientList } from '@/features/recipes/IngredientList';
import { RunningTimers } from '@/features/recipes/timers/RunningTimers';
import { type StoredRecipe, useRecipe } from '@/features/recipes/useRecipe';
import { useScaledRecipe } from '@/features/recipes/useScaledRecipe';
import { formatCount } from '@/format/numbers';
import type { StackScreenProps } from '@/navigation/routes';
import { CompletionPage } from './CompletionPage';
import { CookStep } from './CookStep';

type CookModeScreenProps = StackScreenProps<'CookMode'>;

export function CookModeScreen(props: CookModeScreenProps): ReactNode {
  const recipe = useRecipe(props.route.params.recipeId);
  // On Android, deactivation rejects if the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return recipe ? <CookMode {...props} recipe={recipe} /> : <DeletedRecordScreen kind="recipe" />;
}

function CookMode({
  recipe,
  route,
  navigation,
}: CookModeScreenProps & { recipe: StoredRecipe }): ReactNode {
  const scaledRecipe = useScaledRecipe(recipe, route.params.servings);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isIngredientSheetOpen, setIsIngredientSheetOpen] = useState(false);
  const stepCount = recipe.steps.length;
  // The index `stepCount` is the completion page. Another device can remove steps at any time.
  const stepIndex = Math.min(route.params.stepIndex, stepCount);
  const step = scaledRecipe.steps[stepIndex];

  function showStep(newStepIndex: number): void {
    navigation.setParams({ stepIndex: newStepIndex });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      leftAction={
        <IconButton icon="close" accessibilityLabel="Leave cook mode" onPress={navigation.goBack} />
      }
      headerContent={<ProgressBar ratio={(stepIndex + 1) / (stepCount + 1)} isThin />}
      rightAction={
        <IconButton
          icon="format-list-checks"
          accessibilityLabel="Ingredients"
          onPress={() => setIsIngredientSheetOpen(true)}
        />
      }
      footer={
        <>
          <RunningTimers openRecipeId={recipe.id} />
          <ButtonRow>
            <Button
              label="Previous"
              variant="secondary"
              isDisabled={stepIndex === 0}
              onPress={() => showStep(stepIndex - 1)}
            />
            {step === undefined ? (
              <CookedButton recipe={recipe} variant="primary" onLogged={navigation.goBack} />
            ) : (
              <Button
                label={stepIndex === stepCount - 1 ? 'Finish' : 'Next step'}
                onPress={() => showStep(stepIndex + 1)}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      {step === undefined ? (
        <CompletionPage recipe={recipe} />
      ) : (
        <CookStep scaledRecipe={scaledRecipe} step={step} stepIndex={stepIndex} />
      )}
      <Sheet
        title={`For ${formatCount(scaledRecipe.servings, 'serving')}`}
        isOpen={isIngredientSheetOpen}
        onClose={() => setIsIngredientSheetOpen(false)}
      >
        <IngredientList scaledRecipe={scaledRecipe} />
      </Sheet>
    </Screen>
  );
}
