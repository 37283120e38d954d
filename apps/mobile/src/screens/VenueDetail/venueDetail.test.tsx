import type { SavedVenueFields } from '@platesift/domain/records';
import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { renderSignedInApp } from '../../../test/renderApp';
import { openTab, pressButton, pressControl, submitText } from '../../../test/userSteps';
import { createSavedVenueFields } from '../../../test/venueFields';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

type AppOptions = Parameters<typeof renderSignedInApp>[0];

async function openSampleVenue(name: string) {
  const app = await renderSignedInApp();
  await openTab('Places');
  await submitText('Place or city', name);
  await screen.findByText(name);
  await pressButton(new RegExp(`^${name},`));
  return app;
}

async function openSavedVenues(venues: Partial<SavedVenueFields>[], options?: AppOptions) {
  await renderSignedInApp({
    seed: ({ records }) =>
      Promise.all(
        venues.map((venue) => records.createRecord('savedVenues', createSavedVenueFields(venue))),
      ),
    ...options,
  });
  await openTab('Places');
  await screen.findAllByTestId('map-pin');
  await pressButton('Saved places');
}

async function openDiningCardOffline(options: AppOptions) {
  const app = await renderSignedInApp(options);
  app.setConnected(false);
  await openTab('Places');
  await pressButton('Show your dining card');
}

describe('details', () => {
  it('shows the source, the category’s tips and the disclaimer, and never the word "safe"', async () => {
    await openSampleVenue('Green Loaf');

    expect(
      await screen.findByText(/^From OpenStreetMap, last checked .* \d{4}\.$/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Airborne flour/)).toBeOnTheScreen();
    expect(screen.getByText(/^Always ask staff about ingredients/)).toBeOnTheScreen();
    expect(screen.queryByText(/safe/i)).not.toBeOnTheScreen();
  });

  it.each([
    ['Call', 'tel:+442079460101'],
    ['Website', 'https://green-loaf.example.com/'],
  ])('opens the link of the %s button', async (label, expectedUrl) => {
    await openSampleVenue('Green Loaf');

    await pressButton(label);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('shows the number when the device cannot call', async () => {
    await openSampleVenue('Green Loaf');
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await pressButton('Call');

    expect(await screen.findByText(/The number is \+44 20 7946 0101/)).toBeOnTheScreen();
  });

  it('omits the actions that have no data', async () => {
    await openSampleVenue('Blue Heron Noodles');

    expect(await screen.findByText('Directions')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Call|Website)$/)).not.toBeOnTheScreen();
  });

  it('evaluates the opening hours in the venue’s time zone', async () => {
    await openSavedVenues([{}], {
      configureDevice: (device) => device.clock.setTime('2027-01-04T02:00Z'),
    });

    await pressButton(/^Pandan Corner/);

    expect(await screen.findByText('Open · Closes at 17:00')).toBeOnTheScreen();
  });
});

describe('saved venues', () => {
  it('syncs a saved venue to another device', async () => {
    const app = await openSampleVenue('Green Loaf');

    await pressButton('Save');
    await screen.findByText('Saved');
    await act(() => app.session.sync.requestRun());

    const { records } = (await app.signInSecondDevice()).records.state.getState().savedVenues;
    expect([...records.values()]).toMatchObject([{ name: 'Green Loaf' }]);
  });

  it('stays unsaved after a failed write', async () => {
    const app = await openSampleVenue('Green Loaf');
    app.device.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(await screen.findByText(/storage|space/i)).toBeOnTheScreen();
    expect(screen.getByText('Save')).toBeOnTheScreen();
  });

  it('removes every record of a venue that two devices saved', async () => {
    await openSavedVenues([{ savedAt: 1 }, { savedAt: 2 }]);
    await pressButton(/^Pandan Corner/);

    await pressButton('Remove from saved places');
    await screen.findByText('Save');
    await pressButton('Back');

    expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
  });

  it('replaces an outdated gluten-free status with that of a search result', async () => {
    await openSavedVenues([
      { providerId: 'feature/3', name: 'Juniper & Rye', glutenFreeStatus: 'yes' },
    ]);

    expect(await screen.findByText('No gluten-free options')).toBeOnTheScreen();
  });
});

describe('dining card', () => {
  it('shows the profile’s needs in the selected language and in English', async () => {
    await openDiningCardOffline({ profile: { celiacStatus: 'diagnosed' } });

    await pressControl('radio', 'Deutsch');

    expect(await screen.findByText(/^Ich habe Zöliakie/)).toBeOnTheScreen();
    expect(screen.getByText(/^I have coeliac disease/)).toBeOnTheScreen();
  });

  it('shows an empty state for a profile without dietary needs', async () => {
    await openDiningCardOffline({ profile: { dietType: 'none' } });

    expect(await screen.findByText('Nothing to tell staff yet')).toBeOnTheScreen();
  });
});
