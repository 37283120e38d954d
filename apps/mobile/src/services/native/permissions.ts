import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { PermissionName, PermissionService } from '../permissions';
import { ensureNotificationChannel } from './notifications';

interface NativePermission {
  getResponse(): Promise<PermissionResponse>;
  showPrompt(): Promise<PermissionResponse>;
}

const PERMISSION_BY_NAME: Record<PermissionName, NativePermission> = {
  camera: {
    getResponse: () => Camera.getCameraPermissionsAsync(),
    showPrompt: () => Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    getResponse: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
    showPrompt: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
  },
  location: {
    getResponse: () => Location.getForegroundPermissionsAsync(),
    showPrompt: () => Location.requestForegroundPermissionsAsync(),
  },
  notifications: {
    getResponse: () => Notifications.getPermissionsAsync(),
    async showPrompt() {
      // Android 13 shows the prompt only after a channel exists.
      await ensureNotificationChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
};

export function createPermissionService(): PermissionService {
  const requestedNames = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const { status, canAskAgain } = await PERMISSION_BY_NAME[name].getResponse();
      // Android also reports "denied" for an expired "Only this time" grant, and for notifications
      // before their first prompt.
      const needsPrompt = status === 'denied' && canAskAgain && !requestedNames.has(name);
      return needsPrompt ? 'undetermined' : status;
    },

    async requestPermission(name) {
      const permission = PERMISSION_BY_NAME[name];
      // On Android a needless request still pauses the activity, which the app sees as backgrounding.
      const response = await permission.getResponse();
      const { status } = response.granted ? response : await permission.showPrompt();
      requestedNames.add(name);
      return status;
    },

    openSettings,
  };
}
