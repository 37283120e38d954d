import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import type { ProductResponse } from '../contracts/labels';
import { resolveEntry } from '../diary';
import { assessLabelText, assessScan } from '../gluten';
import { DEFAULT_DIET_SETTINGS, diaryEntryFieldsSchema, type ProductScanFields } from '../records';
import {
  addStoredAssessment,
  canConfirmClaim,
  createBarcodeScan,
  createLabelScan,
  createScanEntryFields,
  findUnfinishedScan,
  getNextAction,
  getScanTitle,
  isSubmittable,
  isSupersededBy,
  type ProductLookup,
  refreshScans,
  replaceLabelText,
} from '.';

const NOW_MS = Date.UTC(2027, 0, 8);
const TWO_YEARS_AGO_MS = NOW_MS - 730 * millisecondsInDay;
const BARCODE = '5012345678900';
const CLEAN_TEXT = 'Ingredients: rice, salt.';
const WHEAT_TEXT = 'Ingredients: wheat flour, salt.';
const OATS_TEXT = 'Ingredients: oats, honey. Gluten free.';
const ADVISORY_TEXT = 'Ingredients: oats, honey. May contain wheat.';
const OATS_SETTINGS = { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats: true };
const OFFLINE: ProductLookup = { status: 'unavailable' };

function createScan(ingredientsText: string, overrides: Partial<ProductScanFields> = {}) {
  return addStoredAssessment({
    barcode: BARCODE,
    labelPhotoKeys: [],
    productName: null,
    ingredientsText,
    source: 'ocr',
    incompleteCause: null,
    uncertainRanges: [],
    hasConfirmedClaim: false,
    productRecord: null,
    scannedAt: NOW_MS - millisecondsInDay,
    ...overrides,
  });
}

function createLookup(text: string, overrides: Partial<ProductResponse> = {}): ProductLookup {
  const { verdict, incompleteCause } = assessLabelText(text, overrides);
  const summary = { verdict, sourceScanCount: 2, hasConflict: false, updatedAt: NOW_MS };
  const product = { barcode: BARCODE, name: 'Rice cakes', ingredientsText: text, incompleteCause };
  return { status: 'found', product: { ...summary, ...product, ...overrides } };
}

function scanBarcode(lookup: ProductLookup, scans: ProductScanFields[] = []) {
  return createBarcodeScan({ barcode: BARCODE, lookup, scans, nowMs: NOW_MS });
}

function getOutcome(scan: ProductScanFields, settings = DEFAULT_DIET_SETTINGS) {
  return assessScan(scan, settings).outcome;
}

describe('createBarcodeScan', () => {
  it.each([
    ['not_found', 'unknown_product'],
    ['unavailable', 'not_read'],
  ] as const)('gives a first lookup with status %s the cause %s', (status, expectedCause) => {
    expect(scanBarcode({ status }).incompleteCause).toBe(expectedCause);
  });

  it('resolves offline from an earlier lookup', () => {
    const scan = scanBarcode(OFFLINE, [scanBarcode(createLookup(WHEAT_TEXT))]);

    expect(scan).toMatchObject({ productName: 'Rice cakes', verdict: 'contains' });
  });

  it('keeps the date of the original reading across offline lookups', () => {
    const ownScan = createScan(CLEAN_TEXT);

    const scan = scanBarcode(OFFLINE, [ownScan, scanBarcode(OFFLINE, [ownScan])]);

    expect(scan.productRecord?.updatedAt).toBe(ownScan.scannedAt);
  });

  it.each([
    ['a partial reading', createScan(CLEAN_TEXT, { incompleteCause: 'end_missing' })],
    ['an outdated reading', createScan(CLEAN_TEXT, { scannedAt: TWO_YEARS_AGO_MS })],
    ['an outdated record', scanBarcode(createLookup(CLEAN_TEXT, { updatedAt: TWO_YEARS_AGO_MS }))],
    ['another barcode', createScan(CLEAN_TEXT, { barcode: '96385074' })],
  ])('does not reassure offline from %s', (_, earlierScan) => {
    expect(getOutcome(scanBarcode(OFFLINE, [earlierScan]))).toBe('unreadable');
  });

  it('confirms an unconfirmed record with the complete reading of the user', () => {
    const lookup = createLookup(CLEAN_TEXT, { incompleteCause: 'unconfirmed_record' });

    expect(getOutcome(scanBarcode(lookup, [createScan(CLEAN_TEXT)]))).toBe('no_gluten_ingredients');
  });

  it.each([
    ['shared record', WHEAT_TEXT, createScan(CLEAN_TEXT)],
    ['unsubmitted reading', CLEAN_TEXT, createScan(WHEAT_TEXT, { incompleteCause: 'device_ocr' })],
  ])('reports a conflict and keeps the warning of the %s', (_, sharedText, ownScan) => {
    expect(scanBarcode(createLookup(sharedText), [ownScan])).toMatchObject({
      verdict: 'contains',
      ingredientsText: WHEAT_TEXT,
      productRecord: { hasConflict: true },
    });
  });

  it('prefers a recent record to an outdated warning of the user', () => {
    const ownScan = createScan(WHEAT_TEXT, { scannedAt: TWO_YEARS_AGO_MS });

    const scan = scanBarcode(createLookup(CLEAN_TEXT), [ownScan]);

    expect(getOutcome(scan)).toBe('no_gluten_ingredients');
  });
});

describe('createLabelScan', () => {
  it.each([
    [OATS_TEXT, 'likely_free'],
    [ADVISORY_TEXT, 'may_contain'],
    [WHEAT_TEXT, 'contains'],
  ])('assesses gluten-free oats after the record %j as %s', (sharedText, expectedOutcome) => {
    const scan = createLabelScan(createScan(OATS_TEXT), scanBarcode(createLookup(sharedText)));

    expect(getOutcome(scan, OATS_SETTINGS)).toBe(expectedOutcome);
  });

  it('needs confirmation when a complete photo lacks the warning of the previous scan', () => {
    const scan = createLabelScan(createScan(CLEAN_TEXT), createScan(ADVISORY_TEXT));

    expect(scan.incompleteCause).toBe('warning_missing');
  });
});

describe('refreshScans', () => {
  const cleanLookup = scanBarcode(createLookup(CLEAN_TEXT, { updatedAt: NOW_MS - 1 }));
  const oldLookup = scanBarcode(createLookup(CLEAN_TEXT, { updatedAt: TWO_YEARS_AGO_MS }));
  const wheatLookup = scanBarcode(createLookup(WHEAT_TEXT));
  const advisoryLookup = scanBarcode(createLookup(ADVISORY_TEXT));
  const oatsScan = createScan(OATS_TEXT, { productRecord: advisoryLookup.productRecord });
  const correction = createScan(CLEAN_TEXT, { scannedAt: NOW_MS });

  it.each([
    ['an outdated lookup', 'unreadable', [oldLookup]],
    ['a lookup before a shared warning', 'contains', [cleanLookup, wheatLookup]],
    ['a label without a lookup', 'contains', [createScan(CLEAN_TEXT), wheatLookup]],
    ['accepted oats beside a shared advisory', 'may_contain', [oatsScan, advisoryLookup]],
    ['a correction of a warning', 'no_gluten_ingredients', [correction, createScan(WHEAT_TEXT)]],
  ])('shows %s as %s', (_, expectedOutcome, scans) => {
    expect(getOutcome(refreshScans(scans, NOW_MS)[0]!, OATS_SETTINGS)).toBe(expectedOutcome);
  });
});

describe('isSupersededBy', () => {
  it.each([
    [CLEAN_TEXT, ADVISORY_TEXT, true],
    [WHEAT_TEXT, CLEAN_TEXT, false],
  ])('for %j extended by a photo to %j is %s', (previousText, text, expected) => {
    const previous = createScan(previousText, { labelPhotoKeys: ['a'] });
    const scan = createScan(text, { labelPhotoKeys: ['a', 'b'] });

    expect(isSupersededBy(previous, scan)).toBe(expected);
  });
});

describe('replaceLabelText', () => {
  it.each([
    ['Brown rice, Cats, salt', ['Cats']],
    ['Rice, Cats, sea salt', ['Cats']],
    ['Rice, Oats, salt', []],
    ['Rice, Catsup, salt', []],
  ])('marks in %j the words %j', (newText, expectedWords) => {
    const scan = createScan('Rice, Cats, salt', {
      uncertainRanges: [{ kind: 'word', start: 6, end: 10 }],
    });

    const { uncertainRanges } = replaceLabelText(scan, newText);

    expect(uncertainRanges.map(({ start, end }) => newText.slice(start, end))).toEqual(
      expectedWords,
    );
  });
});

describe('isSubmittable', () => {
  it.each([
    ['a complete reading', true, createScan(CLEAN_TEXT)],
    ['a partial warning', false, createScan(WHEAT_TEXT, { incompleteCause: 'cropped' })],
    ['a shared text', false, createScan(CLEAN_TEXT, { source: 'product_record' })],
    ['a text without a list', false, createScan('xq7 lllI', { source: 'typed' })],
    ['a typing error', false, createScan('Rice, wheta, salt', { source: 'typed' })],
    ['an old reading', false, createScan(CLEAN_TEXT, { scannedAt: TWO_YEARS_AGO_MS })],
  ])('for %s is %s', (_, expected, scan) => {
    expect(isSubmittable(scan, [scan], NOW_MS)).toBe(expected);
  });

  it('does not let an earlier reading replace a newer warning', () => {
    const scan = createScan(CLEAN_TEXT);
    const newerScan = createScan(WHEAT_TEXT, { incompleteCause: 'gap', scannedAt: NOW_MS });

    expect(isSubmittable(scan, [scan, newerScan], NOW_MS)).toBe(false);
  });
});

describe('findUnfinishedScan', () => {
  it.each([
    [CLEAN_TEXT, 'cropped', true, OFFLINE],
    ['', 'not_read', true, OFFLINE],
    ['', 'no_text', false, OFFLINE],
    [CLEAN_TEXT, null, false, OFFLINE],
    [CLEAN_TEXT, 'cropped', false, createLookup(WHEAT_TEXT)],
    [CLEAN_TEXT, 'cropped', false, createLookup(CLEAN_TEXT)],
  ] as const)(
    'returns a scan of %j with cause %s: %s (lookup %#)',
    (text, incompleteCause, expected, lookup) => {
      const scans = [createScan(text, { incompleteCause })];
      const lookupScan = createBarcodeScan({ barcode: BARCODE, lookup, scans, nowMs: NOW_MS });

      expect(findUnfinishedScan(lookupScan, scans) === scans[0]).toBe(expected);
    },
  );
});

describe('getNextAction', () => {
  it.each([
    [CLEAN_TEXT, 'ocr', 'cropped', true, 'confirm'],
    [CLEAN_TEXT, 'ocr', 'illegible', true, 'retake'],
    [CLEAN_TEXT, 'ocr', 'illegible', false, 'confirm'],
    ['', 'ocr', 'start_missing', true, 'retake'],
    ['', 'ocr', 'no_text', false, 'type'],
    ['', 'ocr', 'not_read', true, 'repeat_reading'],
    ['Состав: рис, соль.', 'ocr', 'unsupported_language', true, 'type'],
    ['xq7 lllI', 'typed', null, true, 'edit'],
    [CLEAN_TEXT, 'product_record', 'unconfirmed_record', true, 'photograph'],
    [WHEAT_TEXT, 'ocr', 'illegible', true, null],
  ] as const)(
    'for %j from %s with cause %s and canRequestRetake %s is %s',
    (text, source, incompleteCause, canRequestRetake, expectedAction) => {
      const scan = createScan(text, { source, incompleteCause });
      const assessment = assessScan(scan, DEFAULT_DIET_SETTINGS);

      expect(getNextAction(scan, assessment, canRequestRetake)).toBe(expectedAction);
    },
  );
});

describe('canConfirmClaim', () => {
  it.each([
    [CLEAN_TEXT, null, true],
    ['Ingredients: oats, honey.', null, true],
    [CLEAN_TEXT, 'gap', false],
    [OATS_TEXT, null, false],
    [WHEAT_TEXT, null, false],
  ] as const)('for %j with cause %s is %s', (text, incompleteCause, expected) => {
    expect(canConfirmClaim(createScan(text, { incompleteCause }), OATS_SETTINGS)).toBe(expected);
  });
});

describe('getScanTitle', () => {
  it.each([
    ['rice, salt', 'Rice, salt'],
    ['rice, sugar, salt, honey', 'Rice, sugar, salt…'],
    ['RICE, OIL (PALM, RAPESEED), SALT', 'Rice, oil, salt…'],
    ['', `Product ${BARCODE}`],
  ])('names an unnamed scan of %j %j', (text, expectedTitle) => {
    expect(getScanTitle(createScan(text))).toBe(expectedTitle);
  });
});

describe('createScanEntryFields', () => {
  const entryTime = { occurredAt: NOW_MS, utcOffsetMinutes: 0 };

  it.each([
    ['Rice, salt. May contain wheat.', null, 'possible'],
    ['Rice, salt', 'end_missing', 'unknown'],
    ['', 'not_read', 'unknown'],
    ['Rice, chocolate, soy sauce. Gluten free.', null, 'low'],
  ] as const)('gives %j with cause %s the risk %s', (text, incompleteCause, expectedRisk) => {
    const scan = createScan(text, { incompleteCause, productName: 'Rice' });

    const entry = createScanEntryFields(scan, DEFAULT_DIET_SETTINGS, entryTime);

    expect(resolveEntry(entry, undefined, DEFAULT_DIET_SETTINGS)?.glutenRisk).toBe(expectedRisk);
  });

  it('fits the entry schema when an ingredient is very long', () => {
    const scan = createScan('wheat '.repeat(1000));

    const entry = createScanEntryFields(scan, DEFAULT_DIET_SETTINGS, entryTime);

    expect(diaryEntryFieldsSchema.parse(entry)).toEqual(entry);
  });
});
