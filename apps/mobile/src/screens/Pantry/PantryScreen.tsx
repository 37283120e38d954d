import { parsePantryText } from '@platesift/domain/recipes';
import { MAX_FOOD_NAME_LENGTH } from '@platesift/domain/records';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { FoodAutocomplete } from '@/features/foods/FoodAutocomplete';
import { RemainingCallsNotice } from '@/features/paywall/RemainingCallsNotice';
import { RecipeFilterChips } from '@/features/recipes/RecipeFilterChips';
import { SuggestionsSheet } from '@/features/recipes/SuggestionsSheet';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { useStoredValue } from '@/features/session/useStoredValue';
import type { StackScreenProps } from '@/navigation/routes';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import { addDraftItems, clearSubmittedDraft, PANTRY_DRAFT } from '@/stores/pantry/pantryDraft';
import { generateSuggestions } from '@/stores/recipes/suggestions';
import { ClearDraftButton } from './ClearDraftButton';
import { PantryItems } from './PantryItems';
import { PantryPhoto } from './PantryPhoto';
import { PreviousSuggestionsRow } from './PreviousSuggestionsRow';
import { QuickAddChips } from './QuickAddChips';
import { splitTypedFood } from './splitTypedFood';
import { StaplesRow } from './StaplesRow';

const NO_SUGGESTIONS_MESSAGE = 'No recipe fits your filters and avoid list. Try fewer filters.';

export function PantryScreen({ navigation }: StackScreenProps<'Pantry'>): ReactNode {
  const session = useSession();
  const profile = useProfile();
  const draft = useStoredValue(PANTRY_DRAFT);
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [typedText, setTypedText] = useState('');
  const [autocompleteKey, setAutocompleteKey] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDraftEmpty = draft.photoKey === null && draft.items.length === 0;
  const hasTypedText = typedText.trim() !== '';
  const hasTypedItems =
    hasTypedText && typedText.split(',').every(({ length }) => length <= MAX_FOOD_NAME_LENGTH);

  useDiscardConfirmation(hasTypedText);
  useEffect(() => {
    // `beforeRemove` is also emitted for a removal that the discard confirmation prevents.
    if (hasTypedText) return;
    return navigation.addListener('beforeRemove', () =>
      clearSubmittedDraft(session).catch(showError),
    );
  }, [hasTypedText, navigation, session, showError]);

  async function addTypedItems(): Promise<void> {
    await addDraftItems(session, parsePantryText(typedText));
    setTypedText('');
    // A new key clears the autocomplete's text.
    setAutocompleteKey(autocompleteKey + 1);
  }

  const [suggestMeal, isSuggesting] = useAsyncAction(async () => {
    if (hasTypedItems) await addTypedItems();
    const [suggestion] = await generateSuggestions(session, profile);
    if (!suggestion) showSnackbar({ status: 'error', message: NO_SUGGESTIONS_MESSAGE });
    else if (!suggestion.isCloseMatch) setIsSheetOpen(true);
    else navigation.navigate('RecipeSuggestion', { recipeId: suggestion.recipeId });
  });

  return (
    <Screen
      title="What you have"
      onBack={navigation.goBack}
      rightAction={!isDraftEmpty && <ClearDraftButton />}
      footer={
        <>
          <QuickAddChips items={draft.items} />
          <Button
            label="Suggest a meal"
            icon="chef-hat"
            isDisabled={draft.items.length === 0 && !hasTypedItems}
            isLoading={isSuggesting}
            onPress={suggestMeal}
          />
        </>
      }
    >
      <PantryPhoto draft={draft} />
      <FoodAutocomplete
        key={autocompleteKey}
        label="Add an ingredient"
        isLabelHidden
        placeholder="Type an ingredient, or a list"
        ingredientsOnly
        addedFoods={draft.items}
        onAdd={(food) => addDraftItems(session, splitTypedFood(food))}
        onChangeText={setTypedText}
      />
      {draft.items.length > 0 && <PantryItems items={draft.items} />}
      {isDraftEmpty && <PreviousSuggestionsRow onPress={() => setIsSheetOpen(true)} />}
      <SectionHeading title="Kind of meal" />
      <RecipeFilterChips />
      <StaplesRow />
      <RemainingCallsNotice />
      {isSheetOpen && <SuggestionsSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
