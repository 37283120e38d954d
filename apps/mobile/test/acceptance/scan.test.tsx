import { screen } from '@testing-library/react-native';
import { listScans } from '@/stores/scans/scanRecords';
import { renderSignedInApp } from '../renderApp';
import { createBarcode, openLabelScanner, takeLabelPhoto } from '../scanSteps';
import { openTab } from '../userSteps';

it('ignores a barcode with a bad check digit and keeps scanning', async () => {
  const app = await renderSignedInApp();
  const validBarcode = createBarcode();
  await openTab('Scan');

  await app.device.camera.scanBarcode('5012345678901');
  await app.device.camera.scanBarcode(validBarcode);

  expect(await screen.findByText(`Barcode ${validBarcode}`)).toBeOnTheScreen();
  expect(listScans(app.session).map(({ barcode }) => barcode)).toEqual([validBarcode]);
});

it('highlights barley malt extract in a label photo as containing gluten', async () => {
  const app = await renderSignedInApp();
  await openLabelScanner();

  await takeLabelPhoto(app, 'rice flour, barley malt extract');

  expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  expect(screen.getByRole('link')).toHaveTextContent('barley malt extract');
});
