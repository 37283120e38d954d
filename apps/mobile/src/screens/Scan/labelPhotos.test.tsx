import { act, screen, waitFor } from '@testing-library/react-native';
import { listScans } from '@/stores/scans/scanRecords';
import { createLabelPhotoUri } from '../../../test/photos';
import { renderSignedInApp, type TestApp } from '../../../test/renderApp';
import { dropResponse, respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import {
  createBarcode,
  openLabelScanner,
  submitTypedLabel,
  takeLabelPhoto,
} from '../../../test/scanSteps';
import { openTab, pressButton, pressControl } from '../../../test/userSteps';

const CLEAN_LABEL = 'Ingredients: rice flour, sugar, sunflower oil, salt.';
const WHEAT_LABEL = 'Ingredients: wheat flour, sugar, salt.';
const CONFIRMATION_QUESTION = /is this the whole list/;

async function renderLabelScanner(options?: Parameters<typeof renderSignedInApp>[0]) {
  const app = await renderSignedInApp(options);
  await openLabelScanner();
  return app;
}

/** Holds the next reading until the returned function is called. */
function stallReading(app: TestApp) {
  let releaseRequest: () => void;
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  app.device.network.handleNextRequest('/ai/read-label', (forward) => released.then(forward));
  return () => releaseRequest();
}

describe('camera', () => {
  it('stops when the tab loses focus', async () => {
    const app = await renderLabelScanner();

    await openTab('Diary');

    expect(app.device.camera.getProps()).toBeNull();
  });

  it('switches the torch on', async () => {
    const app = await renderLabelScanner();

    await pressButton('Torch');

    await waitFor(() => expect(app.device.camera.getProps()?.isTorchOn).toBe(true));
  });

  it('gives the reason before it requests the permission', async () => {
    await renderSignedInApp({
      configureDevice: (device) => (device.permissions.statuses.camera = 'undetermined'),
    });
    await openTab('Scan');
    await screen.findByText(/uses the camera to scan barcodes/);

    await pressButton('Turn on camera');

    expect(await screen.findByText('Point the camera at the barcode')).toBeOnTheScreen();
  });

  it('offers the other inputs when it fails to start', async () => {
    const app = await renderLabelScanner();
    await waitFor(() => expect(app.device.camera.getProps()).not.toBeNull());

    act(() => app.device.camera.getProps()?.onError());

    expect(await screen.findByLabelText('Barcode number')).toBeOnTheScreen();
  });
});

describe('without the camera permission', () => {
  async function renderDeniedScanner() {
    const app = await renderSignedInApp({
      configureDevice: (device) => (device.permissions.statuses.camera = 'denied'),
    });
    await openTab('Scan');
    return app;
  }

  it('links to the settings', async () => {
    const app = await renderDeniedScanner();

    await pressButton('Open settings');

    expect(app.device.permissions.hasOpenedSettings).toBe(true);
  });

  it('reads a photo from the library', async () => {
    const app = await renderDeniedScanner();
    app.device.photoPicker.pickPhoto.mockResolvedValue(await createLabelPhotoUri(WHEAT_LABEL));

    await pressButton('Choose from library');

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });
});

describe('reading on the server', () => {
  it('shows a reassuring result with its photo and the advisory reminder', async () => {
    await takeLabelPhoto(await renderLabelScanner(), CLEAN_LABEL);

    expect(await screen.findByText('No gluten ingredients found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your photo of the label')).toBeOnTheScreen();
    expect(screen.getByText(/Check the packet for a “may contain” line/)).toBeOnTheScreen();
  });

  it('confirms an unproved list with one tap', async () => {
    await takeLabelPhoto(await renderLabelScanner(), 'rice flour, sugar, sunflower oil, salt');
    await screen.findByText('Unknown');

    await pressButton('Yes, that’s all');

    expect(await screen.findByText('No gluten ingredients found')).toBeOnTheScreen();
  });

  it('reads several photos with one call', async () => {
    const app = await renderLabelScanner();
    await pressControl('checkbox', 'Several photos');
    await takeLabelPhoto(app, CLEAN_LABEL);
    await takeLabelPhoto(app, 'May contain wheat.');
    await screen.findByLabelText('Remove photo 2');

    await pressButton('Read label');

    expect(await screen.findByText('May contain gluten')).toBeOnTheScreen();
    expect(app.device.network.countRequests('/ai/read-label')).toBe(1);
  });

  it('accepts at most three photos', async () => {
    await renderLabelScanner();
    await pressControl('checkbox', 'Several photos');

    for (let count = 0; count < 3; count++) await pressButton('Take photo');

    await screen.findByLabelText('Remove photo 3');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('replaces a reassuring scan when an added photo has an advisory', async () => {
    const app = await renderLabelScanner();
    await takeLabelPhoto(app, CLEAN_LABEL);
    await screen.findByText('No gluten ingredients found');

    await pressButton(/Add a photo/);
    await takeLabelPhoto(app, 'May contain wheat.');
    await screen.findByLabelText('Remove photo 2');
    await pressButton('Read label');

    expect(await screen.findByText('May contain gluten')).toBeOnTheScreen();
    expect(listScans(app.session)).toHaveLength(1);
  });

  it('requests a retake of an illegible photo only once', async () => {
    await renderLabelScanner();
    await pressButton('Take photo');

    await pressButton('Retake photo');
    await pressButton('Take photo');

    expect(await screen.findByText(/Type or paste the list instead/)).toBeOnTheScreen();
    expect(screen.queryByText('Retake photo')).toBeNull();
  });

  it('gives a corrupt JPEG an unknown result with a cause', async () => {
    const app = await renderLabelScanner();
    app.device.camera.takePhoto.mockResolvedValue('data:image/jpeg;base64,/9j/2wBDAP//');

    await pressButton('Take photo');

    expect(await screen.findByText('We couldn’t find any text in the photo.')).toBeOnTheScreen();
  });

  it('keeps the photo and saves no scan after a cancellation', async () => {
    const app = await renderLabelScanner();
    const releaseRequest = stallReading(app);
    await pressButton('Take photo');
    await screen.findByText('Reading the label…');

    await pressButton('Cancel');
    releaseRequest();

    expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
    expect(listScans(app.session)).toEqual([]);
  });
});

describe('without the server', () => {
  it.each([
    [WHEAT_LABEL, 'Contains gluten'],
    [`${CLEAN_LABEL} Gluten free.`, 'Unknown'],
  ])('assesses the device text %j as %s until it is confirmed', async (text, expectedHeadline) => {
    const app = await renderLabelScanner();
    app.device.textRecognizer.recognizeText.mockResolvedValue(text);
    app.setConnected(false);

    await pressButton('Take photo');

    expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
    expect(screen.getByText(CONFIRMATION_QUESTION)).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    const app = await renderLabelScanner();
    app.device.network.handleNextRequest('/ai/read-label', respondWithError(500, 'internal_error'));

    await takeLabelPhoto(app, WHEAT_LABEL);

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });

  it('reads on the device when the server stays busy', async () => {
    const app = await renderLabelScanner();
    app.device.textRecognizer.recognizeText.mockResolvedValue(WHEAT_LABEL);
    const handleRequest = respondWithError(503, 'recognition_unavailable');
    app.device.network.handlerByUrl.set('/ai/read-label', handleRequest);

    await pressButton('Take photo');

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });

  it('keeps an unread photo across a restart and reads it again', async () => {
    const app = await renderLabelScanner();
    app.setConnected(false);
    await takeLabelPhoto(app, WHEAT_LABEL);
    await screen.findByText('Unknown');

    app.setConnected(true);
    await app.restartApp();
    await openTab('Scan');
    await pressButton('Scan history');
    await pressButton(/^Unnamed product/);
    await pressButton('Read again');

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });
});

describe('free allowance', () => {
  it('does not charge again for a reading whose response was lost', async () => {
    const app = await renderLabelScanner({ usedCallCount: 9 });
    app.device.network.handlerByUrl.set('/ai/read-label', dropResponse);
    await takeLabelPhoto(app, WHEAT_LABEL);
    await screen.findByText('Unknown');

    app.device.network.handlerByUrl.clear();
    await pressButton('Read again');

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });

  it('checks a typed label offline with no calls left', async () => {
    const app = await renderLabelScanner({ usedCallCount: 10 });
    app.setConnected(false);

    await submitTypedLabel('Rice, salt. Gluten-free.');

    expect(await screen.findByText('Likely gluten-free')).toBeOnTheScreen();
  });

  it('shows the calls that are left', async () => {
    await renderLabelScanner({ usedCallCount: 7 });

    expect(await screen.findByText(/^3 free analyses left/)).toBeOnTheScreen();
  });

  it('continues with the same photo after a purchase', async () => {
    await takeLabelPhoto(await renderLabelScanner({ usedCallCount: 10 }), WHEAT_LABEL);

    await pressButton(/^Subscribe/);

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });

  it('offers typing on the paywall', async () => {
    await renderLabelScanner({ usedCallCount: 10 });
    await pressButton('Take photo');

    await pressButton('Type the label for free');

    expect(await screen.findByText('Check this whole list')).toBeOnTheScreen();
  });

  it('offers the barcode mode after the paywall is closed', async () => {
    await renderLabelScanner({ usedCallCount: 10 });
    await pressButton('Take photo');
    await pressButton('Close');

    await pressControl('radio', 'Barcode');

    expect(await screen.findByText('Point the camera at the barcode')).toBeOnTheScreen();
  });

  it('discards an unread photo once a barcode is scanned', async () => {
    const app = await renderLabelScanner({ usedCallCount: 10 });
    await pressButton('Take photo');
    await pressButton('Close');
    await pressControl('radio', 'Barcode');
    await screen.findByText('Point the camera at the barcode');

    await app.device.camera.scanBarcode(createBarcode());
    await pressButton('Rescan');
    await pressControl('radio', 'Label photo');

    await screen.findByLabelText('Take photo');
    expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
  });

  it('does not read on the device when no call was left', async () => {
    const app = await renderLabelScanner({ usedCallCount: 10 });
    app.setConnected(false);

    await pressButton('Take photo');

    await screen.findByText('Type the label for free');
    expect(app.device.textRecognizer.recognizeText).not.toHaveBeenCalled();
  });
});
