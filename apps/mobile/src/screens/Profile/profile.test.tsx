import { createEntryFields, createEntryTime } from '@platesift/domain/diary';
import { PROFILE_ID } from '@platesift/domain/records';
import { act, screen } from '@testing-library/react-native';
import { darkTheme } from '@/theme/colors';
import { getStoredProfile } from '../../../test/onboardingSteps';
import { renderSignedInApp, type TestApp } from '../../../test/renderApp';
import { pressButton, pressControl, signIn, submitText } from '../../../test/userSteps';

let app: TestApp;

async function saveProfile() {
  await pressButton('Save');
  await screen.findByText('Profile saved');
}

beforeEach(async () => {
  app = await renderSignedInApp({ profile: { trackedSymptoms: ['Bloating', 'Nausea'] } });
  await pressButton('Profile');
});

describe('editing answers', () => {
  it('saves offline and syncs after reconnecting', async () => {
    app.setConnected(false);
    await pressButton(/^Gluten/);
    await pressControl('radio', /Cutting down/);
    await saveProfile();
    expect(screen.getByRole('button', { name: /Cutting down/ })).toBeOnTheScreen();

    app.setConnected(true);
    await screen.findByText('Settings saved to your account');

    expect(getStoredProfile(await app.signInSecondDevice())?.dietType).toBe('reducing');
  });

  it('keeps a field that another device changes while the editor is open', async () => {
    await pressButton(/^IBS/);
    await pressControl('radio', /I have IBS/);
    const secondDevice = await app.signInSecondDevice();
    await secondDevice.records.updateRecord('profiles', PROFILE_ID, () => ({
      dietType: 'reducing',
    }));
    await secondDevice.sync.requestRun();
    await act(() => app.session.sync.requestRun());

    await saveProfile();

    expect(getStoredProfile(app.session)).toMatchObject({ hasIbs: true, dietType: 'reducing' });
  });

  it('keeps the input when saving fails', async () => {
    await pressButton(/^Foods I avoid/);
    await pressControl('checkbox', 'Egg');
    app.device.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(await screen.findByText(/space/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Egg' })).toBeChecked();
  });

  it('asks before leaving with unsaved changes', async () => {
    await pressButton(/^Foods I avoid/);
    await pressControl('checkbox', 'Egg');

    await pressButton('Back');
    await app.device.dialogs.pressButton('Keep editing');

    expect(screen.getByRole('checkbox', { name: 'Egg' })).toBeChecked();
  });
});

describe('symptoms', () => {
  beforeEach(() => pressButton(/^Symptoms/));

  it('refuses a duplicate with a message and keeps the text', async () => {
    await submitText('Your own symptom', ' bloating');

    expect(await screen.findByText('That’s already on your list.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your own symptom')).toHaveProp('value', ' bloating');
  });

  it('saves a new symptom in the chosen order', async () => {
    await submitText('Your own symptom', 'cramp');
    await pressButton('Reorder');
    await pressButton('Move Cramp up');

    await saveProfile();

    expect(getStoredProfile(app.session)?.trackedSymptoms).toEqual(['Bloating', 'Cramp', 'Nausea']);
  });

  it('keeps the past reactions of a removed symptom', async () => {
    const { records, clock } = app.session;
    const onsetAt = clock.getNowMs();
    const reactions = [{ symptom: 'Nausea', severity: 3, onsetAt }];
    const entry = createEntryFields({
      type: 'reaction',
      reactions,
      ...createEntryTime(onsetAt, clock),
    });
    await act(() => records.createRecord('entries', entry));

    await pressButton('Remove Nausea');
    await saveProfile();
    await pressButton('Back');

    expect(await screen.findByText(/Nausea/)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('keeps the chosen appearance after a restart', async () => {
    await pressControl('radio', 'Dark');

    await app.restartApp();
    await pressButton('Profile');

    expect(await screen.findByText('Hide calories')).toHaveStyle({ color: darkTheme.colors.text });
  });
});

it.each([
  ['FODMAPs explained', /2 to 6 weeks/],
  ['Medical disclaimer', /You accepted this on/],
  ['Privacy', /sends usage metrics to Google/],
  ['About', /© OpenStreetMap contributors/],
])('opens "%s"', async (rowName, expectedText) => {
  await pressButton(rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('signing out with an unsynced change', () => {
  async function signInAgain() {
    await screen.findByText('Email me a code');
    app.setConnected(true);
    await signIn(app.email);
    await screen.findByRole('tab', { name: 'Diary' });
  }

  beforeEach(async () => {
    app.setConnected(false);
    await pressControl('switch', /Hide calories/);
    await pressButton('Sign out');
  });

  it('syncs it first when connected', async () => {
    app.setConnected(true);

    await pressButton('Yes, sign out');
    await signInAgain();

    expect(getStoredProfile(app.session)?.hideCalories).toBe(true);
  });

  it('keeps it for the next sign-in when offline', async () => {
    await pressButton('Yes, sign out');
    await pressButton('Keep and sign out');
    await signInAgain();

    expect(getStoredProfile(app.session)?.hideCalories).toBe(true);
  });

  it('discards it after a confirmation', async () => {
    await pressButton('Yes, sign out');
    await pressButton('Discard and sign out');
    await app.device.dialogs.pressButton('Discard');
    await signInAgain();

    expect(getStoredProfile(app.session)?.hideCalories).toBe(false);
  });
});
