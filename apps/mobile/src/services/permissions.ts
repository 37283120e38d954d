/** On iOS, `microphone` includes speech recognition. The photo library needs no permission. */
export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's prompt, unless the system already has a final answer. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
