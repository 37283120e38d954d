import { parseBarcode } from '@platesift/domain/barcodes';
import { useRef } from 'react';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import type { ScanProgress } from '@/features/scans/ProgressCard';
import { useCancellation } from '@/features/scans/useCancellation';
import { useSession } from '@/features/session/sessionContext';
import { playHaptic } from '@/hooks/haptics';
import { useAppNavigation } from '@/navigation/routes';
import type { BarcodeEvent } from '@/services/camera';
import { findOrCreateBarcodeScan } from '@/stores/scans/barcodeLookup';

/** After a canceled or failed lookup, the barcode is still in view and would start it again. */
const RETRY_COOLDOWN_MS = 3000;

interface BarcodeLookup {
  progress: ScanProgress | null;
  /** `barcode` must be canonical. */
  lookUpBarcode: (barcode: string) => Promise<void>;
  handleBarcodeEvent: (event: BarcodeEvent) => void;
}

export function useBarcodeLookup(onScanSaved: (scanId: string) => void): BarcodeLookup {
  const session = useSession();
  const navigation = useAppNavigation();
  const { createSignal, cancelRequest } = useCancellation();
  const cooldownRef = useRef({ barcode: '', endsAt: 0 });

  const [lookUpBarcode, isPending] = useAsyncAction(async (barcode: string) => {
    playHaptic('impact');
    const scanId = await findOrCreateBarcodeScan(session, barcode, createSignal()).catch(
      (error: unknown) => {
        cooldownRef.current = { barcode, endsAt: session.clock.getNowMs() + RETRY_COOLDOWN_MS };
        throw error;
      },
    );
    onScanSaved(scanId);
  });

  function handleBarcodeEvent({ data, type }: BarcodeEvent): void {
    const barcode = parseBarcode(data, type);
    // Events keep arriving between the navigation to a result and the camera's unmount.
    if (barcode === null || !navigation.isFocused()) return;
    const cooldown = cooldownRef.current;
    if (barcode === cooldown.barcode && session.clock.getNowMs() < cooldown.endsAt) return;
    void lookUpBarcode(barcode);
  }

  return {
    progress: isPending ? { message: 'Looking it up…', onCancel: cancelRequest } : null,
    lookUpBarcode,
    handleBarcodeEvent,
  };
}
