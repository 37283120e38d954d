import { uniq } from 'es-toolkit';
import { getLabelLayout } from '../labels';
import {
  type DietSettings,
  type FodmapGroup,
  fodmapGroupSchema,
  type FoodReference,
} from '../records';
import { findLabelMentions } from './labelMentions';
import { getIngredientTraits, type IngredientTraits } from './traits';
import { describeRanges, type LabelMatches } from './words';

export interface FodmapNote {
  group: FodmapGroup;
  /** The ingredients that can be high in `group`, depending on the portion. */
  names: string[];
}

type LabelFodmapNote = FodmapNote & LabelMatches;

export const FODMAP_GROUP_DESCRIPTIONS: Record<
  FodmapGroup,
  { label: string; explanation: string }
> = {
  fructans: { label: 'Fructans', explanation: 'In wheat, rye, onion, garlic and inulin.' },
  gos: { label: 'GOS', explanation: 'In beans, lentils, chickpeas and cashews.' },
  lactose: { label: 'Lactose', explanation: 'In milk, yoghurt, ice cream and soft cheese.' },
  fructose: { label: 'Fructose', explanation: 'In honey, apples, pears and mango.' },
  sorbitol: { label: 'Sorbitol', explanation: 'In stone fruit, avocado and sugar-free sweets.' },
  mannitol: { label: 'Mannitol', explanation: 'In mushrooms, cauliflower and celery.' },
};

type FodmapSettings = Pick<DietSettings, 'hasIbs' | 'fodmapGroups'>;

function groupSources<Source extends IngredientTraits>(
  ingredients: Source[],
  groups: FodmapGroup[],
): { group: FodmapGroup; sources: Source[] }[] {
  return fodmapGroupSchema.options
    .filter((group) => groups.includes(group))
    .map((group) => ({
      group,
      sources: ingredients.filter(({ fodmapGroups }) => fodmapGroups.includes(group)),
    }))
    .filter(({ sources }) => sources.length > 0);
}

export function getFodmapNotes(
  ingredients: FoodReference[],
  settings: FodmapSettings,
): FodmapNote[] {
  if (!settings.hasIbs) return [];
  return groupSources(ingredients.map(getIngredientTraits), settings.fodmapGroups).map(
    ({ group, sources }) => ({
      group,
      names: uniq(sources.map(({ name }) => name)),
    }),
  );
}

/** Ignores "may contain" advisories, because traces are too small to matter for FODMAPs. */
export function getLabelFodmapNotes(text: string, settings: FodmapSettings): LabelFodmapNote[] {
  if (!settings.hasIbs) return [];
  const { advisories } = getLabelLayout(text);
  const mentions = findLabelMentions(text).filter(
    (mention) => !advisories.some(({ start, end }) => start <= mention.start && mention.end <= end),
  );
  return groupSources(mentions, settings.fodmapGroups).map(({ group, sources }) => ({
    group,
    ...describeRanges(text, sources),
  }));
}
