import { Appearance } from 'react-native';
import type { AppearanceStore } from '@/stores/appearanceStore';

/** Makes the system's dialogs, pickers and keyboard follow the appearance that the user chose. */
export function applyAppearanceChanges({ state }: AppearanceStore): void {
  state.subscribe((appearance) => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  });
}
