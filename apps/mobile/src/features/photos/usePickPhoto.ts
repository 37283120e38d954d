import { useSession } from '@/features/session/sessionContext';
import type { Confirmation } from '@/services/dialogs';
import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/servicesContext';
import { usePermission } from '@/services/usePermission';

const CAMERA_DENIED_CONFIRMATION: Confirmation = {
  title: 'Camera access is off',
  message:
    'To take a photo, allow the camera in Settings. You can still choose one from your library.',
  confirmLabel: 'Open settings',
  cancelLabel: 'Not now',
};

/**
 * Returns a function that takes or chooses a photo, stores it and resolves to its `photoKey`.
 * It resolves to null when the user cancels or denies the camera permission.
 */
export function usePickPhoto(): (source: PhotoSource) => Promise<string | null> {
  const { photos } = useSession();
  const { photoPicker, dialogs } = useServices();
  const cameraPermission = usePermission('camera');

  return async function pickPhoto(source) {
    if (source === 'camera' && !(await cameraPermission.requestPermission())) {
      const isConfirmed = await dialogs.requestConfirmation(CAMERA_DENIED_CONFIRMATION);
      if (isConfirmed) cameraPermission.openSettings();
      return null;
    }
    const uri = await photoPicker.pickPhoto(source);
    return uri === null ? null : photos.addPhoto(uri);
  };
}
