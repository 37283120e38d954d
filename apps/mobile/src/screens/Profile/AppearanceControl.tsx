import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRuntime } from '@/features/session/runtimeContext';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceControl(): ReactNode {
  const store = useRuntime().appearance;
  const appearance = useStore(store.state);
  const [setAppearance] = useAsyncAction(store.setAppearance);

  return (
    <SegmentedControl
      accessibilityLabel="Appearance"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
