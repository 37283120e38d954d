import { parsePantryText } from '@platesift/domain/recipes';
import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';
import { enterText, openTab, pressButton, stallRequests, waitForText } from '../steps';

const INGREDIENT_LIST = 'eggs, spinach, potatoes, cheddar, bread';

async function openPantry(page: Page): Promise<void> {
  await openTab(page, 'Recipes');
  await pressButton(page, 'Cook with what you have');
}

async function addIngredients(page: Page, text: string): Promise<void> {
  await enterText(page, 'Add an ingredient', text);
  await pressButton(page, 'Add');
}

async function suggestMeal(page: Page, text: string): Promise<void> {
  await openPantry(page);
  await addIngredients(page, text);
  await pressButton(page, 'Suggest a meal');
}

function stubRecognition(page: Page, text: string): Promise<unknown> {
  return page.route('**/ai/pantry', (route) =>
    route.fulfill({ json: { ingredients: parsePantryText(text) } }),
  );
}

function createPhotoScenario(
  name: string,
  expectedText: string,
  preparePage: Scenario['preparePage'],
): Scenario {
  return {
    name,
    query: { photo: 'fridge' },
    preparePage,
    async runSteps(page) {
      await openPantry(page);
      await pressButton(page, 'Take a photo');
      await waitForText(page, expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'pantry-empty',
    async runSteps(page) {
      await openPantry(page);
      await waitForText(page, 'Start with a photo');
    },
  },
  createPhotoScenario('pantry-loading', 'Reading your photo', (page) =>
    stallRequests(page, '/ai/'),
  ),
  createPhotoScenario('pantry-error', 'Read the photo', (page) =>
    page.route('**/ai/pantry', (route) => route.abort()),
  ),
  createPhotoScenario('pantry-no-food', 'No food spotted', (page) => stubRecognition(page, '')),
  createPhotoScenario('pantry-recognized', 'Spotted', (page) =>
    stubRecognition(page, 'lettuce, tomato, milk, bread'),
  ),
  {
    name: 'pantry-autocomplete',
    async runSteps(page) {
      await openPantry(page);
      await addIngredients(page, INGREDIENT_LIST);
      await waitForText(page, 'Mine is gluten-free');
      await enterText(page, 'Add an ingredient', 'cour');
      await waitForText(page, 'Courgette');
    },
  },
  {
    name: 'pantry-staples',
    async runSteps(page) {
      await openPantry(page);
      await pressButton(page, /^Staples/);
      await waitForText(page, 'These are remembered');
    },
  },
  {
    name: 'pantry-nearest',
    async runSteps(page) {
      await suggestMeal(page, 'leeks, pasta');
      await waitForText(page, 'Nearest recipes');
    },
  },
  {
    name: 'pantry-unknown-item',
    async runSteps(page) {
      await openPantry(page);
      await addIngredients(page, 'eggs, pasta, leftovers from Sunday');
      await waitForText(page, 'We don’t know');
    },
  },
  {
    name: 'recipe-detail-all-suggestions',
    async runSteps(page) {
      await suggestMeal(page, INGREDIENT_LIST);
      await pressButton(page, /^Idea 1 of/);
      await waitForText(page, 'Meal ideas');
    },
  },
  {
    name: 'recipe-detail-suggestion',
    async runSteps(page) {
      await suggestMeal(page, INGREDIENT_LIST);
      await pressButton(page, 'Regenerate');
      await waitForText(page, 'Idea 2 of');
    },
  },
];
