import { millisecondsInMinute } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import {
  type DiaryEntryFields,
  diaryEntryFieldsSchema,
  MAX_ENTRY_TEXT_LENGTH,
  reactionSchema,
} from '../records';
import type { EntryTime } from './localTime';

/** An entry that was just logged on a device with a faster clock must stay editable. */
const CLOCK_TOLERANCE_MS = millisecondsInMinute;

/** Accepts incomplete and over-long input, so that a stored draft loses nothing. */
export const entryDraftSchema = diaryEntryFieldsSchema
  .pick({ type: true, photoKey: true, voiceTranscript: true, stoolType: true })
  .extend({
    text: z.string(),
    /** Null stands for the moment of saving. */
    time: diaryEntryFieldsSchema.pick({ occurredAt: true, utcOffsetMinutes: true }).nullable(),
    reactions: z.array(
      z.object({
        symptom: reactionSchema.shape.symptom,
        severity: reactionSchema.shape.severity.nullable(),
      }),
    ),
  });
export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** The fields of an entry that its form edits. */
export type EntryInput = EntryTime & Pick<DiaryEntryFields, Exclude<keyof EntryDraft, 'time'>>;

export const EMPTY_ENTRY_DRAFT: EntryDraft = {
  type: 'meal',
  text: '',
  photoKey: null,
  voiceTranscript: null,
  time: null,
  reactions: [],
  stoolType: null,
};

function hasTextOrPhoto({ text, photoKey }: Pick<EntryDraft, 'text' | 'photoKey'>): boolean {
  return text.trim() !== '' || photoKey !== null;
}

/** The type and the time do not count as content. */
export function hasDraftContent(draft: EntryDraft): boolean {
  return hasTextOrPhoto(draft) || draft.reactions.length > 0 || draft.stoolType !== null;
}

function getTextError(draft: EntryDraft): string | null {
  const excessLength = draft.text.trim().length - MAX_ENTRY_TEXT_LENGTH;
  if (excessLength > 0) return `Keep it to 2,000 characters. This is ${excessLength} over.`;
  if (draft.type === 'reaction' || hasTextOrPhoto(draft)) return null;
  return 'Add a few words or a photo.';
}

function getTimeError({ time }: EntryDraft, nowMs: number): string | null {
  const isInFuture = time !== null && time.occurredAt > nowMs + CLOCK_TOLERANCE_MS;
  return isInFuture ? 'That time is in the future. Choose an earlier one.' : null;
}

function getReactionsError({ type, reactions }: EntryDraft): string | null {
  if (type !== 'reaction') return null;
  if (reactions.length === 0) return 'Choose at least one symptom.';
  const isUnrated = reactions.some(({ severity }) => severity === null);
  return isUnrated ? 'Choose how strong each symptom is.' : null;
}

export function createEntryFormSchema(getNowMs: () => number): typeof entryDraftSchema {
  return entryDraftSchema.superRefine((draft, context) => {
    const messageByField = {
      text: getTextError(draft),
      time: getTimeError(draft, getNowMs()),
      reactions: getReactionsError(draft),
    };
    for (const [field, message] of Object.entries(messageByField)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

export function toEntryDraft(entry: DiaryEntryFields): EntryDraft {
  return {
    ...pick(entry, ['type', 'text', 'photoKey', 'voiceTranscript', 'stoolType']),
    time: pick(entry, ['occurredAt', 'utcOffsetMinutes']),
    reactions: entry.reactions.map(({ symptom, severity }) => ({ symptom, severity })),
  };
}

/** Omits the reaction fields that remain in `draft` after a change of type. */
export function toEntryInput({ time, ...draft }: EntryDraft, currentTime: EntryTime): EntryInput {
  const entryTime = time ?? currentTime;
  const input = { ...draft, ...entryTime, text: draft.text.trim() };
  if (draft.type !== 'reaction') return { ...input, reactions: [], stoolType: null };

  const reactions = draft.reactions.flatMap(({ symptom, severity }) =>
    severity === null ? [] : { symptom, severity, onsetAt: entryTime.occurredAt },
  );
  return { ...input, reactions };
}

/** Appends as much of `transcript` as fits an entry, without splitting a surrogate pair. */
export function appendTranscript(text: string, transcript: string): string {
  if (text.length >= MAX_ENTRY_TEXT_LENGTH) return text;
  const joinedText = `${text.trimEnd()} ${transcript}`.trim();
  return joinedText.slice(0, MAX_ENTRY_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '');
}
