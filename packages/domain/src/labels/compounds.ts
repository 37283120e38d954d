import { once } from 'es-toolkit';
import { normalizeText } from '../text';
import { VOCABULARIES } from './vocabulary';

function countLetters(stem: string): number {
  return stem.replace('-', '').length;
}

const getStemPattern = once((): RegExp => {
  const stemLists = Object.values(VOCABULARIES).map((vocabulary) => vocabulary.compoundStems);
  const alternatives = normalizeText(stemLists.join(' '))
    .split(' ')
    .sort((first, second) => countLetters(second) - countLetters(first))
    .map((stem) => stem.replace(/^(\w+)-$/, '^$1').replace(/^-(\w+)$/, '$1$$'));
  return new RegExp(`(${alternatives.join('|')})`);
});

/** Splits a normalized word at its stems: "hartweizengriess" gives hart, weizen and griess. */
export function splitCompound(word: string): string[] {
  return word.split(getStemPattern()).filter((part) => part !== '');
}
