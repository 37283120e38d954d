import { PROFILE_ID } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import type { RowFields } from '@/components/lists/RowContent';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';

interface ProfileSwitchRowProps extends Pick<RowFields, 'icon' | 'title' | 'subtitle'> {
  fieldName: 'hideCalories' | 'autoAnalyzeMeals';
}

/** Saves each change at once. */
export function ProfileSwitchRow({ fieldName, ...rowProps }: ProfileSwitchRowProps): ReactNode {
  const { records } = useSession();
  const profile = useProfile();
  const [saveField] = useAsyncAction((isOn: boolean) =>
    records.updateRecord('profiles', PROFILE_ID, () => ({ [fieldName]: isOn })),
  );

  return <SwitchRow {...rowProps} isOn={profile[fieldName]} onChange={saveField} />;
}
