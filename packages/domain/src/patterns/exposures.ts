import { millisecondsInHour } from 'date-fns/constants';
import { getEntryIngredients } from '../diary';
import type { FoodReference } from '../records';
import type { DiaryRecords } from './diaryRecords';
import { getTriggers, type Trigger } from './triggers';
import { filterByWindow, getDayOffset, isInWindow, type PatternWindow } from './window';

export const SHORT_LAG_MS = 24 * millisecondsInHour;
export const LONG_LAG_MS = 48 * millisecondsInHour;

/** A meal or drink with at least one ingredient. */
export interface Meal {
  entryId: string;
  occurredAt: number;
  dayOffset: number;
  ingredients: FoodReference[];
}

/** When one trigger was eaten, and how much of the window follows those meals. */
export interface Exposure {
  trigger: Trigger;
  /** Oldest first. */
  meals: Meal[];
  /** The share of the window within `LONG_LAG_MS` after one of the `meals` inside the window. */
  baselineProbability: number;
  /** The time within `SHORT_LAG_MS` after one of `meals`, divided by that after any meal. */
  shortLagShare: number;
  /** The same ratio for `LONG_LAG_MS`. */
  longLagShare: number;
}

/** Returns the meals that can precede a reaction in `window`, oldest first. */
export function listMeals({ entries, analyses }: DiaryRecords, window: PatternWindow): Meal[] {
  const extendedWindow = { ...window, startsAt: window.startsAt - LONG_LAG_MS };
  return [...entries]
    .filter(([, entry]) => isInWindow(entry.occurredAt, extendedWindow))
    .map(([entryId, entry]) => ({
      entryId,
      occurredAt: entry.occurredAt,
      dayOffset: getDayOffset(entry, window),
      ingredients: getEntryIngredients(entry, analyses.get(entryId)),
    }))
    .filter(({ ingredients }) => ingredients.length > 0)
    .sort((first, second) => first.occurredAt - second.occurredAt);
}

/** Returns the length of the union of [meal, meal + `lagMs`], clipped to `window`. */
function getCoveredDurationMs(meals: Meal[], lagMs: number, window: PatternWindow): number {
  let durationMs = 0;
  let coveredUntil = window.startsAt;
  for (const { occurredAt } of meals) {
    const intervalEnd = Math.min(occurredAt + lagMs, window.endsAt);
    if (intervalEnd <= coveredUntil) continue;
    durationMs += intervalEnd - Math.max(occurredAt, coveredUntil);
    coveredUntil = intervalEnd;
  }
  return durationMs;
}

function groupByTrigger(meals: Meal[]): Pick<Exposure, 'trigger' | 'meals'>[] {
  const groupsByTriggerId = new Map<string, Pick<Exposure, 'trigger' | 'meals'>>();
  for (const meal of meals) {
    for (const trigger of meal.ingredients.flatMap(getTriggers)) {
      const group = groupsByTriggerId.get(trigger.id);
      if (!group) groupsByTriggerId.set(trigger.id, { trigger, meals: [meal] });
      else if (group.meals.at(-1) !== meal) group.meals.push(meal);
    }
  }
  return [...groupsByTriggerId.values()];
}

export function listExposures(allMeals: Meal[], window: PatternWindow): Exposure[] {
  const totalShortLagMs = getCoveredDurationMs(allMeals, SHORT_LAG_MS, window);
  const totalLongLagMs = getCoveredDurationMs(allMeals, LONG_LAG_MS, window);

  return groupByTrigger(allMeals).map(({ trigger, meals }) => {
    const shortLagMs = getCoveredDurationMs(meals, SHORT_LAG_MS, window);
    const longLagMs = getCoveredDurationMs(meals, LONG_LAG_MS, window);
    const baselineMs = getCoveredDurationMs(filterByWindow(meals, window), LONG_LAG_MS, window);
    return {
      trigger,
      meals,
      baselineProbability: getShare(baselineMs, window.endsAt - window.startsAt),
      shortLagShare: getShare(shortLagMs, totalShortLagMs),
      longLagShare: getShare(longLagMs, totalLongLagMs),
    };
  });
}

function getShare(part: number, total: number): number {
  return total === 0 ? 0 : part / total;
}

/**
 * Returns the time since the latest of `meals` for each of `onsetTimes` that has a meal within
 * `lagMs`. Both arrays must be oldest first.
 */
export function getDelaysMs(meals: Meal[], onsetTimes: number[], lagMs: number): number[] {
  const delaysMs: number[] = [];
  let mealIndex = 0;
  for (const onsetAt of onsetTimes) {
    while ((meals[mealIndex + 1]?.occurredAt ?? Infinity) <= onsetAt) mealIndex += 1;
    const delayMs = onsetAt - (meals[mealIndex]?.occurredAt ?? Infinity);
    if (isWithinLag(delayMs, lagMs)) delaysMs.push(delayMs);
  }
  return delaysMs;
}

export function isWithinLag(delayMs: number, lagMs: number): boolean {
  return delayMs >= 0 && delayMs <= lagMs;
}
