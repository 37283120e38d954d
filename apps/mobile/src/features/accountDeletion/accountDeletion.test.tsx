import { screen } from '@testing-library/react-native';
import { seedEntries } from '../../../test/diarySteps';
import { renderSignedInApp, type TestApp } from '../../../test/renderApp';
import { pressButton, signIn } from '../../../test/userSteps';

const MEAL_TEXT = 'lentil soup';

async function renderDeletionSheet(isPremium = false) {
  const app = await renderSignedInApp({ isPremium, seed: seedEntries({ text: MEAL_TEXT }) });
  await pressButton('Profile');
  await pressButton('Delete account');
  return app;
}

async function answerConfirmation({ device }: TestApp, label: 'Delete' | 'Cancel') {
  await pressButton('Delete my account');
  await device.dialogs.pressButton(label);
}

it('wipes the device’s storage', async () => {
  const app = await renderDeletionSheet();

  await answerConfirmation(app, 'Delete');

  expect(await screen.findByText(/^Your account has been deleted/)).toBeOnTheScreen();
  expect(await app.device.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('users/'),
  );
});

it('starts a new account when the address signs in again', async () => {
  const app = await renderDeletionSheet();
  await answerConfirmation(app, 'Delete');

  await signIn(app.email);

  expect(await screen.findByText('How do you handle gluten?')).toBeOnTheScreen();
});

it('keeps the account when the confirmation is declined', async () => {
  const app = await renderDeletionSheet();
  const { id } = app.session.account.state.getState();

  await answerConfirmation(app, 'Cancel');

  expect((await app.signInSecondDevice()).account.state.getState().id).toBe(id);
});

it('keeps the local data and shows the failure when offline', async () => {
  const app = await renderDeletionSheet();
  app.setConnected(false);

  await answerConfirmation(app, 'Delete');

  expect(await screen.findByText(/^Platesift can’t be reached/)).toBeOnTheScreen();
  expect([...app.device.storage.items.values()].join()).toContain(MEAL_TEXT);
});

it('offers to export the diary first', async () => {
  const { device } = await renderDeletionSheet();

  await pressButton('Export my diary first');

  expect(device.exporter.shareCsv).toHaveBeenCalledWith(
    expect.stringMatching(/\.csv$/),
    expect.stringContaining(MEAL_TEXT),
  );
});

it('tells a subscriber that the store subscription continues', async () => {
  await renderDeletionSheet(true);

  expect(screen.getByText(/subscription continues until you cancel it/)).toBeOnTheScreen();
});
