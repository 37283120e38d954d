import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { type LabelOutcome, labelOutcomeSchema } from '@platesift/domain/contracts/labels';
import { isReassuring, isWarning } from '@platesift/domain/gluten';
import { z } from 'zod';
import { readLabel } from '../../../apps/server/src/features/labels/readLabel';
import { createOcrPool } from '../../../apps/server/src/services/ocr/ocrPool';
import { formatRate, type Suite } from '../suite';

const inputSchema = z.object({ imagePath: z.string() });
const rowSchema = inputSchema.extend({ expectedOutcome: labelOutcomeSchema });

const ocrPool = createOcrPool();

export const suite: Suite<
  z.infer<typeof inputSchema>,
  z.infer<typeof rowSchema>,
  { outcome: LabelOutcome }
> = {
  inputSchema,
  rowSchema,
  concurrency: 2,

  async predictRow({ imagePath }, dataDirectory) {
    const photo = await readFile(resolve(dataDirectory, imagePath));
    const { outcome } = await readLabel(ocrPool, [photo]);
    return { outcome };
  },

  computeMetrics(rows) {
    const getOutcomes = (isExpected: (outcome: LabelOutcome) => boolean): LabelOutcome[] =>
      rows
        .filter(({ row }) => isExpected(row.expectedOutcome))
        .map(({ prediction }) => prediction.outcome);
    return {
      'Gluten labels warned': formatRate(getOutcomes(isWarning), isWarning),
      'False reassurance': formatRate(
        getOutcomes((outcome) => !isReassuring(outcome)),
        isReassuring,
      ),
      'Clean labels accepted without confirmation': formatRate(
        getOutcomes(isReassuring),
        isReassuring,
      ),
      'Clean labels warned': formatRate(getOutcomes(isReassuring), isWarning),
      'Exact outcome': formatRate(
        rows,
        ({ row, prediction }) => prediction.outcome === row.expectedOutcome,
      ),
    };
  },

  releaseResources: () => ocrPool.close(),
};
