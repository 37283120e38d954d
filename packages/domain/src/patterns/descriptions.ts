import { getCeliacTestingAdvice } from '../profile';
import type { DietSettings } from '../records';
import { getResultTriggers, type PatternResult } from './results';
import { isGlutenSource } from './triggers';

/** Lowercases the first letter of `symptom` for use in a sentence, but not that of "IBS flare". */
export function formatInlineSymptom(symptom: string): string {
  return symptom.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase());
}

/** A user whom onboarding did not ask about celiac tests counts as untested. */
export function getTestingAdvice(
  results: PatternResult[],
  { dietType, celiacStatus }: DietSettings,
): string | null {
  if (!results.flatMap(getResultTriggers).some(isGlutenSource)) return null;
  return getCeliacTestingAdvice({ dietType, celiacStatus: celiacStatus ?? 'not_tested' });
}
