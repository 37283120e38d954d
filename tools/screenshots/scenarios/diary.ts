import type { Page } from 'playwright-core';
import type { AccountOptions } from '../accounts';
import { DIARY_TIME, seedDiaryWeek, seedPhotoMeal } from '../fixtures/diaryEntries';
import { deleteRecordsRemotely } from '../remoteDeletion';
import type { Scenario } from '../scenario';
import {
  enterText,
  failRequests,
  openTab,
  pressButton,
  pressControl,
  stallRequests,
  waitForText,
} from '../steps';

const WEEK_ACCOUNT: AccountOptions = { seed: seedDiaryWeek, isPremium: true };
const IBS_ACCOUNT: AccountOptions = {
  ...WEEK_ACCOUNT,
  profile: {
    hasIbs: true,
    fodmapGroups: ['fructans', 'lactose'],
    excludedIngredients: [{ foodId: 'milk', name: 'milk' }],
  },
};

function createScenario(
  name: string,
  runSteps: Scenario['runSteps'],
  { query, ...options }: Partial<Scenario> = {},
): Scenario {
  return {
    name,
    runSteps,
    account: WEEK_ACCOUNT,
    query: { time: DIARY_TIME, ...query },
    ...options,
  };
}

async function logMeal(page: Page): Promise<void> {
  await openTab(page, 'Log');
  await enterText(page, 'What did you eat?', 'Cheese sandwich and an apple');
  await pressButton(page, 'Save meal');
  await waitForText(page, 'Meal saved');
  await page.getByText('Meal saved').waitFor({ state: 'hidden' });
}

async function logMealOffline(page: Page): Promise<void> {
  await waitForText(page, 'Nothing logged today');
  await page.context().setOffline(true);
  await logMeal(page);
  await waitForText(page, 'not backed up yet');
}

/** The first two syncs belong to the preview's sign-in, which precedes the launch. */
async function stallLaunchSync(page: Page): Promise<void> {
  await stallRequests(page, '/sync');
  await page.route('**/sync', (route) => route.continue(), { times: 2 });
}

async function openReactionForm(page: Page): Promise<void> {
  await openTab(page, 'Log');
  await pressControl(page, 'radio', 'Reaction');
}

async function startDictation(page: Page, expectedText: string): Promise<void> {
  await openTab(page, 'Log');
  await pressButton(page, 'Log by voice');
  await waitForText(page, expectedText);
}

async function searchDiary(page: Page, query: string, expectedText: string): Promise<void> {
  await pressButton(page, 'Search diary');
  await enterText(page, 'Search your diary', query);
  await waitForText(page, expectedText);
}

async function openEntry(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, name);
  await page.getByLabel('Edit entry').waitFor();
}

export const scenarios: Scenario[] = [
  createScenario('diary-today', (page) => waitForText(page, 'High gluten risk')),
  createScenario('diary-empty', (page) => waitForText(page, 'Nothing logged'), { account: {} }),
  createScenario('diary-loading', (page) => page.getByLabel('Loading').waitFor(), {
    account: {},
    preparePage: stallLaunchSync,
  }),
  createScenario('diary-partial-total', async (page) => {
    await pressControl(page, 'radio', /Thursday/);
    await waitForText(page, 'Covers 2 of 3');
  }),
  createScenario('diary-hidden-calories', (page) => waitForText(page, 'Avoid list'), {
    account: {
      ...WEEK_ACCOUNT,
      profile: { ...IBS_ACCOUNT.profile, dietType: 'reducing', hideCalories: true },
    },
  }),
  createScenario('diary-offline', logMealOffline, { account: {} }),
  createScenario(
    'diary-sync-details',
    async (page) => {
      await logMealOffline(page);
      await pressButton(page, /not backed up yet/);
      await waitForText(page, 'Nothing is lost');
    },
    { account: {} },
  ),
  createScenario(
    'diary-quota-exceeded',
    async (page) => {
      await logMeal(page);
      await pressButton(page, 'Close');
      await waitForText(page, 'Analyse with Premium');
    },
    { account: { usedCallCount: 10 } },
  ),
  createScenario('diary-new-entry', logMeal),
  createScenario('diary-search', (page) => searchDiary(page, 'egg', 'Yesterday')),
  createScenario('diary-search-empty', (page) => searchDiary(page, 'sushi', 'No entries found')),
  createScenario(
    'log-meal',
    async (page) => {
      await openTab(page, 'Log');
      await waitForText(page, 'Log again');
    },
    { account: { seed: seedDiaryWeek, usedCallCount: 7 } },
  ),
  createScenario(
    'log-photo',
    async (page) => {
      await openTab(page, 'Log');
      await enterText(page, 'What did you eat?', 'Grilled salmon, rice and broccoli');
      await pressButton(page, 'Add photo');
      await pressButton(page, 'Take a photo');
      await waitForText(page, 'Remove photo');
    },
    { account: { usedCallCount: 3 } },
  ),
  createScenario('log-voice', (page) => startDictation(page, 'Grilled salmon')),
  createScenario('log-voice-denied', (page) => startDictation(page, 'Open settings'), {
    query: { denied: 'microphone' },
  }),
  createScenario(
    'log-reaction',
    async (page) => {
      await openReactionForm(page);
      await pressControl(page, 'checkbox', 'Bloating');
      await pressControl(page, 'radio', /Moderate/);
      await pressControl(page, 'radio', /Type 2/);
    },
    { account: IBS_ACCOUNT },
  ),
  createScenario('log-reaction-severe', async (page) => {
    await openReactionForm(page);
    await pressControl(page, 'checkbox', 'Stomach pain');
    await pressControl(page, 'radio', /Very severe/);
    await pressControl(page, 'checkbox', 'Bloating');
  }),
  createScenario('log-other-symptom', async (page) => {
    await openReactionForm(page);
    await pressButton(page, 'Other symptom');
    await waitForText(page, 'Or name your own');
  }),
  createScenario('entry-meal', (page) => openEntry(page, /Pasta with pesto/)),
  createScenario('entry-sensitivities', (page) => openEntry(page, /Pasta with pesto/), {
    account: IBS_ACCOUNT,
  }),
  createScenario('entry-photo', (page) => openEntry(page, /Meal photo/), {
    account: { seed: seedPhotoMeal },
  }),
  createScenario('entry-unrecognized-food', async (page) => {
    await pressControl(page, 'radio', /Thursday/);
    await openEntry(page, /Grilled chicken/);
    await enterText(page, 'Add an ingredient', 'Nan’s secret mix');
    await pressButton(page, 'Add');
    await waitForText(page, 'was not recognised');
    await enterText(page, 'Add an ingredient', 'gar');
  }),
  createScenario('entry-reaction', async (page) => {
    await pressControl(page, 'radio', /Wednesday/);
    await openEntry(page, /Stomach pain/);
  }),
  createScenario(
    'entry-analysis-failed',
    async (page) => {
      await logMeal(page);
      await openEntry(page, /Analysis failed/);
    },
    { account: {}, preparePage: (page) => failRequests(page, '/ai/', 400, 'invalid_request') },
  ),
  createScenario('entry-deleted', async (page) => {
    await openEntry(page, /Pasta with pesto/);
    await deleteRecordsRemotely(page, 'entries');
    await waitForText(page, 'has been deleted');
  }),
  createScenario('entry-editor', async (page) => {
    await openEntry(page, /Pasta with pesto/);
    await pressButton(page, 'Edit entry');
    await waitForText(page, 'Save changes');
  }),
];
