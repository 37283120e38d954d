import { waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userSteps';

async function openSheetWithCameraDenied() {
  const app = await renderSignedInApp({
    configureDevice: ({ permissions }) => (permissions.statuses.camera = 'denied'),
  });
  await openTab('Log');
  await pressButton(/^Add (a )?photo/);
  return app;
}

it('offers the settings when the camera permission is denied', async () => {
  const { device } = await openSheetWithCameraDenied();

  await pressButton('Take a photo');
  await device.dialogs.pressButton('Open settings');

  expect(device.permissions.hasOpenedSettings).toBe(true);
  expect(device.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

it('stores a library photo without the camera permission', async () => {
  const { session } = await openSheetWithCameraDenied();

  await pressButton('Choose from library');

  await waitFor(() => expect(session.photos.state.getState().pendingKeys).toHaveLength(1));
});
