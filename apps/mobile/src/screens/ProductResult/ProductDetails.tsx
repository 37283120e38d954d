import { MAX_LABEL_PHOTO_COUNT } from '@platesift/domain/records';
import type { NextAction } from '@platesift/domain/scans';
import { type ReactNode, useState } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useSession } from '@/features/session/sessionContext';
import { formatDate } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import type { Scan } from '@/stores/scans/scanRecords';
import { ProductNameSheet } from './ProductNameSheet';
import { useAddToDiary } from './useAddToDiary';
import { useScanNavigation } from './useScanNavigation';

interface ProductDetailsProps {
  scan: Scan;
  nextAction: NextAction | null;
}

/** The product's name and shared record, and the actions that are not pinned in the footer. */
export function ProductDetails({ scan, nextAction }: ProductDetailsProps): ReactNode {
  const { clock } = useSession();
  const { openScanner, openCamera, typeLabel } = useScanNavigation(scan.id);
  const addToDiary = useAddToDiary(scan);
  const [isNaming, setIsNaming] = useState(false);

  const { productName, productRecord, barcode, labelPhotoKeys, scannedAt } = scan;
  const formatDay = (timeMs: number): string =>
    formatDate(timeMs, clock.getUtcOffsetMinutes(timeMs), 'dayMonthYear');
  const hasUsablePhoto = labelPhotoKeys.length > 0 && (nextAction ?? 'confirm') === 'confirm';
  const canAddPhoto = hasUsablePhoto && labelPhotoKeys.length < MAX_LABEL_PHOTO_COUNT;
  const isCameraPinned = nextAction === 'photograph' || nextAction === 'retake';
  const canType = nextAction !== null && !['confirm', 'edit', 'type'].includes(nextAction);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="tag-outline"
          title={productName ?? 'Name this product'}
          subtitle={barcode ? `Barcode ${barcode}` : `Scanned ${formatDay(scannedAt)}`}
          onPress={() => setIsNaming(true)}
        />
        {productRecord && (
          <ListRow
            icon="account-group-outline"
            tone="neutral"
            title={`${formatCount(productRecord.sourceScanCount, 'scan')} of this label`}
            subtitle={`Updated ${formatDay(productRecord.updatedAt)}`}
          />
        )}
        {canAddPhoto && (
          <ListRow
            icon="camera-plus-outline"
            title="Add a photo"
            subtitle="For text on another side"
            onPress={() => openCamera('add_photo')}
          />
        )}
        {!canAddPhoto && !isCameraPinned && (
          <ListRow
            icon="camera-outline"
            title="Photograph label"
            onPress={() => openCamera(labelPhotoKeys.length > 0 ? 'retake' : 'new_photo')}
          />
        )}
        {canType && <ListRow icon="keyboard-outline" title="Type the label" onPress={typeLabel} />}
        {nextAction !== null && (
          <ListRow icon="notebook-plus-outline" title="Add to diary" onPress={addToDiary} />
        )}
        {nextAction === 'confirm' && (
          <ListRow icon="barcode-scan" title="Rescan" onPress={openScanner} />
        )}
      </ListGroup>
      <ProductNameSheet scan={scan} isOpen={isNaming} onClose={() => setIsNaming(false)} />
    </>
  );
}
