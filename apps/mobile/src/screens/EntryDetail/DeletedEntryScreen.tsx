import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';

export function DeletedEntryScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <Screen onBack={onBack}>
      <EmptyState
        icon="trash-can-outline"
        tone="neutral"
        title="This entry has been deleted"
        action={{ label: 'Go back', onPress: onBack }}
      />
    </Screen>
  );
}
