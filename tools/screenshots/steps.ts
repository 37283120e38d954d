import type { ErrorCode } from '@platesift/domain/contracts/errors';
import { noop } from 'es-toolkit';
import type { Page } from 'playwright-core';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** A string must equal the whole accessible name. The first match is pressed. */
export async function pressControl(page: Page, role: Role, name: Name): Promise<void> {
  await page.getByRole(role, { name, exact: true }).first().click();
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return pressControl(page, 'button', name);
}

export function openTab(page: Page, name: string): Promise<void> {
  return pressControl(page, 'tab', name);
}

export async function enterText(page: Page, label: Name, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

/** A string matches any text that contains it. */
export async function waitForText(page: Page, text: Name): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function scrollToText(page: Page, text: Name): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Leaves API requests whose path starts with `pathPrefix` unanswered, for a loading state. */
export async function stallRequests(page: Page, pathPrefix: string): Promise<void> {
  await page.route((url) => url.pathname.startsWith(pathPrefix), noop);
}

export async function failRequests(
  page: Page,
  pathPrefix: string,
  status = 500,
  code: ErrorCode = 'internal_error',
): Promise<void> {
  await page.route(
    (url) => url.pathname.startsWith(pathPrefix),
    (route) => route.fulfill({ status, json: { code, message: 'Injected by a scenario' } }),
  );
}
