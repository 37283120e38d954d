import { describe, expect, it } from 'vitest';
import { productSubmissionRequestSchema, readLabelRequestSchema } from './labels';

describe.each([undefined, null, ''])('an optional field that is %j', (value) => {
  it('gives a label reading no barcode', () => {
    const photoKeys = ['3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59'];

    expect(readLabelRequestSchema.parse({ photoKeys, barcode: value })).toEqual({ photoKeys });
  });

  it('gives a submission its defaults', () => {
    const request = { name: value, ingredientsText: 'Rice', hasConfirmedClaim: value };

    expect(productSubmissionRequestSchema.parse(request)).toEqual({
      name: '',
      ingredientsText: 'Rice',
      hasConfirmedClaim: false,
    });
  });
});
