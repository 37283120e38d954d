import { assessLabelText } from '@platesift/domain/gluten';
import { detectLanguage, getLabelLayout, type Language } from '@platesift/domain/labels';
import { collapseWhitespace } from '@platesift/domain/text';
import {
  LABEL_FONT_NAMES,
  type PrintedLabel,
  type PrintedWord,
  printLabel,
} from '../../../apps/server/test/labelImages';
import { chooseSeeded } from './seededChoice';

export interface GlutenLabel extends PrintedLabel {
  text: string;
  /** The words of the flagged ingredients and statements. */
  flaggedWords: PrintedWord[];
}

const HEADINGS: Record<Language, string> = {
  en: 'Ingredients:',
  fr: 'Ingrédients :',
  de: 'Zutaten:',
  es: 'Ingredientes:',
  it: 'Ingredienti:',
  nl: 'Ingrediënten:',
};

const COLOR_SCHEMES = [
  { textColor: '#000000', backgroundColor: '#ffffff' },
  { textColor: '#1f1a14', backgroundColor: '#e9dfc8' },
  { textColor: '#402000', backgroundColor: '#e0b040' },
  { textColor: '#f0f0f0', backgroundColor: '#35201a' },
];

/** Adds the heading, line breaks and final full stop that a product database often omits. */
function formatAsPacketText(databaseText: string): string {
  const list = collapseWhitespace(databaseText.replaceAll('_', '')).replace(/[\s.,;]*$/, '.');
  const hasHeading = getLabelLayout(list).headings[0]?.start === 0;
  const text = hasHeading ? list : `${HEADINGS[detectLanguage(list) ?? 'en']} ${list}`;
  return text.replace(/\. (?=\p{Lu}\p{L}{2})/gu, '.\n');
}

export async function printGlutenLabel(databaseText: string): Promise<GlutenLabel> {
  const text = formatAsPacketText(databaseText);
  const label = await printLabel(text, {
    ...chooseSeeded(COLOR_SCHEMES, `colors:${text}`),
    fontName: chooseSeeded(LABEL_FONT_NAMES, `font:${text}`),
    fontSize: chooseSeeded([20, 24, 28, 32], `size:${text}`),
  });
  const { flagged } = assessLabelText(text);
  const flaggedWords = label.words.filter((word) =>
    flagged.some(({ start, end }) => start < word.offset + word.text.length && word.offset < end),
  );
  return { ...label, text, flaggedWords };
}
