import {
  getOnboardingSteps,
  type OnboardingStep,
  type ProfileAnswers,
} from '@platesift/domain/profile';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useAnswersForm } from '@/features/profile/answersForm';
import { useSession } from '@/features/session/sessionContext';
import { useStoredValue } from '@/features/session/useStoredValue';
import {
  ONBOARDING_DRAFT,
  type OnboardingDraft,
  updateOnboardingDraft,
} from '@/stores/profile/onboardingDraft';

interface OnboardingFlow {
  form: UseFormReturn<ProfileAnswers>;
  step: OnboardingStep;
  /** The steps that apply to the current answers. */
  steps: OnboardingStep[];
  setStep: (step: OnboardingStep) => void;
}

/** Restores the form and the step from the stored draft, and stores every change to them. */
export function useOnboardingFlow(): OnboardingFlow {
  const session = useSession();
  const showError = useErrorSnackbar();
  const draft = useStoredValue(ONBOARDING_DRAFT);
  const form = useAnswersForm(draft.answers);
  const { subscribe } = form;

  function saveDraft(changes: Partial<OnboardingDraft>): void {
    updateOnboardingDraft(session, changes).catch(showError);
  }

  const saveAnswers = useEffectEvent((answers: ProfileAnswers) => saveDraft({ answers }));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveAnswers(values) }),
    [subscribe],
  );

  return {
    form,
    step: draft.step,
    steps: getOnboardingSteps(draft.answers),
    setStep: (step) => saveDraft({ step }),
  };
}
