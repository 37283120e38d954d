import { z } from 'zod';
import type { FoodUnit } from '../../foods';

export const unitSystemSchema = z.enum(['metric', 'us']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export interface Unit {
  name: string;
  pluralName: string;
  aliases: string[];
  /** A `portion` is only measured whole. A `container` can state its size: "400 g tin". */
  dimension: 'mass' | 'volume' | 'container' | 'portion' | 'count';
  /** In grams for a mass and in milliliters for a volume. Otherwise 1. */
  size: number;
  /** Absent when both systems use the unit. */
  system?: UnitSystem;
  /** The portion whose weight the food catalog knows. Absent when the weight cannot be known. */
  foodUnit?: FoodUnit;
}

type UnitOptions = Partial<Omit<Unit, 'name' | 'dimension'>>;

function defineSymbol(name: string, dimension: Unit['dimension'], options: UnitOptions): Unit {
  return { name, pluralName: name, aliases: [], dimension, size: 1, ...options };
}

function defineNoun(name: string, dimension: Unit['dimension'], options?: UnitOptions): Unit {
  return defineSymbol(name, dimension, {
    pluralName: name.endsWith('h') ? `${name}es` : `${name}s`,
    ...options,
  });
}

export const GRAM = defineSymbol('g', 'mass', {
  aliases: ['gr', 'gm', 'gram', 'gramme'],
  system: 'metric',
  foodUnit: 'g',
});
export const KILOGRAM = defineSymbol('kg', 'mass', {
  aliases: ['kilo', 'kilogram'],
  size: 1000,
  system: 'metric',
  foodUnit: 'kg',
});
export const OUNCE = defineSymbol('oz', 'mass', {
  aliases: ['ounce'],
  size: 28.35,
  system: 'us',
  foodUnit: 'oz',
});
export const POUND = defineSymbol('lb', 'mass', {
  aliases: ['pound'],
  size: 453.6,
  system: 'us',
  foodUnit: 'lb',
});
export const MILLILITER = defineSymbol('ml', 'volume', {
  aliases: ['millilitre', 'milliliter'],
  system: 'metric',
  foodUnit: 'ml',
});
export const LITER = defineNoun('litre', 'volume', {
  aliases: ['l', 'ltr', 'liter'],
  size: 1000,
  system: 'metric',
  foodUnit: 'l',
});
export const TEASPOON = defineSymbol('tsp', 'volume', {
  aliases: ['teaspoon'],
  size: 5,
  foodUnit: 'tsp',
});
export const TABLESPOON = defineSymbol('tbsp', 'volume', {
  aliases: ['tablespoon', 'tbs', 'tbl', 'tblsp'],
  size: 15,
  foodUnit: 'tbsp',
});
export const CUP = defineNoun('cup', 'volume', { size: 240, system: 'us', foodUnit: 'cup' });
export const PINCH = defineNoun('pinch', 'portion', { foodUnit: 'pinch' });
/** The unit of "2 eggs". */
export const ITEM = defineSymbol('', 'count', { foodUnit: 'piece' });

const UNITS: Unit[] = [
  GRAM,
  KILOGRAM,
  OUNCE,
  POUND,
  MILLILITER,
  LITER,
  TEASPOON,
  TABLESPOON,
  CUP,
  PINCH,
  defineSymbol('cl', 'volume', { size: 10, system: 'metric' }),
  defineSymbol('dl', 'volume', { size: 100, system: 'metric' }),
  defineSymbol('fl oz', 'volume', {
    aliases: ['floz', 'fl. oz', 'fluid ounce'],
    size: 30,
    system: 'us',
  }),
  defineNoun('quart', 'volume', { aliases: ['qt'], size: 960, system: 'us' }),
  // Never converted: a UK pint is 568 ml and a US pint is 473 ml.
  defineNoun('pint', 'count', { foodUnit: 'pint' }),
  defineSymbol('cm', 'count', {}),
  defineNoun('inch', 'count'),
  defineNoun('bunch', 'count', { foodUnit: 'bunch' }),
  defineNoun('head', 'count'),
  defineNoun('stick', 'count', { aliases: ['stalk'], foodUnit: 'piece' }),
  defineNoun('tin', 'container', { aliases: ['can'], foodUnit: 'can' }),
  defineNoun('pack', 'container', { aliases: ['packet', 'package', 'pkg'] }),
  defineNoun('bottle', 'container'),
  defineNoun('jar', 'container'),
  defineNoun('bag', 'container'),
  defineNoun('tub', 'container'),
  defineNoun('carton', 'container'),
  defineNoun('block', 'container'),
  defineNoun('clove', 'portion', { foodUnit: 'piece' }),
  defineNoun('slice', 'portion', { foodUnit: 'slice' }),
  defineNoun('rasher', 'portion', { foodUnit: 'slice' }),
  defineNoun('handful', 'portion', { foodUnit: 'handful' }),
  defineNoun('sprig', 'portion', { foodUnit: 'sprig' }),
  defineNoun('knob', 'portion', { foodUnit: 'knob' }),
  defineNoun('splash', 'portion', { foodUnit: 'splash' }),
  defineNoun('dash', 'portion', { foodUnit: 'pinch' }),
];

const UNIT_BY_SPELLING = new Map(
  UNITS.flatMap((unit) =>
    [unit.name, ...unit.aliases]
      .flatMap((spelling) => [spelling, `${spelling}s`, unit.pluralName])
      .map((spelling) => [spelling, unit] as const),
  ),
);

/** Matches any spelling of a unit as a whole word. It has no capture group. */
export const UNIT_SOURCE = String.raw`(?:${[...UNIT_BY_SPELLING.keys()].join('|').replaceAll('.', '\\.')})(?![\p{L}'’-])`;

/** Returns the unit for a match of `UNIT_SOURCE`, or `ITEM` when there was no match. */
export function getUnit(spelling: string | undefined): Unit {
  return UNIT_BY_SPELLING.get(spelling?.toLowerCase() ?? '') ?? ITEM;
}

export function isConvertibleUnit(unit: Unit): boolean {
  return unit.dimension === 'mass' || unit.dimension === 'volume';
}
