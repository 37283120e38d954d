import {
  completesText,
  createEntryTime,
  type DuplicationCandidate,
  EMPTY_ENTRY_DRAFT,
  type EntryDraft,
  hasDraftContent,
  isFoodEntry,
  moveToDay,
  needsMedicalAdvice,
} from '@platesift/domain/diary';
import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { ENTRY_TYPES } from '@/features/entries/entryPresentation';
import { EntryFormScreen } from '@/features/entries/form/EntryFormScreen';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { RemainingCallsNotice } from '@/features/paywall/RemainingCallsNotice';
import { useSession } from '@/features/session/sessionContext';
import type { TabScreenProps } from '@/navigation/routes';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/servicesContext';
import { createEntry, duplicateEntry } from '@/stores/diary/entryActions';
import { DuplicationList } from './DuplicationList';
import { useDraftForm } from './useDraftForm';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard this draft?',
  confirmLabel: 'Discard',
  isDestructive: true,
};

export function LogScreen({ navigation, route }: TabScreenProps<'Log'>): ReactNode {
  const session = useSession();
  const { dialogs } = useServices();
  const showSnackbar = useSnackbar();
  const form = useDraftForm();
  const { control, getValues, setValue, reset } = form;
  const type = useWatch({ control, name: 'type' });
  const hasContent = useWatch({ control, compute: hasDraftContent });
  // A new key remounts the fields, which ends a dictation that would refill the cleared form.
  const [formKey, setFormKey] = useState(0);
  const dayIndex = route.params?.dayIndex;

  useEffect(() => {
    if (dayIndex === undefined) return;
    const { clock } = session;
    setValue('time', createEntryTime(moveToDay(clock.getNowMs(), dayIndex, clock), clock));
    navigation.setParams({ dayIndex: undefined });
  }, [dayIndex, session, setValue, navigation]);

  function clearForm(): void {
    reset(EMPTY_ENTRY_DRAFT);
    setFormKey((key) => key + 1);
  }

  function openDiary(entryId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Diary', { entryId });
  }

  function confirmSave(draft: EntryDraft, entryId: string): void {
    const message = `${ENTRY_TYPES[draft.type].label} saved`;
    if (!needsMedicalAdvice(draft)) return showSnackbar({ message });
    // On a small screen, the advice in the form can be out of view.
    showSnackbar({
      status: 'info',
      message: `${message}. Please see a doctor about this.`,
      action: { label: 'Why?', onPress: () => navigation.navigate('EntryDetail', { entryId }) },
    });
  }

  async function saveEntry(draft: EntryDraft): Promise<void> {
    const entryId = await createEntry(session, draft);
    clearForm();
    confirmSave(draft, entryId);
    openDiary(entryId);
  }

  const [discardDraft] = useAsyncAction(async () => {
    if (await dialogs.requestConfirmation(DISCARD_CONFIRMATION)) clearForm();
  });

  const [deleteDuplicate] = useAsyncAction((entryId: string) =>
    session.records.deleteRecords('entries', [entryId]),
  );

  const [saveDuplicate] = useAsyncAction(async (candidate: DuplicationCandidate) => {
    // The second tap of a double tap can arrive after the first has opened Diary.
    if (!navigation.isFocused()) return;
    const draft = getValues();
    const entryId = await duplicateEntry(session, candidate, draft.time);
    const hasOtherContent = hasDraftContent({ ...draft, text: '' });
    if (completesText(candidate, draft.text) && !hasOtherContent) clearForm();
    showSnackbar({
      message: 'Logged again',
      action: { label: 'Undo', onPress: () => deleteDuplicate(entryId) },
    });
    openDiary(entryId);
  });

  return (
    <EntryFormScreen
      key={formKey}
      title="Log"
      rightAction={
        hasContent && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel="Discard draft"
            onPress={discardDraft}
          />
        )
      }
      form={form}
      saveLabel={`Save ${type}`}
      onSave={saveEntry}
    >
      {isFoodEntry({ type }) && (
        <>
          <RemainingCallsNotice />
          <DuplicationList control={control} type={type} onSelect={saveDuplicate} />
        </>
      )}
    </EntryFormScreen>
  );
}
