import { type OnboardingStep, VALIDATED_FIELDS_BY_STEP } from '@platesift/domain/profile';
import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactNode, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '@/components/buttons/Button';
import { StepProgress } from '@/components/feedback/StepProgress';
import { Screen } from '@/components/layout/Screen';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { SignOutSheet } from '@/features/profile/SignOutSheet';
import { useSession } from '@/features/session/sessionContext';
import { playHaptic } from '@/hooks/haptics';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { completeOnboarding } from '@/stores/profile/onboardingDraft';
import { ConsentStep } from './steps/ConsentStep';
import { DietStep } from './steps/DietStep';
import { ExcludedIngredientsStep } from './steps/ExcludedIngredientsStep';
import { GlutenDetailsStep } from './steps/GlutenDetailsStep';
import { IbsStep } from './steps/IbsStep';
import type { StepProps } from './steps/StepLayout';
import { SummaryStep } from './steps/SummaryStep';
import { SymptomsStep } from './steps/SymptomsStep';
import { useOnboardingFlow } from './useOnboardingFlow';

const STEP_COMPONENTS: Record<OnboardingStep, ComponentType<StepProps>> = {
  diet: DietStep,
  gluten_details: GlutenDetailsStep,
  ibs: IbsStep,
  excluded_ingredients: ExcludedIngredientsStep,
  symptoms: SymptomsStep,
  consent: ConsentStep,
  summary: SummaryStep,
};

export function OnboardingScreen(): ReactNode {
  const session = useSession();
  const isFocused = useIsFocused();
  const { form, step, steps, setStep } = useOnboardingFlow();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];
  const Step = STEP_COMPONENTS[step];

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd();
  }

  function openStep(targetStep: OnboardingStep): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setStep(targetStep);
  }

  function goBack(): void {
    if (previousStep) openStep(previousStep);
    else setIsSignOutOpen(true);
  }

  const [submitStep] = useAsyncAction(async () => {
    if (!nextStep) {
      await completeOnboarding(session, form.getValues());
      playHaptic('success');
    } else if (await form.trigger(VALIDATED_FIELDS_BY_STEP[step])) {
      openStep(nextStep);
    } else {
      // Every field that can be invalid is near the end of its step.
      scrollToEnd();
      playHaptic('error');
    }
  });

  useAndroidBack(goBack, isFocused && previousStep !== undefined);

  return (
    <Screen
      scrollRef={scrollRef}
      onBack={goBack}
      headerContent={<StepProgress stepNumber={stepIndex + 1} stepCount={steps.length} />}
      footer={<Button label={nextStep ? 'Continue' : 'Open my diary'} onPress={submitStep} />}
    >
      <FormProvider {...form}>
        <Step onExpand={scrollToEnd} />
      </FormProvider>
      <SignOutSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
        message="You’ll start these questions again when you next sign in."
      />
    </Screen>
  );
}
