import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../runtime/services';
import { createStorageNamespace } from './storageNamespace';

const appearanceSchema = z.enum(['system', 'light', 'dark']).default('system');
type Appearance = z.infer<typeof appearanceSchema>;

/** The appearance belongs to the device, so it also applies before sign-in. */
export interface AppearanceStore {
  state: StoreApi<Appearance>;
  loadAppearance(): Promise<void>;
  setAppearance(appearance: Appearance): Promise<void>;
}

export function createAppearanceStore(storage: KeyValueStorage): AppearanceStore {
  const namespace = createStorageNamespace(storage, 'device/');
  const state = createStore<Appearance>(() => 'system');

  return {
    state,
    async loadAppearance() {
      const { appearance } = await namespace.readItems();
      state.setState(appearanceSchema.parse(appearance));
    },
    setAppearance(appearance) {
      state.setState(appearance);
      return namespace.writeItems({ appearance });
    },
  };
}
