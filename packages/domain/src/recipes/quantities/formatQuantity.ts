import { compact, uniq } from 'es-toolkit';
import { formatDecimal, formatFraction } from './amounts';
import type { Quantity } from './parseQuantity';

export function formatQuantity({ amount, maxAmount, unit, modifier, itemSize }: Quantity): string {
  const formatAmount = unit.system === 'metric' ? formatDecimal : formatFraction;
  return compact([
    uniq([formatAmount(amount), formatAmount(maxAmount)]).join('–'),
    itemSize && `x ${formatQuantity(itemSize)}`,
    modifier,
    maxAmount > 1 ? unit.pluralName : unit.name,
  ]).join(' ');
}
