import { z } from 'zod';
import type { ProfileAnswers } from './answers';

export const onboardingStepSchema = z.enum([
  'diet',
  'gluten_details',
  'ibs',
  'excluded_ingredients',
  'symptoms',
  'consent',
  'summary',
]);
export type OnboardingStep = z.infer<typeof onboardingStepSchema>;

/** The fields whose errors prevent the user from continuing past each step. */
export const VALIDATED_FIELDS_BY_STEP: Record<OnboardingStep, (keyof ProfileAnswers)[]> = {
  diet: ['dietType'],
  gluten_details: [],
  ibs: ['hasIbs'],
  excluded_ingredients: ['ingredientInput'],
  symptoms: ['symptomInput'],
  consent: ['disclaimerAcceptedAt', 'healthDataConsentAt'],
  summary: [],
};

export function getOnboardingSteps({
  dietType,
}: Pick<ProfileAnswers, 'dietType'>): OnboardingStep[] {
  return onboardingStepSchema.options.filter(
    (step) => step !== 'gluten_details' || dietType !== 'none',
  );
}
