import { formatCountdown } from '@platesift/domain/recipes';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useStoredValue } from '@/features/session/useStoredValue';
import { useAppNavigation } from '@/navigation/routes';
import { COOKING_TIMERS, type CookingTimer, getTimerId } from '@/stores/recipes/timers';
import { spacing } from '@/theme/tokens';
import { useCurrentSecondMs } from './useCurrentSecondMs';
import { useTimerActions } from './useTimerActions';

/** Lists the timers of all recipes, two in a row. Pressing one opens its step. */
export function RunningTimers({ openRecipeId }: { openRecipeId?: string }): ReactNode {
  const timers = useStoredValue(COOKING_TIMERS);
  if (timers.length === 0) return null;

  return (
    <Row gap="sm" isWrapping>
      {timers.map((timer) => (
        <TimerCard
          key={`${getTimerId(timer)}:${timer.endsAt}`}
          timer={timer}
          hasTitle={timer.recipeId !== openRecipeId}
        />
      ))}
    </Row>
  );
}

function TimerCard({ timer, hasTitle }: { timer: CookingTimer; hasTitle: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { stopTimer } = useTimerActions();
  const remainingMs = timer.endsAt - useCurrentSecondMs();
  const stepNumber = timer.stepIndex + 1;

  function openStep(): void {
    navigation.navigate('CookMode', pick(timer, ['recipeId', 'servings', 'stepIndex']));
  }

  return (
    <Card tone="primary" padding="none" style={styles.card}>
      <Row gap="none">
        <Touchable onPress={openStep} style={styles.summary}>
          <Text variant="title" color="primary" style={styles.countdown}>
            {formatCountdown(remainingMs)}
          </Text>
          <Text variant="caption" color="primary" numberOfLines={1}>
            Step {stepNumber}
            {hasTitle && ` · ${timer.recipeTitle}`}
          </Text>
        </Touchable>
        <IconButton
          icon="close"
          variant="plain"
          tone="primary"
          accessibilityLabel={`Stop the timer for step ${stepNumber}`}
          onPress={() => stopTimer(timer)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  summary: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  countdown: { fontVariant: ['tabular-nums'] },
});
