import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import type { PhotoSource } from '@/services/photoPicker';
import { usePickPhoto } from './usePickPhoto';

interface PhotoSourceSheetProps {
  title?: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called after the sheet has closed. A rejection is shown in the snackbar. */
  onPhotoAdded: (photoKey: string) => unknown;
}

export function PhotoSourceSheet({
  title = 'Add a photo',
  isOpen,
  onClose,
  onPhotoAdded,
}: PhotoSourceSheetProps): ReactNode {
  const pickPhoto = usePickPhoto();

  const [addPhoto] = useAsyncAction(async (source: PhotoSource) => {
    onClose();
    const photoKey = await pickPhoto(source);
    if (photoKey !== null) await onPhotoAdded(photoKey);
  });

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        <ListRow icon="camera-outline" title="Take a photo" onPress={() => addPhoto('camera')} />
        <ListRow
          icon="image-outline"
          title="Choose from library"
          onPress={() => addPhoto('library')}
        />
      </ListGroup>
    </Sheet>
  );
}
