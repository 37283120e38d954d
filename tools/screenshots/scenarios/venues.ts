import type { Page } from 'playwright-core';
import { createSavedVenueFields } from '../../../apps/mobile/test/venueFields';
import type { AccountOptions } from '../accounts';
import type { Scenario } from '../scenario';
import {
  enterText,
  failRequests,
  openTab,
  pressButton,
  pressControl,
  scrollToText,
  stallRequests,
  waitForText,
} from '../steps';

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

/** Opens the tab, runs `options.runSteps` and waits for `expectedText`. */
function createScenario(
  name: string,
  expectedText: string,
  options: Partial<Scenario> = {},
): Scenario {
  return {
    name,
    ...options,
    async runSteps(page) {
      await openTab(page, 'Places');
      await options.runSteps?.(page);
      await waitForText(page, expectedText);
    },
  };
}

async function openVenue(page: Page, name: string): Promise<void> {
  await enterText(page, 'Place or city', name);
  await pressButton(page, new RegExp(`^${name},`));
}

export const scenarios: Scenario[] = [
  createScenario('venues-map', 'gluten-free listings'),
  createScenario('venues-map-preview', 'Search this area', {
    async runSteps(page) {
      await pressButton(page, /^Green Loaf,/);
      await page.mouse.move(4, 260);
      await page.mouse.wheel(0, -200);
    },
  }),
  createScenario('venues-map-legend', 'Always ask staff', {
    runSteps: (page) => pressButton(page, 'What the pins mean'),
  }),
  createScenario('venues-map-empty', 'No places within', {
    query: { location: EMPTY_AREA_LOCATION },
  }),
  createScenario('venues-map-error', 'Places didn’t load', {
    preparePage: (page) => failRequests(page, '/venues'),
  }),
  createScenario('venues-map-city', 'gluten-free listings', {
    query: { denied: 'location' },
    async runSteps(page) {
      await enterText(page, 'City or town', 'Paris');
      await page.keyboard.press('Enter');
    },
  }),
  createScenario('venues-radius', '10 km', {
    runSteps: (page) => pressButton(page, /^Search within/),
  }),
  createScenario('venues-list', 'Green Loaf', {
    runSteps: (page) => pressButton(page, 'Show list'),
  }),
  createScenario('venues-list-loading', 'Looking for places', {
    query: { map: 'false' },
    preparePage: (page) => stallRequests(page, '/venues'),
  }),
  createScenario('venues-list-empty', 'No places within', {
    query: { map: 'false', location: EMPTY_AREA_LOCATION },
  }),
  createScenario('venues-location-prompt', 'Use my location', {
    query: { undetermined: 'location' },
  }),
  createScenario('venues-location-denied', 'Where are you eating?', {
    query: { denied: 'location' },
  }),
  createScenario('venues-search-cities', 'France', {
    runSteps: (page) => enterText(page, 'Place or city', 'Paris'),
  }),
  createScenario('venues-search-names', 'Cities', {
    runSteps: (page) => enterText(page, 'Place or city', 'green'),
  }),
  createScenario('venues-search-empty', 'Check the spelling', {
    runSteps: (page) => enterText(page, 'Place or city', 'qzxqzx'),
  }),
  createScenario('venues-offline', 'Pandan Corner', {
    account: ACCOUNT_WITH_SAVED_VENUES,
    async runSteps(page) {
      await pressButton(page, 'Saved places');
      await waitForText(page, 'Pandan Corner');
      await pressButton(page, 'Back');
      await page.context().setOffline(true);
    },
  }),
  createScenario('venues-offline-empty', 'Map needs a connection', { query: { offline: 'true' } }),
  createScenario('saved-venues', 'Pandan Corner', {
    account: ACCOUNT_WITH_SAVED_VENUES,
    runSteps: (page) => pressButton(page, 'Saved places'),
  }),
  createScenario('saved-venues-empty', 'No saved places yet', {
    runSteps: (page) => pressButton(page, 'Saved places'),
  }),
  createScenario('venue-detail', 'Before you order', {
    runSteps: (page) => openVenue(page, 'Green Loaf'),
  }),
  createScenario('venue-detail-hours', 'Opening hours', {
    async runSteps(page) {
      await openVenue(page, 'Saffron Steps');
      await scrollToText(page, 'Times are local');
    },
  }),
  createScenario('venue-detail-missing-data', 'Before you order', {
    runSteps: (page) => openVenue(page, 'Blue Heron Noodles'),
  }),
  createScenario('dining-card', 'My dietary needs', {
    runSteps: (page) => pressButton(page, 'Dining card'),
  }),
  createScenario('dining-card-translated', 'Not translated', {
    account: {
      profile: {
        celiacStatus: 'diagnosed',
        excludedIngredients: [{ name: 'Quorn' }],
      },
    },
    async runSteps(page) {
      await pressButton(page, 'Dining card');
      await pressControl(page, 'radio', 'Deutsch');
    },
  }),
];
