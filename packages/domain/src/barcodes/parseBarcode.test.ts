import { expect, it } from 'vitest';
import { parseBarcode } from './parseBarcode';

const VALID_BARCODES = [
  ['4006381333931', 'ean13', '4006381333931'],
  ['012345678905', 'upc_a', '0012345678905'],
  ['012345678905', 'ean13', '0012345678905'],
  ['0012345678905', undefined, '0012345678905'],
  ['96385074', 'ean8', '96385074'],
  ['0000096385074', undefined, '96385074'],
  ['04252614', 'upc_e', '0042100005264'],
  ['04252614', undefined, '0042100005264'],
  ['01234565', 'ean8', '01234565'],
  ['01234565', 'upc_e', '0012345000065'],
  [' 4 006381-333931\n', undefined, '4006381333931'],
] as const;

it.each(VALID_BARCODES)('parses %j reported as %s', (text, reportedType, expected) => {
  expect(parseBarcode(text, reportedType)).toBe(expected);
});

it.each(VALID_BARCODES)('does not change the canonical form of %j (%s)', (_, __, canonical) => {
  expect(parseBarcode(canonical)).toBe(canonical);
});

it.each([
  ['4006381333932', 'ean13'],
  ['012345678906', 'upc_a'],
  ['04252615', 'upc_e'],
  ['04252614', 'ean8'],
  ['96385074', 'upc_e'],
  ['12345', undefined],
  ['40063813339x1', undefined],
  ['', undefined],
  [undefined, 'ean13'],
  [null, undefined],
])('rejects %j reported as %s', (text, reportedType) => {
  expect(parseBarcode(text, reportedType)).toBeNull();
});
