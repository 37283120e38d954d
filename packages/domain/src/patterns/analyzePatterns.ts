import { orderBy, uniq } from 'es-toolkit';
import type { PatternQuery } from '../contracts/patterns';
import { testAssociations } from './associations';
import type { DiaryRecords } from './diaryRecords';
import { listExposures, listMeals } from './exposures';
import { findFrequentTriggers, type FrequentTrigger } from './frequentTriggers';
import { createResults, getResultTriggers, type PatternResult } from './results';
import { getDiscoveryThreshold } from './statistics';
import {
  groupBySymptom,
  listReactions,
  type LoggedReaction,
  type SymptomHistory,
} from './symptoms';
import { createWindow, filterByWindow, getDayOffset, type PatternWindow } from './window';

export const MIN_REACTION_COUNT = 5;
const FALSE_DISCOVERY_RATE = 0.1;

export interface SymptomAnalysis extends SymptomHistory {
  results: PatternResult[];
}

export interface PatternAnalysis {
  window: PatternWindow;
  /** Those with a result come first, by its `pValue`, and then the most frequent. */
  symptoms: SymptomAnalysis[];
  frequentTriggers: FrequentTrigger[];
  /** Oldest first. */
  reactions: LoggedReaction[];
  /** The number of meals and drinks in the window that have an ingredient. */
  mealCount: number;
  /** The days with an entry of any type, as ascending offsets from the window's first day. */
  loggedDayOffsets: number[];
  /** False when there is no result and there are fewer than `MIN_REACTION_COUNT` reactions. */
  hasEnoughData: boolean;
}

function getLoggedDayOffsets({ entries }: DiaryRecords, window: PatternWindow): number[] {
  const dayOffsets = filterByWindow([...entries.values()], window).map((entry) =>
    getDayOffset(entry, window),
  );
  return uniq(dayOffsets).sort((first, second) => first - second);
}

function rankSymptoms(symptoms: SymptomAnalysis[]): SymptomAnalysis[] {
  return orderBy(
    symptoms,
    [
      ({ results }) => results[0]?.pValue ?? Infinity,
      ({ reactions }) => reactions.length,
      'symptomKey',
    ],
    ['asc', 'desc', 'asc'],
  );
}

/** Finds the triggers that precede each symptom. docs/patterns.md describes the method. */
export function analyzePatterns(diary: DiaryRecords, query: PatternQuery): PatternAnalysis {
  const window = createWindow(query);
  const meals = listMeals(diary, window);
  const exposures = listExposures(meals, window);
  const reactions = listReactions(diary, window);
  const diarySize = {
    mealCount: filterByWindow(meals, window).length,
    ingredientCount: exposures.filter(({ trigger }) => !trigger.isTag).length,
  };

  const testedSymptoms = groupBySymptom(reactions, window).map((history) => ({
    history,
    associations: testAssociations(history, exposures, meals),
  }));
  const discoveryThreshold = getDiscoveryThreshold(
    testedSymptoms.flatMap(({ associations }) => associations.map(({ pValue }) => pValue)),
    FALSE_DISCOVERY_RATE,
  );
  const symptoms = testedSymptoms.map(({ history, associations }) => ({
    ...history,
    results: createResults(history, associations, diarySize, discoveryThreshold),
  }));
  const listedTriggers = symptoms.flatMap(({ results }) => results.flatMap(getResultTriggers));

  return {
    window,
    symptoms: rankSymptoms(symptoms),
    frequentTriggers: findFrequentTriggers({ exposures, meals, listedTriggers, window }),
    reactions,
    mealCount: diarySize.mealCount,
    loggedDayOffsets: getLoggedDayOffsets(diary, window),
    hasEnoughData: listedTriggers.length > 0 || reactions.length >= MIN_REACTION_COUNT,
  };
}

/** Returns the results of all symptoms in display order. */
export function listResults({ symptoms }: PatternAnalysis): PatternResult[] {
  return symptoms.flatMap(({ results }) => results);
}

export function findResult(
  analysis: PatternAnalysis,
  symptomKey: string,
  triggerId: string,
): PatternResult | undefined {
  return listResults(analysis).find(
    (result) =>
      result.symptomKey === symptomKey &&
      getResultTriggers(result).some(({ id }) => id === triggerId),
  );
}
