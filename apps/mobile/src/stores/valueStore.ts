import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageNamespace } from './storageNamespace';

/** A value that stays on the device, such as a draft or a preference. */
export interface StoredValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Applies when nothing is stored or the stored value does not satisfy `schema`. */
  defaultValue: Value;
}

export interface ValueStore {
  state: StoreApi<Record<string, unknown>>;
  getValue<Value>(definition: StoredValueDefinition<Value>): Value;
  /** Updates `state` at once. Rejects with `StorageWriteError` if the value is not persisted. */
  setValue<Value>(definition: StoredValueDefinition<Value>, value: Value): Promise<void>;
}

export function parseStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
  data: unknown,
): Value {
  const result = definition.schema.safeParse(data);
  return result.success ? result.data : definition.defaultValue;
}

export async function loadValueStore(namespace: StorageNamespace): Promise<ValueStore> {
  const items = await namespace.readItems();
  const state = createStore(() => items);

  return {
    state,
    getValue: (definition) => parseStoredValue(definition, state.getState()[definition.key]),
    setValue({ key }, value) {
      state.setState({ [key]: value });
      return namespace.writeItems({ [key]: value });
    },
  };
}
