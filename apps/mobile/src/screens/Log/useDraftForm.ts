import {
  EMPTY_ENTRY_DRAFT,
  type EntryDraft,
  entryDraftSchema,
  hasDraftContent,
} from '@platesift/domain/diary';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { type EntryForm, useEntryForm } from '@/features/entries/form/useEntryForm';
import { useSession } from '@/features/session/sessionContext';
import type { StoredValueDefinition } from '@/stores/valueStore';

const STORED_DRAFT: StoredValueDefinition<EntryDraft> = {
  key: 'entryDraft',
  schema: entryDraftSchema,
  defaultValue: EMPTY_ENTRY_DRAFT,
};

/** Returns an entry form whose content survives a restart. */
export function useDraftForm(): EntryForm {
  const session = useSession();
  const navigation = useNavigation();
  const form = useEntryForm(session.values.getValue(STORED_DRAFT));
  const { subscribe, getValues, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const draft = hasDraftContent(values) ? values : EMPTY_ENTRY_DRAFT;
          // After a failed write the form still has the input, and saving it reports the cause.
          session.values.setValue(STORED_DRAFT, draft).catch(noop);
        },
      }),
    [subscribe, session],
  );

  // A type or time without content would otherwise apply to the next, unrelated entry.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        if (!hasDraftContent(getValues())) reset(EMPTY_ENTRY_DRAFT);
      }),
    [navigation, getValues, reset],
  );

  return form;
}
