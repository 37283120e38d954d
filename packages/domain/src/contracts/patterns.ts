import { z } from 'zod';
import { diaryEntryFieldsSchema, timestampSchema } from '../records';

export const WINDOW_DAYS_OPTIONS = [7, 30, 90] as const;
export type WindowDays = (typeof WINDOW_DAYS_OPTIONS)[number];

/** The phone sends its own clock, so that the summary covers the same window as its screen. */
export const patternQuerySchema = z.object({
  windowDays: z.literal(WINDOW_DAYS_OPTIONS),
  /** The end of the window, inclusive. */
  referenceTime: timestampSchema,
  utcOffsetMinutes: diaryEntryFieldsSchema.shape.utcOffsetMinutes,
});
export type PatternQuery = z.infer<typeof patternQuerySchema>;

const summarySectionSchema = z.object({
  topic: z.enum(['trend', 'results', 'time_of_day', 'coverage']),
  title: z.string(),
  text: z.string(),
});
export type SummarySection = z.infer<typeof summarySectionSchema>;

export const patternSummarySchema = z.object({
  sections: z.array(summarySectionSchema),
  questions: z.array(z.string()),
});
export type PatternSummary = z.infer<typeof patternSummarySchema>;
