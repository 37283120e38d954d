/** Foods that fill a slot in the same way. */
export interface OptionGroup {
  foodIds: string[];
  /** The amount for `SLOT_SERVINGS` when one food fills the slot. */
  qty: string;
  /** A sentence in which `{}` stands for the foods' names. */
  preparation?: string;
  /** The cooking time. */
  minutes?: number;
  /** How to tell that the food is safely cooked, or how to store it. */
  safety?: string;
}

/** A position in a recipe that any of several foods can fill. The first option is the default. */
export interface SlotDefinition {
  options: OptionGroup[];
  /** Multiplies each option's `qty`. The default is 1. */
  factor?: number;
  /** How many of the user's foods can share the slot and its amount. The default is 1. */
  maxCount?: number;
  /** True when the food cooks beside the dish, so that its `minutes` overlap the others. */
  isParallel?: boolean;
}

export const SLOT_SERVINGS = 2;

/** A food id with its amount for the template's `servings`, or any other key with a slot. */
type IngredientDefinitions = Record<string, string | SlotDefinition>;

/** `title` and `steps` use the placeholders that `renderTitle` and `renderStep` document. */
export interface RecipeTemplate {
  id: string;
  title: string;
  servings: number;
  /** The total time without the cooking times that the steps take from slots. */
  baseMinutes: number;
  required: IngredientDefinitions;
  /** Included only when the user has them and they suit the user's diet. */
  optional?: IngredientDefinitions;
  steps: string[];
}
