import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/services/permissions';

export class FakePermissionService implements PermissionService {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  /** The user's answer to the prompt for an undetermined permission. */
  promptAnswer: PermissionStatus = 'granted';
  hasOpenedSettings = false;

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'undetermined') this.statuses[name] = this.promptAnswer;
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
