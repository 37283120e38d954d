import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  attachPhoto,
  enterMeal,
  listEntries,
  logMeal,
  openLog,
  seedEntries,
} from '../../../test/diarySteps';
import { renderSignedInApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../test/userSteps';

function getMealField() {
  return screen.getByLabelText('What did you eat?');
}

describe('form', () => {
  it('keeps over-long text and explains the limit', async () => {
    await renderSignedInApp();

    await logMeal('a'.repeat(2005));

    expect(
      await screen.findByText('Keep it to 2,000 characters. This is 5 over.'),
    ).toBeOnTheScreen();
    expect(getMealField()).toHaveDisplayValue('a'.repeat(2005));
  });

  it('rejects a time in the future and keeps the text', async () => {
    await renderSignedInApp();
    await enterMeal('rice');

    await pressButton(/^Time/);
    await pickDateTime('2100-01-01T12:00Z');
    await pressButton('Save meal');

    expect(await screen.findByText(/That time is in the future/)).toBeOnTheScreen();
    expect(getMealField()).toHaveDisplayValue('rice');
  });

  it('shows a failed save and keeps the text', async () => {
    const { device } = await renderSignedInApp();
    device.storage.remainingWriteCount = 0;

    await logMeal('rice');

    expect(await screen.findByText(/That couldn’t be saved/)).toBeOnTheScreen();
    expect(getMealField()).toHaveDisplayValue('rice');
  });

  it('saves once on a double tap', async () => {
    const app = await renderSignedInApp();
    await enterMeal('rice');
    const saveButton = screen.getByRole('button', { name: 'Save meal' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Low gluten risk');

    expect(listEntries(app.session)).toHaveLength(1);
  });
});

describe('draft', () => {
  it('survives a restart with its photo', async () => {
    const app = await renderSignedInApp();
    await enterMeal('half a sandw');
    await attachPhoto();

    await app.restartApp();
    await openTab('Log');

    expect(getMealField()).toHaveDisplayValue('half a sandw');
    expect(screen.getByText('Remove photo')).toBeOnTheScreen();
  });

  it('is empty after its entry is saved', async () => {
    const app = await renderSignedInApp();
    await logMeal('rice');

    await app.restartApp();
    await openTab('Log');

    expect(getMealField()).toHaveDisplayValue('');
  });

  it('returns to the meal type when Log is left without content', async () => {
    await renderSignedInApp();
    await openLog('Reaction');

    await openTab('Diary');
    await openTab('Log');

    expect(screen.getByRole('radio', { name: 'Meal' })).toBeChecked();
  });
});

describe('duplication', () => {
  it('copies corrected ingredients and macros in two taps, without an AI call', async () => {
    const app = await renderSignedInApp({ seed: seedEntries({ text: 'pasta' }) });
    await pressButton(/pasta/);
    await pressControl('switch', /Mine was gluten-free/);
    await pressButton('Back');

    await openTab('Log');
    await pressButton(/^Log again: pasta/);
    await act(app.session.sync.requestRun);

    expect(screen.getAllByText('Low gluten risk')).toHaveLength(2);
    expect(listEntries(app.session)[1]?.copiedMacros?.kcal).toBeGreaterThan(0);
    expect(app.device.network.countRequests('/ai/analyze-meal')).toBe(1);
  });

  it('lists first an earlier meal that contains the typed text', async () => {
    await renderSignedInApp({ seed: seedEntries({ text: 'Cod with rice' }, { text: 'Omelette' }) });

    await enterMeal('cod');

    expect(screen.getAllByLabelText(/^Log again/)[0]).toHaveTextContent(/Cod with rice/);
  });

  it.each([
    ['cod', ''],
    ['half a sandw', 'half a sandw'],
  ])('turns the draft "%s" into "%s"', async (typedText, expectedText) => {
    await renderSignedInApp({ seed: seedEntries({ text: 'Cod with rice' }) });
    await enterMeal(typedText);

    await pressButton(/^Log again: Cod/);
    await openTab('Log');

    expect(getMealField()).toHaveDisplayValue(expectedText);
  });

  it('can be undone', async () => {
    const app = await renderSignedInApp({ seed: seedEntries({ text: 'rice' }) });
    await openTab('Log');
    await pressButton(/^Log again: rice/);

    await pressButton('Undo');

    expect(listEntries(app.session)).toHaveLength(1);
  });
});

describe('voice', () => {
  async function startDictation(typedText = '') {
    const app = await renderSignedInApp();
    await enterMeal(typedText);
    await pressButton('Log by voice');
    return { app, speech: app.device.speech };
  }

  it('appends the live transcript to typed text and saves both', async () => {
    const { app, speech } = await startDictation('Salmon');

    await speech.emitTranscript('with rise');
    await speech.emitTranscript('with rice');
    await pressButton('Stop listening');
    await pressButton('Save meal');

    expect(listEntries(app.session)).toMatchObject([
      { text: 'Salmon with rice', voiceTranscript: 'with rice' },
    ]);
  });

  it('stops at 2,000 characters', async () => {
    const { speech } = await startDictation();

    await speech.emitTranscript('a'.repeat(2100));
    await act(async () => undefined);

    expect(speech.isListening).toBe(false);
    expect(getMealField()).toHaveDisplayValue('a'.repeat(2000));
  });

  it('keeps the words after an interruption', async () => {
    const { speech } = await startDictation();
    await speech.emitTranscript('two eggs');

    speech.endRecognition('interrupted');

    expect(screen.getByText(/Listening was interrupted/)).toBeOnTheScreen();
    expect(getMealField()).toHaveDisplayValue('two eggs');
  });

  it('stops when the user leaves Log', async () => {
    const { speech } = await startDictation();

    await openTab('Diary');

    expect(speech.isListening).toBe(false);
  });
});

describe('reaction', () => {
  it('is logged in five taps', async () => {
    await renderSignedInApp();

    await openTab('Log');
    await pressControl('radio', 'Reaction');
    await pressControl('checkbox', 'Bloating');
    await pressControl('radio', 'Bloating: 3, Moderate');
    await pressButton('Save reaction');

    expect(await screen.findByRole('button', { name: /Bloating/ })).toHaveTextContent(/Moderate/);
  });

  it('asks for a missing severity', async () => {
    await renderSignedInApp();
    await openLog('Reaction');

    await pressControl('checkbox', 'Bloating');
    await pressButton('Save reaction');

    expect(await screen.findByText('Choose how strong each symptom is.')).toBeOnTheScreen();
  });

  it('saves several symptoms and a stool type for a user with IBS', async () => {
    const app = await renderSignedInApp({ profile: { hasIbs: true } });
    await openLog('Reaction');

    await pressControl('checkbox', 'Bloating');
    await pressControl('radio', 'Bloating: 2, Mild');
    await pressButton('Other symptom');
    await enterText('Or name your own', ' mouth  ulcer');
    await pressButton('Add symptom');
    await pressControl('radio', 'Mouth ulcer: 4, Severe');
    await pressControl('radio', /^Type 6/);
    await pressButton('Save reaction');

    expect(listEntries(app.session)).toMatchObject([
      {
        stoolType: 6,
        reactions: [
          { symptom: 'Bloating', severity: 2 },
          { symptom: 'Mouth ulcer', severity: 4 },
        ],
      },
    ]);
  });

  it('offers no stool type without IBS', async () => {
    await renderSignedInApp();

    await openLog('Reaction');

    expect(screen.queryByText(/Stool type/)).not.toBeOnTheScreen();
  });

  it('offers the profile’s symptoms in their order', async () => {
    const trackedSymptoms = ['Wind', 'Brain fog', 'Nausea'];
    await renderSignedInApp({ profile: { trackedSymptoms } });

    await openLog('Reaction');

    const expectedChips = trackedSymptoms.map((name) => screen.getByRole('checkbox', { name }));
    expect(screen.getAllByRole('checkbox').map((chip) => expectedChips.indexOf(chip))).toEqual([
      0, 1, 2,
    ]);
  });

  it('repeats the medical advice after severe pain is saved', async () => {
    await renderSignedInApp();
    await openLog('Reaction');

    await pressControl('checkbox', 'Stomach pain');
    await pressControl('radio', 'Stomach pain: 4, Severe');
    await pressButton('Save reaction');

    expect(await screen.findByText(/Reaction saved. Please see a doctor/)).toBeOnTheScreen();
  });

  it('advises seeing a doctor about blood', async () => {
    await renderSignedInApp();
    await openLog('Reaction');

    await pressButton('Other symptom');
    await pressButton('Blood in stool');

    expect(await screen.findByText('Please see a doctor')).toBeOnTheScreen();
  });
});
