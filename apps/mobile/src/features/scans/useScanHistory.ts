import { millisecondsInDay } from 'date-fns/constants';
import { useRecords } from '@/features/session/useRecords';
import { useTodayIndex } from '@/features/time/useCurrentTime';
import { selectScanHistory } from '@/stores/scans/scanHistory';
import type { Scan } from '@/stores/scans/scanRecords';

/** Screens read scans here, since a stored scan lacks later warnings about its barcode. */
export function useScanHistory(): Scan[] {
  return selectScanHistory(useRecords('scans'), useTodayIndex() * millisecondsInDay);
}
