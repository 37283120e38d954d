import { isEqual } from 'es-toolkit';
import type { Quantity } from './parseQuantity';
import { scaleQuantity } from './scaleQuantity';
import { isConvertibleUnit } from './units';

/** Converts "2 x 400 g tins" to "800 g". Other quantities are returned unchanged. */
export function getTotalQuantity(quantity: Quantity): Quantity {
  const { amount, maxAmount, itemSize } = quantity;
  if (!itemSize) return quantity;
  return {
    amount: amount * itemSize.amount,
    maxAmount: maxAmount * itemSize.maxAmount,
    unit: itemSize.unit,
  };
}

function addAmounts(first: Quantity, second: Quantity): Quantity {
  const unitRatio = second.unit.size / first.unit.size;
  return {
    ...first,
    amount: first.amount + second.amount * unitRatio,
    maxAmount: first.maxAmount + second.maxAmount * unitRatio,
  };
}

/** Returns null when the units are incompatible, as a count and a mass are. */
export function addQuantities(first: Quantity, second: Quantity): Quantity | null {
  if (first.unit === second.unit && isEqual(first.itemSize, second.itemSize)) {
    return addAmounts(first, second);
  }

  const firstTotal = getTotalQuantity(first);
  const secondTotal = getTotalQuantity(second);
  const { unit } = firstTotal;
  if (!isConvertibleUnit(unit) || unit.dimension !== secondTotal.unit.dimension) return null;
  const unitSystem = unit.system ?? secondTotal.unit.system ?? 'metric';
  return scaleQuantity(addAmounts(firstTotal, secondTotal), { factor: 1, unitSystem });
}
