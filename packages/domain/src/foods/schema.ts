import { z } from 'zod';
import { fodmapGroupSchema, macrosSchema } from '../records';

const foodIdSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const gramsSchema = z.number().positive();

const foodFamilySchema = z.enum([
  'milk',
  'egg',
  'peanuts',
  'nuts',
  'soy',
  'sesame',
  'fish',
  'shellfish',
  'meat',
  'alliums',
  'legumes',
  'corn',
  'chili',
  'caffeine',
  'alcohol',
]);
export type FoodFamily = z.infer<typeof foodFamilySchema>;

const grainSchema = z.enum(['wheat', 'barley', 'rye']);
export type Grain = z.infer<typeof grainSchema>;

/** `usdaId` is the FNDDS or SR28 record of the food, or of the nearest food that USDA lists. */
const nutrientsSchema = macrosSchema.extend({ usdaId: z.string().regex(/^(fndds|sr28):\d+$/) });

/** Grams per unit. */
const portionsSchema = z.strictObject({
  serving: gramsSchema,
  piece: gramsSchema.optional(),
  slice: gramsSchema.optional(),
  cup: gramsSchema.optional(),
  packet: gramsSchema.optional(),
  can: gramsSchema.optional(),
  bottle: gramsSchema.optional(),
  glass: gramsSchema.optional(),
  scoop: gramsSchema.optional(),
});
export type Portions = z.infer<typeof portionsSchema>;

export const foodDefinitionSchema = z.strictObject({
  /** Stored in users' records, so it never changes. */
  id: foodIdSchema,
  name: z.string().min(1),
  aliases: z.array(z.string().min(1).lowercase()).optional(),
  /** The more general food: cheese for cheddar. */
  parentId: foodIdSchema.optional(),
  /** The food that this one is processed from: pork for bacon. */
  sourceId: foodIdSchema.optional(),
  /** The usual parts of a dish. The dish inherits their gluten, families and FODMAP groups. */
  componentIds: z.array(foodIdSchema).optional(),
  /** `check_label`: some brands or recipes contain gluten. Absent: naturally gluten-free. */
  gluten: z.enum([...grainSchema.options, 'check_label', 'oats', 'gluten_free_oats']).optional(),
  glutenFreeSubstituteId: foodIdSchema.optional(),
  families: z.array(foodFamilySchema).optional(),
  fodmapGroups: z.array(fodmapGroupSchema).optional(),
  per100g: nutrientsSchema,
  portions: portionsSchema,
  /** For foods that recipes measure dry or raw. */
  uncookedPer100g: nutrientsSchema.optional(),
  uncookedPortions: portionsSchema.partial().optional(),
});
export type FoodDefinition = z.infer<typeof foodDefinitionSchema>;
