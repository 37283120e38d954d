import { MAX_SEVERITY, toLocalDay } from '@platesift/domain/diary';
import {
  type Evidence,
  type FrequentTrigger,
  getResultTriggers,
  type PatternResult,
  type PatternWindow,
  type SymptomAnalysis,
} from '@platesift/domain/patterns';
import { formatList } from '@platesift/domain/text';
import { millisecondsInHour } from 'date-fns/constants';
import { groupBy, upperFirst } from 'es-toolkit';
import { formatDay } from '@/format/dates';
import { formatCount, formatNumber } from '@/format/numbers';
import type { Tone } from '@/theme/colors';

const MAX_TITLE_NAME_COUNT = 3;

export const EVIDENCE_BADGES: Record<Evidence, { label: string; tone: Tone }> = {
  stronger: { label: 'Stronger evidence', tone: 'accent' },
  weaker: { label: 'May be coincidence', tone: 'neutral' },
};

export const PATTERN_DISCLAIMER =
  'A possible link is not a diagnosis. Talk to a dietitian before cutting out a food.';

export function formatLift(lift: number): string {
  return `${formatNumber(lift, 1)}×`;
}

export function formatCoCount({ coCount, reactions }: PatternResult): string {
  return `${formatNumber(coCount)} of ${formatNumber(reactions.length)}`;
}

export function formatMedianDelay({ medianDelayMs }: PatternResult): string {
  const hours = medianDelayMs / millisecondsInHour;
  return hours < 1 ? '< 1 h' : `${formatNumber(hours)} h`;
}

function getTriggerNames(result: PatternResult): string[] {
  return getResultTriggers(result).map(({ name }) => name);
}

/** Gives merged triggers equal weight, as in "Coffee or milk". */
export function formatResultTitle(result: PatternResult): string {
  return upperFirst(formatList(getTriggerNames(result).slice(0, MAX_TITLE_NAME_COUNT), 'or'));
}

/** Returns null when `result` has one trigger. Names the triggers that the title omits. */
export function describeMergedTriggers(result: PatternResult): string | null {
  const names = getTriggerNames(result);
  if (names.length === 1) return null;
  const otherNames = names.slice(MAX_TITLE_NAME_COUNT);
  const combination = otherNames.length > 0 ? `with ${formatList(otherNames)}` : 'together';
  return `You have these ${combination}, so they can’t be told apart.`;
}

/** Returns one row per value of `daysPerWeek`, in the order of `triggers`. */
export function groupFrequentTriggers(
  triggers: FrequentTrigger[],
): { frequency: string; names: string }[] {
  const groups = groupBy(
    triggers,
    ({ daysPerWeek }) => `${formatCount(daysPerWeek, 'day')} a week`,
  );
  return Object.entries(groups).map(([frequency, group]) => ({
    frequency,
    names: upperFirst(group.map(({ trigger }) => trigger.name).join(', ')),
  }));
}

export function formatMeanSeverity({ meanSeverity }: SymptomAnalysis): string {
  return `${formatNumber(meanSeverity, 1)} of ${MAX_SEVERITY}`;
}

export function formatWindowDay({ firstDayIndex }: PatternWindow, dayOffset: number): string {
  return formatDay(toLocalDay(firstDayIndex + dayOffset), 'dayMonth');
}

/** Returns the text alternative of a severity chart. */
export function describeSeverities(
  { symptom, dailySeverities }: SymptomAnalysis,
  window: PatternWindow,
): string {
  const days = dailySeverities.flatMap((severity, dayOffset) =>
    severity === 0 ? [] : `${severity} on ${formatWindowDay(window, dayOffset)}`,
  );
  return `${symptom}, worst severity each day out of ${MAX_SEVERITY}: ${days.join(', ')}`;
}
