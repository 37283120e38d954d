import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useUserLocation } from '@/features/venues/useUserLocation';
import { usePermission } from '@/services/usePermission';

/** Prompts for the permission if necessary, and reads a new position. */
export function LocateButton({ onLocated }: { onLocated: () => void }): ReactNode {
  const { requestPermission, openSettings } = usePermission('location');
  const { refreshPosition } = useUserLocation();
  const showSnackbar = useSnackbar();

  const [locateUser, isLocating] = useAsyncAction(async () => {
    if (!(await requestPermission())) {
      showSnackbar({
        status: 'info',
        message: 'Location is off for Platesift.',
        action: { label: 'Settings', onPress: openSettings },
      });
    } else if (await refreshPosition()) {
      onLocated();
    } else {
      showSnackbar({
        status: 'error',
        message: 'We couldn’t find you. Check that location is on.',
      });
    }
  });

  return (
    <IconButton
      icon="crosshairs-gps"
      tone="primary"
      accessibilityLabel="Show places near me"
      isDisabled={isLocating}
      onPress={locateUser}
    />
  );
}
