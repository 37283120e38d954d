import { NOODLES_TEXT, seedRecipes } from '../fixtures/recipes';
import { deleteRecordsRemotely } from '../remoteDeletion';
import type { Scenario } from '../scenario';
import { enterText, scrollToText, waitForText } from '../steps';
import { createScenarioFactory, type Step } from '../tabScenarios';

const OPEN_FRITTATA = /^Spinach and potato frittata/;
const OPEN_PASTE_FORM = ['Add a recipe', /^Paste a recipe/];
const PASTE_NOODLES: Step[] = [
  ...OPEN_PASTE_FORM,
  (page) => enterText(page, 'Recipe text', NOODLES_TEXT),
  'Check recipe',
];
const START_TIMER = [OPEN_FRITTATA, 'Start cooking', 'Start 8 min timer'];

const createScenario = createScenarioFactory('Recipes', { account: { seed: seedRecipes } });

export const scenarios: Scenario[] = [
  createScenario('recipes-empty', [], 'Saved recipes appear here.', { account: {} }),
  createScenario('recipes-list', [], 'Lemon salmon traybake'),
  createScenario(
    'recipes-no-match',
    [(page) => enterText(page, 'Search saved recipes', 'tofu')],
    'No recipes match',
  ),
  createScenario('recipes-sort', ['Sort recipes'], 'Quickest first'),
  createScenario('recipes-menu', ['Options for Lemon salmon traybake'], 'Share as text'),
  createScenario('recipes-add', ['Add a recipe'], 'Write a recipe'),
  createScenario('recipes-unsaved', [/^Unsaved recipes/], 'Save again'),
  createScenario('recipe-detail-saved', [OPEN_FRITTATA], 'Last cooked'),
  createScenario(
    'recipe-detail-notes',
    [OPEN_FRITTATA, (page) => scrollToText(page, 'Always check the packaging')],
    'Per serving',
  ),
  createScenario(
    'recipe-detail-deleted',
    [OPEN_FRITTATA, (page) => deleteRecordsRemotely(page, 'recipes')],
    'no longer here',
  ),
  createScenario('recipe-detail-photo', [/^Lemon salmon traybake/], 'Start cooking'),
  createScenario('recipe-detail-gluten', [/^Mum’s chicken noodles/], 'Use tamari', {
    account: {
      seed: seedRecipes,
      profile: {
        hasIbs: true,
        fodmapGroups: ['fructans'],
        excludedIngredients: [{ foodId: 'peanut', name: 'peanuts' }],
      },
    },
  }),
  createScenario(
    'recipe-detail-over-limit',
    [
      ...PASTE_NOODLES,
      (page) => page.context().setOffline(true),
      'Save recipe',
      (page) => waitForText(page, 'Start cooking'),
      (page) => page.context().setOffline(false),
    ],
    'Back it up with Premium',
  ),
  createScenario('recipe-paste-empty', OPEN_PASTE_FORM, 'Check recipe'),
  createScenario('recipe-editor-pasted', PASTE_NOODLES, 'Use tamari'),
  createScenario(
    'recipe-editor-errors',
    ['Add a recipe', /^Write a recipe/, 'Save recipe'],
    'Give the recipe a title.',
  ),
  createScenario(
    'recipe-editor-steps',
    [OPEN_FRITTATA, 'More options', 'Edit recipe', (page) => scrollToText(page, 'Step 2')],
    'Add step',
  ),
  createScenario(
    'recipe-editor-notes',
    [/^Lemon salmon traybake/, 'Add a note or photo'],
    'Change photo',
  ),
  createScenario('cook-mode-step', [OPEN_FRITTATA, 'Start cooking'], 'Start 8 min timer', {
    query: { undetermined: 'notifications' },
  }),
  createScenario(
    'cook-mode-timers',
    [...START_TIMER, 'Next step', 'Start 2 min timer'],
    '2 min timer running',
  ),
  createScenario('cook-mode-notifications-denied', START_TIMER, 'Notifications are off', {
    query: { denied: 'notifications' },
  }),
  createScenario(
    'cook-mode-alert',
    [
      ...START_TIMER,
      (page) => page.evaluate('{ const { now } = Date; Date.now = () => now() + 480_000; }'),
    ],
    'Time’s up',
  ),
  createScenario(
    'cook-mode-ingredients',
    [OPEN_FRITTATA, 'Start cooking', 'Ingredients'],
    'For 2 servings',
  ),
  createScenario(
    'cook-mode-finished',
    [OPEN_FRITTATA, 'Start cooking', 'Next step', 'Next step', 'Finish'],
    'Ready to eat',
  ),
  createScenario('shopping-list-items', [/^Shopping list/], 'In the basket'),
  createScenario('shopping-list-empty', ['Shopping list'], 'Nothing to buy', { account: {} }),
];
