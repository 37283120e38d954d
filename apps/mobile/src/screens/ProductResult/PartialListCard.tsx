import { canConfirmList } from '@platesift/domain/scans';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { IconText } from '@/components/text/IconText';
import { INCOMPLETE_CAUSE_MESSAGES } from '@/features/verdict/verdictSummary';
import type { Scan } from '@/stores/scans/scanRecords';
import { ListConfirmation } from './ListConfirmation';

/** Shown beside a warning that was found in a list that is not known to be complete. */
export function PartialListCard({ scan }: { scan: Scan }): ReactNode {
  if (scan.incompleteCause === null || !canConfirmList(scan)) return null;

  return (
    <Card>
      <IconText
        icon="text-search"
        color="neutral"
        title="There may be more on the label"
        description={INCOMPLETE_CAUSE_MESSAGES[scan.incompleteCause]}
      />
      <ListConfirmation scan={scan} />
    </Card>
  );
}
