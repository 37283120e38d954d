import { zodResolver } from '@hookform/resolvers/zod';
import { assessLabelText, isWarning } from '@platesift/domain/gluten';
import { labelTextSchema, MAX_LABEL_TEXT_LENGTH } from '@platesift/domain/records';
import { type ReactNode, useDeferredValue } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormTextField } from '@/components/forms/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { LabelPhotos } from '@/features/scans/LabelPhotos';
import { useProfile } from '@/features/session/useRecords';
import { FindingList } from '@/features/verdict/FindingList';
import { OUTCOME_DISPLAYS } from '@/features/verdict/outcomeDisplays';
import { getVerdictSummary } from '@/features/verdict/verdictSummary';
import { formatNumber } from '@/format/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/navigation/routes';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import type { Scan } from '@/stores/scans/scanRecords';
import { UncertainWords } from './UncertainWords';

// The field has no `maxLength`, which would silently cut the end off a pasted list.
const resolver = zodResolver(z.object({ text: labelTextSchema.trim().min(1) }), {
  error: ({ code }) =>
    code === 'too_big'
      ? `That is too long. Keep it to ${formatNumber(MAX_LABEL_TEXT_LENGTH)} characters.`
      : 'Type or paste the ingredients first.',
});

interface LabelTextFormProps {
  title: string;
  hint: string;
  submitLabel: string;
  /** The scan whose text is being edited. */
  scan?: Scan;
  /** Resolves to the id of the saved scan, whose result then opens. */
  onSubmit: (text: string) => Promise<string>;
}

/** Warns as the user types. It never reassures, because the text may be unfinished. */
export function LabelTextForm({
  title,
  hint,
  submitLabel,
  scan,
  onSubmit,
}: LabelTextFormProps): ReactNode {
  const navigation = useAppNavigation();
  const settings = useProfile();
  const savedText = scan?.ingredientsText ?? '';
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { text: savedText } });
  const text = useWatch({ control, name: 'text' });
  const allowLeaving = useDiscardConfirmation(text.trim() !== savedText.trim());

  const assessment = assessLabelText(useDeferredValue(text).slice(0, MAX_LABEL_TEXT_LENGTH), {
    settings,
    source: scan?.source,
    hasConfirmedClaim: scan?.hasConfirmedClaim,
  });
  const warning = isWarning(assessment.outcome) ? OUTCOME_DISPLAYS[assessment.outcome] : null;
  useAnnouncement(warning?.headline);

  const [saveText, isSaving] = useAsyncAction(async (validText: string) => {
    const scanId = await onSubmit(validText);
    allowLeaving();
    navigation.popTo('ProductResult', { scanId });
  });

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          {warning && (
            <Notice
              tone={warning.tone}
              icon={warning.icon}
              title={warning.headline}
              message={getVerdictSummary(assessment)}
            />
          )}
          <Button
            label={submitLabel}
            isLoading={isSaving}
            onPress={handleSubmit((values) => saveText(values.text))}
          />
        </>
      }
    >
      {scan && <LabelPhotos photoKeys={scan.labelPhotoKeys} />}
      <FormTextField
        control={control}
        name="text"
        label="Ingredients"
        hint={hint}
        placeholder="Rice flour, sugar, salt. May contain…"
        multiline
        autoFocus={!scan}
        autoCorrect={false}
        scrollEnabled={false}
      />
      {scan && <UncertainWords scan={scan} text={text} />}
      <FindingList assessment={assessment} />
    </Screen>
  );
}
