import { getCeliacTestingAdvice } from '../profile';
import type { DietSettings } from '../records';
import { getResultTriggers, type PatternResult } from './results';
import { isGlutenSource } from './triggers';

/** A user whom onboarding did not ask about celiac tests counts as untested. */
export function getTestingAdvice(
  results: PatternResult[],
  { dietType, celiacStatus }: DietSettings,
): string | null {
  if (!results.flatMap(getResultTriggers).some(isGlutenSource)) return null;
  return getCeliacTestingAdvice({ dietType, celiacStatus: celiacStatus ?? 'not_tested' });
}
