import type { ReactNode } from 'react';
import { DeletedRecordScreen } from '@/features/errors/DeletedRecordScreen';
import { useScanHistory } from '@/features/scans/useScanHistory';
import type { StackScreenProps } from '@/navigation/routes';
import { ScanResult } from './ScanResult';

export function ProductResultScreen({ route }: StackScreenProps<'ProductResult'>): ReactNode {
  const { scanId, canRequestRetake = false } = route.params;
  const scan = useScanHistory().find(({ id }) => id === scanId);

  if (!scan) return <DeletedRecordScreen kind="scan" />;
  return <ScanResult key={scanId} scan={scan} canRequestRetake={canRequestRetake} />;
}
