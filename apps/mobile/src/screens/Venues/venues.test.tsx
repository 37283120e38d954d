import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { noop } from 'es-toolkit';
import { renderSignedInApp, type TestDevice } from '../../../test/renderApp';
import { respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import {
  enterText,
  moveMap,
  openTab,
  pressButton,
  pressControl,
  setAppState,
  submitText,
} from '../../../test/userSteps';
import { createSavedVenueFields } from '../../../test/venueFields';

const SEARCH_LABEL = 'Place or city';
const GREEN_LOAF_PIN = 'Green Loaf, Bakery, Listed as all gluten-free';
const MUNICH_REGION = { lat: 48.137, lon: 11.575, radiusMeters: 1000 };

async function openVenuesTab(configureDevice?: (device: TestDevice) => unknown) {
  const app = await renderSignedInApp({ configureDevice });
  await openTab('Places');
  return app;
}

async function findPinNames() {
  const pins = await screen.findAllByTestId('map-pin');
  return pins.map((pin) => pin.props.accessibilityLabel.split(',')[0]);
}

describe('location', () => {
  it('gives the reason before prompting for the permission', async () => {
    const app = await openVenuesTab(
      (device) => (device.permissions.statuses.location = 'undetermined'),
    );
    await screen.findByText(/uses your location only to look up nearby places/);
    expect(app.device.permissions.statuses.location).toBe('undetermined');

    await pressButton('Use my location');

    expect(await findPinNames()).toContain('Green Loaf');
  });

  it('does not read the position when the app returns to another tab', async () => {
    const app = await openVenuesTab();
    await findPinNames();
    await openTab('Diary');
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + millisecondsInHour);

    await setAppState('background');
    await setAppState('active');
    dateSpy.mockRestore();

    expect(app.device.location.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('offers a retry when the device finds no position', async () => {
    await openVenuesTab((device) => device.location.getCurrentPosition.mockResolvedValueOnce(null));

    await pressButton('Try again');

    expect(await findPinNames()).toContain('Green Loaf');
  });
});

describe('map', () => {
  it('opens a venue from the preview card of its pin', async () => {
    await openVenuesTab();

    await pressButton(GREEN_LOAF_PIN);
    await pressButton(/^Green Loaf.*0.2 mi away/);

    expect(await screen.findByText('4 Millet Yard, London')).toBeOnTheScreen();
  });

  it.each([1000, 500_000])('searches a moved map with a radius of %d m', async (radiusMeters) => {
    await openVenuesTab();

    await moveMap({ ...MUNICH_REGION, radiusMeters });
    await pressButton('Search this area');

    expect(await findPinNames()).toContain('Backstube Hirsekorn');
  });

  it('returns from another area to the user’s position', async () => {
    await openVenuesTab();
    await moveMap(MUNICH_REGION);
    await pressButton('Search this area');

    await pressButton('Show places near me');

    expect(await screen.findByLabelText(GREEN_LOAF_PIN)).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await openVenuesTab();

    await pressControl('checkbox', 'Bakery');

    expect(await findPinNames()).toEqual([
      'Green Loaf',
      'Almond & Ash',
      'The Crumb Society',
      'Pâtisserie Odile',
    ]);
  });

  it('filters by open now', async () => {
    await openVenuesTab((device) =>
      device.clock.setTime(`${new Date().getFullYear()}-01-15T04:00Z`),
    );

    await pressControl('checkbox', 'Open now');

    expect(await findPinNames()).toEqual(['Night Owl Diner']);
  });

  it('searches within the selected radius', async () => {
    await openVenuesTab();
    expect(await findPinNames()).not.toContain('Canalside Crêpes');

    await pressButton('Search within 1.2 mi');
    await pressControl('radio', '3.1 mi');

    expect(await screen.findByLabelText(/^Canalside Crêpes/)).toBeOnTheScreen();
  });

  it('applies a filter before the server responds', async () => {
    const app = await openVenuesTab();
    await findPinNames();
    app.device.network.handleNextRequest('/venues', () => new Promise(noop));

    await pressControl('checkbox', 'Bakery');

    expect(screen.getAllByTestId('map-pin')).toHaveLength(4);
  });

  it('zooms in to separate the venues of a truncated result', async () => {
    const venues = [0, 1].map((index) => ({
      ...createSavedVenueFields({ providerId: `node/${index}`, glutenFreeStatus: 'unknown' }),
      lat: 51.51 + index / 1000,
      lon: -0.13,
      distanceMeters: index * 111,
    }));

    await openVenuesTab((device) =>
      device.network.handleNextRequest('/venues', async () => ({
        status: 200,
        data: { venues, isTruncated: true },
      })),
    );

    expect(await findPinNames()).toHaveLength(2);
  });

  it('offers a wider radius in an area without venues', async () => {
    await openVenuesTab((device) =>
      device.location.getCurrentPosition.mockResolvedValue({ lat: 51.575, lon: -0.145 }),
    );
    await screen.findByText('No places within 1.2 mi');

    await pressButton('Widen to 3.1 mi');

    expect(await findPinNames()).toEqual(['Canalside Crêpes']);
  });

  it('retries after a server error', async () => {
    await openVenuesTab((device) =>
      device.network.handleNextRequest('/venues', respondWithError(500, 'internal_error')),
    );
    await screen.findByText('Places didn’t load');

    await pressButton('Try again');

    expect(await findPinNames()).toContain('Green Loaf');
  });

  it('lists the latest result after the connection is lost', async () => {
    const app = await openVenuesTab();
    await findPinNames();

    app.setConnected(false);

    await screen.findByText('Map needs a connection');
    expect(await screen.findByText('Green Loaf')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const app = await renderSignedInApp();
    app.setConnected(false);
    await openTab('Places');
    await screen.findByText('Map needs a connection');

    app.setConnected(true);

    expect(await findPinNames()).toContain('Green Loaf');
  });
});

describe('list', () => {
  it('lists a venue with a gluten-free signal before a nearer one without', async () => {
    await openVenuesTab();

    await pressButton('Show list');

    const [firstCard] = await screen.findAllByLabelText(/ away, /);
    expect(firstCard).toHaveTextContent(/Green Loaf/);
  });

  it('returns from a city to the user’s position', async () => {
    await openVenuesTab((device) => (device.isMapAvailable = false));
    await submitText(SEARCH_LABEL, 'Munich');
    await screen.findByText('Backstube Hirsekorn');

    await pressButton('Show places near me');

    expect(await screen.findByText('Green Loaf')).toBeOnTheScreen();
  });

  it('replaces the map when no map is available', async () => {
    await openVenuesTab((device) => (device.isMapAvailable = false));

    expect(await screen.findByText('Green Loaf')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Show map')).not.toBeOnTheScreen();
  });
});

describe('text search', () => {
  it('finds a venue by name beyond the selected radius', async () => {
    await openVenuesTab();

    await enterText(SEARCH_LABEL, ' CREPES ');

    expect(await screen.findByText('Canalside Crêpes')).toBeOnTheScreen();
  });

  it('lists a category without suggesting cities of a similar spelling', async () => {
    await openVenuesTab();
    await submitText(SEARCH_LABEL, 'bakery');

    await screen.findByText('Green Loaf');

    expect(screen.queryByText('Cities')).not.toBeOnTheScreen();
  });

  it('offers the alternatives of an ambiguous city', async () => {
    await openVenuesTab();
    await submitText(SEARCH_LABEL, 'Paris');

    await pressButton('Other cities with this name');
    await pressButton(/^Paris, Texas/);

    expect(await screen.findByText('Paris, Texas')).toBeOnTheScreen();
  });

  it('suggests a city for a misspelled name', async () => {
    await openVenuesTab();
    await submitText(SEARCH_LABEL, 'Munnich');

    await pressButton('Munich, Germany');

    expect(await findPinNames()).toContain('Backstube Hirsekorn');
  });

  it('reports text that matches nothing', async () => {
    await openVenuesTab();

    await submitText(SEARCH_LABEL, 'qzxqzx');

    expect(await screen.findByText('No city or nearby place matches')).toBeOnTheScreen();
  });
});
