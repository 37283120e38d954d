import { millisecondsInHour } from 'date-fns/constants';
import { compact, meanBy, sortBy, upperFirst } from 'es-toolkit';
import pluralize from 'pluralize';
import type { SummarySection } from '../../contracts/patterns';
import { formatInlineSymptom, getWallClock } from '../../diary';
import { MIN_REACTION_COUNT, type PatternAnalysis } from '../analyzePatterns';
import type { PatternResult } from '../results';

/** Each lasts `HOURS_PER_DAY_PERIOD`, starting at midnight. */
const DAY_PERIODS = [
  { label: 'at night', hours: 'midnight and 6 am' },
  { label: 'in the morning', hours: '6 am and noon' },
  { label: 'in the afternoon', hours: 'noon and 6 pm' },
  { label: 'in the evening', hours: '6 pm and midnight' },
];
const HOURS_PER_DAY_PERIOD = 6;
/** Below this ratio of logged days, a change in the reaction count may reflect only the logging. */
const MIN_COMPARABLE_DAY_RATIO = 0.7;
const MAX_SUMMARY_RESULT_COUNT = 3;

type SectionText = Omit<SummarySection, 'topic'>;

function formatMeanSeverity({ reactions }: PatternAnalysis): string {
  return meanBy(reactions, ({ severity }) => severity).toFixed(1);
}

function describeSeverity(current: PatternAnalysis, previous: PatternAnalysis): string {
  if (current.reactions.length === 0) return '';
  const comparison =
    previous.reactions.length > 0 ? `, against ${formatMeanSeverity(previous)}` : '';
  return ` Average severity was ${formatMeanSeverity(current)} out of 5${comparison}.`;
}

function getTrendTitle(currentCount: number, previousCount: number): string {
  // The standard deviation of the difference between two Poisson counts.
  const standardDeviation = Math.sqrt(currentCount + previousCount);
  if (Math.abs(currentCount - previousCount) <= standardDeviation)
    return 'About the same as before';
  return currentCount < previousCount
    ? 'Fewer reactions than before'
    : 'More reactions than before';
}

export function describeTrend(current: PatternAnalysis, previous: PatternAnalysis): SectionText {
  const { dayCount } = current.window;
  const totalText = `You logged ${pluralize('reaction', current.reactions.length, true)} in the last ${dayCount} days`;
  const loggedDayCounts = [
    current.loggedDayOffsets.length,
    previous.loggedDayOffsets.length,
  ] as const;
  const [currentDayCount, previousDayCount] = loggedDayCounts;

  if (previousDayCount === 0) {
    return {
      title: 'No trend yet',
      text: `${totalText}.${describeSeverity(current, previous)} The ${dayCount} days before have no entries to compare with.`,
    };
  }
  const comparison = `${totalText}, against ${previous.reactions.length} in the ${dayCount} days before.`;
  if (Math.min(...loggedDayCounts) / Math.max(...loggedDayCounts) < MIN_COMPARABLE_DAY_RATIO) {
    return {
      title: 'The trend is unclear',
      text: `${comparison} You kept the diary on ${pluralize('day', currentDayCount, true)} this time and ${previousDayCount} before, so the two are hard to compare.`,
    };
  }
  return {
    title: getTrendTitle(current.reactions.length, previous.reactions.length),
    text: comparison + describeSeverity(current, previous),
  };
}

/** Returns the first result of each symptom, strongest first. */
export function getLeadingResults({ symptoms }: PatternAnalysis): PatternResult[] {
  return symptoms.flatMap(({ results }) => results.slice(0, 1)).slice(0, MAX_SUMMARY_RESULT_COUNT);
}

/** Formats `delayMs` as "under an hour" or "about 5 hours". */
function formatDelay(delayMs: number): string {
  if (delayMs < millisecondsInHour) return 'under an hour';
  return `about ${pluralize('hour', Math.round(delayMs / millisecondsInHour), true)}`;
}

function describeResult(result: PatternResult): SectionText {
  const { trigger, mergedTriggers, coCount, reactions, lift, medianDelayMs, evidence } = result;
  const mergedNames = mergedTriggers.map(({ name }) => name).join(', ');
  const sentences = [
    `It came before ${coCount} of ${reactions.length} reactions, ${lift.toFixed(1)} times as often as expected.`,
    `The usual delay was ${formatDelay(medianDelayMs)}.`,
    mergedNames && `The same meals also had ${mergedNames}.`,
    evidence === 'stronger'
      ? 'The evidence is stronger here, but it isn’t proof.'
      : 'The evidence is weaker, so this may well be coincidence.',
  ];
  return {
    title: `${upperFirst(trigger.name)}: a possible link with ${formatInlineSymptom(result.symptom)}`,
    text: compact(sentences).join(' '),
  };
}

export function describeResults(analysis: PatternAnalysis): SectionText[] {
  const results = getLeadingResults(analysis);
  if (results.length > 0) return results.map(describeResult);
  const text = analysis.hasEnoughData
    ? 'No food came before your symptoms clearly more often than expected. That doesn’t rule any food out.'
    : `Log at least ${MIN_REACTION_COUNT} reactions to see patterns.`;
  return [{ title: 'No possible links yet', text }];
}

/** Returns [] when there are too few reactions to compare the periods. */
export function describeTimeOfDay({ reactions }: PatternAnalysis): SectionText[] {
  if (reactions.length < DAY_PERIODS.length) return [];
  const periodIndexes = reactions.map((reaction) =>
    Math.floor(getWallClock(reaction).getUTCHours() / HOURS_PER_DAY_PERIOD),
  );
  const periods = DAY_PERIODS.map((period, periodIndex) => ({
    ...period,
    count: periodIndexes.filter((index) => index === periodIndex).length,
  }));

  const majority = periods.find(({ count }) => count > reactions.length / 2);
  if (majority) {
    const text = `${majority.count} of your ${reactions.length} reactions began between ${majority.hours}.`;
    return [{ title: `Mostly ${majority.label}`, text }];
  }
  const counts = sortBy(periods, [({ count }) => -count])
    .filter(({ count }) => count > 0)
    .map(({ count, label }) => `${count} ${label}`);
  return [
    { title: 'No usual time of day', text: `Reactions were spread out: ${counts.join(', ')}.` },
  ];
}

function getLongestGapDays({ loggedDayOffsets, window }: PatternAnalysis): number {
  const gapLengths = [...loggedDayOffsets, window.dayCount].map(
    (dayOffset, index) => dayOffset - (loggedDayOffsets[index - 1] ?? -1) - 1,
  );
  return Math.max(...gapLengths);
}

export function describeCoverage(analysis: PatternAnalysis): SectionText {
  const { loggedDayOffsets, window, mealCount } = analysis;
  const longestGapDays = getLongestGapDays(analysis);
  const meals = mealCount === 1 ? '1 meal or drink' : `${mealCount} meals and drinks`;
  const coverageText = `You kept the diary on ${loggedDayOffsets.length} of ${window.dayCount} days, with ingredients for ${meals}.`;
  if (longestGapDays === 0) return { title: 'No gaps in your diary', text: coverageText };
  return {
    title: 'Gaps in your diary',
    text: `${coverageText} The longest gap was ${pluralize('day', longestGapDays, true)}. Logging on good days too makes the comparison fairer.`,
  };
}
