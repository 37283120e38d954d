import { seedScans } from '../fixtures/scans';
import { deleteRecordsRemotely } from '../remoteDeletion';
import type { Scenario } from '../scenario';
import { enterText, pressButton, pressControl, scrollToText, stallRequests } from '../steps';
import { createScenarioFactory, type Step } from '../tabScenarios';

const ACCOUNT_WITH_SCANS = { account: { seed: seedScans } };
const IBS_ACCOUNT: Scenario['account'] = {
  profile: {
    celiacStatus: 'diagnosed',
    hasIbs: true,
    fodmapGroups: ['fructose', 'lactose'],
    excludedIngredients: [{ foodId: 'milk', name: 'milk' }],
  },
};

const selectLabelMode: Step = (page) => pressControl(page, 'radio', 'Label photo');
const takePhoto: Step = (page) => pressButton(page, 'Take photo');
const openHistory: Step = (page) => pressButton(page, 'Scan history');
const PHOTO_STEPS = [selectLabelMode, takePhoto];

function createOpenScanSteps(title: RegExp): Step[] {
  return [openHistory, title];
}

const createScenario = createScenarioFactory('Scan');

export const scenarios: Scenario[] = [
  createScenario('scan-barcode', [], 'Point the camera'),
  createScenario('scan-label', [selectLabelMode], 'Fit the ingredients'),
  createScenario(
    'scan-several-photos',
    [
      selectLabelMode,
      (page) => pressControl(page, 'checkbox', 'Several photos'),
      takePhoto,
      takePhoto,
    ],
    'Read label',
  ),
  createScenario('scan-reading', PHOTO_STEPS, 'Reading the label', {
    preparePage: (page) => stallRequests(page, '/ai/'),
  }),
  createScenario(
    'scan-invalid-barcode',
    ['Type the barcode', (page) => enterText(page, 'Barcode number', '5012345678901'), 'Look up'],
    'isn’t a barcode',
  ),
  createScenario('scan-unread-photo', [...PHOTO_STEPS, 'Close'], 'Read label', {
    account: { usedCallCount: 10 },
  }),
  createScenario('scan-permission', [], 'Turn on camera', { query: { undetermined: 'camera' } }),
  createScenario('scan-denied', [], 'Camera access is off', { query: { denied: 'camera' } }),
  createScenario('scan-camera-failed', [], 'didn’t start', { query: { camera: 'false' } }),
  createScenario('product-result-contains', PHOTO_STEPS, 'Contains gluten', {
    account: IBS_ACCOUNT,
  }),
  createScenario('product-result-unconfirmed-photo', PHOTO_STEPS, 'is this the whole list', {
    query: { label: 'Maize flour, water, sunflower oil, potato starch, sea salt, lime juice' },
  }),
  createScenario('product-result-retake', PHOTO_STEPS, 'Retake photo', { query: { label: ' ' } }),
  createScenario('product-result-offline', PHOTO_STEPS, 'Read again', {
    query: { offline: 'true' },
  }),
  createScenario('product-result-unknown-product', [], 'Photograph label', {
    query: { barcode: '8712345678906' },
  }),
  createScenario('product-result-naming', [/Name this product/], 'Save name', {
    query: { barcode: '8712345678906' },
  }),
  createScenario('product-result-gap', createOpenScanSteps(/^Tomato/), 'Glare', ACCOUNT_WITH_SCANS),
  createScenario(
    'product-result-likely-free',
    createOpenScanSteps(/^Sea salt/),
    'Rescan',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario(
    'product-result-no-claim',
    createOpenScanSteps(/^Chickpeas/),
    'Rescan',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario(
    'product-result-unconfirmed-record',
    createOpenScanSteps(/^Corn/),
    'Rescan',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario('product-result-conflict', createOpenScanSteps(/^Hand-cooked/), 'Reports differ', {
    account: { ...IBS_ACCOUNT, seed: seedScans },
  }),
  createScenario(
    'product-result-partial-warning',
    [...createOpenScanSteps(/^Dark soy/), (page) => scrollToText(page, 'There may be more')],
    'Add a photo',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario(
    'product-result-explanation',
    [...createOpenScanSteps(/^Dark soy/), (page) => pressControl(page, 'link', /wheat/)],
    'A source of gluten',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario(
    'label-editor-photo',
    [...createOpenScanSteps(/^Tomato/), 'Edit text'],
    'Make it match',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario(
    'label-editor-warning',
    [
      selectLabelMode,
      'Type the label',
      (page) => enterText(page, 'Ingredients', 'Maize, sugar, barley malt flavouring, oats, sa'),
    ],
    'Contains gluten',
  ),
  createScenario(
    'product-result-typing-error',
    [
      selectLabelMode,
      'Type the label',
      (page) => enterText(page, 'Ingredients', 'Sugar, wheta starch, cocoa, salt'),
      'Check this whole list',
    ],
    'Edit the list',
  ),
  createScenario(
    'product-result-deleted',
    [...createOpenScanSteps(/^Tomato/), (page) => deleteRecordsRemotely(page, 'scans')],
    'This scan was deleted',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario('scan-history-list', [openHistory], 'Dark soy sauce', ACCOUNT_WITH_SCANS),
  createScenario(
    'scan-history-no-match',
    [openHistory, (page) => enterText(page, 'Search scans', 'pretzels')],
    'No scans match',
    ACCOUNT_WITH_SCANS,
  ),
  createScenario('scan-history-empty', [openHistory], 'No scans yet'),
];
