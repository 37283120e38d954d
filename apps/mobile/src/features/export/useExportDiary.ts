import { createDiaryCsv } from '@platesift/domain/export';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useProfile, useRecords } from '@/features/session/useRecords';
import { useToday } from '@/features/time/useCurrentTime';
import { useServices } from '@/services/servicesContext';

/** `exportDiary` shares the whole diary as CSV. It shows its own failure and never rejects. */
export function useExportDiary(): [exportDiary: () => Promise<void>, isExporting: boolean] {
  const { exporter } = useServices();
  const entries = useRecords('entries');
  const analyses = useRecords('analyses');
  const profile = useProfile();
  const today = useToday();

  return useAsyncAction(() =>
    exporter.shareCsv(
      `platesift-diary-${today}.csv`,
      createDiaryCsv({ entries, analyses }, profile),
    ),
  );
}
