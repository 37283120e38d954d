import { intersection } from 'es-toolkit';
import type { FodmapGroup, FoodReference } from '../records';
import { getFood } from './catalog';
import type { Term } from './parsing/terms';
import type { FoodFamily } from './schema';

/** Words such as "dairy-free", with the families and FODMAP groups that they rule out. */
export interface Qualifier {
  label: string;
  phrases: string[];
  families: FoodFamily[];
  fodmapGroups: FodmapGroup[];
}

const QUALIFIERS: Qualifier[] = [
  {
    label: 'vegan',
    phrases: ['vegan', 'plant based'],
    families: ['milk', 'egg', 'meat', 'fish', 'shellfish'],
    fodmapGroups: ['lactose'],
  },
  {
    label: 'vegetarian',
    phrases: ['vegetarian', 'meat free', 'meatless'],
    families: ['meat'],
    fodmapGroups: [],
  },
  // "Non-dairy" is absent because US products with that label can contain casein.
  {
    label: 'dairy-free',
    phrases: ['dairy free', 'milk free', 'df', 'gluten and dairy free', 'dairy and gluten free'],
    families: ['milk'],
    fodmapGroups: ['lactose'],
  },
  { label: 'lactose-free', phrases: ['lactose free'], families: [], fodmapGroups: ['lactose'] },
  { label: 'egg-free', phrases: ['egg free'], families: ['egg'], fodmapGroups: [] },
  { label: 'caffeine-free', phrases: ['caffeine free'], families: ['caffeine'], fodmapGroups: [] },
  { label: 'alcohol-free', phrases: ['alcohol free'], families: ['alcohol'], fodmapGroups: [] },
];

/** Returns the qualifier before the first food of `terms`. */
export function findQualifier(terms: Term[]): Qualifier | undefined {
  for (const { kind, text } of terms) {
    if (kind === 'food') break;
    const qualifier = QUALIFIERS.find(({ phrases }) => phrases.includes(text));
    if (qualifier) return qualifier;
  }
  return undefined;
}

/** Stores `qualifier` as a prefix of the name, unless it changes nothing about the food. */
export function qualifyReference(reference: FoodReference, qualifier?: Qualifier): FoodReference {
  const food = getFood(reference.foodId);
  if (!food || !qualifier) return reference;
  const isRelevant =
    intersection(food.families, qualifier.families).length > 0 ||
    intersection(food.fodmapGroups, qualifier.fodmapGroups).length > 0;
  return isRelevant ? { ...reference, name: `${qualifier.label} ${reference.name}` } : reference;
}

/** The inverse of `qualifyReference`. It also reads a recipe ingredient's name as written. */
export function getReferenceQualifier({ foodId, name }: FoodReference): Qualifier | undefined {
  if (name === getFood(foodId)?.name) return undefined;
  const words = name.toLowerCase().replaceAll('-', ' ');
  // "Dairy-free or Greek yoghurt" does not state which one was used.
  if (/\bor\b/.test(words)) return undefined;
  return QUALIFIERS.find(({ phrases }) => phrases.some((phrase) => words.startsWith(`${phrase} `)));
}
