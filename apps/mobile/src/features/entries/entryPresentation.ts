import { formatInlineSymptom } from '@platesift/domain/diary';
import type { DiaryEntryFields, EntryType, GlutenRisk } from '@platesift/domain/records';
import { formatList } from '@platesift/domain/text';
import { upperFirst } from 'es-toolkit';
import type { IconName } from '@/components/media/Icon';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import type { Tone } from '@/theme/colors';

interface Presentation {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const ENTRY_TYPES: Record<EntryType, Presentation> = {
  meal: { label: 'Meal', icon: 'silverware-fork-knife', tone: 'primary' },
  drink: { label: 'Drink', icon: 'coffee-outline', tone: 'warning' },
  reaction: { label: 'Reaction', icon: 'emoticon-sick-outline', tone: 'accent' },
  note: { label: 'Note', icon: 'note-text-outline', tone: 'neutral' },
};

export const GLUTEN_RISKS: Record<GlutenRisk, Presentation> = {
  high: { label: 'High gluten risk', icon: 'alert-octagon-outline', tone: 'danger' },
  possible: { label: 'Possible gluten', icon: 'alert-outline', tone: 'warning' },
  unknown: { label: 'Gluten unknown', icon: 'help-circle-outline', tone: 'neutral' },
  low: { label: 'Low gluten risk', icon: 'check', tone: 'primary' },
};

export const QUOTA_EXCEEDED_NOTE = `${getErrorCodeMessage('ai_quota_exceeded')} Meals are still saved, and count in Patterns.`;
export const PARTIAL_MACROS_NOTE = 'Leaves out foods that weren’t recognised.';

export function getEntryTitle({ type, text, reactions }: DiaryEntryFields): string {
  const symptoms = reactions.map(({ symptom }) => formatInlineSymptom(symptom));
  if (symptoms.length > 0) return upperFirst(formatList(symptoms));
  return text || `${ENTRY_TYPES[type].label} photo`;
}
