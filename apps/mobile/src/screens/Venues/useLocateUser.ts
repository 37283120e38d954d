import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useUserLocation } from '@/features/venues/useUserLocation';
import { usePermission } from '@/services/usePermission';

/** The action prompts for the permission if necessary, and reads a new position. */
export function useLocateUser(
  onLocated: () => void,
): [locateUser: () => Promise<void>, isPending: boolean] {
  const { requestPermission, openSettings } = usePermission('location');
  const { refreshPosition } = useUserLocation();
  const showSnackbar = useSnackbar();

  return useAsyncAction(async () => {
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
}
