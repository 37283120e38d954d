import { asyncNoop, noop } from 'es-toolkit';
import type { AppServices } from '@/services/servicesContext';
import { FakePermissionService } from '../shared/FakePermissionService';
import { FakePurchaseService } from '../shared/FakePurchaseService';
import { parameters } from './currentParameters';
import { FakeCamera } from './fakes/camera/FakeCamera';
import { dialogs } from './fakes/dialogs';
import { exporter } from './fakes/exporter';
import { FakeDateTimeField } from './fakes/FakeDateTimeField';
import { FakeDayPager } from './fakes/FakeDayPager';
import { FakeMapView } from './fakes/map/FakeMapView';
import { photoPicker } from './fakes/photoPicker';
import { createSpeechRecognizer } from './fakes/speech';

export function createAppServices(): AppServices {
  const [lat, lon] = parameters.location;

  return {
    permissions: createPermissionService(),
    photoPicker,
    speech: createSpeechRecognizer(parameters.transcript),
    location: { getCurrentPosition: async () => ({ lat, lon }) },
    textRecognizer: { recognizeText: async () => (parameters.deviceOcr ? parameters.label : null) },
    notifications: {
      scheduleNotification: async (notification) => console.info('Scheduled', notification),
      cancelNotification: asyncNoop,
      cancelAllNotifications: asyncNoop,
      subscribeToPress: () => noop,
    },
    exporter,
    dialogs,
    purchases: createPurchaseService(),
    reportError: (error) => window.reportError(error),
    Camera: FakeCamera,
    MapView: FakeMapView,
    isMapAvailable: parameters.map,
    DayPager: FakeDayPager,
    DateTimeField: FakeDateTimeField,
  };
}

function createPermissionService(): FakePermissionService {
  const permissions = new FakePermissionService();
  for (const name of parameters.undetermined) permissions.statuses[name] = 'undetermined';
  for (const name of parameters.denied) permissions.statuses[name] = 'denied';
  return permissions;
}

function createPurchaseService(): FakePurchaseService {
  const purchases = new FakePurchaseService();
  if (parameters.purchase === 'unavailable') purchases.offer = null;
  else purchases.outcome = parameters.purchase;
  return purchases;
}
