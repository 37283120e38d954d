// The small adapters share one file, because Jest's setup costs more than their tests.
import { delay } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { extractTextFromImage } from 'expo-text-extractor';
import { Alert, Appearance } from 'react-native';
import { createAppearanceStore } from '@/stores/appearanceStore';
import { FakeStorage } from '../../../test/runtime/fakes/FakeStorage';
import { applyAppearanceChanges } from './appearance';
import { dialogs } from './dialogs';
import { exporter } from './exporter';
import { location } from './location';
import { network } from './network';
import { handleForegroundNotifications, notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { textRecognizer } from './textRecognizer';
import { tokenStore } from './tokenStore';

// Under jest-expo, expo-notifications would warn that it is running in Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-notifications');
jest.mock('expo-print');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));
jest.mock('./preparePhoto', () => ({ preparePhoto: async (uri: string) => `${uri}.jpg` }));

/** Allows partial results, which the libraries' types do not. */
function asMock(libraryFunction: unknown) {
  return libraryFunction as jest.Mock;
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('network', () => {
  function subscribeToNetwork(initialState: Network.NetworkState) {
    const listener = jest.fn();
    asMock(Network.getNetworkStateAsync).mockResolvedValue(initialState);
    network.subscribe(listener);
    return { listener, emitState: asMock(Network.addNetworkStateListener).mock.lastCall[0] };
  }

  it('publishes the initial state and each change, without repeats', async () => {
    const { listener, emitState } = subscribeToNetwork({ isConnected: false });
    await delay(0);

    emitState({ isConnected: true, isInternetReachable: false });
    emitState({ isConnected: true, isInternetReachable: false });

    expect(listener.mock.calls.flat()).toEqual([false, true]);
  });

  it('ignores an initial state that arrives after an event', async () => {
    const { listener, emitState } = subscribeToNetwork({ isConnected: false });

    emitState({ isConnected: true });
    await delay(0);

    expect(listener.mock.calls.flat()).toEqual([true]);
  });
});

describe('location', () => {
  it('returns the current coordinates', async () => {
    asMock(Location.getCurrentPositionAsync).mockResolvedValue({
      coords: { latitude: 51.5, longitude: -0.1 },
    });

    expect(await location.getCurrentPosition()).toEqual({ lat: 51.5, lon: -0.1 });
  });

  it('returns null when no position arrives', async () => {
    jest.useFakeTimers();
    asMock(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

    const position = location.getCurrentPosition();
    await jest.runAllTimersAsync();

    expect(await position).toBeNull();
  });
});

describe('notifications', () => {
  const content = { id: 'timer', title: 'Rice', body: 'Time is up.' };

  it.each([
    [
      { type: 'once', timeMs: 5e12 + 1 },
      { type: 'date', date: 5e12 + 1000 },
    ],
    [
      { type: 'daily', hour: 20, minute: 30 },
      { type: 'daily', hour: 20, minute: 30 },
    ],
  ] as const)('schedules the trigger %j', async (trigger, expectedTrigger) => {
    await notifications.scheduleNotification({ ...content, trigger });

    expect(asMock(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
      { identifier: 'timer', trigger: expectedTrigger },
    ]);
  });

  it.each([true, false])('follows isAudibleInForeground: %s', async (isAudibleInForeground) => {
    const trigger = { type: 'once', timeMs: 5e12 } as const;
    handleForegroundNotifications();
    await notifications.scheduleNotification({ ...content, trigger, isAudibleInForeground });
    const [handler] = asMock(Notifications.setNotificationHandler).mock.lastCall;
    const [request] = asMock(Notifications.scheduleNotificationAsync).mock.lastCall;

    const behavior = await handler.handleNotification({ request });

    expect(behavior).toMatchObject({
      shouldPlaySound: isAudibleInForeground,
      shouldShowBanner: false,
    });
  });

  it('does not schedule a time in the past', async () => {
    await notifications.scheduleNotification({ ...content, trigger: { type: 'once', timeMs: 0 } });

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['reminder', 1],
    ['timer', 0],
  ])(
    'delivers a press on "reminder" that launched the app to "%s" %i times',
    (id, expectedCount) => {
      const listener = jest.fn();
      asMock(Notifications.getLastNotificationResponse).mockReturnValue({
        notification: { request: { identifier: 'reminder' } },
      });

      notifications.subscribeToPress(id, listener);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('exporter', () => {
  function getSharedFile() {
    return new File(asMock(shareAsync).mock.lastCall[0]);
  }

  it('replaces an earlier CSV file and keeps the byte order mark', async () => {
    await exporter.shareCsv('diary.csv', 'a longer earlier export');
    await exporter.shareCsv('diary.csv', '\uFEFFa');

    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
  });

  it('shares the printed PDF under the given name', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.create();
    printedFile.write('%PDF');
    asMock(printToFileAsync).mockResolvedValue({ uri: printedFile.uri });

    await exporter.sharePdf('report.pdf', '<p>Report</p>');

    expect(getSharedFile().name).toBe('report.pdf');
    expect(await getSharedFile().text()).toBe('%PDF');
  });
});

describe('dialogs', () => {
  function openDialog() {
    const alertSpy = jest.spyOn(Alert, 'alert');
    const answer = dialogs.requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete' });
    const [, , buttons, options] = alertSpy.mock.lastCall!;
    return { answer, buttons, options };
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves the button "%s" to %s', async (label, expectedAnswer) => {
    const { answer, buttons } = openDialog();

    buttons!.find(({ text }) => text === label)!.onPress!();

    expect(await answer).toBe(expectedAnswer);
  });

  it('resolves to false when Android dismisses the dialog', async () => {
    const { answer, options } = openDialog();

    options!.onDismiss!();

    expect(await answer).toBe(false);
  });
});

describe('photoPicker', () => {
  it.each([
    [{ canceled: false, assets: [{ uri: 'file:///photo' }] }, 'file:///photo.jpg'],
    [{ canceled: true, assets: null }, null],
  ])('resolves the result %j to %s', async (result, expectedUri) => {
    asMock(launchImageLibraryAsync).mockResolvedValue(result);

    expect(await photoPicker.pickPhoto('library')).toBe(expectedUri);
  });
});

describe('textRecognizer', () => {
  it('joins the recognized lines', async () => {
    asMock(extractTextFromImage).mockResolvedValue(['Ingredients: rice,', 'salt.']);

    expect(await textRecognizer.recognizeText('file:///a.jpg')).toBe('Ingredients: rice,\nsalt.');
  });

  it('returns null while the model is unavailable', async () => {
    asMock(extractTextFromImage).mockRejectedValue(new Error('Waiting for the module to download'));

    expect(await textRecognizer.recognizeText('file:///a.jpg')).toBeNull();
  });
});

describe('tokenStore', () => {
  it('reads the key that it wrote', async () => {
    const secrets = new Map();
    asMock(SecureStore.setItemAsync).mockImplementation((key, secret) => secrets.set(key, secret));
    asMock(SecureStore.getItemAsync).mockImplementation((key) => secrets.get(key));

    await tokenStore.writeSecret('secret');

    expect(await tokenStore.readSecret()).toBe('secret');
  });
});

describe('appearance', () => {
  it('overrides the system’s color scheme until "system" is chosen again', async () => {
    const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');
    const store = createAppearanceStore(new FakeStorage());
    applyAppearanceChanges(store);

    await store.setAppearance('dark');
    await store.setAppearance('system');

    expect(setColorSchemeSpy.mock.calls.flat()).toEqual(['dark', 'unspecified']);
  });
});
