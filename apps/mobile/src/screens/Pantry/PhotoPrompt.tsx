import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { RowContent } from '@/components/lists/RowContent';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { RemainingCallsNotice } from '@/features/paywall/RemainingCallsNotice';
import { usePickPhoto } from '@/features/photos/usePickPhoto';
import type { PhotoSource } from '@/services/photoPicker';

interface PhotoPromptProps {
  onPhotoAdded: (photoKey: string) => void;
  isDisabled: boolean;
}

export function PhotoPrompt({ onPhotoAdded, isDisabled }: PhotoPromptProps): ReactNode {
  const pickPhoto = usePickPhoto();

  const [addPhoto] = useAsyncAction(async (source: PhotoSource) => {
    const photoKey = await pickPhoto(source);
    if (photoKey !== null) onPhotoAdded(photoKey);
  });

  return (
    <Card>
      <RowContent
        icon="fridge-outline"
        tileSize={64}
        title="Start with a photo"
        subtitle="We spot what we can, and you add the rest. Typing is always free."
      />
      <ButtonRow>
        <Button
          label="Take a photo"
          icon="camera-outline"
          isCompact
          isDisabled={isDisabled}
          onPress={() => addPhoto('camera')}
        />
        <Button
          label="Library"
          accessibilityLabel="Choose from library"
          icon="image-outline"
          variant="secondary"
          isCompact
          isDisabled={isDisabled}
          onPress={() => addPhoto('library')}
        />
      </ButtonRow>
      <RemainingCallsNotice />
    </Card>
  );
}
