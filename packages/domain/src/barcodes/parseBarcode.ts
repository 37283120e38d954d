import { isValid, upcE } from 'gtin';

const EAN_13_LENGTH = 13;
const PADDED_EAN_8_PATTERN = /^0{5}(?=\d{8}$)/;

function parseEan8(digits: string): string | null {
  return isValid(digits) ? digits : null;
}

/** Also accepts UPC-A, which is EAN-13 without its leading zero. */
function parseEan13(digits: string): string | null {
  if (!isValid(digits)) return null;
  return digits.padStart(EAN_13_LENGTH, '0').replace(PADDED_EAN_8_PATTERN, '');
}

function parseUpcE(digits: string): string | null {
  // UPC-E exists only in number systems 0 and 1.
  return /^[01]/.test(digits) ? parseEan13(upcE.expand(digits)) : null;
}

/**
 * Returns the canonical 13 or 8 digits of a barcode, or null if its format or check digit is wrong.
 * `reportedType` is the scanner's symbology. Without it, 8 digits that are valid as both EAN-8 and
 * UPC-E are read as EAN-8, so that parsing a canonical barcode never changes it.
 */
export function parseBarcode(
  text: string | null | undefined,
  reportedType?: string,
): string | null {
  const digits = (text ?? '').normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  if (/^\d{12,13}$/.test(digits)) return parseEan13(digits);
  if (!/^\d{8}$/.test(digits)) return null;
  if (reportedType === 'upc_e') return parseUpcE(digits);
  if (reportedType === 'ean8') return parseEan8(digits);
  return parseEan8(digits) ?? parseUpcE(digits);
}
