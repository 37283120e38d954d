import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { listEntries, logMeal, openLog, seedEntries } from '../diarySteps';
import { renderSignedInApp } from '../renderApp';
import { enterText, openTab, pressButton } from '../userSteps';

it('opens Log from the empty diary of a new account', async () => {
  await renderSignedInApp();
  expect(await screen.findByText('Nothing logged today')).toBeOnTheScreen();

  await pressButton('Log something');

  expect(await screen.findByLabelText('What did you eat?')).toBeOnTheScreen();
});

it('shows a logged meal as pending, then as high risk from wheat with calories', async () => {
  const { device } = await renderSignedInApp();
  let releaseRequest!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequest = resolve));
  device.network.handleNextRequest('/ai/analyze-meal', (forwardRequest) =>
    release.then(forwardRequest),
  );

  await logMeal('pasta with pesto');
  expect(await screen.findByText('Analysis pending')).toBeOnTheScreen();
  releaseRequest();
  await waitForElementToBeRemoved(() => screen.queryByText('Analysis pending'));
  expect(screen.getByText('High gluten risk')).toBeOnTheScreen();
  await pressButton(/pasta with pesto/);

  expect(await screen.findByText(/made with wheat/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^[1-9]\d* kcal, estimate$/)).toBeOnTheScreen();
});

it('syncs a drink that was logged offline exactly once', async () => {
  const app = await renderSignedInApp();
  app.setConnected(false);
  await openLog('Drink');
  await enterText('What did you drink?', 'orange juice');
  await pressButton('Save drink');
  await screen.findByText('1 change not backed up yet');

  app.setConnected(true);
  await screen.findByText('Low gluten risk');

  expect(screen.getAllByText('orange juice')).toHaveLength(1);
  expect(screen.queryByText(/not backed up/)).not.toBeOnTheScreen();
  expect(listEntries(await app.signInSecondDevice())).toMatchObject([
    { type: 'drink', text: 'orange juice' },
  ]);
});

it('links to the settings and still saves typed text when the microphone is denied', async () => {
  const { device } = await renderSignedInApp({
    configureDevice: ({ permissions }) => (permissions.statuses.microphone = 'denied'),
  });
  await openTab('Log');

  await pressButton('Log by voice');
  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  await pressButton('Open settings');
  await logMeal('rice');

  expect(device.permissions.hasOpenedSettings).toBe(true);
  expect(await screen.findByText('Low gluten risk')).toBeOnTheScreen();
});

it('does not restore a deleted entry after a sync', async () => {
  const app = await renderSignedInApp({ seed: seedEntries({ text: 'rice' }) });
  const secondSession = await app.signInSecondDevice();

  await pressButton(/rice/);
  await pressButton('Delete entry');
  await app.device.dialogs.pressButton('Delete');
  await screen.findByText('Nothing logged today');
  await act(app.session.sync.requestRun);
  await secondSession.sync.requestRun();
  await app.restartApp();
  await act(app.session.sync.requestRun);

  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
  expect(listEntries(secondSession)).toEqual([]);
});
