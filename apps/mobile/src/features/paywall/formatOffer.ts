import { formatCount } from '@/format/numbers';
import type { PremiumOffer } from '@/services/purchases';

/** Returns "£3.99 a month" or "£9.99 every 3 months". */
export function formatOffer({ displayPrice, periodUnit, periodCount }: PremiumOffer): string {
  const period =
    periodCount === 1 ? `a ${periodUnit}` : `every ${formatCount(periodCount, periodUnit)}`;
  return `${displayPrice} ${period}`;
}
