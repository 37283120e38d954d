import { MAX_LABEL_PHOTO_COUNT } from '@platesift/domain/records';
import { without } from 'es-toolkit';
import { useState } from 'react';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import type { ScanProgress } from '@/features/scans/ProgressCard';
import { useLabelReader } from '@/features/scans/useLabelReader';
import { useSession } from '@/features/session/sessionContext';
import { playHaptic } from '@/hooks/haptics';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import { saveLabelScan } from '@/stores/scans/scanActions';
import type { Scan } from '@/stores/scans/scanRecords';

export interface LabelCaptureOptions {
  /** The scan of the same product that the user started from. */
  previousScan?: Scan;
  initialPhotoKeys?: string[];
  onScanSaved: (scanId: string) => void;
}

export interface LabelCapture {
  /** The photos that have not been read yet. They survive a cancellation and the paywall. */
  photoKeys: string[];
  /** True if a new photo is added to `photoKeys` instead of being read at once. */
  isCollecting: boolean;
  /** True if the user chose to collect photos, rather than having one left from a failed reading. */
  isMultiPhoto: boolean;
  canAddPhoto: boolean;
  progress: ScanProgress | null;
  toggleCollecting: () => void;
  addPhoto: (getPhotoUri: () => Promise<string | null>) => Promise<void>;
  addLibraryPhoto: () => Promise<void>;
  removePhoto: (photoKey: string) => void;
  clearDraft: () => void;
  readPhotos: () => Promise<void>;
  typeLabel: () => void;
}

interface Draft {
  scanId: string;
  photoKeys: string[];
}

export function useLabelCapture({
  previousScan,
  initialPhotoKeys,
  onScanSaved,
}: LabelCaptureOptions): LabelCapture {
  const session = useSession();
  const navigation = useAppNavigation();
  const { photoPicker } = useServices();
  // `scanId` is the idempotency key of the reading, so it changes with the photos.
  const createDraft = (photoKeys: string[]): Draft => ({ scanId: session.createId(), photoKeys });
  const [draft, setDraft] = useState(() => createDraft(initialPhotoKeys ?? []));
  const [isMultiPhoto, setIsMultiPhoto] = useState(false);
  const isCollecting = isMultiPhoto || draft.photoKeys.length > 0;

  function clearDraft(): void {
    setDraft(createDraft([]));
    setIsMultiPhoto(false);
  }

  function typeLabel(): void {
    clearDraft();
    navigation.navigate('TypeLabel', { previousScanId: previousScan?.id });
  }

  const { progress, readLabel } = useLabelReader(typeLabel);

  const [readDraft, isReading] = useAsyncAction(async ({ scanId, photoKeys }: Draft) => {
    const reading = await readLabel({ scanId, photoKeys, barcode: previousScan?.barcode ?? null });
    if (!reading) return;
    await saveLabelScan(session, { scanId, reading, photoKeys, previousScan });
    clearDraft();
    onScanSaved(scanId);
  });

  const [addPhoto, isAdding] = useAsyncAction(async (getPhotoUri: () => Promise<string | null>) => {
    const photoUri = await getPhotoUri();
    if (photoUri === null) return;
    playHaptic('impact');
    const nextDraft = createDraft([...draft.photoKeys, await session.photos.addPhoto(photoUri)]);
    setDraft(nextDraft);
    if (!isCollecting) await readDraft(nextDraft);
  });

  return {
    photoKeys: draft.photoKeys,
    isCollecting,
    isMultiPhoto,
    canAddPhoto: !isAdding && !isReading && draft.photoKeys.length < MAX_LABEL_PHOTO_COUNT,
    progress,
    toggleCollecting: () => setIsMultiPhoto(!isMultiPhoto),
    addPhoto,
    addLibraryPhoto: () => addPhoto(() => photoPicker.pickPhoto('library')),
    removePhoto: (photoKey) => setDraft(createDraft(without(draft.photoKeys, photoKey))),
    clearDraft,
    // A photo that is still being taken may hold the allergen advice.
    readPhotos: async () => (isAdding ? undefined : readDraft(draft)),
    typeLabel,
  };
}
