import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import type { BrowserContextOptions } from 'playwright-core';
import { z } from 'zod';
import { PREVIEW_DIRECTORY } from '../dev/projects';
import { listModuleNames } from '../modules';
import { captureScenario } from './captureScenario';
import { exportPreview, type PreviewStack, startPreviewStack } from './previewStack';
import type { Scenario } from './scenario';

const SCENARIOS_URL = new URL('./scenarios/', import.meta.url);
const PARALLEL_PAGE_COUNT = 2;

const sizeSchema = z.object({
  width: z.coerce.number().int().positive(),
  height: z.coerce.number().int().positive(),
  scale: z.coerce.number().positive(),
});

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      feature: { type: 'string', multiple: true },
      filter: { type: 'string', multiple: true, default: [''] },
      width: { type: 'string', default: '390' },
      height: { type: 'string', default: '844' },
      scale: { type: 'string', default: '1' },
      'export-directory': { type: 'string', default: resolve(PREVIEW_DIRECTORY, 'dist') },
      'export-only': { type: 'boolean' },
      'skip-export': { type: 'boolean' },
    },
  });
  const exportDirectory = resolve(values['export-directory']);
  if (values['export-only']) return exportPreview(exportDirectory);

  const { width, height, scale } = sizeSchema.parse(values);
  const outputDirectory = resolve(positionals[0] ?? 'screenshots');
  const featureNames = values.feature ?? (await listModuleNames(SCENARIOS_URL));
  const scenarios = await loadScenarios(featureNames, values.filter);

  if (!values['skip-export']) await exportPreview(exportDirectory);
  const stack = await startPreviewStack(exportDirectory);
  const capturedCount = await captureScenarios(stack, scenarios, outputDirectory, {
    viewport: { width, height },
    deviceScaleFactor: scale,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  await stack.close();

  console.log(`Captured ${capturedCount} of ${scenarios.length} scenarios in ${outputDirectory}`);
  if (capturedCount < scenarios.length) process.exitCode = 1;
}

async function loadScenarios(featureNames: string[], filters: string[]): Promise<Scenario[]> {
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    featureNames.map((featureName) => import(new URL(`${featureName}.ts`, SCENARIOS_URL).href)),
  );
  const scenarios = modules
    .flatMap((module) => module.scenarios)
    .filter(({ name }) => filters.some((filter) => name.includes(filter)));
  if (scenarios.length === 0) throw new Error(`--filter "${filters}" matches no scenario name`);
  return scenarios;
}

/** Resolves to the number of successful scenarios. A failure does not stop the others. */
async function captureScenarios(
  stack: PreviewStack,
  scenarios: Scenario[],
  outputDirectory: string,
  contextOptions: BrowserContextOptions,
): Promise<number> {
  const sharedQueue = scenarios.values();
  let capturedCount = 0;

  // Each worker reuses one browser context, because creating one costs more than most scenarios.
  async function runWorker(): Promise<void> {
    const browserContext = await stack.browser.newContext(contextOptions);
    // Chromium would close the context's window together with its last page.
    await browserContext.newPage();
    for (const scenario of sharedQueue) {
      try {
        await captureScenario(scenario, { stack, browserContext, outputDirectory });
        capturedCount += 1;
        console.log(`ok      ${scenario.name}`);
      } catch (error) {
        console.error(`FAILED  ${scenario.name}\n${error instanceof Error ? error.stack : error}`);
      }
    }
  }

  await Promise.all(range(Math.min(PARALLEL_PAGE_COUNT, scenarios.length)).map(runWorker));
  return capturedCount;
}

main().catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exit(1);
});
