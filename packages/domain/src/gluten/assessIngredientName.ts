import { detectTokenLanguage, parseItems, parseSections } from '../labels';
import { DEFAULT_DIET_SETTINGS, type DietSettings } from '../records';
import { classifySection } from './classifySection';
import { createFinding } from './findings';
import type { GlutenFinding } from './types';

interface IngredientNameOptions {
  settings?: DietSettings;
  /** True if the user stated that this is the gluten-free variant. A named grain still counts. */
  isGlutenFree?: boolean;
}

/**
 * Returns the most severe finding in one ingredient of a meal or recipe. Null means that `name` has
 * no gluten term, not that it is a recognized food.
 */
export function assessIngredientName(
  name: string,
  { settings = DEFAULT_DIET_SETTINGS, isGlutenFree = false }: IngredientNameOptions = {},
): GlutenFinding | null {
  const sections = parseSections(name);
  const context = {
    text: name,
    hasProductClaim: isGlutenFree,
    eatsGlutenFreeOats: settings.eatsGlutenFreeOats,
    language: detectTokenLanguage(sections.flatMap(({ tokens }) => tokens)) ?? 'en',
    isFromOcr: false,
  };
  const classifications = sections
    // A name has no packet text, but one copied from a scan can have an advisory.
    .map((section) =>
      section.kind === 'advisory' ? section : { ...section, kind: 'list' as const },
    )
    .flatMap((section) => classifySection(section, parseItems(section), context))
    .flatMap((range) => range.classifications)
    .filter(({ kind }) => !isGlutenFree || kind !== 'implied_source');
  return createFinding(classifications, false);
}
