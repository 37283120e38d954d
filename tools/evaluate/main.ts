import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { mapAsync } from 'es-toolkit';
import { readJsonLines } from '../jsonLines';
import { listModuleNames } from '../modules';
import type { Suite } from './suite';

type AnySuite = Suite<unknown, unknown, unknown>;

function predictRows(suite: AnySuite, rows: unknown[], filePath: string): Promise<unknown[]> {
  // Parsing with `inputSchema` removes the expected values, so a prediction cannot read them.
  return mapAsync(
    rows,
    async (row) => suite.predictRow(suite.inputSchema.parse(row), dirname(filePath)),
    { concurrency: suite.concurrency ?? 1 },
  );
}

async function printPredictions(suite: AnySuite, filePath: string): Promise<void> {
  const inputs = await readJsonLines(filePath, suite.inputSchema);
  for (const prediction of await predictRows(suite, inputs, filePath)) {
    console.log(JSON.stringify(prediction));
  }
}

async function printMetrics(suite: AnySuite, filePath: string): Promise<void> {
  const allRows = await readJsonLines(filePath, suite.rowSchema);
  const rows = suite.selectRows?.(allRows) ?? allRows;
  const predictions = await predictRows(suite, rows, filePath);
  const metrics = suite.computeMetrics(
    rows.map((row, index) => ({ row, prediction: predictions[index] })),
  );
  for (const [name, value] of Object.entries(metrics)) console.log(`${name}: ${value}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { predictions: { type: 'boolean' } },
  });
  const [suiteName = '', filePath] = positionals;
  const suiteNames = await listModuleNames(new URL('suites', import.meta.url));
  if (!suiteNames.includes(suiteName) || filePath === undefined) {
    throw new Error(`Usage: evaluate <${suiteNames.join('|')}> <file.jsonl> [--predictions]`);
  }

  const { suite }: { suite: AnySuite } = await import(`./suites/${suiteName}.ts`);
  try {
    if (values.predictions) await printPredictions(suite, filePath);
    else await printMetrics(suite, filePath);
  } finally {
    await suite.releaseResources?.();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
