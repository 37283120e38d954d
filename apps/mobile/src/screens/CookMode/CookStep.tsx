import { findStepIngredients, findStepTimers } from '@platesift/domain/recipes';
import { uniq, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { Column } from '@/components/layout/Column';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { StepText } from '@/features/recipes/StepText';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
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
  const ingredients = findStepIngredients(scaledRecipe, step);
  const nextStep = steps[stepIndex + 1];
  const isShortWindow = useIsShortWindow();
  useAnnouncement(step);

  return (
    <Column gap={isShortWindow ? 'lg' : 'xl'}>
      <Column gap="none">
        <Text variant="bodyStrong" color="primary" role="heading">
          Step {stepIndex + 1} of {steps.length}
        </Text>
        <Text variant="detail" color="mutedText">
          {recipeTitle}
        </Text>
      </Column>
      <StepText step={step} variant={isShortWindow ? 'title' : 'headline'} />
      {ingredients.length > 0 && (
        <ChipGroup>
          {ingredients.map(({ name, qty }, index) => (
            <Chip key={index} tone="neutral" label={`${upperFirst(name)} · ${qty}`} />
          ))}
        </ChipGroup>
      )}
      {timerSources.length > 0 && <TimerButtons sources={timerSources} />}
      {nextStep !== undefined && (
        <Column gap="xs">
          <SectionHeading title="Up next" />
          <Text color="mutedText" numberOfLines={2}>
            {nextStep}
          </Text>
        </Column>
      )}
    </Column>
  );
}
