import { EMPTY_ENTRY_DRAFT, type EntryDraft, toEntryDraft } from '@platesift/domain/diary';
import { isEqual, omitBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Disclaimer } from '@/components/text/Disclaimer';
import { EntryFormScreen } from '@/features/entries/form/EntryFormScreen';
import { useEntryForm } from '@/features/entries/form/useEntryForm';
import { useSession } from '@/features/session/sessionContext';
import { useRecord } from '@/features/session/useRecords';
import type { StackScreenProps } from '@/navigation/routes';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import { createEntry, updateEntry } from '@/stores/diary/entryActions';

export function EntryEditorScreen({
  navigation,
  route,
}: StackScreenProps<'EntryEditor'>): ReactNode {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const entry = useRecord('entries', route.params.entryId);
  const [initialDraft] = useState(entry ? toEntryDraft(entry) : EMPTY_ENTRY_DRAFT);
  const form = useEntryForm(initialDraft);
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardConfirmation(isDirty);

  async function saveChanges(draft: EntryDraft): Promise<void> {
    // Another device can change the other fields while this screen is open.
    const changes = omitBy(draft, (value, field) => isEqual(value, initialDraft[field]));
    await updateEntry(session, route.params.entryId, changes);
    showSnackbar({ message: 'Changes saved' });
    allowLeaving();
    navigation.goBack();
  }

  async function saveAsNewEntry(draft: EntryDraft): Promise<void> {
    const entryId = await createEntry(session, draft);
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Diary', params: { entryId } });
  }

  return (
    <EntryFormScreen
      title="Edit entry"
      onBack={navigation.goBack}
      form={form}
      saveLabel={entry ? 'Save changes' : 'Save as a new entry'}
      onSave={entry ? saveChanges : saveAsNewEntry}
    >
      {!entry && (
        <Notice tone="warning" message="This entry was deleted on another device." isAlert />
      )}
      {entry?.confirmedIngredients && (
        <Disclaimer>
          New words or a new photo are checked afresh. Look over the ingredients afterwards.
        </Disclaimer>
      )}
    </EntryFormScreen>
  );
}
