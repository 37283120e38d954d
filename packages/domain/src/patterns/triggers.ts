import { getIngredientKey } from '../diary';
import { getFood, getPatternTags, type PatternTag } from '../foods';
import type { FoodReference } from '../records';

/** An ingredient, or a tag that groups ingredients: gluten, a family or a FODMAP group. */
export interface Trigger {
  id: string;
  name: string;
  isTag: boolean;
  foodId?: string;
  /** The tags of an ingredient. Empty for a tag. */
  tags: PatternTag[];
}

function createIngredientTrigger(ingredient: FoodReference): Trigger {
  const { foodId, name, isGlutenFree } = ingredient;
  const key = getIngredientKey(ingredient);
  // The gluten-free variant of a wheat food is made of other grains, so it is a separate trigger.
  const isVariant = isGlutenFree && getFood(foodId)?.glutenClass === 'contains';
  return {
    id: isVariant ? `gluten-free-food:${key}` : `food:${key}`,
    name: isVariant && !/gluten/i.test(name) ? `gluten-free ${name}` : name,
    isTag: false,
    foodId,
    tags: getPatternTags(ingredient),
  };
}

/** Returns the trigger of `ingredient` itself, followed by one for each of its tags. */
export function getTriggers(ingredient: FoodReference): Trigger[] {
  const trigger = createIngredientTrigger(ingredient);
  return [trigger, ...trigger.tags.map((tag) => ({ ...tag, isTag: true, tags: [] }))];
}

export function hasTag({ tags }: Trigger, tagId: string): boolean {
  return tags.some(({ id }) => id === tagId);
}

export function isGlutenSource(trigger: Trigger): boolean {
  return trigger.id === 'gluten' || hasTag(trigger, 'gluten');
}

/** Returns the entry of `excludedIngredients` that matches the same foods as `trigger`. */
export function toExcludedIngredient({ foodId, name }: Trigger): FoodReference {
  return foodId === undefined ? { name } : { foodId, name };
}
