import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { delay, memoize, noop } from 'es-toolkit';
import type { BrowserContext, Page } from 'playwright-core';
import { createAccount, DEMO_EMAIL, signIn } from './accounts';
import type { PreviewStack } from './previewStack';
import type { Scenario } from './scenario';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const STEP_TIMEOUT_MS = 20_000;
const SETTLE_INTERVAL_MS = 200;
const MAX_SETTLE_CHECK_COUNT = 5;

interface CaptureOptions {
  stack: PreviewStack;
  /** No other scenario may use it at the same time. */
  browserContext: BrowserContext;
  outputDirectory: string;
}

const signInToDemoAccount = memoize((apiUrl: string) => signIn(apiUrl, DEMO_EMAIL));

/** Writes `<name>.light.png` and `<name>.dark.png`, or writes `<name>.failed.png` and rejects. */
export async function captureScenario(
  scenario: Scenario,
  { stack, browserContext, outputDirectory }: CaptureOptions,
): Promise<void> {
  const pathPrefix = join(outputDirectory, scenario.name);
  await rm(`${pathPrefix}.failed.png`, { force: true });
  const page = await browserContext.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const pageError = new Promise<never>((_, reject) => page.once('pageerror', reject));

  try {
    await Promise.race([pageError, runScenario(page, stack, scenario, pathPrefix)]);
  } catch (error) {
    await page.screenshot({ path: `${pathPrefix}.failed.png` }).catch(noop);
    throw error;
  } finally {
    await page.close();
  }
}

async function runScenario(
  page: Page,
  { apiUrl, previewUrl }: PreviewStack,
  scenario: Scenario,
  pathPrefix: string,
): Promise<void> {
  const { account = {} } = scenario;
  const query = new URLSearchParams({ ...scenario.query, apiPort: new URL(apiUrl).port });
  if (account !== 'signed_out') {
    const response = await (account === 'demo'
      ? signInToDemoAccount(apiUrl)
      : createAccount(apiUrl, account));
    query.set('account', response.user.authSubject);
    // Parallel pages of one account would invalidate each other's sign-in codes.
    await page.route('**/auth/verify', (route) => route.fulfill({ json: response }));
  }

  await resetDevice(page, previewUrl);
  await scenario.preparePage?.(page);
  await page.goto(`${previewUrl}/?${query}`);
  await scenario.runSteps(page);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}.png`, animations: 'disabled' });
  }
}

async function resetDevice(page: Page, origin: string): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage' });
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.context().setOffline(false);
}

/** Waits until the document stops changing. The wait is bounded, since some animations loop. */
async function waitUntilSettled(page: Page): Promise<void> {
  let previousHtml = await page.content();
  for (let checkCount = 0; checkCount < MAX_SETTLE_CHECK_COUNT; checkCount++) {
    await delay(SETTLE_INTERVAL_MS);
    const html = await page.content();
    if (html === previousHtml) return;
    previousHtml = html;
  }
}
