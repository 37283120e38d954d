import type { Page } from 'playwright-core';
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

const EXHAUSTED_ACCOUNT = { usedCallCount: 10 };

async function openPaywall(page: Page): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, 'Get Premium');
}

function createPurchaseScenario(
  name: string,
  expectedText: string,
  options: Partial<Scenario>,
): Scenario {
  return {
    name,
    account: { usedCallCount: 6 },
    ...options,
    async runSteps(page) {
      await openPaywall(page);
      await pressButton(page, /^Subscribe/);
      await waitForText(page, expectedText);
    },
  };
}

function createSectionScenario(name: string, account: Scenario['account']): Scenario {
  return {
    name,
    account,
    async runSteps(page) {
      await pressButton(page, 'Profile');
      await scrollToText(page, 'Automatic analysis');
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'paywall-entry',
    account: EXHAUSTED_ACCOUNT,
    async runSteps(page) {
      await openTab(page, 'Log');
      await enterText(page, 'What did you eat?', 'Pasta with pesto');
      await pressButton(page, 'Save meal');
      await waitForText(page, 'Subscribe');
    },
  },
  {
    name: 'paywall-label',
    account: EXHAUSTED_ACCOUNT,
    async runSteps(page) {
      await openTab(page, 'Scan');
      await pressControl(page, 'radio', 'Label photo');
      await pressButton(page, 'Take photo');
      await waitForText(page, 'Subscribe');
    },
  },
  {
    name: 'paywall-unavailable',
    query: { purchase: 'unavailable' },
    async runSteps(page) {
      await openPaywall(page);
      await waitForText(page, 'cannot be bought');
    },
  },
  {
    name: 'paywall-offline',
    async runSteps(page) {
      await openPaywall(page);
      await page.context().setOffline(true);
      await waitForText(page, 'Connect to the internet');
    },
  },
  createPurchaseScenario('paywall-purchasing', 'Subscribe', {
    preparePage: (page) => stallRequests(page, '/receipts'),
  }),
  createPurchaseScenario('paywall-canceled', 'Purchase cancelled', {
    query: { purchase: 'canceled' },
  }),
  createPurchaseScenario('paywall-pending', 'Waiting for approval', {
    query: { purchase: 'pending' },
  }),
  createPurchaseScenario('paywall-rejected', 'didn’t go through', {
    preparePage: (page) => failRequests(page, '/receipts', 400, 'invalid_receipt'),
  }),
  createPurchaseScenario('paywall-unverified', 'not confirmed yet', {
    preparePage: (page) => failRequests(page, '/receipts', 503, 'store_unavailable'),
  }),
  createSectionScenario('subscription-free', { usedCallCount: 3 }),
  createSectionScenario('subscription-premium', { isPremium: true }),
  {
    name: 'account-deletion',
    account: { isPremium: true },
    async runSteps(page) {
      await pressButton(page, 'Profile');
      await pressButton(page, /Delete account/);
      await waitForText(page, 'Export my diary first');
    },
  },
];
