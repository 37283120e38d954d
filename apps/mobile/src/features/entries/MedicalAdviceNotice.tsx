import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';

export function MedicalAdviceNotice({ isAlert }: { isAlert?: boolean }): ReactNode {
  return (
    <Notice
      icon="stethoscope"
      title="Please see a doctor"
      message="Blood in your stool or severe pain should be checked. Get urgent help if the pain is sudden or the bleeding is heavy."
      isAlert={isAlert}
    />
  );
}
