import { isWithinLag, LONG_LAG_MS, type Meal } from './exposures';
import type { PatternResult } from './results';
import type { LoggedReaction } from './symptoms';

/** A reaction that counts towards `coCount`, with the meals that precede it, oldest first. */
export interface Occurrence {
  reaction: LoggedReaction;
  meals: Meal[];
}

/** Returns the newest first. */
export function listOccurrences({ reactions, meals }: PatternResult): Occurrence[] {
  return reactions
    .map((reaction) => ({
      reaction,
      meals: meals.filter((meal) =>
        isWithinLag(reaction.occurredAt - meal.occurredAt, LONG_LAG_MS),
      ),
    }))
    .filter((occurrence) => occurrence.meals.length > 0)
    .reverse();
}
