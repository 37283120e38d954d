import type { ReactNode } from 'react';
import { DeletedScanScreen } from '@/features/scans/DeletedScanScreen';
import { useRecord } from '@/features/session/useRecords';
import type { StackScreenProps } from '@/navigation/routes';
import { ScanResult } from './ScanResult';

export function ProductResultScreen({ route }: StackScreenProps<'ProductResult'>): ReactNode {
  const { scanId, canRequestRetake = false } = route.params;
  const scan = useRecord('scans', scanId);

  if (!scan) return <DeletedScanScreen />;
  return <ScanResult key={scanId} scan={scan} canRequestRetake={canRequestRetake} />;
}
