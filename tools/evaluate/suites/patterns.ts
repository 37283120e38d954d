import { patternQuerySchema } from '@platesift/domain/contracts/patterns';
import { createEntryFields } from '@platesift/domain/diary';
import { resolveFoodName } from '@platesift/domain/foods';
import { analyzePatterns, type DiaryRecords, getResultTriggers } from '@platesift/domain/patterns';
import type { FoodReference } from '@platesift/domain/records';
import { collapseWhitespace, normalizeText } from '@platesift/domain/text';
import { meanBy, memoize, uniq } from 'es-toolkit';
import { z } from 'zod';
import { type EvaluatedRow, formatRate, type Metrics, type Suite } from '../suite';

// The runner parses each row twice, so a time stays a string until it is used.
const timeSchema = z.iso.datetime({ offset: true });
const nameSchema = z.string().transform(normalizeText);

const inputSchema = z.object({
  windowDays: patternQuerySchema.shape.windowDays,
  referenceTime: timeSchema,
  meals: z.array(z.object({ occurredAt: timeSchema, ingredients: z.array(z.string()) })),
  reactions: z.array(z.object({ onsetAt: timeSchema, symptom: z.string(), severity: z.number() })),
});
const rowSchema = inputSchema.extend({
  expectedPatterns: z.array(z.object({ trigger: nameSchema, symptom: nameSchema })),
});

type Input = z.infer<typeof inputSchema>;
type Row = z.infer<typeof rowSchema>;

interface Prediction {
  patternResults: { symptom: string; triggers: string[] }[];
}

/** Keeps the row's spelling of `name`, so that predictions are comparable with its labels. */
const resolveIngredient = memoize((name: string): FoodReference => ({
  ...resolveFoodName(name),
  name: collapseWhitespace(name),
}));

function createDiary({ meals, reactions }: Input): DiaryRecords {
  const mealEntries = meals.map(({ occurredAt, ingredients }) =>
    createEntryFields({
      type: 'meal',
      occurredAt: Date.parse(occurredAt),
      utcOffsetMinutes: 0,
      confirmedIngredients: ingredients.map((name) => resolveIngredient(name)),
    }),
  );
  const reactionEntries = reactions.map((reaction) => {
    const onsetAt = Date.parse(reaction.onsetAt);
    return createEntryFields({
      type: 'reaction',
      occurredAt: onsetAt,
      utcOffsetMinutes: 0,
      reactions: [{ ...reaction, onsetAt }],
    });
  });
  const entries = [...mealEntries, ...reactionEntries];
  return { entries: new Map(Object.entries(entries)), analyses: new Map() };
}

function predictRow(input: Input): Prediction {
  const { symptoms } = analyzePatterns(createDiary(input), {
    windowDays: input.windowDays,
    // A row's `referenceTime` is exclusive: midnight ends the previous day.
    referenceTime: Date.parse(input.referenceTime) - 1,
    utcOffsetMinutes: 0,
  });
  return {
    patternResults: symptoms
      .filter(({ results }) => results.length > 0)
      .map(({ symptomKey, results }) => ({
        symptom: symptomKey,
        triggers: results.flatMap(getResultTriggers).map(({ name }) => name),
      })),
  };
}

function getPredictedTriggers({ patternResults }: Prediction, symptom: string): string[] {
  const triggers = patternResults.find((result) => result.symptom === symptom)?.triggers ?? [];
  return triggers.map(normalizeText);
}

function computeMetrics(rows: EvaluatedRow<Row, Prediction>[]): Metrics {
  const negativeRows = rows.filter(({ row }) => row.expectedPatterns.length === 0);
  const meanFalsePositiveCount = meanBy(
    negativeRows,
    ({ prediction }) => prediction.patternResults.flatMap(({ triggers }) => triggers).length,
  );
  const symptoms = rows.flatMap(({ row: { expectedPatterns }, prediction }) =>
    uniq(expectedPatterns.map(({ symptom }) => symptom)).map((symptom) => ({
      expected: expectedPatterns
        .filter((pattern) => pattern.symptom === symptom)
        .map(({ trigger }) => trigger),
      predicted: getPredictedTriggers(prediction, symptom),
    })),
  );

  return {
    'False links per trigger-free diary':
      negativeRows.length === 0
        ? 'no rows'
        : `${meanFalsePositiveCount.toFixed(2)} (${negativeRows.length} diaries)`,
    Recall: formatRate(
      symptoms.flatMap(({ expected, predicted }) =>
        expected.map((name) => predicted.includes(name)),
      ),
      Boolean,
    ),
    'Top-1': formatRate(symptoms, ({ expected, predicted }) =>
      expected.some((name) => name === predicted[0]),
    ),
  };
}

export const suite: Suite<Input, Row, Prediction> = {
  inputSchema,
  rowSchema,
  predictRow,
  computeMetrics,
};
