import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { listOccurrences } from './occurrences';
import {
  analyzeEntries,
  createDailyMeals,
  createMeal,
  createReaction,
  createTriggeredReactions,
  getResults,
  getTime,
  CONTROL_MEALS,
  QUERY,
  TRIGGER_DAYS,
} from './test/diaries';

describe('counts and lift', () => {
  it.each([
    ['only milk meals', []],
    ['ordinary meals', CONTROL_MEALS],
  ])('finds milk before four reactions in a diary with %s', (_, otherMeals) => {
    const results = getResults([...createTriggeredReactions('milk'), ...otherMeals]);

    expect(results).toMatchObject([
      { symptom: 'Bloating', trigger: { name: 'milk' }, coCount: 4, lift: expect.closeTo(30 / 8) },
    ]);
  });

  it.each([
    ['1 ms before the meal', -1, []],
    ['at exactly 0 h', 0, [4]],
    ['at exactly 48 h', 48 * millisecondsInHour, [4]],
    ['1 ms after 48 h', 48 * millisecondsInHour + 1, []],
  ])('applies the inclusive lag to reactions %s', (_, delayMs, expectedCoCounts) => {
    const results = getResults([
      ...createTriggeredReactions('milk', { delayMs }),
      ...CONTROL_MEALS,
    ]);

    expect(results.map(({ coCount }) => coCount)).toEqual(expectedCoCounts);
  });

  it('counts a reaction once after several meals with the trigger', () => {
    const secondMeals = TRIGGER_DAYS.map((day) => createMeal(getTime(day, 9), 'milk'));

    expect(getResults([...createTriggeredReactions('milk'), ...secondMeals])[0].coCount).toBe(4);
  });

  it('counts a meal just before the window in coCount but not in the baseline', () => {
    const [result] = getResults([
      ...createTriggeredReactions('milk'),
      createMeal(getTime(-1, 22), 'milk'),
      createReaction(getTime(0, 2)),
    ]);

    expect(result).toMatchObject({
      coCount: 5,
      baselineProbability: expect.closeTo(8 / 30, 5),
    });
  });

  it.each([
    ['before', getTime(0, 0) - 1],
    ['after', getTime(30, 0)],
  ])('ignores a reaction just %s the window', (_, onsetAt) => {
    expect(analyzeEntries([createReaction(onsetAt)]).reactions).toEqual([]);
  });

  it('starts the window at local midnight', () => {
    const { window } = analyzeEntries([], { windowDays: 7, utcOffsetMinutes: 480 });

    expect(window.startsAt).toBe(Date.parse('2026-06-25T00:00+08:00'));
  });

  it.each([
    ['no meals', []],
    ['one meal at the last instant', [createMeal(QUERY.referenceTime, 'milk')]],
  ])('has no result, and so no NaN or infinite lift, in a diary with %s', (_, meals) => {
    const reactions = [1, 5, 9, 13, 17].map((day) => createReaction(getTime(day, 9)));

    expect(analyzeEntries([...reactions, ...meals])).toMatchObject({
      symptoms: [{ results: [], meanSeverity: 3 }],
      frequentTriggers: [],
    });
  });

  it('counts reactions within six hours as one episode', () => {
    const reactions = [9, 11, 13, 15].map((hour) => createReaction(getTime(3, hour)));

    expect(getResults([createMeal(getTime(3, 8), 'milk'), ...reactions, ...CONTROL_MEALS])).toEqual(
      [],
    );
  });

  it('reports the median delay', () => {
    const [result] = getResults([
      ...createTriggeredReactions('milk'),
      ...createTriggeredReactions('milk', { days: [27], delayMs: 20 * millisecondsInHour }),
    ]);

    expect(result.medianDelayMs).toBe(5 * millisecondsInHour);
  });

  it('lists the counted reactions with their meals, newest first', () => {
    const [result] = getResults([
      ...createTriggeredReactions('milk'),
      createReaction(getTime(29, 9)),
      ...CONTROL_MEALS,
    ]);

    const entryIds = listOccurrences(result).map(({ meals, reaction }) =>
      [...meals, reaction].map(({ entryId }) => entryId).join(),
    );

    expect(entryIds).toEqual(['6,7', '4,5', '2,3', '0,1']);
  });
});

describe('evidence', () => {
  it('is stronger when ordinary meals show that the trigger is unusual', () => {
    expect(getResults([...createTriggeredReactions('milk'), ...CONTROL_MEALS])[0].evidence).toBe(
      'stronger',
    );
  });

  it('is weaker when there is no other meal to compare with', () => {
    expect(getResults(createTriggeredReactions('milk'))[0].evidence).toBe('weaker');
  });

  it('is weaker for each result after the first, and there are at most three', () => {
    const otherMeals = ['kiwi', 'walnuts', 'parsnip'].flatMap((text, index) =>
      [...TRIGGER_DAYS, 5 + index, 12 + index].map((day) => createMeal(getTime(day, 9), text)),
    );

    const results = getResults([
      ...createTriggeredReactions('milk'),
      ...otherMeals,
      ...CONTROL_MEALS,
    ]);

    expect(results.map(({ evidence }) => evidence)).toEqual(['stronger', 'weaker', 'weaker']);
  });
});

describe.each([
  [
    'three meals a day',
    [
      ...createDailyMeals('banana', { dayCount: 14, hour: 8 }),
      ...createDailyMeals('rice', { dayCount: 14, hour: 13 }),
    ],
  ],
  ['only dinners', []],
])('a 14-day diary of %s with salt in every dinner', (_, otherMeals) => {
  const entries = [
    ...otherMeals,
    ...createDailyMeals('potato with salt', { dayCount: 14 }),
    ...[18, 21, 23, 26, 28].map((day) => createReaction(getTime(day, 22))),
  ];

  it('has no result in the 30-day window', () => {
    expect(getResults(entries)).toEqual([]);
  });

  it('names salt as too frequent to assess', () => {
    const salt = analyzeEntries(entries).frequentTriggers.find(
      ({ trigger }) => trigger.name === 'salt',
    );

    expect(salt.daysPerWeek).toBe(7);
  });
});

describe('symptoms', () => {
  it('treats names that differ in case or spacing as one symptom', () => {
    const reactions = ['brain fog', 'Brain Fog', ' BRAIN  FOG '].map((name, day) =>
      createReaction(getTime(day, 9), name),
    );

    expect(analyzeEntries(reactions).symptoms).toMatchObject([
      { symptom: 'Brain fog', reactions: { length: 3 } },
    ]);
  });

  it('keeps the highest severity of each local day', () => {
    const reactions = [
      createReaction(getTime(23, 9), 'Wind', 4),
      createReaction(getTime(23, 20), 'Wind', 2),
      { ...createReaction(getTime(27, 20), 'Wind', 1), utcOffsetMinutes: 480 },
    ];

    expect(analyzeEntries(reactions, { windowDays: 7 }).symptoms[0].dailySeverities).toEqual([
      4, 0, 0, 0, 0, 1, 0,
    ]);
  });

  it.each([
    [
      false,
      'four reactions without a result',
      TRIGGER_DAYS.map((day) => createReaction(getTime(day, 9))),
    ],
    [true, 'four reactions with a result', createTriggeredReactions('milk')],
    [true, 'five reactions', [0, ...TRIGGER_DAYS].map((day) => createReaction(getTime(day, 9)))],
  ])('sets hasEnoughData to %s for %s', (expected, _, entries) => {
    expect(analyzeEntries(entries).hasEnoughData).toBe(expected);
  });
});
