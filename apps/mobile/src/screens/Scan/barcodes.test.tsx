import { screen, waitFor } from '@testing-library/react-native';
import { requestSignInCode, verifySignInCode } from '@/api/account';
import { createApiClient } from '@/api/client';
import { fetchProduct, putProductSubmission } from '@/api/products';
import { listScans } from '@/stores/scans/scanRecords';
import { renderSignedInApp, type TestApp } from '../../../test/renderApp';
import {
  createBarcode,
  createScanRecord,
  submitTypedLabel,
  takeLabelPhoto,
} from '../../../test/scanSteps';
import { createEmail, fetchSignInCode, nodeHttpAdapter, testServerUrl } from '../../../test/server';
import { enterText, openTab, pressButton } from '../../../test/userSteps';

const CLEAN_LABEL = 'Ingredients: rice flour, sugar, salt. Gluten free.';
const WHEAT_LABEL = 'Ingredients: wheat flour, sugar, salt.';

async function signInOtherUser() {
  const email = createEmail();
  const api = createApiClient(testServerUrl, nodeHttpAdapter);
  await requestSignInCode(api, email);
  const { token } = await verifySignInCode(api, email, await fetchSignInCode(email));
  return createApiClient(testServerUrl, nodeHttpAdapter, {
    token,
    signal: new AbortController().signal,
    onUnauthorized: jest.fn(),
    onAiRequestSettled: jest.fn(),
  });
}

/** Resolves to the barcode of a product that one other account submitted. */
async function createSharedProduct(ingredientsText: string) {
  const barcode = createBarcode();
  const submission = { name: 'Shortbread', ingredientsText, hasConfirmedClaim: false };
  await putProductSubmission(await signInOtherUser(), barcode, submission);
  return barcode;
}

async function renderBarcodeResult(barcode: string, usedCallCount?: number) {
  const app = await renderSignedInApp({ usedCallCount });
  await openTab('Scan');
  await app.device.camera.scanBarcode(barcode);
  await screen.findByText('Rescan');
  return app;
}

function waitForProduct(app: TestApp, barcode: string, expected: object) {
  return waitFor(async () => {
    expect(await fetchProduct(app.session.api, barcode)).toMatchObject(expected);
  });
}

describe('scanning', () => {
  it('opens one result for repeated events, and ignores an event without data', async () => {
    const app = await renderSignedInApp();
    const barcode = createBarcode();
    await openTab('Scan');

    await app.device.camera.emitBarcodeEvents(
      [null, barcode, barcode].map((data) => ({ data, type: 'ean13' })),
    );

    await screen.findByText('Unknown');
    expect(listScans(app.session)).toHaveLength(1);
  });

  it('expands a code that is reported as UPC-E', async () => {
    const app = await renderSignedInApp();
    await openTab('Scan');

    await app.device.camera.scanBarcode('01234565', 'upc_e');

    expect(await screen.findByText('Barcode 0012345000065')).toBeOnTheScreen();
  });

  it.each([
    ['0 12345-67890 5', 'Barcode 0012345678905'],
    ['012345678906', /isn’t a barcode/],
  ])('answers the typed code %j with %s', async (code, expectedText) => {
    await renderSignedInApp();
    await openTab('Scan');

    await pressButton('Type the barcode');
    await enterText('Barcode number', code);
    await pressButton('Look up');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reopens the unconfirmed photo of a barcode instead of requesting another', async () => {
    const barcode = createBarcode();
    const app = await renderSignedInApp({
      seed: (session) =>
        createScanRecord(session, { barcode, source: 'ocr', incompleteCause: 'cropped' }),
    });
    await openTab('Scan');

    await app.device.camera.scanBarcode(barcode);

    expect(await screen.findByText('Yes, that’s all')).toBeOnTheScreen();
    expect(listScans(app.session)).toHaveLength(1);
  });

  it('shows nothing of the previous product after Rescan', async () => {
    const app = await renderBarcodeResult(await createSharedProduct(WHEAT_LABEL));

    await pressButton('Rescan');
    await app.device.camera.scanBarcode(createBarcode());

    await screen.findByText('Unknown');
    expect(screen.queryByText(/Shortbread|wheat/)).toBeNull();
  });
});

describe('shared records', () => {
  it('shows a warning with its scan count and date, with no calls left', async () => {
    await renderBarcodeResult(await createSharedProduct(WHEAT_LABEL), 10);

    expect(screen.getByText('Contains gluten')).toBeOnTheScreen();
    expect(screen.getByText('1 scan of this label')).toBeOnTheScreen();
    expect(screen.getByText(/^Updated /)).toBeOnTheScreen();
  });

  it('does not reassure from one submission by another user', async () => {
    await renderBarcodeResult(await createSharedProduct(CLEAN_LABEL));

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
    expect(screen.queryByText('Yes, that’s all')).toBeNull();
  });

  it('keeps a shared warning beside a clean label that the user typed', async () => {
    await renderBarcodeResult(await createSharedProduct(WHEAT_LABEL));

    await pressButton('Photograph label');
    await submitTypedLabel(CLEAN_LABEL);

    expect(await screen.findByText('Reports differ: check the packet.')).toBeOnTheScreen();
    expect(screen.getByText('Contains gluten')).toBeOnTheScreen();
  });

  it('creates the record of an unknown product from its photo and name', async () => {
    const barcode = createBarcode();
    const app = await renderBarcodeResult(barcode);
    await pressButton('Photograph label');
    await takeLabelPhoto(app, WHEAT_LABEL);
    await screen.findByText('Contains gluten');

    await pressButton(/Name this product/);
    await enterText('Product name', ' Ginger  nuts ');
    await pressButton('Save name');

    await waitForProduct(app, barcode, { name: 'Ginger nuts', verdict: 'contains' });
    expect(listScans(app.session)).toHaveLength(1);
  });

  it('does not submit an edited list that the user has not confirmed', async () => {
    const barcode = createBarcode();
    const app = await renderBarcodeResult(barcode);
    await pressButton('Photograph label');
    await takeLabelPhoto(app, 'rice flour, sugar, sunflower oil');

    await pressButton('No, edit it');
    await enterText('Ingredients', CLEAN_LABEL);
    await pressButton('Save');
    await screen.findByText('Unknown');
    await app.session.sync.requestRun();

    await expect(fetchProduct(app.session.api, barcode)).rejects.toMatchObject({ status: 404 });
  });
});

describe('offline', () => {
  it('resolves a product that was scanned before', async () => {
    const barcode = await createSharedProduct(WHEAT_LABEL);
    const app = await renderBarcodeResult(barcode);
    await pressButton('Rescan');

    app.setConnected(false);
    await app.device.camera.scanBarcode(barcode);

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });

  it('repeats a failed lookup after reconnecting', async () => {
    const barcode = await createSharedProduct(WHEAT_LABEL);
    const app = await renderSignedInApp();
    app.setConnected(false);
    await openTab('Scan');
    await app.device.camera.scanBarcode(barcode);
    await screen.findByText('Unknown');

    app.setConnected(true);
    await pressButton('Look up again');

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });

  it('submits a confirmed label after a restart', async () => {
    const barcode = createBarcode();
    const app = await renderBarcodeResult(barcode);
    app.device.textRecognizer.recognizeText.mockResolvedValue(CLEAN_LABEL);
    app.setConnected(false);
    await pressButton('Photograph label');
    await pressButton('Take photo');
    await pressButton('Yes, that’s all');
    await screen.findByText('Likely gluten-free');

    await app.restartApp();
    app.setConnected(true);

    await waitForProduct(app, barcode, { verdict: 'likely_free' });
  });
});
