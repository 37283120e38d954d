import { analyzeMealText } from '@platesift/domain/meals';
import { type AnalysisFields, glutenRiskSchema, UNKNOWN_MACROS } from '@platesift/domain/records';
import { median } from 'es-toolkit';
import { z } from 'zod';
import { type EvaluatedRow, formatRate, type Metrics, type Suite } from '../suite';

const CARBS_TOLERANCE_G = 7.5;

const inputSchema = z.object({ text: z.string() });
const rowSchema = z.union([
  inputSchema.extend({ expectedGlutenRisk: glutenRiskSchema }),
  inputSchema.extend({ kcal: z.number(), carbsG: z.number() }),
]);

type Row = z.infer<typeof rowSchema>;
type Prediction = Pick<AnalysisFields, 'glutenRisk' | 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

function computeRiskMetrics(rows: EvaluatedRow<Row, Prediction>[]): Metrics {
  const risks = rows.flatMap(({ row, prediction }) =>
    'expectedGlutenRisk' in row
      ? { expected: row.expectedGlutenRisk, actual: prediction.glutenRisk }
      : [],
  );
  if (risks.length === 0) return {};
  return {
    'Exact gluten risk': formatRate(risks, ({ expected, actual }) => expected === actual),
    'False low risk': formatRate(
      risks.filter(({ expected }) => expected !== 'low'),
      ({ actual }) => actual === 'low',
    ),
  };
}

/** A missing estimate counts as a 100% error and as outside the tolerance. */
function computeMacroMetrics(rows: EvaluatedRow<Row, Prediction>[]): Metrics {
  const estimates = rows.flatMap(({ row, prediction }) =>
    'kcal' in row ? { expected: row, actual: prediction } : [],
  );
  if (estimates.length === 0) return {};
  const kcalErrors = estimates
    .filter(({ expected }) => expected.kcal > 0)
    .map(({ expected, actual }) => Math.abs((actual.kcal ?? 0) - expected.kcal) / expected.kcal);
  return {
    'Median kcal error': `${(100 * median(kcalErrors)).toFixed(1)}%`,
    [`Carbohydrate within ${CARBS_TOLERANCE_G} g`]: formatRate(
      estimates,
      ({ expected, actual }) =>
        actual.carbsG !== null && Math.abs(actual.carbsG - expected.carbsG) <= CARBS_TOLERANCE_G,
    ),
    'No estimate': formatRate(estimates, ({ actual }) => actual.kcal === null),
  };
}

export const suite: Suite<z.infer<typeof inputSchema>, Row, Prediction> = {
  inputSchema,
  rowSchema,
  predictRow({ text }) {
    const { glutenRisk, macros } = analyzeMealText(text);
    return { glutenRisk, ...(macros ?? UNKNOWN_MACROS) };
  },
  computeMetrics: (rows) => ({ ...computeRiskMetrics(rows), ...computeMacroMetrics(rows) }),
};
