import type { Page } from 'playwright-core';
import { createSavedVenueFields } from '../../../apps/mobile/test/venueFields';
import type { AccountOptions } from '../accounts';
import type { Scenario } from '../scenario';
import {
  enterText,
  failRequests,
  pressButton,
  pressControl,
  scrollToText,
  stallRequests,
  waitForText,
} from '../steps';
import { createScenarioFactory } from '../tabScenarios';

const EMPTY_AREA_LOCATION = '52.3,-3.7';

const ACCOUNT_WITH_SAVED_VENUES: AccountOptions = {
  seed: (seeder) =>
    seeder.createRecords('savedVenues', [
      createSavedVenueFields(),
      createSavedVenueFields({
        providerId: 'node/901',
        name: 'The Old Granary Bakehouse and Afternoon Tea Rooms',
        category: 'bakery',
        glutenFreeStatus: 'only',
        lat: 51.52,
        lon: -0.1,
        openingHours: null,
        weeklyHours: null,
      }),
    ]),
};

const createScenario = createScenarioFactory('Places');

async function openVenue(page: Page, name: string): Promise<void> {
  await enterText(page, 'Place or city', name);
  await pressButton(page, new RegExp(`^${name},`));
}

export const scenarios: Scenario[] = [
  createScenario('venues-map', [], 'gluten-free listings'),
  createScenario(
    'venues-map-preview',
    [/^Green Loaf,/, (page) => page.mouse.move(4, 260), (page) => page.mouse.wheel(0, -200)],
    'Search this area',
  ),
  createScenario('venues-map-legend', ['What the pins mean'], 'Always ask staff'),
  createScenario('venues-map-empty', [], 'No places within', {
    query: { location: EMPTY_AREA_LOCATION },
  }),
  createScenario('venues-map-error', [], 'Places didn’t load', {
    preparePage: (page) => failRequests(page, '/venues'),
  }),
  createScenario(
    'venues-map-city',
    [(page) => enterText(page, 'City or town', 'Paris'), (page) => page.keyboard.press('Enter')],
    'gluten-free listings',
    {
      query: { denied: 'location' },
    },
  ),
  createScenario('venues-radius', [/^Search within/], '10 km'),
  createScenario('venues-list', ['Show list'], 'Green Loaf'),
  createScenario('venues-list-loading', [], 'Looking for places', {
    query: { map: 'false' },
    preparePage: (page) => stallRequests(page, '/venues'),
  }),
  createScenario('venues-list-empty', [], 'No places within', {
    query: { map: 'false', location: EMPTY_AREA_LOCATION },
  }),
  createScenario('venues-location-prompt', [], 'Use my location', {
    query: { undetermined: 'location' },
  }),
  createScenario('venues-location-denied', [], 'Where are you eating?', {
    query: { denied: 'location' },
  }),
  createScenario(
    'venues-search-cities',
    [(page) => enterText(page, 'Place or city', 'Paris')],
    'France',
  ),
  createScenario(
    'venues-search-names',
    [(page) => enterText(page, 'Place or city', 'green')],
    'Cities',
  ),
  createScenario(
    'venues-search-empty',
    [(page) => enterText(page, 'Place or city', 'qzxqzx')],
    'Check the spelling',
  ),
  createScenario(
    'venues-offline',
    [
      'Saved places',
      (page) => waitForText(page, 'Pandan Corner'),
      'Back',
      (page) => page.context().setOffline(true),
    ],
    'Pandan Corner',
    {
      account: ACCOUNT_WITH_SAVED_VENUES,
    },
  ),
  createScenario('venues-offline-empty', [], 'Map needs a connection', {
    query: { offline: 'true' },
  }),
  createScenario('saved-venues', ['Saved places'], 'Pandan Corner', {
    account: ACCOUNT_WITH_SAVED_VENUES,
  }),
  createScenario('saved-venues-empty', ['Saved places'], 'No saved places yet'),
  createScenario('venue-detail', [(page) => openVenue(page, 'Green Loaf')], 'Before you order'),
  createScenario(
    'venue-detail-hours',
    [(page) => openVenue(page, 'Saffron Steps'), (page) => scrollToText(page, 'Times are local')],
    'Opening hours',
  ),
  createScenario(
    'venue-detail-missing-data',
    [(page) => openVenue(page, 'Blue Heron Noodles')],
    'Before you order',
  ),
  createScenario('dining-card', ['Dining card'], 'My dietary needs'),
  createScenario(
    'dining-card-translated',
    ['Dining card', (page) => pressControl(page, 'radio', 'Deutsch')],
    'Not translated',
    {
      account: {
        profile: {
          celiacStatus: 'diagnosed',
          excludedIngredients: [{ name: 'Quorn' }],
        },
      },
    },
  ),
];
