import { uniq } from 'es-toolkit';
import type { DietSettings, FoodReference } from '../../records';
import { normalizeText } from '../../text';
import type { Phrasebook } from './phrasebook';
import { DUTCH_PHRASES } from './phrases/dutch';
import { ENGLISH_PHRASES } from './phrases/english';
import { FRENCH_PHRASES } from './phrases/french';
import { GERMAN_PHRASES } from './phrases/german';
import { ITALIAN_PHRASES } from './phrases/italian';
import { SPANISH_PHRASES } from './phrases/spanish';

export const DINING_CARD_LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl'] as const;
export type DiningCardLanguage = (typeof DINING_CARD_LANGUAGES)[number];

export interface DiningCard {
  title: string;
  /** Empty when the settings contain no dietary need. */
  paragraphs: string[];
  /** Excluded ingredients that appear as the user entered them, so staff may not understand. */
  untranslatedNames: string[];
}

const PHRASEBOOKS: Record<DiningCardLanguage, Phrasebook> = {
  en: ENGLISH_PHRASES,
  fr: FRENCH_PHRASES,
  de: GERMAN_PHRASES,
  es: SPANISH_PHRASES,
  it: ITALIAN_PHRASES,
  nl: DUTCH_PHRASES,
};

export function getLanguageName(language: DiningCardLanguage): string {
  return PHRASEBOOKS[language].languageName;
}

function translateIngredient(
  { foodId, name }: FoodReference,
  phrases: Phrasebook,
): string | undefined {
  return new Map(Object.entries(phrases.ingredients)).get(foodId ?? normalizeText(name));
}

function formatList(introduction: string, items: string[]): string {
  return `${introduction} ${uniq(items).join(', ')}.`;
}

/** A diagnosis selects the strict wording with any `dietType`. Only a diagnosis is called one. */
function getGlutenParagraphs(settings: DietSettings, phrases: Phrasebook): string[] {
  const isDiagnosed = settings.celiacStatus === 'diagnosed';
  if (isDiagnosed || settings.dietType === 'strict') {
    const oatsSentence = settings.eatsGlutenFreeOats ? phrases.glutenFreeOatsOnly : phrases.noOats;
    return [
      isDiagnosed ? phrases.celiacDisease : phrases.strictDiet,
      `${phrases.glutenSources} ${oatsSentence}`,
      phrases.crossContamination,
    ];
  }
  return settings.dietType === 'reducing' ? [phrases.reducingGluten, phrases.glutenSources] : [];
}

function getIbsParagraphs({ hasIbs, fodmapGroups }: DietSettings, phrases: Phrasebook): string[] {
  if (!hasIbs) return [];
  if (fodmapGroups.length === 0) return [phrases.ibs];
  const foods = fodmapGroups.map((group) => phrases.fodmapFoods[group]);
  return [`${phrases.ibs} ${formatList(phrases.fodmapIntroduction, foods)}`];
}

function getExclusionParagraphs(ingredients: FoodReference[], phrases: Phrasebook): string[] {
  if (ingredients.length === 0) return [];
  const names = ingredients.map(
    (ingredient) => translateIngredient(ingredient, phrases) ?? ingredient.name,
  );
  return [formatList(phrases.exclusionIntroduction, names)];
}

export function createDiningCard(settings: DietSettings, language: DiningCardLanguage): DiningCard {
  const phrases = PHRASEBOOKS[language];
  const needs = [
    ...getGlutenParagraphs(settings, phrases),
    ...getIbsParagraphs(settings, phrases),
    ...getExclusionParagraphs(settings.excludedIngredients, phrases),
  ];
  return {
    title: phrases.title,
    paragraphs: needs.length > 0 ? [...needs, phrases.question] : [],
    untranslatedNames: settings.excludedIngredients
      .filter((ingredient) => language !== 'en' && !translateIngredient(ingredient, phrases))
      .map(({ name }) => name),
  };
}
