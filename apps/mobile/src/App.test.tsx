import { createEntryFields, createEntryTime } from '@platesift/domain/diary';
import { screen, waitFor } from '@testing-library/react-native';
import type { Session } from '@/runtime/session';
import { renderSignedInApp } from '../test/renderApp';
import { expireTokens } from '../test/server';
import { pressButton, setAppState, signIn } from '../test/userSteps';

function createNote({ records, clock }: Session) {
  const time = createEntryTime(clock.getNowMs(), clock);
  return records.createRecord(
    'entries',
    createEntryFields({ type: 'note', text: 'Slept badly', ...time }),
  );
}

function findDiaryTab() {
  return screen.findByRole('tab', { name: 'Diary', selected: true });
}

it('opens Diary after a restart without a connection', async () => {
  const app = await renderSignedInApp();
  app.setConnected(false);

  await app.restartApp();

  expect(await findDiaryTab()).toBeOnTheScreen();
});

it('shows no tabs before onboarding is complete', async () => {
  await renderSignedInApp({ profile: null });

  expect(screen.queryByRole('tab')).toBeNull();
});

it('returns to Welcome after a 401 and keeps an unsynced entry', async () => {
  const app = await renderSignedInApp();
  app.setConnected(false);
  const entryId = await createNote(app.session);
  await expireTokens(app.email);

  app.setConnected(true);
  await screen.findByText(/Please sign in again/);
  await signIn(app.email);
  await findDiaryTab();

  expect(app.session.records.state.getState().entries.records.has(entryId)).toBe(true);
});

it('offers a retry when stored data cannot be read', async () => {
  const app = await renderSignedInApp();
  app.device.storage.isReadable = false;
  await app.restartApp();
  expect(screen.getByText('Your diary couldn’t be opened')).toBeOnTheScreen();

  app.device.storage.isReadable = true;
  await pressButton('Try again');

  expect(await findDiaryTab()).toBeOnTheScreen();
  expect(app.device.reportedErrors.splice(0)).toHaveLength(1);
});

it('syncs when the app returns to the foreground', async () => {
  const app = await renderSignedInApp();
  await setAppState('background');
  const secondDevice = await app.signInSecondDevice();
  const entryId = await createNote(secondDevice);
  await secondDevice.sync.requestRun();

  await setAppState('active');

  await waitFor(() =>
    expect(app.session.records.state.getState().entries.records.has(entryId)).toBe(true),
  );
});

it('cancels scheduled notifications when the session ends', async () => {
  const app = await renderSignedInApp();
  const trigger = { type: 'daily', hour: 20, minute: 0 } as const;
  await app.device.notifications.scheduleNotification({ id: 'test', title: '', body: '', trigger });

  await expireTokens(app.email);
  await app.session.refreshAccount();
  await screen.findByText(/Please sign in again/);

  expect(app.device.notifications.scheduledById.size).toBe(0);
});
