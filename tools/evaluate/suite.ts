import type { z } from 'zod';

export interface EvaluatedRow<Row, Prediction> {
  row: Row;
  prediction: Prediction;
}

/** Metric names and their formatted values, in print order. */
export type Metrics = Record<string, string>;

/** Each module in `suites/` exports one of these as `suite`. Its file name is the suite's name. */
export interface Suite<Input, Row extends Input, Prediction> {
  /** The fields that `predictRow` receives. */
  inputSchema: z.ZodType<Input>;
  /** The input fields and the expected values. */
  rowSchema: z.ZodType<Row>;
  /** `dataDirectory` is the base of a row's relative `imagePath`. */
  predictRow(input: Input, dataDirectory: string): Prediction | Promise<Prediction>;
  computeMetrics(rows: EvaluatedRow<Row, Prediction>[]): Metrics;
  /** Restricts the metrics to a sample of the file's rows. */
  selectRows?(rows: Row[]): Row[];
  /** The number of rows predicted in parallel. The default is 1. */
  concurrency?: number;
  releaseResources?(): Promise<void>;
}

/** Formats the share of `items` that satisfy `predicate`, as in "97.5% (39/40)". */
export function formatRate<Item>(items: Item[], predicate: (item: Item) => boolean): string {
  return formatFraction(items.filter(predicate).length, items.length);
}

export function formatFraction(count: number, totalCount: number): string {
  if (totalCount === 0) return 'no rows';
  return `${((100 * count) / totalCount).toFixed(1)}% (${count}/${totalCount})`;
}
