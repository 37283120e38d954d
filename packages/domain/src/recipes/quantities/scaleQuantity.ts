import { roundToStep } from './amounts';
import type { Quantity } from './parseQuantity';
import {
  CUP,
  GRAM,
  isConvertibleUnit,
  KILOGRAM,
  LITER,
  MILLILITER,
  OUNCE,
  PINCH,
  POUND,
  TABLESPOON,
  TEASPOON,
  type Unit,
  type UnitSystem,
} from './units';

interface ScaleOptions {
  factor: number;
  unitSystem: UnitSystem;
  /** True for an item that cannot be divided, such as an egg. */
  isIndivisible?: boolean;
}

/** A larger unit is used only when rounding to it changes the amount by at most this share. */
const MAX_ROUNDING_ERROR = 0.07;
const MAX_PINCH_MILLILITERS = 0.45;
const MAX_SPOON_MILLILITERS = 120;

/** Returns the increments in which `amount` of `unit` can be measured in a kitchen. */
function getRoundingSteps(amount: number, unit: Unit): number[] {
  if (unit === GRAM || unit === MILLILITER) {
    if (amount < 3) return [0.5];
    if (amount < 40) return [1];
    return amount < 250 ? [5] : [10, 25];
  }
  if (unit === KILOGRAM || unit === LITER) return [0.05];
  if (unit === CUP) return [1 / 4, 1 / 3];
  if (unit === POUND) return [1 / 4];
  if (unit === TEASPOON && amount < 0.2) return [1 / 8];
  if (unit === TEASPOON || unit === OUNCE) return [amount < 3 ? 1 / 4 : 1 / 2];
  if (unit.dimension === 'portion' || amount > 5) return [1];
  return [amount < 1 ? 1 / 4 : 1 / 2];
}

function roundAmount(amount: number, unit: Unit): number {
  return getRoundingSteps(amount, unit)
    .map((step) => roundToStep(amount, step))
    .reduce((best, next) => (Math.abs(next - amount) < Math.abs(best - amount) ? next : best));
}

function isMeasurable(baseAmount: number, unit: Unit, minAmount = 1): boolean {
  const amount = baseAmount / unit.size;
  const roundedAmount = roundAmount(amount, unit);
  return (
    roundedAmount >= minAmount && Math.abs(roundedAmount - amount) <= amount * MAX_ROUNDING_ERROR
  );
}

function selectMassUnit(grams: number, unitSystem: UnitSystem): Unit {
  if (unitSystem === 'metric') return grams >= KILOGRAM.size ? KILOGRAM : GRAM;
  if (isMeasurable(grams, POUND)) return POUND;
  return grams >= OUNCE.size / 2 || isMeasurable(grams, OUNCE, 1 / 4) ? OUNCE : GRAM;
}

function selectVolumeUnit(milliliters: number, sourceUnit: Unit, unitSystem: UnitSystem): Unit {
  const spoon = isMeasurable(milliliters, TABLESPOON) ? TABLESPOON : TEASPOON;
  const fitsSpoons = milliliters <= MAX_SPOON_MILLILITERS;
  if (unitSystem === 'us')
    return fitsSpoons && !isMeasurable(milliliters, CUP, 1 / 4) ? spoon : CUP;
  if (milliliters < 2 * TABLESPOON.size || (fitsSpoons && !sourceUnit.system)) return spoon;
  return milliliters >= LITER.size ? LITER : MILLILITER;
}

function selectUnit(baseAmount: number, sourceUnit: Unit, unitSystem: UnitSystem): Unit {
  if (!isConvertibleUnit(sourceUnit)) return sourceUnit;
  return sourceUnit.dimension === 'mass'
    ? selectMassUnit(baseAmount, unitSystem)
    : selectVolumeUnit(baseAmount, sourceUnit, unitSystem);
}

export function isInUnitSystem({ unit, itemSize }: Quantity, unitSystem: UnitSystem): boolean {
  return ((itemSize?.unit ?? unit).system ?? unitSystem) === unitSystem;
}

/** Multiplies `quantity` by `factor` and rounds it to a measurable amount in `unitSystem`. */
export function scaleQuantity(quantity: Quantity, options: ScaleOptions): Quantity {
  const { factor, unitSystem, isIndivisible = false } = options;
  const baseFactor = factor * quantity.unit.size;
  const unit = selectUnit(quantity.amount * baseFactor, quantity.unit, unitSystem);
  if (unit === TEASPOON && quantity.maxAmount * baseFactor < MAX_PINCH_MILLILITERS) {
    return { amount: 1, maxAmount: 1, unit: PINCH };
  }

  const scaleAmount = (amount: number): number => {
    const exactAmount = (amount * baseFactor) / unit.size;
    return isIndivisible ? roundToStep(exactAmount, 1) : roundAmount(exactAmount, unit);
  };
  return {
    amount: scaleAmount(quantity.amount),
    maxAmount: scaleAmount(quantity.maxAmount),
    unit,
    modifier: unit.system === 'metric' ? undefined : quantity.modifier,
    itemSize:
      quantity.itemSize && !isInUnitSystem(quantity, unitSystem)
        ? scaleQuantity(quantity.itemSize, { factor: 1, unitSystem })
        : quantity.itemSize,
  };
}
