import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { DEMO_EMAIL, fetchSignInCode } from '../screenshots/accounts';
import { exportPreview, type PreviewStack, startPreviewStack } from '../screenshots/previewStack';
import { enterText, openTab, pressButton, waitForText } from '../screenshots/steps';

/** The demo account's history does not contain this meal. */
const MEAL_TEXT = '175 g pasta with pesto';

let stack: PreviewStack;

beforeAll(async () => {
  const exportDirectory = await mkdtemp(join(tmpdir(), 'platesift-preview-'));
  await exportPreview(exportDirectory);
  stack = await startPreviewStack(exportDirectory);

  return async () => {
    await stack.close();
    await rm(exportDirectory, { recursive: true });
  };
});

it('signs in, logs a meal and shows its gluten risk', async () => {
  const page = await stack.browser.newPage({ viewport: { width: 390, height: 1600 } });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto(`${stack.previewUrl}/?apiPort=${new URL(stack.apiUrl).port}`);

  await enterText(page, 'Email address', DEMO_EMAIL);
  await pressButton(page, 'Email me a code');
  await waitForText(page, 'Check your email');
  await enterText(page, 'Sign-in code', await fetchSignInCode(stack.apiUrl, DEMO_EMAIL));

  await openTab(page, 'Log');
  await enterText(page, 'What did you eat?', MEAL_TEXT);
  await pressButton(page, 'Save meal');

  const entryCard = page.getByRole('button').filter({ hasText: MEAL_TEXT }).first();
  await expect
    .poll(() => entryCard.textContent(), { timeout: 30_000 })
    .not.toMatch(/Analysis (pending|failed)/);
  expect(await entryCard.textContent()).toContain('High gluten risk');
  expect(pageErrors).toEqual([]);
});
