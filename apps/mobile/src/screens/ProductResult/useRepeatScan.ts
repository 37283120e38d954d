import type { ProductScanFields } from '@platesift/domain/records';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import type { ScanProgress } from '@/features/scans/ProgressCard';
import { useLabelReader } from '@/features/scans/useLabelReader';
import { useSession } from '@/features/session/sessionContext';
import { resolveBarcode } from '@/stores/scans/barcodeLookup';
import { updateScan } from '@/stores/scans/scanActions';
import type { Scan } from '@/stores/scans/scanRecords';

interface RepeatScan {
  repeatScan: () => Promise<void>;
  isRepeating: boolean;
  progress: ScanProgress | null;
}

/** Repeats the lookup or reading of a scan that was saved without a connection. */
export function useRepeatScan(scan: Scan, onTypeLabel: () => void): RepeatScan {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { readLabel, progress } = useLabelReader(onTypeLabel);

  function fetchResult(): Promise<Partial<ProductScanFields> | null> {
    const { id, source, barcode, labelPhotoKeys } = scan;
    if (source === 'product_record' && barcode !== null) return resolveBarcode(session, barcode);
    return readLabel({ scanId: id, photoKeys: labelPhotoKeys, barcode });
  }

  const [repeatScan, isRepeating] = useAsyncAction(async () => {
    const result = await fetchResult();
    if (!result) return;
    if (result.incompleteCause !== 'not_read') return updateScan(session, scan.id, () => result);
    showSnackbar({
      status: 'error',
      message: 'Platesift still can’t be reached. Try again later, or type the label.',
    });
  });

  return { repeatScan, isRepeating, progress };
}
