import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from './sessionContext';
import { useStoredValue } from './useStoredValue';
import type { StoredValueDefinition } from '@/stores/valueStore';

/** Like `useState`, for a value that is stored on the device. */
export function usePreference<Value>(
  definition: StoredValueDefinition<Value>,
): [value: Value, setValue: (value: Value) => void] {
  const { values } = useSession();
  const showError = useErrorSnackbar();

  return [
    useStoredValue(definition),
    (value) => values.setValue(definition, value).catch(showError),
  ];
}
