import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  createDailyMeals,
  createMeal,
  createReaction,
  createTriggeredReactions,
  getTime,
  getTriggerNames,
  CONTROL_MEALS,
} from './test/diaries';

describe('a diary with fewer than 15 meals', () => {
  it('lists a trigger that precedes every episode, although most of its meals have none', () => {
    const otherMeals = [6, 7, 13, 14, 20].map((day) => createMeal(getTime(day, 8), 'milk'));

    expect(getTriggerNames([...createTriggeredReactions('milk'), ...otherMeals])).toEqual(['milk']);
  });

  it('does not list the daily salt of 13 dinners', () => {
    const reactions = [18, 21, 23, 26].map((day) => createReaction(getTime(day, 22)));

    expect(getTriggerNames([...createDailyMeals('salt', { dayCount: 13 }), ...reactions])).toEqual(
      [],
    );
  });
});

describe('a second result with a pValue between 0.025 and 0.1', () => {
  /** Milk precedes four reactions. Three meals of `texts` precede the other three. */
  function createEntries(texts: string[]) {
    return [
      ...CONTROL_MEALS,
      ...createTriggeredReactions('milk'),
      ...[6, 13, 20].flatMap((day, index) =>
        createTriggeredReactions(texts[index % texts.length], { days: [day] }),
      ),
    ];
  }

  it('is listed for an ingredient in a small diary', () => {
    expect(getTriggerNames(createEntries(['kiwi']))).toEqual(['milk', 'kiwi']);
  });

  it('is omitted in a diary with more than 40 ingredients', () => {
    const confirmedIngredients = range(40).map((index) => ({ name: `food ${index}` }));
    const largeMeal = { ...createMeal(getTime(1, 8), ''), confirmedIngredients };

    expect(getTriggerNames([...createEntries(['kiwi']), largeMeal])).toEqual(['milk']);
  });

  it('is omitted for a tag', () => {
    expect(getTriggerNames(createEntries(['prawns', 'crab', 'lobster']))).toEqual(['milk']);
  });
});
