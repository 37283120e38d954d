import { type ReactNode, useState } from 'react';
import { useSession } from '@/features/session/sessionContext';
import type { StackScreenProps } from '@/navigation/routes';
import { saveLabelScan } from '@/stores/scans/scanActions';
import { getScan } from '@/stores/scans/scanRecords';
import { LabelTextForm } from './LabelTextForm';

export function TypeLabelScreen({ route }: StackScreenProps<'TypeLabel'>): ReactNode {
  const { previousScanId } = route.params;
  const session = useSession();
  const [scanId] = useState(() => session.createId());

  async function saveTypedLabel(ingredientsText: string): Promise<string> {
    await saveLabelScan(session, {
      scanId,
      reading: { ingredientsText, incompleteCause: null, uncertainRanges: [] },
      photoKeys: [],
      previousScan: previousScanId ? getScan(session, previousScanId) : undefined,
    });
    return scanId;
  }

  return (
    <LabelTextForm
      title="Type the label"
      hint="Include the whole list and any “may contain” line. Checking typed text is free and works offline."
      submitLabel="Check this whole list"
      onSubmit={saveTypedLabel}
    />
  );
}
