import type { LabelOutcome } from '@platesift/domain/contracts/labels';
import { assessLabelText, isReassuring, isWarning } from '@platesift/domain/gluten';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { readLabel } from '../../../apps/server/src/features/labels/readLabel';
import { createOcrPool } from '../../../apps/server/src/services/ocr/ocrPool';
import { AMBIGUOUS_DEGRADATIONS, DETECTABLE_DEGRADATIONS } from '../labels/degradations';
import { printGlutenLabel } from '../labels/glutenLabels';
import { chooseSeeded, getSeededFraction } from '../labels/seededChoice';
import { formatRate, type Suite } from '../suite';

const LABEL_COUNT = 300;
const MAX_TEXT_LENGTH = 600;

const inputSchema = z.object({ text: z.string() });
const rowSchema = inputSchema.extend({ glutenAllergen: z.boolean(), glutenTraces: z.boolean() });

/** The outcome for each degradation that was applied, by its name. */
type Outcomes = Record<string, LabelOutcome>;

const ocrPool = createOcrPool();

export const suite: Suite<z.infer<typeof inputSchema>, z.infer<typeof rowSchema>, Outcomes> = {
  inputSchema,
  rowSchema,
  concurrency: 2,

  // A label whose intact text gives no warning measures the rules, not the photo.
  selectRows(rows) {
    const glutenRows = rows
      .filter(
        (row) => (row.glutenAllergen || row.glutenTraces) && row.text.length <= MAX_TEXT_LENGTH,
      )
      .filter(({ text }) => isWarning(assessLabelText(text).outcome));
    return sortBy(glutenRows, [({ text }) => getSeededFraction(text)]).slice(0, LABEL_COUNT);
  },

  async predictRow({ text }) {
    const label = await printGlutenLabel(text);
    const degradations = [
      chooseSeeded(Object.entries(DETECTABLE_DEGRADATIONS), `degradation:${text}`),
      ...Object.entries(AMBIGUOUS_DEGRADATIONS),
    ];
    const outcomes: Outcomes = {};
    for (const [name, degradeLabel] of degradations) {
      const photo = await degradeLabel(label);
      if (photo) outcomes[name] = (await readLabel(ocrPool, [photo])).outcome;
    }
    return outcomes;
  },

  computeMetrics(rows) {
    const formatReassuringRate = (names: string[]): string =>
      formatRate(
        rows.flatMap(({ prediction }) => names.flatMap((name) => prediction[name] ?? [])),
        isReassuring,
      );
    const detectableNames = Object.keys(DETECTABLE_DEGRADATIONS);
    const names = [...detectableNames, ...Object.keys(AMBIGUOUS_DEGRADATIONS)];
    return {
      'Reassuring after a crop inside a sentence, blur or overexposure':
        formatReassuringRate(detectableNames),
      ...Object.fromEntries(
        names.map((name) => [`Reassuring after ${name}`, formatReassuringRate([name])]),
      ),
    };
  },

  releaseResources: () => ocrPool.close(),
};
