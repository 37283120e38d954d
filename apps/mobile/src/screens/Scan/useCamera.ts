import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { CameraHandle, CameraProps } from '@/services/camera';
import type { PermissionStatus } from '@/services/permissions';
import { usePermission } from '@/services/usePermission';

export type CameraStatus =
  Exclude<PermissionStatus, 'granted'> | 'stopped' | 'starting' | 'ready' | 'failed';

export interface CameraControl {
  status: CameraStatus;
  /** False without the permission, and after a failure to start. */
  isAvailable: boolean;
  /** Null while the camera must not be mounted. */
  cameraProps: CameraProps | null;
  isTorchOn: boolean;
  toggleTorch: () => void;
  restartCamera: () => void;
  /** Resolves to the URI of the photo, or to null if the camera has stopped. */
  takePhoto: () => Promise<string | null>;
}

const INITIAL_STATE = { status: 'starting' as CameraStatus, isTorchOn: false };

/** Runs the camera while the screen is focused and the permission is granted. */
export function useCamera(): CameraControl {
  const isFocused = useIsFocused();
  const permissionStatus = usePermission('camera').status;
  const cameraRef = useRef<CameraHandle>(null);
  const [state, setState] = useState(INITIAL_STATE);
  if (!isFocused && state !== INITIAL_STATE) setState(INITIAL_STATE);

  function getStatus(): CameraStatus {
    if (permissionStatus === 'undetermined' || permissionStatus === 'denied') {
      return permissionStatus;
    }
    return isFocused && permissionStatus === 'granted' ? state.status : 'stopped';
  }

  function setStatus(status: CameraStatus): void {
    setState((current) => (current.status === status ? current : { ...current, status }));
  }

  const status = getStatus();
  const isRunning = status === 'starting' || status === 'ready';
  const { isTorchOn } = state;
  const cameraProps = {
    ref: cameraRef,
    isTorchOn,
    onReady: () => setStatus('ready'),
    onError: () => setStatus('failed'),
  };

  return {
    status,
    isAvailable: isRunning || status === 'stopped',
    cameraProps: isRunning ? cameraProps : null,
    isTorchOn,
    toggleTorch: () => setState({ ...state, isTorchOn: !isTorchOn }),
    restartCamera: () => setState(INITIAL_STATE),
    takePhoto: async () => cameraRef.current?.takePhoto() ?? null,
  };
}
