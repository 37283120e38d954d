import {
  applyChangedAnswers,
  type ProfileAnswers,
  toProfileAnswers,
} from '@platesift/domain/profile';
import { PROFILE_ID } from '@platesift/domain/records';
import { type ReactNode, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Button } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useAnswersForm } from '@/features/profile/answersForm';
import { ExcludedIngredientFields } from '@/features/profile/fields/ExcludedIngredientFields';
import { IbsFields } from '@/features/profile/fields/IbsFields';
import { SymptomFields } from '@/features/profile/fields/SymptomFields';
import { PROFILE_SECTION_TITLES, type ProfileSection } from '@/features/profile/profileSections';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import type { StackScreenProps } from '@/navigation/routes';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import { GlutenFields } from './GlutenFields';

const EDITORS: Record<ProfileSection, { description: string; Fields: () => ReactNode }> = {
  gluten: {
    description:
      'This sets the advice under a label’s result, and how much gluten stands out in your diary.',
    Fields: GlutenFields,
  },
  ibs: {
    description: 'With IBS, we add FODMAP notes to labels, meals and recipes.',
    Fields: IbsFields,
  },
  excluded_ingredients: {
    description: 'We highlight these in labels and meals, and leave them out of suggested recipes.',
    Fields: ExcludedIngredientFields,
  },
  symptoms: {
    description: 'Your choices when you log a reaction. Removing one keeps its past reactions.',
    Fields: SymptomFields,
  },
};

export function ProfileEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ProfileEditor'>): ReactNode {
  const { section } = route.params;
  const { description, Fields } = EDITORS[section];
  const { records } = useSession();
  const showSnackbar = useSnackbar();
  const [originalProfile] = useState(useProfile());
  const form = useAnswersForm(toProfileAnswers(originalProfile));
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardConfirmation(isDirty);

  const [saveAnswers, isSaving] = useAsyncAction(async (answers: ProfileAnswers) => {
    if (isDirty) {
      await records.updateRecord('profiles', PROFILE_ID, (current) =>
        applyChangedAnswers(current, originalProfile, answers),
      );
      showSnackbar({ message: 'Profile saved' });
    }
    allowLeaving();
    navigation.goBack();
  });
  const submitForm = form.handleSubmit((answers) => saveAnswers(answers));

  return (
    <Screen
      title={PROFILE_SECTION_TITLES[section]}
      onBack={navigation.goBack}
      footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}
    >
      <Text color="mutedText">{description}</Text>
      <FormProvider {...form}>
        <Fields />
      </FormProvider>
    </Screen>
  );
}
