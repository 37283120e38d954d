import { formatList } from '@platesift/domain/text';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/buttons/Button';
import { Touchable } from '@/components/buttons/Touchable';
import { Notice } from '@/components/feedback/Notice';
import { ItemCard } from '@/components/lists/ItemCard';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { getEntryTitle } from '@/features/entries/entryPresentation';
import { StatusLabel } from '@/features/entries/StatusLabel';
import { getErrorCodeMessage, getErrorMessage } from '@/features/errors/getErrorMessage';
import { useSession } from '@/features/session/sessionContext';
import { formatCount } from '@/format/numbers';
import { useAppNavigation } from '@/navigation/routes';
import { selectUnsyncedEntries } from '@/stores/diary/selectors';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

/** Appears only after a failed sync, so that an ordinary save does not move the list. */
export function SyncIndicator(): ReactNode {
  const { records, photos, sync } = useSession();
  const navigation = useAppNavigation();
  const entries = useStore(records.state, (state) => state.entries);
  const { pendingKeys } = useStore(photos.state);
  const { error, isRunning } = useStore(sync.state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { changeCount, photoCount, rejectedEntries } = selectUnsyncedEntries(entries, pendingKeys);
  const isDelayed = error !== null && changeCount + photoCount > 0;
  if (!isDelayed && rejectedEntries.length === 0) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  const pendingItems = formatList(
    compact([
      changeCount > 0 && formatCount(changeCount, 'change'),
      photoCount > 0 && formatCount(photoCount, 'photo'),
    ]),
  );

  function openEntry(entryId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('EntryDetail', { entryId });
  }

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.indicator}>
        {rejectedEntries.length > 0 ? (
          <StatusLabel
            icon="cloud-alert"
            color="danger"
            label={`${formatCount(rejectedEntries.length, 'entry', 'entries')} couldn’t be backed up`}
          />
        ) : (
          <StatusLabel icon="cloud-off-outline" label={`${pendingItems} not backed up yet`} />
        )}
      </Touchable>
      <Sheet title="Saved on this phone" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {rejectedEntries.map((entry) => (
          <ItemCard
            key={entry.id}
            title={getEntryTitle(entry)}
            titleLineCount={1}
            subtitle={entry.syncErrorCode && getErrorCodeMessage(entry.syncErrorCode)}
            hasChevron
            onPress={() => openEntry(entry.id)}
          />
        ))}
        {isDelayed && (
          <>
            <Text color="mutedText">
              Nothing is lost. Platesift keeps trying to back up {pendingItems}.
            </Text>
            <Notice icon="cloud-off-outline" message={getErrorMessage(error)} />
            <Button label="Try now" isLoading={isRunning} onPress={sync.requestRun} />
          </>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingHorizontal: GUTTER,
    zIndex: 1,
  },
});
