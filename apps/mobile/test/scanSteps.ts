import type { ProductScanFields } from '@platesift/domain/records';
import { createLabelScan } from '@platesift/domain/scans';
import { randomInt, range, sum } from 'es-toolkit';
import type { Session } from '@/runtime/session';
import { createLabelPhotoUri } from './photos';
import type { TestApp } from './renderApp';
import { enterText, openTab, pressButton, pressControl } from './userSteps';

/** Returns a random EAN-13, since all tests share the server's product records. */
export function createBarcode() {
  const digits = [5, ...range(11).map(() => randomInt(10))];
  const weightedSum = sum(digits.map((digit, index) => digit * (index % 2 === 0 ? 1 : 3)));
  return [...digits, (10 - (weightedSum % 10)) % 10].join('');
}

export function createScanRecord(session: Session, overrides: Partial<ProductScanFields>) {
  const scan = createLabelScan({
    ingredientsText: 'Ingredients: rice, salt.',
    source: 'typed',
    incompleteCause: null,
    uncertainRanges: [],
    labelPhotoKeys: [],
    scannedAt: Date.now(),
    ...overrides,
  });
  return session.records.createRecord('scans', { ...scan, productName: 'Snack', ...overrides });
}

export async function openLabelScanner() {
  await openTab('Scan');
  await pressControl('radio', 'Label photo');
}

export async function takeLabelPhoto(app: TestApp, labelText: string) {
  app.device.camera.takePhoto.mockResolvedValueOnce(await createLabelPhotoUri(labelText));
  await pressButton('Take photo');
}

export async function submitTypedLabel(text: string) {
  await pressButton('Type the label');
  await enterText('Ingredients', text);
  await pressButton('Check this whole list');
}

export async function openSavedScan(name = /^Snack/) {
  await openTab('Scan');
  await pressButton('Scan history');
  await pressButton(name);
}
