import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { ZoomableImage } from '@/components/media/ZoomableImage';
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet';
import { usePhotoSource } from '@/features/session/usePhotoSource';
import type { PantryDraft } from '@/stores/pantry/pantryDraft';
import { spacing } from '@/theme/tokens';
import { PhotoPrompt } from './PhotoPrompt';
import { RecognitionStatus } from './RecognitionStatus';
import { usePhotoRecognition } from './usePhotoRecognition';

/** Wide enough to leave the item chips visible below the photo. */
const PHOTO_ASPECT_RATIO = 16 / 9;

export function PantryPhoto({ draft }: { draft: PantryDraft }): ReactNode {
  const { photoKey, recognizedCount, items } = draft;
  const { recognizePhoto, isPending, error } = usePhotoRecognition();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  if (photoKey === null) {
    return (
      <PhotoPrompt
        onPhotoAdded={recognizePhoto}
        isDisabled={isPending}
        isCompact={items.length > 0}
      />
    );
  }

  return (
    <>
      <View>
        <ZoomablePhoto key={photoKey} photoKey={photoKey} />
        <View style={styles.cameraButton}>
          <IconButton
            icon="camera-plus-outline"
            variant="solid"
            accessibilityLabel="Add another photo"
            isDisabled={isPending}
            onPress={() => setIsSourceSheetOpen(true)}
          />
        </View>
      </View>
      <RecognitionStatus
        recognizedCount={recognizedCount}
        isPending={isPending}
        error={error}
        onRetry={() => recognizePhoto(photoKey)}
      />
      <PhotoSourceSheet
        title="Add another photo"
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        onPhotoAdded={recognizePhoto}
      />
    </>
  );
}

function ZoomablePhoto({ photoKey }: { photoKey: string }): ReactNode {
  const source = usePhotoSource(photoKey);
  return (
    <ZoomableImage
      source={source}
      accessibilityLabel="Your fridge or pantry"
      aspectRatio={PHOTO_ASPECT_RATIO}
    />
  );
}

const styles = StyleSheet.create({
  cameraButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
