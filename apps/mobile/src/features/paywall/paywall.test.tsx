import { getQuotaResetTime } from '@platesift/domain/tiers';
import { act, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { listEntries, logMeal } from '../../../test/diarySteps';
import { FRITTATA, listRecipes, renderPantry, renderRecipesTab } from '../../../test/recipeSteps';
import { renderSignedInApp, type TestDevice } from '../../../test/renderApp';
import { respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import { openLabelScanner } from '../../../test/scanSteps';
import { grantPremium } from '../../../test/server';
import { openTab, pressButton, setAppState } from '../../../test/userSteps';

const PAYWALL_TEXT = 'Platesift Premium';
const SUCCESS_TEXT = 'Welcome to Premium';

async function openPaywall() {
  await openTab('Log');
  await pressButton(/left this month$/);
}

async function renderPaywall(configureDevice?: (device: TestDevice) => unknown) {
  const app = await renderSignedInApp({ usedCallCount: 3, configureDevice });
  await openPaywall();
  return app;
}

describe('remaining calls', () => {
  it.each([
    ['Log', () => openTab('Log')],
    ['Scan', openLabelScanner],
  ])('are shown on %s', async (_screenName, openScreen) => {
    await renderSignedInApp({ usedCallCount: 9 });

    await openScreen();

    expect(await screen.findByText('1 free analysis left this month')).toBeOnTheScreen();
  });

  it('are shown on the paywall with their reset date', async () => {
    await renderPaywall();

    expect(screen.getByText('7 of 10 analyses left')).toBeOnTheScreen();
    expect(screen.getByText(/^Resets \w+ 1$/)).toBeOnTheScreen();
  });

  it('are not shown for Premium', async () => {
    await renderSignedInApp({ isPremium: true });

    await openTab('Log');

    expect(screen.queryByText(/left this month/)).not.toBeOnTheScreen();
  });
});

describe('the offer', () => {
  it('has the store’s price, period and renewal terms', async () => {
    await renderPaywall(({ purchases }) => {
      purchases.offer = { displayPrice: '9,99 €', periodUnit: 'month', periodCount: 3 };
    });

    expect(await screen.findByText('Subscribe for 9,99 € every 3 months')).toBeOnTheScreen();
    expect(screen.getByText(/^Renews automatically/)).toBeOnTheScreen();
  });

  it('is replaced by an explanation when the store has none', async () => {
    await renderPaywall(({ purchases }) => (purchases.offer = null));

    expect(await screen.findByText('Premium cannot be bought on this device')).toBeOnTheScreen();
    expect(screen.queryByText(/^Subscribe/)).not.toBeOnTheScreen();
  });

  it('can be loaded again after a failure', async () => {
    await renderPaywall(({ purchases }) =>
      jest.spyOn(purchases, 'getOffer').mockRejectedValueOnce(new Error('networkError')),
    );

    await pressButton('Try again');

    expect(await screen.findByText(/^Subscribe/)).toBeOnTheScreen();
  });

  it('appears when the connection returns', async () => {
    const app = await renderPaywall();
    app.setConnected(false);
    expect(await screen.findByText('Connect to the internet to get Premium.')).toBeOnTheScreen();

    app.setConnected(true);

    expect(await screen.findByText(/^Subscribe/)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it.each([
    ['canceled', 'Purchase cancelled', 0],
    ['pending', 'Waiting for approval', 0],
    ['failed', 'The purchase didn’t go through', 1],
  ] as const)('explains the outcome "%s"', async (outcome, expectedTitle, expectedReportCount) => {
    const { device } = await renderPaywall(({ purchases }) => (purchases.outcome = outcome));

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(device.reportedErrors.splice(0)).toHaveLength(expectedReportCount);
  });

  it('cannot be repeated or dismissed while it is pending', async () => {
    await renderPaywall(({ purchases }) =>
      jest.spyOn(purchases, 'buy').mockReturnValue(new Promise(noop)),
    );

    await pressButton(/^Subscribe/);

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
  });

  it('explains a receipt that belongs to another account', async () => {
    const { device } = await renderPaywall();
    device.network.handleNextRequest('/receipts', respondWithError(409, 'receipt_in_use'));

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(/belongs to another Platesift account/)).toBeOnTheScreen();
  });

  it('is not offered when another device has already made one', async () => {
    const app = await renderSignedInApp();
    await grantPremium(app.email);

    await openPaywall();

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(PAYWALL_TEXT)).not.toBeOnTheScreen();
  });

  it('syncs a recipe that the free limit rejected', async () => {
    const app = await renderRecipesTab(Array(6).fill(FRITTATA));
    expect(listRecipes(app.session).filter((recipe) => recipe.syncErrorCode)).toHaveLength(1);

    await openPaywall();
    await pressButton(/^Subscribe/);

    await waitFor(() => expect(app.session.countUnsyncedItems()).toBe(0));
  });
});

describe('an interrupted purchase', () => {
  async function renderInterruptedPurchase() {
    const app = await renderPaywall();
    app.device.network.handleNextRequest('/receipts', respondWithError(503, 'store_unavailable'));
    await pressButton(/^Subscribe/);
    await screen.findByText('Purchase not confirmed yet');
    return app;
  }

  it('does not offer a second purchase', async () => {
    await renderInterruptedPurchase();

    expect(screen.queryByText(/^Subscribe/)).not.toBeOnTheScreen();
  });

  it('completes at the next launch', async () => {
    const app = await renderInterruptedPurchase();

    await app.restartApp();

    await waitFor(() => expect(app.device.purchases.transaction?.isFinished).toBe(true));
    expect(app.session.account.state.getState().tier).toBe('premium');
  });

  it.each([
    ['on foreground', () => setAppState('active')],
    ['on Restore', () => pressButton('Restore')],
  ])('completes %s', async (_trigger, triggerCompletion) => {
    await renderInterruptedPurchase();

    await triggerCompletion();

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
  });
});

describe('a meal saved with no calls left', () => {
  async function renderOverQuotaMeal() {
    const app = await renderSignedInApp({ usedCallCount: 10 });
    await logMeal('pasta with pesto');
    await screen.findByText(/^Your entry is saved without analysis/);
    return app;
  }

  it('is analyzed after a purchase, without an edit of the entry', async () => {
    const { session } = await renderOverQuotaMeal();
    const { mutationId } = listEntries(session)[0]!;

    await pressButton(/^Subscribe/);

    expect(await screen.findByText('kcal · estimate')).toBeOnTheScreen();
    expect(listEntries(session)).toMatchObject([{ mutationId }]);
  });

  it('shows only an inline link after the month’s first, also after a restart', async () => {
    const app = await renderOverQuotaMeal();
    await app.restartApp();

    await logMeal('toast');
    await act(() => app.session.sync.requestRun());

    expect(app.device.network.countRequests('/ai/analyze-meal')).toBe(2);
    expect(screen.getByText('Analyse with Premium')).toBeOnTheScreen();
    expect(screen.queryByText(PAYWALL_TEXT)).not.toBeOnTheScreen();
  });

  it('opens the paywall again in the next month', async () => {
    const { device } = await renderOverQuotaMeal();
    await pressButton('Close');
    device.clock.setTime(new Date(getQuotaResetTime(Date.now())).toISOString());

    await logMeal('toast');

    expect(await screen.findByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });
});

it('shows the paywall without a retry when a 402 contradicts the cached tier', async () => {
  const { email, device } = await renderPantry({ isPremium: true, usedCallCount: 10 });
  await grantPremium(email, Date.now() - 1);
  device.network.handlerByUrl.set('/me', respondWithError(503, 'database_unavailable'));

  await pressButton('Take a photo');

  expect(await screen.findByText('0 of 10 analyses left')).toBeOnTheScreen();
  expect(device.network.countRequests('/ai/pantry')).toBe(1);
});
