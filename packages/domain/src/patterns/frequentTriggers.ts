import { daysInWeek } from 'date-fns/constants';
import { orderBy, uniqBy } from 'es-toolkit';
import { getPhraseKey } from '../foods';
import { MAX_ASSESSABLE_SHARE } from './criteria';
import type { Exposure, Meal } from './exposures';
import { hasTag, type Trigger } from './triggers';
import { filterByWindow, type PatternWindow } from './window';

/** In a diary of one or two days, every food covers most of the logged time. */
const MIN_DAY_COUNT = 3;

/** A trigger that leaves too little time without it for a comparison. */
export interface FrequentTrigger {
  trigger: Trigger;
  /** Out of seven days with a logged meal. */
  daysPerWeek: number;
}

function countDays(meals: Meal[], window: PatternWindow): number {
  return uniqBy(filterByWindow(meals, window), ({ dayOffset }) => dayOffset).length;
}

function isTooFrequent(exposure: Exposure, listedTriggers: Trigger[]): boolean {
  if (exposure.baselineProbability > MAX_ASSESSABLE_SHARE) return true;
  const { id } = exposure.trigger;
  const isListed = listedTriggers.some((trigger) => trigger.id === id || hasTag(trigger, id));
  return !isListed && exposure.shortLagShare > MAX_ASSESSABLE_SHARE;
}

/** Returns the most frequent first. */
export function findFrequentTriggers({
  exposures,
  meals,
  listedTriggers,
  window,
}: {
  exposures: Exposure[];
  meals: Meal[];
  listedTriggers: Trigger[];
  window: PatternWindow;
}): FrequentTrigger[] {
  const mealDayCount = countDays(meals, window);
  const candidates = exposures
    .filter((exposure) => isTooFrequent(exposure, listedTriggers))
    .map((exposure) => ({ ...exposure.trigger, dayCount: countDays(exposure.meals, window) }))
    .filter(({ dayCount }) => dayCount >= MIN_DAY_COUNT);
  const rankedCandidates = orderBy(
    candidates,
    ['dayCount', 'isTag', 'name'],
    ['desc', 'asc', 'asc'],
  );

  return uniqBy(rankedCandidates, ({ name }) => getPhraseKey(name)).map(
    ({ dayCount, ...trigger }) => ({
      trigger,
      daysPerWeek: Math.round((daysInWeek * dayCount) / mealDayCount),
    }),
  );
}
