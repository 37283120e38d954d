import { describe, expect, it } from 'vitest';
import {
  appendTranscript,
  createEntryFormSchema,
  EMPTY_ENTRY_DRAFT,
  type EntryDraft,
  toEntryInput,
} from './entryForm';
import { NOW_MS } from './test/records';

const NOW = { occurredAt: NOW_MS, utcOffsetMinutes: 0 };
const BLOATING = { symptom: 'Bloating', severity: 3 };

describe('createEntryFormSchema', () => {
  it.each<[string, Partial<EntryDraft>, string[]]>([
    ['blank text', { text: ' \n' }, ['text']],
    ['only a photo', { photoKey: '00000000-0000-4000-8000-000000000001' }, []],
    ['2,000 characters', { text: 'a'.repeat(2000) }, []],
    ['2,001 characters', { text: 'a'.repeat(2001) }, ['text']],
    ['a future time', { text: 'rice', time: { ...NOW, occurredAt: NOW_MS + 120_000 } }, ['time']],
    ['a reaction without symptoms', { type: 'reaction' }, ['reactions']],
    [
      'a symptom without severity',
      { type: 'reaction', reactions: [{ ...BLOATING, severity: null }] },
      ['reactions'],
    ],
    ['a reaction without text', { type: 'reaction', reactions: [BLOATING] }, []],
  ])('validates %s', (_name, values, expectedFields) => {
    const { error } = createEntryFormSchema(() => NOW_MS).safeParse({
      ...EMPTY_ENTRY_DRAFT,
      ...values,
    });

    expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expectedFields);
  });
});

describe('toEntryInput', () => {
  it('omits symptoms that were chosen before switching to a meal', () => {
    const draft = { ...EMPTY_ENTRY_DRAFT, text: 'rice', reactions: [BLOATING], stoolType: 4 };

    expect(toEntryInput(draft, NOW)).toMatchObject({ reactions: [], stoolType: null });
  });

  it('uses the chosen time as the onset', () => {
    const time = { occurredAt: 1000, utcOffsetMinutes: 60 };
    const input = toEntryInput(
      { ...EMPTY_ENTRY_DRAFT, type: 'reaction', time, reactions: [BLOATING] },
      NOW,
    );

    expect(input.reactions).toEqual([{ ...BLOATING, onsetAt: 1000 }]);
  });
});

describe('appendTranscript', () => {
  it('truncates at 2,000 characters without splitting an emoji', () => {
    expect(appendTranscript('a'.repeat(1997), 'b🍚')).toBe(`${'a'.repeat(1997)} b`);
  });

  it('never shortens typed text', () => {
    expect(appendTranscript('a'.repeat(2100), 'rice')).toHaveLength(2100);
  });
});
