import type { PatternQuery } from '@platesift/domain/contracts/patterns';
import { analyzePatterns, type DiaryRecords } from '@platesift/domain/patterns';
import { isEqual } from 'es-toolkit';
import memoizeOne from 'memoize-one';

type AnalysisInput = [diary: DiaryRecords, query: PatternQuery];

function isSameInput(
  [diary, query]: AnalysisInput,
  [lastDiary, lastQuery]: AnalysisInput,
): boolean {
  return (
    diary.entries === lastDiary.entries &&
    diary.analyses === lastDiary.analyses &&
    isEqual(query, lastQuery)
  );
}

export const selectPatternAnalysis = memoizeOne(analyzePatterns, isSameInput);
