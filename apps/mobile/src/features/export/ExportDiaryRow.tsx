import type { ReactNode } from 'react';
import { ListRow } from '@/components/lists/ListRow';
import { useExportDiary } from './useExportDiary';

export function ExportDiaryRow(): ReactNode {
  const [exportDiary, isExporting] = useExportDiary();

  return (
    <ListRow
      icon="table-arrow-right"
      title="Export diary"
      subtitle={isExporting ? 'Preparing your file…' : 'Every entry, as a CSV file'}
      isDisabled={isExporting}
      onPress={exportDiary}
    />
  );
}
