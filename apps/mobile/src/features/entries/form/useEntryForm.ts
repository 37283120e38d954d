import { zodResolver } from '@hookform/resolvers/zod';
import { createEntryFormSchema, type EntryDraft } from '@platesift/domain/diary';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { useSession } from '@/features/session/sessionContext';

export type EntryForm = UseFormReturn<EntryDraft>;

export interface EntryFieldProps {
  control: Control<EntryDraft>;
}

export function useEntryForm(defaultValues: EntryDraft): EntryForm {
  const { clock } = useSession();
  const resolver = zodResolver(createEntryFormSchema(() => clock.getNowMs()));
  return useForm({ resolver, defaultValues });
}
