import { PROFILE_ID } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';

export function AutoAnalysisRow({ subtitle }: { subtitle: string }): ReactNode {
  const { records } = useSession();
  const { autoAnalyzeMeals } = useProfile();
  const [setAutoAnalysis] = useAsyncAction((isOn: boolean) =>
    records.updateRecord('profiles', PROFILE_ID, () => ({ autoAnalyzeMeals: isOn })),
  );

  return (
    <SwitchRow
      icon="creation"
      title="Automatic analysis"
      subtitle={subtitle}
      isOn={autoAnalyzeMeals}
      onChange={setAutoAnalysis}
    />
  );
}
