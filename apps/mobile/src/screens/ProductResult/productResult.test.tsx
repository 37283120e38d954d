import type { ProductScanFields, ProfileFields } from '@platesift/domain/records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { listScans } from '@/stores/scans/scanRecords';
import { renderSignedInApp } from '../../../test/renderApp';
import { createBarcode, createScanRecord, openSavedScan } from '../../../test/scanSteps';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userSteps';

const PARTIAL_SCAN = { source: 'ocr', incompleteCause: 'end_missing' } as const;

async function renderResult(scan: Partial<ProductScanFields>, profile?: Partial<ProfileFields>) {
  const app = await renderSignedInApp({
    profile,
    seed: (session) => createScanRecord(session, scan),
  });
  await openSavedScan();
  await screen.findByText(/This is information only/);
  return app;
}

describe('product result', () => {
  it('announces the verdict', async () => {
    await renderResult({ ingredientsText: 'Rye, salt' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Contains gluten. The label lists rye.',
    );
  });

  it('explains a similar term', async () => {
    await renderResult({ ingredientsText: 'Buckwheat, salt' });

    expect(screen.getByText(/buckwheat is not related to wheat/)).toBeOnTheScreen();
  });

  it('opens the explanation of an uncertain word', async () => {
    const uncertainRanges = [{ kind: 'word' as const, start: 6, end: 11 }];
    await renderResult({ ...PARTIAL_SCAN, ingredientsText: 'Rice, sugar, salt', uncertainRanges });

    await pressControl('link', 'sugar');

    expect(await screen.findByText('We may have misread this word.')).toBeOnTheScreen();
  });

  it('accepts a gluten-free claim from the front of the packet', async () => {
    await renderResult({});

    await pressControl('switch', /The packet says gluten-free/);

    expect(await screen.findByText('Likely gluten-free')).toBeOnTheScreen();
  });

  it.each([
    [{ ingredientsText: 'Rice, salt. May contain wheat.' }, 'possible'],
    [PARTIAL_SCAN, 'unknown'],
  ])('adds %j to the diary with the risk %s and no analysis', async (scan, expectedRisk) => {
    const app = await renderResult(scan);

    await pressButton('Add to diary');

    await screen.findByText('Added to your diary');
    expect([...app.session.records.state.getState().entries.records.values()]).toMatchObject([
      { text: 'Snack', copiedRisk: { glutenRisk: expectedRisk }, analysisRequestId: null },
    ]);
  });

  it('names a mistyped gluten term instead of reassuring', async () => {
    await renderResult({ ingredientsText: 'Sugar, wheta starch, salt' });

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
    expect(screen.getByText(/Did you mean “wheat”/)).toBeOnTheScreen();
    expect(screen.getByText('Edit the list')).toBeOnTheScreen();
  });

  it('stops reassuring when a later scan of the barcode finds gluten', async () => {
    const barcode = createBarcode();
    const { session } = await renderResult({ barcode });

    await act(() => createScanRecord(session, { barcode, ingredientsText: 'Rye, salt' }));

    expect(await screen.findByText('Another scan of this product found gluten.')).toBeOnTheScreen();
  });

  it('says when another device has deleted the scan', async () => {
    const app = await renderResult({});
    const otherSession = await app.signInSecondDevice();

    await otherSession.records.deleteRecords('scans', [listScans(otherSession)[0]!.id]);
    await otherSession.sync.requestRun();
    await act(() => app.session.sync.requestRun());

    expect(await screen.findByText('This scan was deleted')).toBeOnTheScreen();
  });
});

describe('diet settings', () => {
  it.each([
    [{ celiacStatus: 'diagnosed' }, /With coeliac disease, traces matter/],
    [{ dietType: 'reducing' }, /Traces may matter less/],
    [{ dietType: 'none' }, /You are not avoiding gluten/],
  ] as const)('changes the advice but not the verdict for %j', async (profile, expectedAdvice) => {
    await renderResult({ ingredientsText: 'Rice, salt. May contain wheat.' }, profile);

    expect(screen.getByText('May contain gluten')).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  it.each([
    [false, 'May contain gluten'],
    [true, 'Likely gluten-free'],
  ])(
    'assesses gluten-free oats with eatsGlutenFreeOats %s',
    async (eatsGlutenFreeOats, expected) => {
      await renderResult({ ingredientsText: 'Oats, honey. Gluten free.' }, { eatsGlutenFreeOats });

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('notes the selected FODMAP groups', async () => {
    await renderResult(
      { ingredientsText: 'Rice, honey' },
      { hasIbs: true, fodmapGroups: ['fructose'] },
    );

    expect(screen.getByText(/Fructose in honey/)).toBeOnTheScreen();
  });

  it('highlights whey for a user who excludes milk', async () => {
    const excludedIngredients = [{ foodId: 'milk', name: 'milk' }];
    await renderResult({ ingredientsText: 'Rice, whey, salt' }, { excludedIngredients });

    await pressControl('link', 'whey');

    expect(await screen.findByText(/You avoid milk/)).toBeOnTheScreen();
  });
});

describe('editing the text', () => {
  async function renderEditor(text: string, scan: Partial<ProductScanFields> = {}) {
    const app = await renderResult(scan);
    await pressButton('Edit text');
    await enterText('Ingredients', text);
    return app;
  }

  it('warns before the text is saved', async () => {
    await renderEditor('Rice, spelt');

    expect(await screen.findByText('Contains gluten')).toBeOnTheScreen();
  });

  it('keeps a partial scan unknown', async () => {
    await renderEditor('Ingredients: maize, salt. Gluten free.', PARTIAL_SCAN);

    await pressButton('Save');

    expect(await screen.findByText('Unknown')).toBeOnTheScreen();
    expect(screen.getByText(/maize, salt/)).toBeOnTheScreen();
  });

  it('refuses more than 10,000 characters', async () => {
    await renderEditor('rice, '.repeat(1700));

    await pressButton('Save');

    expect(await screen.findByText(/Keep it to 10,000 characters/)).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    const app = await renderEditor('Maize, salt');
    app.device.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Maize, salt')).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    const app = await renderEditor('Maize, salt');

    await pressButton('Back');

    expect(app.device.dialogs.openDialog?.title).toBe('Discard your changes?');
  });
});

describe('scan history', () => {
  async function renderHistory() {
    const app = await renderSignedInApp({
      async seed(session) {
        await createScanRecord(session, { productName: 'Crème crackers', ingredientsText: 'Rye' });
        await createScanRecord(session, { productName: 'Rice cakes', ...PARTIAL_SCAN });
      },
    });
    app.setConnected(false);
    await openTab('Scan');
    await pressButton('Scan history');
    await screen.findByText('Rice cakes');
    return app;
  }

  it.each(['CREME', 'rye'])('finds a scan by the query %j', async (query) => {
    await renderHistory();

    await enterText('Search scans', query);

    expect(screen.getByText('Crème crackers')).toBeOnTheScreen();
    expect(screen.queryByText('Rice cakes')).toBeNull();
  });

  it('lists a partial scan under Unknown', async () => {
    await renderHistory();

    await pressControl('radio', 'Unknown');

    expect(screen.getByText('Rice cakes')).toBeOnTheScreen();
    expect(screen.queryByText('Crème crackers')).toBeNull();
  });

  it('deletes a scan after confirmation', async () => {
    const app = await renderHistory();

    fireEvent(screen.getByRole('button', { name: /^Rice cakes/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await app.device.dialogs.pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('Rice cakes')).toBeNull());
  });
});

it('summarizes a warning by its gluten advisory rather than by an unreadable one', async () => {
  const ingredientsText =
    'Ingredients: nuts, salt. Contains: peanuts, walnuts … May contain traces of gluten.';

  await renderResult({ ingredientsText, source: 'ocr', incompleteCause: 'gap' });

  expect(await screen.findAllByText(/^The maker warns/)).toHaveLength(2);
  expect(screen.getAllByText(/could not all be read/)).toHaveLength(1);
});
