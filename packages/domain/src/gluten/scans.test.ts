import { describe, expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS, riskAssessmentSchema, type Verdict } from '../records';
import { assessLabelText } from './assessLabelText';
import { assessScan, getScanRisk, getStoredAssessment, type ScanInput } from './scans';

const SCAN: ScanInput = {
  ingredientsText: 'Rice, salt. Gluten free.',
  source: 'ocr',
  incompleteCause: null,
  hasConfirmedClaim: false,
  productRecord: null,
};

function createBarcodeScan(ingredientsText: string, verdict: Verdict): ScanInput {
  const productRecord = { verdict, sourceScanCount: 2, hasConflict: false, updatedAt: 0 };
  return { ...SCAN, ingredientsText, source: 'product_record', productRecord };
}

describe('assessScan', () => {
  it('keeps a partial scan unknown, even with a confirmed claim', () => {
    const scan: ScanInput = { ...SCAN, incompleteCause: 'end_missing', hasConfirmedClaim: true };

    expect(assessScan(scan, DEFAULT_DIET_SETTINGS).outcome).toBe('unreadable');
  });

  it('keeps a shared warning that the text does not explain', () => {
    const scan = createBarcodeScan('Rice, salt', 'contains');

    expect(assessScan(scan, DEFAULT_DIET_SETTINGS).verdict).toBe('contains');
  });

  it('applies the oats setting to a confirmed shared record', () => {
    const scan = createBarcodeScan('Oats, honey. Gluten free.', 'may_contain');
    const settings = { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats: true };

    expect(assessScan(scan, settings).outcome).toBe('likely_free');
  });

  it.each(['ocr', 'typed'] as const)('keeps a shared warning beside a clean %s text', (source) => {
    const scan = { ...createBarcodeScan('Rice, salt. Gluten free.', 'may_contain'), source };

    expect(assessScan(scan, DEFAULT_DIET_SETTINGS).outcome).toBe('may_contain');
  });
});

describe('getStoredAssessment', () => {
  it('returns only the stored fields', () => {
    expect(getStoredAssessment(assessLabelText('Rye, salt'))).toEqual({
      ingredients: ['Rye', 'salt'],
      flagged: [{ ingredient: 'Rye', reason: 'A source of gluten: rye.' }],
      verdict: 'contains',
    });
  });
});

describe('getScanRisk', () => {
  it.each([
    ['Rye, salt', 'high'],
    ['Rice, salt', 'low'],
    ['Rice, salt. Gluten free.', 'low'],
    ['xq7 lllI', 'unknown'],
  ])('gives %j the risk %s', (text, expectedRisk) => {
    expect(getScanRisk(assessLabelText(text)).glutenRisk).toBe(expectedRisk);
  });

  it('keeps a "may contain" warning', () => {
    expect(getScanRisk(assessLabelText('Lentils. May contain wheat and barley.'))).toEqual({
      glutenRisk: 'possible',
      riskReasons: ['The maker warns that this may contain wheat and barley.'],
    });
  });

  it('fits the diary schema when an ingredient is very long', () => {
    const risk = getScanRisk(assessLabelText('wheat '.repeat(1000)));

    expect(riskAssessmentSchema.parse(risk)).toEqual(risk);
  });
});
