import { difference, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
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

  it('lists a trigger whose 10 meals are spread over the window', () => {
    const entries = createTriggeredReactions('milk', { days: [...range(2, 7), ...range(20, 25)] });

    expect(getTriggerNames(entries)).toEqual(['milk']);
  });

  it.each([{ unloggedDays: [16] }, { unloggedDays: [19, 24] }, { unloggedDays: [17, 19, 24, 27] }])(
    'does not list the salt in 14 days of dinners without days $unloggedDays',
    ({ unloggedDays }) => {
      const loggedDays = difference(range(16, 30), unloggedDays);
      const dinners = loggedDays.map((day) => createMeal(getTime(day, 19), 'salt'));
      const reactions = [18, 21, 23, 26].map((day) => createReaction(getTime(day, 22)));

      expect(getTriggerNames([...dinners, ...reactions])).toEqual([]);
    },
  );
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
