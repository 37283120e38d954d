import { type EntryDraft, needsMedicalAdvice } from '@platesift/domain/diary';
import { entryTypeSchema } from '@platesift/domain/records';
import { type ReactNode, useRef } from 'react';
import { type FieldErrors, useController, useFormState, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import type { TopBarProps } from '@/components/navigation/TopBar';
import { Text } from '@/components/text/Text';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useProfile } from '@/features/session/useRecords';
import { playHaptic } from '@/hooks/haptics';
import { ENTRY_TYPES } from '../entryPresentation';
import { MedicalAdviceNotice } from '../MedicalAdviceNotice';
import { EntryTextField } from './EntryTextField';
import { EntryTimeField } from './EntryTimeField';
import { StoolTypeField } from './StoolTypeField';
import { SymptomsField } from './SymptomsField';
import type { EntryFieldProps, EntryForm } from './useEntryForm';

const TYPE_OPTIONS = entryTypeSchema.options.map((value) => ({
  value,
  label: ENTRY_TYPES[value].label,
}));

interface EntryFormScreenProps extends TopBarProps {
  form: EntryForm;
  saveLabel: string;
  /** Receives valid input. A rejection is shown, and the form keeps its values. */
  onSave: (draft: EntryDraft) => Promise<void>;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** The form that creates and edits entries of every type. */
export function EntryFormScreen({
  form,
  saveLabel,
  onSave,
  children,
  ...topBarProps
}: EntryFormScreenProps): ReactNode {
  const { control, handleSubmit, clearErrors } = form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function showErrors(errors: FieldErrors<EntryDraft>): void {
    playHaptic('error');
    // An invalid text field is focused, which scrolls to it.
    if (!errors.text) scrollRef.current?.scrollTo({ y: 0 });
  }

  const [submitForm, isSaving] = useAsyncAction(() => handleSubmit(onSave, showErrors)());

  return (
    <Screen
      {...topBarProps}
      scrollRef={scrollRef}
      footer={<Button label={saveLabel} isLoading={isSaving} onPress={submitForm} />}
    >
      <SegmentedControl
        accessibilityLabel="Entry type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(newType) => {
          setType(newType);
          clearErrors();
        }}
      />
      {type === 'reaction' && <ReactionFields control={control} />}
      <EntryTextField control={control} type={type} />
      {type !== 'reaction' && <TimeError control={control} />}
      {type === 'note' && <MedicalAdvice control={control} />}
      {children}
    </Screen>
  );
}

function ReactionFields({ control }: EntryFieldProps): ReactNode {
  const { hasIbs } = useProfile();
  const stoolType = useWatch({ control, name: 'stoolType' });

  return (
    <>
      <SymptomsField control={control} />
      <MedicalAdvice control={control} />
      <Row justify="space-between">
        <Text variant="labelStrong" color="mutedText">
          When did it start?
        </Text>
        <EntryTimeField control={control} label="Started" />
      </Row>
      <TimeError control={control} />
      {(hasIbs || stoolType !== null) && <StoolTypeField control={control} />}
    </>
  );
}

function TimeError({ control }: EntryFieldProps): ReactNode {
  const { errors } = useFormState({ control, name: 'time' });
  return <FieldError message={errors.time?.message} />;
}

function MedicalAdvice({ control }: EntryFieldProps): ReactNode {
  const isNeeded = useWatch({ control, compute: needsMedicalAdvice });
  return isNeeded && <MedicalAdviceNotice isAlert />;
}
