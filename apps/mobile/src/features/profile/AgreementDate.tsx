import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useSession } from '@/features/session/sessionContext';
import { formatDate } from '@/format/dates';

interface AgreementDateProps {
  /** A sentence without its date, such as "You accepted this". */
  statement: string;
  timeMs: number;
}

export function AgreementDate({ statement, timeMs }: AgreementDateProps): ReactNode {
  const { clock } = useSession();
  const date = formatDate(timeMs, clock.getUtcOffsetMinutes(timeMs), 'dayMonthYear');

  return <Notice tone="primary" message={`${statement} on ${date}.`} />;
}
