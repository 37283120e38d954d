import { type ReactNode, useState } from 'react';
import { type Action, Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { Disclaimer } from '@/components/text/Disclaimer';
import { CookedButton } from '@/features/recipes/CookedButton';
import { RecipeMenuSheet } from '@/features/recipes/RecipeMenuSheet';
import { RunningTimers } from '@/features/recipes/timers/RunningTimers';
import { useDeleteRecipe } from '@/features/recipes/useDeleteRecipe';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useAppNavigation } from '@/navigation/routes';
import { IngredientsSection } from './IngredientsSection';
import { MethodSection } from './MethodSection';
import { NotesSection } from './NotesSection';
import { RecipeHeader } from './RecipeHeader';
import { ServingMacros } from './ServingMacros';
import { SyncErrorNotice } from './SyncErrorNotice';

interface RecipeDetailProps {
  recipe: StoredRecipe;
  /** Shown above the title. */
  overlineAction?: Action;
  description?: string;
  headerAction?: ReactNode;
  /** Shown beside "Start cooking". */
  footerAction?: ReactNode;
  onToggleSaved: (recipe: StoredRecipe) => void;
}

export function RecipeDetail({
  recipe,
  overlineAction,
  description,
  headerAction,
  footerAction,
  onToggleSaved,
}: RecipeDetailProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteRecipe = useDeleteRecipe(navigation.goBack);
  const [selectedServings, setSelectedServings] = useState<number>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const servings = selectedServings ?? recipe.servings;

  return (
    <Screen
      onBack={navigation.goBack}
      headerContent={headerAction}
      rightAction={
        <>
          <IconButton
            icon="dots-horizontal"
            accessibilityLabel="More options"
            onPress={() => setIsMenuOpen(true)}
          />
          <IconButton
            icon={recipe.saved ? 'heart' : 'heart-outline'}
            variant={recipe.saved ? 'tinted' : 'filled'}
            accessibilityLabel={recipe.saved ? 'Unsave recipe' : 'Save recipe'}
            onPress={() => onToggleSaved(recipe)}
          />
        </>
      }
      footer={
        <>
          <RunningTimers openRecipeId={recipe.id} />
          <ButtonRow>
            {footerAction}
            <Button
              label="Start cooking"
              isDisabled={recipe.steps.length === 0}
              onPress={() =>
                navigation.navigate('CookMode', { recipeId: recipe.id, servings, stepIndex: 0 })
              }
            />
          </ButtonRow>
        </>
      }
    >
      <RecipeHeader
        recipe={recipe}
        overlineAction={overlineAction}
        description={description}
        servings={servings}
        onServingsChange={setSelectedServings}
      />
      {recipe.syncErrorCode && <SyncErrorNotice code={recipe.syncErrorCode} />}
      <IngredientsSection recipe={recipe} servings={servings} />
      <MethodSection recipe={recipe} />
      <ServingMacros recipe={recipe} />
      <NotesSection recipe={recipe} />
      <CookedButton recipe={recipe} variant="secondary" />
      <Disclaimer>
        Always check the packaging. This is information only, not medical advice.
      </Disclaimer>
      {isMenuOpen && (
        <RecipeMenuSheet
          recipe={recipe}
          servings={servings}
          onDelete={() => deleteRecipe(recipe)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
