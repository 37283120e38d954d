import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useAppNavigation } from '@/navigation/routes';

export function MedicalAdviceNotice({ isAlert }: { isAlert?: boolean }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Notice
      icon="stethoscope"
      title="Please see a doctor"
      message="Blood in your stool or severe pain should be checked."
      action={{
        label: 'Other signs to look for',
        onPress: () => navigation.navigate('Guide', { guideId: 'warning_signs' }),
      }}
      isAlert={isAlert}
    />
  );
}
