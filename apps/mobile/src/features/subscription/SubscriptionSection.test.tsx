import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { openURL } from 'expo-linking';
import { logMeal } from '../../../test/diarySteps';
import { FRITTATA, listRecipes, renderRecipesTab } from '../../../test/recipeSteps';
import { renderSignedInApp } from '../../../test/renderApp';
import { grantPremium } from '../../../test/server';
import { pressButton, pressControl } from '../../../test/userSteps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function renderProfile(options?: Parameters<typeof renderSignedInApp>[0]) {
  const app = await renderSignedInApp(options);
  await pressButton('Profile');
  return app;
}

it('shows Premium as active after a purchase', async () => {
  await renderProfile();

  await pressButton('Get Premium');
  await pressButton(/^Subscribe/);

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

it('links to subscription management', async () => {
  await renderProfile({ isPremium: true });

  await pressControl('link', /^Manage subscription/);

  expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

it('uses a call only on request when automatic analysis is off', async () => {
  const app = await renderProfile();
  await pressControl('switch', /^Automatic analysis/);
  await pressButton('Back');

  await logMeal('pasta with pesto');
  await act(() => app.session.sync.requestRun());
  expect(app.device.network.countRequests('/ai/analyze-meal')).toBe(0);
  await pressButton(/pasta with pesto/);
  await pressButton('Analyse');

  expect(await screen.findByText(/made with wheat/)).toBeOnTheScreen();
});

it('keeps recipes past the free limit when Premium lapses', async () => {
  const app = await renderRecipesTab(Array(7).fill(FRITTATA), { isPremium: true });
  await grantPremium(app.email, Date.now() - 1);

  await app.restartApp();
  await pressButton('Profile');

  expect(await screen.findByText(/^Premium ended on/)).toBeOnTheScreen();
  expect(listRecipes(app.session)).toMatchObject(Array(7).fill({ saved: true, dirty: false }));
  expect(listRecipes(await app.signInSecondDevice())).toHaveLength(7);
});

describe('Restore', () => {
  it('records a finished transaction that the server does not have', async () => {
    const { device, session } = await renderProfile();
    device.purchases.transaction = {
      userId: session.account.state.getState().id,
      isFinished: true,
    };

    await pressButton('Restore Premium');

    expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  });

  it('finds Premium that was bought on another device', async () => {
    await grantPremium((await renderProfile()).email);

    await pressButton('Restore Premium');

    expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  });

  it.each([
    [true, 'No active subscription found'],
    [false, 'Premium couldn’t be restored'],
  ])(
    'without a subscription and with isConnected %s shows "%s"',
    async (isConnected, expectedTitle) => {
      const app = await renderProfile();
      app.setConnected(isConnected);

      await pressButton('Restore Premium');

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

it('ends Premium after premiumUntil while offline', async () => {
  const app = await renderSignedInApp({ isPremium: true });
  const { premiumUntil } = app.session.account.state.getState();
  app.setConnected(false);
  app.device.clock.setTime(new Date(premiumUntil! + millisecondsInMinute).toISOString());

  await app.restartApp();
  await pressButton('Profile');

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});
