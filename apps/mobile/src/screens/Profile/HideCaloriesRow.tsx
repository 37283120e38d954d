import { PROFILE_ID } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';

export function HideCaloriesRow(): ReactNode {
  const { records } = useSession();
  const profile = useProfile();
  const [setHideCalories] = useAsyncAction((hideCalories: boolean) =>
    records.updateRecord('profiles', PROFILE_ID, () => ({ hideCalories })),
  );

  return (
    <SwitchRow
      icon="eye-off-outline"
      title="Hide calories"
      subtitle="No calories or macros anywhere"
      isOn={profile.hideCalories}
      onChange={setHideCalories}
    />
  );
}
