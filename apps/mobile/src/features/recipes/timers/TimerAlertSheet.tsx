import { formatTimerDuration } from '@platesift/domain/recipes';
import { secondsInMinute } from 'date-fns/constants';
import { type ReactNode, useEffect } from 'react';
import { Vibration } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { ItemCard } from '@/components/lists/ItemCard';
import { Sheet } from '@/components/overlays/Sheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CookingTimer } from '@/stores/recipes/timers';
import { StepText } from '../StepText';
import { useRecipe } from '../useRecipe';
import { useTimerActions } from './useTimerActions';

/** Android alternates pauses and vibrations. iOS pauses for each value between fixed vibrations. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(15).fill(600)];

export function TimerAlertSheet({ timer }: { timer: CookingTimer }): ReactNode {
  const { startTimer, stopTimer } = useTimerActions();
  const step = useRecipe(timer.recipeId)?.steps[timer.stepIndex];
  useAnnouncement(`Time’s up for step ${timer.stepIndex + 1}`);

  useEffect(() => {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    return () => Vibration.cancel();
  }, []);

  return (
    <Sheet isOpen title="Time’s up" onClose={() => stopTimer(timer)}>
      <ItemCard
        icon="bell-ring-outline"
        title={`Step ${timer.stepIndex + 1} · ${formatTimerDuration(timer.durationSeconds)}`}
        subtitle={timer.recipeTitle}
      />
      {step ? <StepText step={step} /> : null}
      <ButtonRow>
        <Button
          label="1 more minute"
          variant="secondary"
          onPress={() => startTimer(timer, secondsInMinute)}
        />
        <Button label="Done" onPress={() => stopTimer(timer)} />
      </ButtonRow>
    </Sheet>
  );
}
