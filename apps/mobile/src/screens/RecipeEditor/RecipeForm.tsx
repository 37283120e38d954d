import { zodResolver } from '@hookform/resolvers/zod';
import {
  type RecipeContent,
  recipeFormSchema,
  type RecipeFormValues,
  toRecipeContent,
  toRecipeFormValues,
} from '@platesift/domain/recipes';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { Button } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { FormTextField } from '@/components/forms/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSaveWithinLimit } from '@/features/recipes/useSaveWithinLimit';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import { saveRecipeEdit } from '@/stores/recipes/recipeActions';
import { IngredientFields } from './IngredientFields';
import { LiveGlutenCheck } from './LiveGlutenCheck';
import { PhotoField } from './PhotoField';
import { StepFields } from './StepFields';
import { SummaryFields } from './SummaryFields';

const resolver = zodResolver(recipeFormSchema);

interface RecipeFormProps {
  /** Absent for a new recipe. */
  recipeId?: string;
  initialContent?: RecipeContent;
  initialPhotoKey?: string | null;
  /** Shows only the notes and the photo. */
  isNotesOnly?: boolean;
}

export function RecipeForm({
  recipeId,
  initialContent,
  initialPhotoKey = null,
  isNotesOnly = false,
}: RecipeFormProps): ReactNode {
  const session = useSession();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const saveWithinLimit = useSaveWithinLimit();
  const form = useForm({ resolver, defaultValues: toRecipeFormValues(initialContent) });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const [photoKey, setPhotoKey] = useState(initialPhotoKey);

  const isNew = recipeId === undefined;
  const isPasted = isNew && initialContent !== undefined;
  const allowLeaving = useDiscardConfirmation(isDirty || isPasted || photoKey !== initialPhotoKey);

  async function saveAndLeave(values: RecipeFormValues): Promise<void> {
    const content = toRecipeContent(values, initialContent);
    const savedId = await saveRecipeEdit(session, { recipeId, content, photoKey }, profile);
    allowLeaving();
    if (savedId === recipeId) navigation.goBack();
    // `popTo` replaces this screen when the stack has no Recipe Detail.
    else navigation.popTo('RecipeDetail', { recipeId: savedId });
  }

  const [submitValues, isSaving] = useAsyncAction((values: RecipeFormValues) =>
    saveWithinLimit(recipeId, () => saveAndLeave(values)),
  );
  const submitForm = handleSubmit(
    (values) => submitValues(values),
    () => showSnackbar({ status: 'error', message: 'Not saved yet. Check the marked fields.' }),
  );
  // Below the ingredients, a change in its height does not move the focused field.
  const glutenCheck = <LiveGlutenCheck initialContent={initialContent} />;
  const recipeHeading = isNew ? 'New recipe' : 'Edit recipe';

  return (
    <Screen
      title={isNotesOnly ? 'Notes and photo' : recipeHeading}
      onBack={navigation.goBack}
      footer={<Button label="Save recipe" isLoading={isSaving} onPress={submitForm} />}
    >
      {!isNotesOnly && (
        <FormProvider {...form}>
          <SummaryFields />
          {isPasted && glutenCheck}
          <IngredientFields />
          {!isPasted && glutenCheck}
          <StepFields />
        </FormProvider>
      )}
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What would you change next time?"
        multiline
      />
      <PhotoField photoKey={photoKey} onChange={setPhotoKey} />
    </Screen>
  );
}
