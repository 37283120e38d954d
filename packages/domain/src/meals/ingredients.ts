import { uniqBy } from 'es-toolkit';
import {
  type Connector,
  findQualifier,
  type Food,
  getTermFoods,
  isKindOfFood,
  qualifyReference,
  type Term,
  toFoodReference,
  toGlutenFreeReference,
  toUnrecognizedReference,
} from '../foods';
import type { FoodReference } from '../records';
import type { TextRange } from '../text';
import { findGlutenFreeTerms } from './claims';
import {
  type DishPart,
  expandDish,
  removeComponent,
  replacesComponent,
  resolvePlantMilk,
} from './dishes';
import type { Phrase } from './phrases';
import { findUnnamedProductRanges } from './unnamedProducts';

/** After these connectors, a phrase can change the components of the dish before it. */
const MODIFYING_CONNECTORS = new Set<Connector>(['with', 'on', 'made_with']);

/** True for "cheese" in "cheddar cheese". */
function repeatsPreviousFood(food: Food, previous: Term | undefined): boolean {
  return (
    previous?.kind === 'food' &&
    previous.food.glutenClass === food.glutenClass &&
    isKindOfFood(previous.food.id, food.id)
  );
}

function getPhraseParts({ terms }: Phrase, glutenFreeTerms: Set<Term>): DishPart[] {
  const mainFood = getTermFoods(terms).at(-1);
  if (!mainFood) return [];
  const qualifier = findQualifier(terms);
  const parts = terms.flatMap((term, index) => {
    if (term.kind !== 'food' || repeatsPreviousFood(term.food, terms[index - 1])) return [];
    const food = resolvePlantMilk(term.food, mainFood);
    const isGlutenFree = glutenFreeTerms.has(term);
    return [food, ...term.impliedFoods].flatMap((partFood) =>
      expandDish({ food: partFood, isGlutenFree, qualifier, isImplied: partFood !== food }),
    );
  });
  return removeDuplicates(parts);
}

/** This bounds a dish's size by the catalog's, which keeps parsing linear in the text's length. */
function removeDuplicates(parts: DishPart[]): DishPart[] {
  return uniqBy(
    parts,
    (part) => `${part.food.id} ${part.isGlutenFree} ${part.qualifier?.label} ${part.isImplied}`,
  );
}

function removeReplacedParts(
  dish: DishPart[],
  replacements: DishPart[],
  connector: Connector,
): DishPart[] {
  return dish.filter(
    (part) =>
      !part.isImplied ||
      !replacements.some(
        ({ food, isImplied }) => !isImplied && replacesComponent(food, part.food, connector),
      ),
  );
}

function getMealParts(phrases: Phrase[]): DishPart[] {
  const glutenFreeTerms = findGlutenFreeTerms(phrases);
  const completedParts: DishPart[] = [];
  let dish: DishPart[] = [];
  for (const phrase of phrases) {
    if (phrase.negatedFood) dish = removeComponent(dish, phrase.negatedFood);
    const phraseParts = getPhraseParts(phrase, glutenFreeTerms);
    if (phraseParts.length === 0) continue;

    const parts = removeReplacedParts(phraseParts, phraseParts, 'with');
    if (MODIFYING_CONNECTORS.has(phrase.connector)) {
      dish = removeDuplicates([...removeReplacedParts(dish, parts, phrase.connector), ...parts]);
    } else {
      completedParts.push(...dish);
      dish = parts;
    }
  }
  return [...completedParts, ...dish];
}

/** Adjacent unknown words form one name. */
function findUnknownRanges({ terms }: Phrase): TextRange[] {
  const ranges: TextRange[] = [];
  terms.forEach(({ kind, start, end }, index) => {
    if (kind !== 'unknown') return;
    const previousRange = terms[index - 1]?.kind === 'unknown' ? ranges.pop() : undefined;
    ranges.push({ start: previousRange?.start ?? start, end });
  });
  return ranges;
}

/** Returns the distinct foods of `phrases`, followed by the unrecognized parts of `text`. */
export function getIngredients(phrases: Phrase[], text: string): FoodReference[] {
  const foods = getMealParts(phrases).map(({ food, isGlutenFree, qualifier }) =>
    qualifyReference(isGlutenFree ? toGlutenFreeReference(food) : toFoodReference(food), qualifier),
  );
  const unrecognizedFoods = [
    ...phrases.flatMap(findUnknownRanges),
    ...findUnnamedProductRanges(phrases, text),
  ].map(({ start, end }) => toUnrecognizedReference(text.slice(start, end)));
  return [
    ...uniqBy(foods, ({ name, isGlutenFree }) => `${name} ${isGlutenFree}`),
    ...uniqBy(unrecognizedFoods, ({ name }) => name.toLowerCase()),
  ];
}
