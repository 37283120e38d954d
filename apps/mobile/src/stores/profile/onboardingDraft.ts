import {
  INITIAL_ANSWERS,
  onboardingStepSchema,
  type ProfileAnswers,
  profileAnswersSchema,
  toProfileFields,
} from '@platesift/domain/profile';
import { PROFILE_ID } from '@platesift/domain/records';
import { z } from 'zod';
import type { Session } from '../../runtime/session';
import type { StoredValueDefinition } from '../valueStore';

const draftSchema = z.object({ step: onboardingStepSchema, answers: profileAnswersSchema });
export type OnboardingDraft = z.infer<typeof draftSchema>;

/** Stays on the device, so no health data reaches the server before the user has consented. */
export const ONBOARDING_DRAFT: StoredValueDefinition<OnboardingDraft> = {
  key: 'onboardingDraft',
  schema: draftSchema,
  defaultValue: { step: 'diet', answers: INITIAL_ANSWERS },
};

export function updateOnboardingDraft(
  { values }: Session,
  changes: Partial<OnboardingDraft>,
): Promise<void> {
  return values.setValue(ONBOARDING_DRAFT, { ...values.getValue(ONBOARDING_DRAFT), ...changes });
}

export async function completeOnboarding(session: Session, answers: ProfileAnswers): Promise<void> {
  await session.records.createRecord('profiles', toProfileFields(answers), PROFILE_ID);
  await updateOnboardingDraft(session, ONBOARDING_DRAFT.defaultValue);
}
