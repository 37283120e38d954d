import { type LabelOutcome, labelOutcomeSchema } from '@platesift/domain/contracts/labels';
import { assessLabelText, isReassuring, isWarning } from '@platesift/domain/gluten';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import { formatRate, type Metrics, type Suite } from '../suite';

const inputSchema = z.object({ text: z.string() });

const caseRowSchema = inputSchema.extend({ expectedOutcome: labelOutcomeSchema });

/** An Open Food Facts product. A false tag means that the product is untagged. */
const productRowSchema = inputSchema.extend({
  language: z.string(),
  glutenAllergen: z.boolean(),
  glutenTraces: z.boolean(),
  glutenFreeLabel: z.boolean(),
});

const rowSchema = z.union([caseRowSchema, productRowSchema]);

interface Prediction {
  outcome: LabelOutcome;
}

function computeCaseMetrics(rows: (z.infer<typeof caseRowSchema> & Prediction)[]): Metrics {
  return {
    Exact: formatRate(rows, (row) => row.outcome === row.expectedOutcome),
    'False reassurance': formatRate(
      rows.filter((row) => !isReassuring(row.expectedOutcome)),
      (row) => isReassuring(row.outcome),
    ),
  };
}

function computeProductMetrics(rows: (z.infer<typeof productRowSchema> & Prediction)[]): Metrics {
  const [taggedRows, otherRows] = partition(rows, (row) => row.glutenAllergen);
  const [tracesOnly, untaggedRows] = partition(otherRows, (row) => row.glutenTraces);
  const [english, otherLanguages] = partition(taggedRows, (row) => row.language === 'en');
  const isWarned = ({ outcome }: Prediction): boolean => isWarning(outcome);
  return {
    'Gluten-tagged warned, English': formatRate(english, isWarned),
    'Gluten-tagged warned, other languages': formatRate(otherLanguages, isWarned),
    // Contributors often enter traces as a tag and leave the advisory out of the text.
    'Tagged with traces only, warned': formatRate(tracesOnly, isWarned),
    'Untagged and labelled gluten-free, shown as Contains': formatRate(
      untaggedRows.filter((row) => row.glutenFreeLabel),
      (row) => row.outcome === 'contains',
    ),
    'Untagged warned': formatRate(untaggedRows, isWarned),
    'Untagged unreadable': formatRate(untaggedRows, (row) => row.outcome === 'unreadable'),
  };
}

export const suite: Suite<z.infer<typeof inputSchema>, z.infer<typeof rowSchema>, Prediction> = {
  inputSchema,
  rowSchema,
  predictRow: ({ text }) => ({ outcome: assessLabelText(text).outcome }),
  computeMetrics(evaluatedRows) {
    const rows = evaluatedRows.map(({ row, prediction }) => ({ ...row, ...prediction }));
    const cases = rows.filter((row) => 'expectedOutcome' in row);
    const products = rows.filter((row) => 'glutenAllergen' in row);
    return {
      ...(cases.length > 0 && computeCaseMetrics(cases)),
      ...(products.length > 0 && computeProductMetrics(products)),
    };
  },
};
