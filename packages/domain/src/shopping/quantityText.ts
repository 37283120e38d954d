import { compact } from 'es-toolkit';
import { addQuantities } from '../recipes/quantities/addQuantities';
import { formatQuantity } from '../recipes/quantities/formatQuantity';
import { parseQuantity } from '../recipes/quantities/parseQuantity';

const TERM_SEPARATOR = ' + ';

/** Adds `addedQty` to the compatible term of `qty`, or else appends it: "2 + 300 g". */
export function mergeQuantityText(qty: string, addedQty: string): string {
  const terms = compact(qty.split(TERM_SEPARATOR));
  const addedQuantity = parseQuantity(addedQty);
  for (const [index, term] of terms.entries()) {
    const quantity = parseQuantity(term);
    const total = quantity && addedQuantity && addQuantities(quantity, addedQuantity);
    if (total) {
      terms[index] = formatQuantity(total);
      return terms.join(TERM_SEPARATOR);
    }
  }
  return terms.includes(addedQty) ? qty : compact([qty, addedQty]).join(TERM_SEPARATOR);
}
