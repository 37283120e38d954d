import { parseBarcode } from '@platesift/domain/barcodes';
import { ApiError } from '../../http/ApiError';

/** Returns the canonical digits of `text`, or throws `invalid_request`. */
export function requireBarcode(text: string): string {
  const barcode = parseBarcode(text);
  if (barcode === null) {
    throw new ApiError('invalid_request', `barcode "${text}" is not a valid EAN or UPC code`);
  }
  return barcode;
}
