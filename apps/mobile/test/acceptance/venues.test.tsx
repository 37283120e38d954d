import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { renderSignedInApp } from '../renderApp';
import { openTab, pressButton, submitText } from '../userSteps';
import { createSavedVenueFields } from '../venueFields';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function openVenuesOffline() {
  const app = await renderSignedInApp({
    seed: (session) => session.records.createRecord('savedVenues', createSavedVenueFields()),
  });
  app.setConnected(false);
  await app.restartApp();
  await openTab('Places');
}

it('shows the city search when location is denied, and pins for a searched city', async () => {
  await renderSignedInApp({
    configureDevice: (device) => (device.permissions.statuses.location = 'denied'),
  });
  await openTab('Places');
  expect(await screen.findByText('Where are you eating?')).toBeOnTheScreen();

  await submitText('City or town', 'munchen');

  expect(await screen.findAllByTestId('map-pin')).toHaveLength(3);
  expect(screen.getByLabelText(/^Backstube Hirsekorn, Bakery/)).toBeOnTheScreen();
});

it('shows the offline message and the saved venue while offline', async () => {
  await openVenuesOffline();

  expect(await screen.findByText('Map needs a connection')).toBeOnTheScreen();
  expect(await screen.findByText('Pandan Corner')).toBeOnTheScreen();
});

it('opens directions to a saved venue in the platform’s maps app while offline', async () => {
  await openVenuesOffline();

  await pressButton(/^Pandan Corner/);
  await pressButton('Directions');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=1.283900,103.843600',
      android: 'geo:0,0?q=1.283900,103.843600(Pandan%20Corner)',
    }),
  );
});
