import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionName, PermissionStatus } from './permissions';
import { useServices } from './servicesContext';

interface Permission {
  status: PermissionStatus | 'loading';
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => void;
}

/** `status` is read again when the app returns to the foreground, as it does from the settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, reportError } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({ queryKey, queryFn: () => permissions.getStatus(name) });

  async function requestPermission(): Promise<boolean> {
    const newStatus = await permissions.requestPermission(name);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus === 'granted';
  }

  return {
    status: status ?? 'loading',
    requestPermission,
    openSettings: () => void permissions.openSettings().catch(reportError),
  };
}
