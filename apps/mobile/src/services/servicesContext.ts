import { invariant } from 'es-toolkit';
import { type ComponentType, createContext, use } from 'react';
import type { CameraProps } from './camera';
import type { DateTimeFieldProps } from './dateTimeField';
import type { DayPagerProps } from './dayPager';
import type { DialogService } from './dialogs';
import type { Exporter } from './exporter';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NotificationService } from './notifications';
import type { PermissionService } from './permissions';
import type { PhotoPicker } from './photoPicker';
import type { PurchaseService } from './purchases';
import type { SpeechRecognizer } from './speech';
import type { TextRecognizer } from './textRecognition';

/** The device features that an entry point supplies to the user interface. */
export interface AppServices {
  permissions: PermissionService;
  photoPicker: PhotoPicker;
  speech: SpeechRecognizer;
  location: LocationService;
  textRecognizer: TextRecognizer;
  notifications: NotificationService;
  exporter: Exporter;
  dialogs: DialogService;
  purchases: PurchaseService;
  /** Sends an unexpected error to crash reporting. */
  reportError: (error: unknown) => void;
  Camera: ComponentType<CameraProps>;
  MapView: ComponentType<MapViewProps>;
  /** False on Android without a Google Maps key, where rendering `MapView` crashes the app. */
  isMapAvailable: boolean;
  DayPager: ComponentType<DayPagerProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  invariant(services, 'useServices requires a ServicesContext provider');
  return services;
}
