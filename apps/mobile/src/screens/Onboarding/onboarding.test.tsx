import { PROFILE_ID } from '@platesift/domain/records';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  acceptConsents,
  answerRequiredQuestions,
  continueToSteps,
  finishOnboarding,
  getStoredProfile,
} from '../../../test/onboardingSteps';
import { createProfileFields } from '../../../test/profileFields';
import { renderSignedInApp, type TestApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userSteps';

let app: TestApp;

beforeEach(async () => {
  app = await renderSignedInApp({ profile: null });
});

it('asks for the diet type before continuing', async () => {
  await pressButton('Continue');

  expect(await screen.findByText('Choose one to continue.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1 of 7')).toBeOnTheScreen();
});

it('does not ask about celiac testing twice', async () => {
  await pressControl('radio', /Cutting down/);
  await continueToSteps('Do you eat gluten-free oats?', 'Do you have IBS?');

  await pressControl('radio', /I have IBS/);

  expect(screen.getByText('What is your usual pattern?')).toBeOnTheScreen();
  expect(screen.queryByText(/coeliac/)).toBeNull();
});

it.each([
  ['You may store my health data', 'Please accept this to use Platesift.'],
  ['I accept the medical disclaimer', 'We can’t keep your diary without this.'],
])('does not continue with only "%s" checked', async (checkboxName, expectedError) => {
  await answerRequiredQuestions();
  await pressControl('checkbox', checkboxName);

  await pressButton('Continue');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.queryByText('Open my diary')).toBeNull();
});

it('stores the time of each consent', async () => {
  await answerRequiredQuestions();
  app.device.clock.setTime('2026-03-02T09:00:00Z');
  await pressControl('checkbox', 'I accept the medical disclaimer');
  app.device.clock.setTime('2026-03-02T09:05:00Z');
  await pressControl('checkbox', 'You may store my health data');
  await continueToSteps('You’re all set');

  await finishOnboarding();

  const { disclaimerAcceptedAt, healthDataConsentAt } = getStoredProfile(app.session)!;
  expect(new Date(disclaimerAcceptedAt).toISOString()).toContain('2026-03-02T09:00');
  expect(new Date(healthDataConsentAt).toISOString()).toContain('2026-03-02T09:05');
});

it('resumes on the same step with the same answers after a restart', async () => {
  await pressControl('radio', /Cutting down/);
  await continueToSteps('Do you eat gluten-free oats?');
  await pressControl('radio', /Yes, I eat them/);

  await app.restartApp();

  expect(await screen.findByRole('radio', { name: /Yes, I eat them/ })).toBeChecked();
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /Cutting down/ })).toBeChecked();
});

it('completes offline, and reaches a second device after reconnecting', async () => {
  app.setConnected(false);
  await answerRequiredQuestions();
  await acceptConsents();
  await finishOnboarding();

  app.setConnected(true);
  await waitFor(() => expect(getStoredProfile(app.session)?.dirty).toBe(false));

  expect(getStoredProfile(await app.signInSecondDevice())?.dietType).toBe('none');
});

it('stays on the summary when the profile cannot be saved', async () => {
  await answerRequiredQuestions();
  await acceptConsents();
  app.device.storage.remainingWriteCount = 0;

  await pressButton('Open my diary');

  expect(await screen.findByText(/space/)).toBeOnTheScreen();
  expect(screen.getByText('You’re all set')).toBeOnTheScreen();
});

it('opens Diary when another device completes onboarding while a guide is open', async () => {
  await pressControl('radio', /Cutting down/);
  await pressControl('radio', 'Not tested');
  await pressButton('About coeliac testing');
  const secondDevice = await app.signInSecondDevice();
  await secondDevice.records.createRecord('profiles', createProfileFields(), PROFILE_ID);
  await secondDevice.sync.requestRun();

  await act(() => app.session.sync.requestRun());

  expect(await screen.findByRole('tab', { name: 'Diary', selected: true })).toBeOnTheScreen();
});

it('offers to sign out when going back from the first step', async () => {
  await pressButton('Back');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});
