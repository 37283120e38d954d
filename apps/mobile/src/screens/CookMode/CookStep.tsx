import { findStepTimers } from '@platesift/domain/recipes';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/text/Text';
import { StepText } from '@/features/recipes/StepText';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TimerButtons } from './TimerButtons';

interface CookStepProps {
  scaledRecipe: StoredRecipe;
  step: string;
  stepIndex: number;
}

export function CookStep({ scaledRecipe, step, stepIndex }: CookStepProps): ReactNode {
  const { id: recipeId, title: recipeTitle, servings, steps } = scaledRecipe;
  const durations = uniq(findStepTimers(step).map(({ durationSeconds }) => durationSeconds));
  const timerSources = durations.map((durationSeconds) => ({
    recipeId,
    recipeTitle,
    servings,
    stepIndex,
    durationSeconds,
  }));
  useAnnouncement(step);

  return (
    <Column gap="xl">
      <Column gap="none">
        <Text variant="bodyStrong" color="primary" role="heading">
          Step {stepIndex + 1} of {steps.length}
        </Text>
        <Text variant="detail" color="mutedText">
          {recipeTitle}
        </Text>
      </Column>
      <StepText step={step} variant="headline" />
      {timerSources.length > 0 && <TimerButtons sources={timerSources} />}
    </Column>
  );
}
