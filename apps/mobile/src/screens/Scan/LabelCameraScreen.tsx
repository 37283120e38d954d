import { type ReactNode, useState } from 'react';
import { useSession } from '@/features/session/sessionContext';
import type { StackScreenProps } from '@/navigation/routes';
import { getScan } from '@/stores/scans/scanRecords';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { Scanner } from './Scanner';

/** Photographs the label of the product in an existing scan. */
export function LabelCameraScreen({
  navigation,
  route,
}: StackScreenProps<'LabelCamera'>): ReactNode {
  const { previousScanId, purpose } = route.params;
  const session = useSession();
  // A snapshot keeps the barcode and shared record even if the scan is deleted meanwhile.
  const [previousScan] = useState(() => getScan(session, previousScanId));

  return (
    <ThemeProvider appearance="dark">
      <Scanner
        title="Label photo"
        mode="label"
        onBack={navigation.goBack}
        previousScan={previousScan}
        initialPhotoKeys={purpose === 'add_photo' ? previousScan?.labelPhotoKeys : undefined}
        onScanSaved={(scanId) =>
          navigation.popTo('ProductResult', { scanId, canRequestRetake: purpose !== 'retake' })
        }
      />
    </ThemeProvider>
  );
}
