import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { RowContent } from '@/components/lists/RowContent';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { usePickPhoto } from '@/features/photos/usePickPhoto';
import type { PhotoSource } from '@/services/photoPicker';

interface PhotoPromptProps {
  onPhotoAdded: (photoKey: string) => void;
  isDisabled: boolean;
  /** Shows only the buttons, which leaves room for the item chips. */
  isCompact: boolean;
}

export function PhotoPrompt({ onPhotoAdded, isDisabled, isCompact }: PhotoPromptProps): ReactNode {
  const pickPhoto = usePickPhoto();

  const [addPhoto] = useAsyncAction(async (source: PhotoSource) => {
    const photoKey = await pickPhoto(source);
    if (photoKey !== null) onPhotoAdded(photoKey);
  });

  const buttons = (
    <Row gap="sm">
      <Column isFlexible>
        <Button
          label="Take a photo"
          icon="camera-outline"
          variant={isCompact ? 'secondary' : 'primary'}
          isCompact
          isDisabled={isDisabled}
          onPress={() => addPhoto('camera')}
        />
      </Column>
      <IconButton
        icon="image-outline"
        accessibilityLabel="Choose from library"
        isDisabled={isDisabled}
        onPress={() => addPhoto('library')}
      />
    </Row>
  );
  if (isCompact) return buttons;

  return (
    <Card>
      <RowContent
        icon="fridge-outline"
        tileSize={64}
        title="Start with a photo"
        subtitle="We spot what we can, and you add the rest. Typing is always free."
      />
      {buttons}
    </Card>
  );
}
