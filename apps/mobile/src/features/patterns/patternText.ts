import { toLocalDay } from '@platesift/domain/diary';
import type {
  Evidence,
  FrequentTrigger,
  PatternResult,
  PatternWindow,
  SymptomAnalysis,
} from '@platesift/domain/patterns';
import { millisecondsInHour } from 'date-fns/constants';
import { groupBy, upperFirst } from 'es-toolkit';
import { formatDay } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import { formatCount, joinWords } from '@/format/words';
import type { Tone } from '@/theme/colors';

export const MAX_SEVERITY = 5;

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

/** Returns null when `result` has no merged triggers. */
export function describeMergedTriggers({ mergedTriggers }: PatternResult): string | null {
  if (mergedTriggers.length === 0) return null;
  const names = mergedTriggers.map(({ name }) => name);
  return `Could also be ${joinWords(names, 'or')}, from the same meals.`;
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
