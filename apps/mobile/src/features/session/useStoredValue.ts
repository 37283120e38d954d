import { useMemo } from 'react';
import { useStore } from 'zustand';
import { parseStoredValue, type StoredValueDefinition } from '@/stores/valueStore';
import { useSession } from './sessionContext';

/** Subscribes to a device-only value. `session.values.setValue` changes it. */
export function useStoredValue<Value>(definition: StoredValueDefinition<Value>): Value {
  const data = useStore(useSession().values.state, (state) => state[definition.key]);
  return useMemo(() => parseStoredValue(definition, data), [definition, data]);
}
