import { getScanTitle } from '@platesift/domain/scans';
import type { ReactNode } from 'react';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { ItemCard } from '@/components/lists/ItemCard';
import { SwipeRow } from '@/components/lists/SwipeRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { useToday } from '@/features/time/useCurrentTime';
import { OutcomeBadge } from '@/features/verdict/OutcomeBadge';
import { OUTCOME_DISPLAYS } from '@/features/verdict/outcomeDisplays';
import { formatDayAndTime } from '@/format/dates';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import { getScanOutcome } from '@/stores/scans/scanHistory';
import type { Scan } from '@/stores/scans/scanRecords';

const THUMBNAIL_SIZE = 48;

export function ScanRow({ scan }: { scan: Scan }): ReactNode {
  const { records, clock } = useSession();
  const { dialogs } = useServices();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const outcome = getScanOutcome(scan, useProfile());

  const title = getScanTitle(scan);
  const time = formatDayAndTime(scan.scannedAt, clock.getUtcOffsetMinutes(scan.scannedAt), today);
  const { tone, headline } = OUTCOME_DISPLAYS[outcome];
  const [photoKey] = scan.labelPhotoKeys;

  const [deleteScan] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this scan?',
      message: `“${title}” will be removed from your history on all your devices.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await records.deleteRecords('scans', [scan.id]);
    showSnackbar({ message: 'Scan deleted' });
  });

  return (
    <SwipeRow itemId={scan.id} onDelete={deleteScan}>
      <ItemCard
        title={title}
        titleLineCount={2}
        subtitle={time}
        icon={scan.source === 'typed' ? 'keyboard-outline' : 'barcode'}
        tone={tone}
        leading={photoKey && <StoredPhoto photoKey={photoKey} size={THUMBNAIL_SIZE} />}
        hasChevron
        accessibilityLabel={`${title}, ${headline}, ${time}`}
        onPress={() => navigation.navigate('ProductResult', { scanId: scan.id })}
      >
        <OutcomeBadge outcome={outcome} />
      </ItemCard>
    </SwipeRow>
  );
}
