import { describe, expect, it } from 'vitest';
import { assessScan } from '../gluten';
import { DEFAULT_DIET_SETTINGS } from '../records';
import { deriveProductRecord, type ProductSubmission } from './productRecord';

const NOW_MS = Date.UTC(2026, 5, 1);
const OUTDATED = { submittedAt: Date.UTC(2025, 4, 1) };
const PLAIN_LABEL = 'Rice, salt.';
const CLAIMED_LABEL = 'Rice, salt. Gluten free.';
const OATS_LABEL = 'Oats, honey. Gluten free.';

function createSubmission(
  submitterId: string | null,
  ingredientsText: string,
  overrides: Partial<ProductSubmission> = {},
): ProductSubmission {
  return {
    submitterId,
    name: '',
    ingredientsText,
    source: 'typed',
    incompleteCause: null,
    hasConfirmedClaim: false,
    submittedAt: NOW_MS,
    ...overrides,
  };
}

function deriveRecord(submissions: ProductSubmission[]) {
  return deriveProductRecord({
    barcode: '96385074',
    submissions,
    viewerId: 'viewer',
    nowMs: NOW_MS,
  });
}

/** Returns what the phone of a viewer who eats gluten-free oats shows. */
function getViewerOutcome(submissions: ProductSubmission[]) {
  const productRecord = deriveRecord(submissions)!;
  const settings = { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats: true };
  const scan = { ...productRecord, productRecord, hasConfirmedClaim: false };
  return assessScan({ ...scan, source: 'product_record' }, settings).outcome;
}

describe('reassurance', () => {
  it('shows one submission as unconfirmed text', () => {
    expect(deriveRecord([createSubmission('a', CLAIMED_LABEL, { name: 'Rice cakes' })])).toEqual({
      barcode: '96385074',
      name: 'Rice cakes',
      ingredientsText: CLAIMED_LABEL,
      verdict: 'unknown',
      incompleteCause: 'unconfirmed_record',
      sourceScanCount: 1,
      hasConflict: false,
      updatedAt: NOW_MS,
    });
  });

  it('reassures the submitter', () => {
    expect(getViewerOutcome([createSubmission('viewer', CLAIMED_LABEL)])).toBe('likely_free');
  });

  it.each([
    [CLAIMED_LABEL, CLAIMED_LABEL, 'likely_free'],
    [CLAIMED_LABEL, PLAIN_LABEL, 'no_gluten_ingredients'],
    [OATS_LABEL, OATS_LABEL, 'likely_free'],
    [OATS_LABEL, 'Oats, honey.', 'may_contain'],
    [OATS_LABEL, `${OATS_LABEL} May contain wheat.`, 'may_contain'],
    [OATS_LABEL, PLAIN_LABEL, 'unreadable'],
  ])('combines %j and %j into %s', (firstText, secondText, expectedOutcome) => {
    const submissions = [createSubmission('a', firstText), createSubmission('b', secondText)];

    expect(getViewerOutcome(submissions)).toBe(expectedOutcome);
  });

  it('shares a claim that two accounts confirmed', () => {
    const submissions = ['a', 'b'].map((id) =>
      createSubmission(id, PLAIN_LABEL, { hasConfirmedClaim: true }),
    );

    expect(getViewerOutcome(submissions)).toBe('likely_free');
  });

  it('does not reassure through the oats setting after one submission', () => {
    expect(getViewerOutcome([createSubmission('a', OATS_LABEL)])).toBe('unreadable');
  });

  it.each([
    ['a deleted account', createSubmission(null, OATS_LABEL)],
    ['the same account', createSubmission('a', OATS_LABEL)],
    ['an outdated submission', createSubmission('b', OATS_LABEL, OUTDATED)],
    ['a partial list', createSubmission('b', OATS_LABEL, { incompleteCause: 'cropped' })],
  ])('does not count %s as agreement', (_, submission) => {
    expect(getViewerOutcome([createSubmission('a', OATS_LABEL), submission])).toBe('unreadable');
  });
});

describe('warnings', () => {
  it('lets the most severe verdict win and reports the conflict', () => {
    const submissions = [
      createSubmission('viewer', CLAIMED_LABEL),
      createSubmission('a', CLAIMED_LABEL),
      createSubmission(null, 'Rice, barley', { incompleteCause: 'cropped' }),
    ];

    expect(deriveRecord(submissions)).toMatchObject({ verdict: 'contains', hasConflict: true });
  });

  it('ignores an unreadable label', () => {
    expect(deriveRecord([createSubmission('a', 'xq7 lllI')])).toBeNull();
  });

  it('ignores an outdated warning when there are recent submissions', () => {
    const submissions = [
      createSubmission('a', 'Rye', OUTDATED),
      createSubmission('viewer', PLAIN_LABEL),
    ];

    expect(getViewerOutcome(submissions)).toBe('no_gluten_ingredients');
  });

  it.each([
    ['Rye, salt', 'contains'],
    [CLAIMED_LABEL, 'unknown'],
  ])('gives the outdated label %j the verdict %s', (text, verdict) => {
    const submissions = ['viewer', 'a'].map((id) => createSubmission(id, text, OUTDATED));

    expect(deriveRecord(submissions)).toMatchObject({
      verdict,
      incompleteCause: 'outdated_record',
    });
  });
});
