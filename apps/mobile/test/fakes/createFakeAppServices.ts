import type { PhotoSource } from '@/services/photoPicker';
import { FakePermissionService } from '../../dev/shared/FakePermissionService';
import { FakePurchaseService } from '../../dev/shared/FakePurchaseService';
import { BLANK_PHOTO_URI } from '../photos';
import { createFakeCamera } from './createFakeCamera';
import { FakeDateTimeField } from './FakeDateTimeField';
import { FakeDayPager } from './FakeDayPager';
import { FakeDialogService } from './FakeDialogService';
import { FakeMapView } from './FakeMapView';
import { FakeNotificationService } from './FakeNotificationService';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';

/** The center of the test server's sample venues. */
const LONDON = { lat: 51.51, lon: -0.13 };

export function createFakeAppServices() {
  return {
    permissions: new FakePermissionService(),
    photoPicker: {
      pickPhoto: jest.fn<Promise<string | null>, [PhotoSource]>(async () => BLANK_PHOTO_URI),
    },
    speech: new FakeSpeechRecognizer(),
    location: { getCurrentPosition: jest.fn().mockResolvedValue(LONDON) },
    textRecognizer: { recognizeText: jest.fn().mockResolvedValue(null) },
    notifications: new FakeNotificationService(),
    exporter: {
      shareCsv: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    dialogs: new FakeDialogService(),
    purchases: new FakePurchaseService(),
    ...createFakeCamera(),
    MapView: FakeMapView,
    isMapAvailable: true,
    DayPager: FakeDayPager,
    DateTimeField: FakeDateTimeField,
  };
}
