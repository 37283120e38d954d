import { type ReactNode, useState } from 'react';
import { DeletedRecordScreen } from '@/features/errors/DeletedRecordScreen';
import { useSession } from '@/features/session/sessionContext';
import type { StackScreenProps } from '@/navigation/routes';
import { editScanText } from '@/stores/scans/scanActions';
import { getScan } from '@/stores/scans/scanRecords';
import { LabelTextForm } from './LabelTextForm';

export function EditLabelScreen({ route }: StackScreenProps<'EditLabel'>): ReactNode {
  const session = useSession();
  // A snapshot keeps the user's input on screen if another device changes or deletes the scan.
  const [scan] = useState(() => getScan(session, route.params.scanId));
  if (!scan) return <DeletedRecordScreen kind="scan" />;

  return (
    <LabelTextForm
      title="Edit text"
      hint="Make it match the packet, including any “may contain” line."
      submitLabel="Save"
      scan={scan}
      onSubmit={(text) => editScanText(session, scan, text).then(() => scan.id)}
    />
  );
}
