import { compact, once } from 'es-toolkit';
import type { TextRange } from '../text';
import { getIngredientTraits, type IngredientTraits } from './traits';
import { COMMON_EXCLUSION_ENTRIES } from './vocabulary/commonExclusions';
import { FODMAP_SOURCE_ENTRIES } from './vocabulary/fodmapSources';
import type { VocabularyEntry } from './vocabulary/types';
import { getAffirmedRange, getRangeName, getStems, splitClauses, type StemmedWord } from './words';

interface LabelMention extends IngredientTraits, TextRange {}

const MAX_PHRASE_WORD_COUNT = 3;

const getVocabulary = once(() => {
  const entriesByPhrase = new Map<string, VocabularyEntry>();
  const entriesByStem = new Map<string, VocabularyEntry>();
  for (const entry of [...COMMON_EXCLUSION_ENTRIES, ...FODMAP_SOURCE_ENTRIES]) {
    for (const phrase of entry.phrases.split(','))
      entriesByPhrase.set(getStems(phrase).join(' '), entry);
    for (const stem of entry.stems?.split(/\s+/) ?? []) entriesByStem.set(stem, entry);
  }
  // The longest stem comes first, so that "kokosmilch" is not read as "kokos" and "milch".
  const stems = [...entriesByStem.keys()].sort((first, second) => second.length - first.length);
  return { entriesByPhrase, entriesByStem, stemPattern: new RegExp(stems.join('|'), 'g') };
});

/** Matches the longest phrase at the start of `words`, or else the stems inside the first word. */
function matchEntries(words: StemmedWord[]): { entries: VocabularyEntry[]; wordCount: number } {
  const { entriesByPhrase, entriesByStem, stemPattern } = getVocabulary();
  const stems = words.map(({ stem }) => stem);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const entry = entriesByPhrase.get(stems.slice(0, wordCount).join(' '));
    if (entry) return { entries: [entry], wordCount };
  }
  const compoundStems = words[0]?.text.match(stemPattern) ?? [];
  return { entries: compact(compoundStems.map((stem) => entriesByStem.get(stem))), wordCount: 1 };
}

function createMention(
  { foodId, family, fodmapGroup }: VocabularyEntry,
  text: string,
  { start, end }: TextRange,
): LabelMention {
  const traits = getIngredientTraits({ foodId, name: getRangeName(text, { start, end }) });
  return {
    ...traits,
    families: family ? [family] : traits.families,
    fodmapGroups: fodmapGroup ? [fodmapGroup] : traits.fodmapGroups,
    start,
    end,
  };
}

/** Returns the vocabulary's ingredients in `text`, except those that it says are absent. */
export function findLabelMentions(text: string): LabelMention[] {
  const mentions: LabelMention[] = [];
  for (const clause of splitClauses(text)) {
    for (let index = 0; index < clause.length;) {
      const { entries, wordCount } = matchEntries(
        clause.slice(index, index + MAX_PHRASE_WORD_COUNT),
      );
      const range = getAffirmedRange(clause, index, wordCount);
      if (range) mentions.push(...entries.map((entry) => createMention(entry, text, range)));
      index += wordCount;
    }
  }
  return mentions;
}
