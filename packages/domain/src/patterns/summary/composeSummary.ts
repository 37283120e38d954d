import type { PatternQuery, PatternSummary } from '../../contracts/patterns';
import type { DietSettings } from '../../records';
import { analyzePatterns } from '../analyzePatterns';
import type { DiaryRecords } from '../diaryRecords';
import { LONG_LAG_MS } from '../exposures';
import { createWindow, getPreviousQuery } from '../window';
import { createQuestions } from './questions';
import { describeCoverage, describeResults, describeTimeOfDay, describeTrend } from './sections';

/** Returns the time of the oldest entry that can affect the summary for `query`. */
export function getSummaryStartTime(query: PatternQuery): number {
  return createWindow(getPreviousQuery(query)).startsAt - LONG_LAG_MS;
}

export function composeSummary(
  diary: DiaryRecords,
  query: PatternQuery,
  settings: DietSettings,
): PatternSummary {
  const analysis = analyzePatterns(diary, query);
  const previousAnalysis = analyzePatterns(diary, getPreviousQuery(query));

  return {
    sections: [
      { topic: 'trend', ...describeTrend(analysis, previousAnalysis) },
      ...describeResults(analysis).map((section) => ({ topic: 'results' as const, ...section })),
      ...describeTimeOfDay(analysis).map((section) => ({
        topic: 'time_of_day' as const,
        ...section,
      })),
      { topic: 'coverage', ...describeCoverage(analysis) },
    ],
    questions: createQuestions(analysis, settings),
  };
}
