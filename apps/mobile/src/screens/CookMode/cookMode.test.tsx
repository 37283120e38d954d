import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { Vibration } from 'react-native';
import type { PermissionStatus } from '@/services/permissions';
import { FRITTATA, renderRecipeDetail } from '../../../test/recipeSteps';
import type { TestApp } from '../../../test/renderApp';
import { openTab, pressButton, setAppState } from '../../../test/userSteps';

let mockIsKeptAwake = false;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockIsKeptAwake = true;
      return () => (mockIsKeptAwake = false);
    }, []),
}));

async function renderCookMode(permissionStatus: PermissionStatus = 'granted') {
  const app = await renderRecipeDetail(FRITTATA, {
    configureDevice: ({ permissions }) => (permissions.statuses.notifications = permissionStatus),
  });
  await pressButton('Start cooking');
  return app;
}

/** Waits until the scheduled notifications are due in `expectedMinutes` from now. */
function waitForNotifications({ device }: TestApp, expectedMinutes: number[]) {
  return waitFor(() => {
    const minutes = [...device.notifications.scheduledById.values()].map(
      ({ trigger }) =>
        trigger.type === 'once' &&
        Math.round((trigger.timeMs - device.clock.getNowMs()) / millisecondsInMinute),
    );
    expect(minutes).toEqual(expectedMinutes);
  });
}

function advanceClock(app: TestApp, minutes: number) {
  app.device.clock.skewMs += minutes * millisecondsInMinute;
}

describe('cook mode', () => {
  it('keeps the screen awake until it closes', async () => {
    await renderCookMode();
    expect(mockIsKeptAwake).toBe(true);

    await pressButton('Leave cook mode');

    expect(mockIsKeptAwake).toBe(false);
  });

  it('shows one step at a time', async () => {
    await renderCookMode();

    await pressButton('Next step');

    expect(screen.getByText(/^Add the eggs/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Simmer the potatoes/)).toBeNull();
  });

  it('shows the scaled amounts of the step’s ingredients', async () => {
    await renderRecipeDetail(FRITTATA);
    await pressButton('Increase servings');

    await pressButton('Start cooking');

    expect(screen.getByText('Potatoes · 450 g')).toBeOnTheScreen();
  });

  it('logs the meal after the last step', async () => {
    await renderCookMode();
    await pressButton('Next step');
    await pressButton('Finish');

    await pressButton('I cooked this');

    expect(await screen.findByText('Last cooked: Today')).toBeOnTheScreen();
  });
});

describe('a timer', () => {
  it('requests the notification permission when it starts', async () => {
    const app = await renderCookMode('undetermined');
    expect(app.device.permissions.statuses.notifications).toBe('undetermined');

    await pressButton('Start 8 min timer');

    await waitForNotifications(app, [8]);
  });

  it('runs and stops independently of another timer', async () => {
    const app = await renderCookMode();
    await pressButton('Start 8 min timer');
    await pressButton('Next step');
    await pressButton('Start 5 min timer');
    await waitForNotifications(app, [8, 5]);

    await pressButton('Stop the timer for step 1');

    await waitForNotifications(app, [5]);
  });

  it('continues after a restart, and opens its step', async () => {
    const app = await renderCookMode();
    await pressButton('Next step');
    await pressButton('Start 5 min timer');
    advanceClock(app, 2.1);

    await app.restartApp();
    await openTab('Recipes');
    await pressButton(/^2:\d\d/);

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  });

  it('alerts on another screen without the notification permission', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    const app = await renderCookMode('denied');
    await pressButton('Start 8 min timer');
    await pressButton('Leave cook mode');

    advanceClock(app, 8);

    expect(await screen.findByText('Time’s up')).toBeOnTheScreen();
    expect(vibrate).toHaveBeenCalled();
  });

  it('schedules its notification when the permission is granted in the settings', async () => {
    const app = await renderCookMode('denied');
    await pressButton('Start 8 min timer');
    await pressButton('Open settings');
    await setAppState('background');

    app.device.permissions.statuses.notifications = 'granted';
    await setAppState('active');

    await waitForNotifications(app, [8]);
  });

  it('can be extended from its alert', async () => {
    const app = await renderCookMode();
    await pressButton('Start 8 min timer');
    advanceClock(app, 8);

    await pressButton('1 more minute');

    await waitForNotifications(app, [1]);
    expect(screen.queryByText('Time’s up')).toBeNull();
  });
});
