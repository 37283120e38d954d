import type { LabelReading } from '@platesift/domain/scans';
import { useState } from 'react';
import { hasErrorCode } from '@/api/ApiError';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useSession } from '@/features/session/sessionContext';
import { useServices } from '@/services/servicesContext';
import { type LabelPhotos, type ReadingStage, readLabelPhotos } from '@/stores/scans/labelReader';
import type { ScanProgress } from './ProgressCard';
import { useCancellation } from './useCancellation';

const STAGE_MESSAGES: Record<ReadingStage, string> = {
  uploading: 'Sending the photo…',
  server_ocr: 'Reading the label…',
  device_ocr: 'Reading it on your phone…',
};

interface LabelReader {
  /** Null while nothing is being read. */
  progress: ScanProgress | null;
  /** Continues after a purchase. Resolves to null if the user closes the paywall instead. */
  readLabel: (label: LabelPhotos) => Promise<LabelReading | null>;
}

/** The paywall offers `onTypeLabel` as the free alternative. */
export function useLabelReader(onTypeLabel: () => void): LabelReader {
  const session = useSession();
  const { textRecognizer } = useServices();
  const requestPremium = useRequestPremium();
  const { createSignal, cancelRequest } = useCancellation();
  const [stage, setStage] = useState<ReadingStage | null>(null);

  function attemptReading(label: LabelPhotos): Promise<LabelReading> {
    const options = { textRecognizer, signal: createSignal(), onStageChange: setStage };
    return readLabelPhotos(session, label, options).finally(() => setStage(null));
  }

  function readLabel(label: LabelPhotos): Promise<LabelReading | null> {
    return attemptReading(label).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'ai_quota_exceeded')) throw error;
      const mayContinue = await requestPremium('label_photo', { onTypeLabel });
      return mayContinue ? attemptReading(label) : null;
    });
  }

  return {
    progress: stage && { message: STAGE_MESSAGES[stage], onCancel: cancelRequest },
    readLabel,
  };
}
