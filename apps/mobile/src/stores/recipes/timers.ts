import { idSchema } from '@platesift/domain/records';
import { millisecondsInSecond } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Session } from '../../runtime/session';
import type { StoredValueDefinition } from '../valueStore';

const cookingTimerSchema = z.object({
  recipeId: idSchema,
  recipeTitle: z.string(),
  servings: z.int(),
  stepIndex: z.int(),
  /** The duration that the step names. */
  durationSeconds: z.number(),
  endsAt: z.number(),
});
export type CookingTimer = z.infer<typeof cookingTimerSchema>;
export type TimerSource = Omit<CookingTimer, 'endsAt'>;

/** Sorted by `endsAt`. An expired timer stays until the user dismisses its alert. */
export const COOKING_TIMERS: StoredValueDefinition<CookingTimer[]> = {
  key: 'cookingTimers',
  schema: z.array(cookingTimerSchema),
  defaultValue: [],
};

/** Each duration in a step has at most one timer. The id is also that of its notification. */
export function getTimerId({ recipeId, stepIndex, durationSeconds }: TimerSource): string {
  return `timer:${recipeId}:${stepIndex}:${durationSeconds}`;
}

function listOtherTimers({ values }: Session, source: TimerSource): CookingTimer[] {
  return values
    .getValue(COOKING_TIMERS)
    .filter((timer) => getTimerId(timer) !== getTimerId(source));
}

export function findTimer(timers: CookingTimer[], source: TimerSource): CookingTimer | undefined {
  return timers.find((timer) => getTimerId(timer) === getTimerId(source));
}

/** Creates or replaces the timer of `source`, to expire after `remainingSeconds`. */
export function saveTimer(
  session: Session,
  source: TimerSource,
  remainingSeconds: number,
): Promise<void> {
  const endsAt = session.clock.getNowMs() + remainingSeconds * millisecondsInSecond;
  const timers = [...listOtherTimers(session, source), { ...source, endsAt }];
  return session.values.setValue(COOKING_TIMERS, sortBy(timers, ['endsAt']));
}

export function deleteTimer(session: Session, source: TimerSource): Promise<void> {
  return session.values.setValue(COOKING_TIMERS, listOtherTimers(session, source));
}
