import { type ReactNode, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet';
import { StoredPhoto } from '@/features/photos/StoredPhoto';

interface PhotoFieldProps {
  photoKey: string | null;
  onChange: (photoKey: string | null) => void;
}

export function PhotoField({ photoKey, onChange }: PhotoFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = photoKey !== null;

  return (
    <>
      {hasPhoto && <StoredPhoto photoKey={photoKey} accessibilityLabel="Your photo of this dish" />}
      <ButtonRow>
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon="camera-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
        {hasPhoto && (
          <Button label="Remove photo" variant="danger" isCompact onPress={() => onChange(null)} />
        )}
      </ButtonRow>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPhotoAdded={onChange}
      />
    </>
  );
}
