import { PREMIUM_PRODUCT_ID } from '@platesift/domain/tiers';
import { Platform } from 'react-native';
import { createPurchaseService } from './purchases';

const mockStore = {
  getProduct: jest.fn(),
  purchaseProduct: jest.fn(),
  getPurchases: jest.fn(),
  finishPurchase: jest.fn(),
};
jest.mock('../../../modules/store-billing', () => ({ loadStoreBillingModule: () => mockStore }));

const recordReceipt = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  mockStore.getProduct.mockResolvedValue({
    displayPrice: '£3.99',
    periodUnit: 'month',
    periodCount: 1,
  });
  mockStore.purchaseProduct.mockResolvedValue({ status: 'purchased', transactionId: '7' });
  mockStore.getPurchases.mockResolvedValue({ entitledIds: ['1', '2'], unfinishedIds: ['2', '3'] });
});

it('offers the App Store’s price', async () => {
  expect(await createPurchaseService().getOffer()).toMatchObject({ displayPrice: '£3.99' });
});

it('buys for the user, records the receipt and finishes the transaction', async () => {
  const outcome = await createPurchaseService().buy('user-id', recordReceipt);

  expect(outcome).toBe('purchased');
  expect(mockStore.purchaseProduct).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID, 'user-id');
  expect(recordReceipt).toHaveBeenCalledWith({ store: 'app_store', purchaseToken: '7' });
  expect(mockStore.finishPurchase).toHaveBeenCalledWith('7');
});

it('leaves the transaction unfinished when its receipt is not recorded', async () => {
  recordReceipt.mockRejectedValueOnce(new Error('offline'));

  await expect(createPurchaseService().buy('user-id', recordReceipt)).rejects.toThrow('offline');

  expect(mockStore.finishPurchase).not.toHaveBeenCalled();
});

it.each(['canceled', 'pending'])('records no receipt for a %s purchase', async (status) => {
  mockStore.purchaseProduct.mockResolvedValue({ status });

  expect(await createPurchaseService().buy('user-id', recordReceipt)).toBe(status);
  expect(recordReceipt).not.toHaveBeenCalled();
});

it.each([
  { scope: 'unfinished', shouldSync: false, expectedIds: ['2', '3'] },
  { scope: 'all', shouldSync: true, expectedIds: ['1', '2', '3'] },
] as const)(
  'restores $scope transactions once each',
  async ({ scope, shouldSync, expectedIds }) => {
    await createPurchaseService().restore(scope, recordReceipt);

    expect(mockStore.getPurchases).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID, shouldSync);
    expect(mockStore.finishPurchase.mock.calls.flat()).toEqual(expectedIds);
  },
);

it('restores the other transactions when one receipt is rejected', async () => {
  recordReceipt.mockRejectedValueOnce(new Error('receipt_in_use'));

  await expect(createPurchaseService().restore('all', recordReceipt)).rejects.toThrow(
    'receipt_in_use',
  );

  expect(mockStore.finishPurchase.mock.calls.flat()).toEqual(['2', '3']);
});

it('has no offer on Android', async () => {
  const platformName = jest.replaceProperty(Platform, 'OS', 'android');
  const purchases = createPurchaseService();
  platformName.restore();

  expect(await purchases.getOffer()).toBeNull();
});
