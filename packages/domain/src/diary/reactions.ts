import { differenceBy, upperFirst } from 'es-toolkit';
import { z } from 'zod';
import { getSuggestedSymptoms } from '../profile';
import { MAX_SYMPTOM_NAME_LENGTH, type Reaction } from '../records';
import { collapseWhitespace, normalizeText } from '../text';
import type { EntryDraft } from './entryForm';

export const MAX_SEVERITY = 5;
export const MIN_SEVERE_LEVEL = 4;
const PAIN_PATTERN = /pain|ache|cramp/i;
const SEVERE_PAIN_PATTERN = /\b(?:severe|unbearable|excruciating) (?:\w+ )?(?:pain|cramp)/i;
const BLOOD_PATTERN =
  /(?<!\b(?:no|not|without) )\b(?:bloody?|bleeds?|bleeding|bled)\b(?! (?:test|sugar|pressure|orange))/i;

export const symptomFormSchema = z.object({
  symptom: z
    .string()
    .overwrite((name) => upperFirst(collapseWhitespace(name)))
    .min(1, 'Type a symptom first.')
    .max(MAX_SYMPTOM_NAME_LENGTH, `Use ${MAX_SYMPTOM_NAME_LENGTH} characters or fewer.`),
});

/** Lowercases the first letter of `symptom` for use in a sentence, but not that of "IBS flare". */
export function formatInlineSymptom(symptom: string): string {
  return symptom.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase());
}

export function formatReaction({ symptom, severity }: Reaction): string {
  return `${symptom} (${severity}/${MAX_SEVERITY})`;
}

/** Returns the common symptoms that are not among `listedSymptoms`. */
export function getOtherSymptoms(listedSymptoms: string[]): string[] {
  const symptoms = [...getSuggestedSymptoms(listedSymptoms), 'Blood in stool'];
  return differenceBy(symptoms, listedSymptoms, normalizeText);
}

/** True for a reaction or note that mentions blood or severe pain, for which the NHS advises a doctor. */
export function needsMedicalAdvice({
  type,
  text,
  reactions,
}: Pick<EntryDraft, 'type' | 'text' | 'reactions'>): boolean {
  const hasWarningText = BLOOD_PATTERN.test(text) || SEVERE_PAIN_PATTERN.test(text);
  if (type !== 'reaction') return type === 'note' && hasWarningText;
  return (
    hasWarningText ||
    reactions.some(
      ({ symptom, severity }) =>
        BLOOD_PATTERN.test(symptom) ||
        (PAIN_PATTERN.test(symptom) && (severity ?? 0) >= MIN_SEVERE_LEVEL),
    )
  );
}
