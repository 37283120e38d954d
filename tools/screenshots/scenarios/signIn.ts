import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';
import { enterText, failRequests, pressButton, waitForText } from '../steps';

async function submitEmail(page: Page, email = 'sam@example.com'): Promise<void> {
  await enterText(page, 'Email address', email);
  await pressButton(page, 'Email me a code');
}

async function failStorageReads(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const storageError = new Error('Injected by a scenario');
    Storage.prototype.getItem = () => {
      throw storageError;
    };
    // The app reports the error, which would otherwise fail the scenario.
    window.addEventListener('error', (event) => {
      if (event.error === storageError) event.preventDefault();
    });
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'launch-storage-failed',
    account: 'signed_out',
    preparePage: failStorageReads,
    runSteps: (page) => waitForText(page, 'couldn’t be opened'),
  },
  {
    name: 'welcome-default',
    account: 'signed_out',
    runSteps: (page) => waitForText(page, 'Email me a code'),
  },
  {
    name: 'welcome-invalid-address',
    account: 'signed_out',
    async runSteps(page) {
      await submitEmail(page, 'sam@example');
      await waitForText(page, 'Enter your email address');
    },
  },
  {
    name: 'welcome-offline',
    account: 'signed_out',
    query: { offline: 'true' },
    async runSteps(page) {
      await submitEmail(page);
      await waitForText(page, 'Check your connection');
    },
  },
  {
    name: 'welcome-token-expired',
    async runSteps(page) {
      await page.getByRole('tablist').waitFor();
      await failRequests(page, '/me', 401, 'unauthorized');
      await page.evaluate(() => window.dispatchEvent(new Event('online')));
      await waitForText(page, 'Please sign in again');
    },
  },
  {
    name: 'sign-in-code-typing',
    account: 'signed_out',
    async runSteps(page) {
      await submitEmail(page);
      await enterText(page, 'Sign-in code', '481');
    },
  },
  {
    name: 'sign-in-code-wrong',
    account: 'signed_out',
    preparePage: (page) => failRequests(page, '/auth/verify', 400, 'invalid_code'),
    async runSteps(page) {
      await submitEmail(page);
      await enterText(page, 'Sign-in code', '481905');
      await waitForText(page, 'isn’t right');
    },
  },
];
