import {
  type RecipeFilter,
  recipeFilterSchema,
  type RecipeSortOrder,
  recipeSortOrderSchema,
  type UnitSystem,
  unitSystemSchema,
} from '@platesift/domain/recipes';
import { z } from 'zod';
import type { StoredValueDefinition } from '../valueStore';

/** Applies to both the saved recipes and the suggestions. */
export const RECIPE_FILTERS: StoredValueDefinition<RecipeFilter[]> = {
  key: 'recipeFilters',
  schema: z.array(recipeFilterSchema),
  defaultValue: [],
};

export const RECIPE_SORT_ORDER: StoredValueDefinition<RecipeSortOrder> = {
  key: 'recipeSortOrder',
  schema: recipeSortOrderSchema,
  defaultValue: 'newest',
};

export const RECIPE_UNIT_SYSTEM: StoredValueDefinition<UnitSystem> = {
  key: 'recipeUnitSystem',
  schema: unitSystemSchema,
  defaultValue: 'metric',
};
