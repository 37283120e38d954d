import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createAppRuntime } from '@/runtime/createAppRuntime';
import { startApp } from '@/startApp';
import type { AppServices } from '../servicesContext';
import { applyAppearanceChanges } from './appearance';
import { clock } from './clock';
import { dialogs } from './dialogs';
import { exporter } from './exporter';
import { location } from './location';
import { NativeCamera } from './NativeCamera';
import { NativeDateTimeField } from './NativeDateTimeField';
import { NativeDayPager } from './NativeDayPager';
import { NativeMapView } from './NativeMapView';
import { network } from './network';
import { handleForegroundNotifications, notifications } from './notifications';
import { createPermissionService } from './permissions';
import { openPhotoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { createSpeechRecognizer } from './speech';
import { textRecognizer } from './textRecognizer';
import { tokenStore } from './tokenStore';

interface NativeAppOptions extends Pick<AppServices, 'purchases' | 'reportError'> {
  apiUrl: string;
}

export function startNativeApp({ apiUrl, purchases, reportError }: NativeAppOptions): void {
  const runtime = createAppRuntime({
    apiUrl,
    httpAdapter: 'xhr',
    storage: AsyncStorage,
    tokenStore,
    openPhotoFiles,
    network,
    clock,
    createId: randomUUID,
    reportError,
  });
  applyAppearanceChanges(runtime.appearance);
  handleForegroundNotifications();

  startApp(runtime, {
    permissions: createPermissionService(),
    photoPicker,
    speech: createSpeechRecognizer(),
    location,
    textRecognizer,
    notifications,
    exporter,
    dialogs,
    purchases,
    reportError,
    Camera: NativeCamera,
    MapView: NativeMapView,
    isMapAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    DayPager: NativeDayPager,
    DateTimeField: NativeDateTimeField,
  });
}
