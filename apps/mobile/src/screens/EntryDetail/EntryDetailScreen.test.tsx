import type { ProfileFields } from '@platesift/domain/records';
import { act, screen } from '@testing-library/react-native';
import type { Session } from '@/runtime/session';
import { updateEntry } from '@/stores/diary/entryActions';
import { attachPhoto, listEntries, logMeal, seedEntries, setClock } from '../../../test/diarySteps';
import { renderSignedInApp, type TestApp } from '../../../test/renderApp';
import { respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  submitText,
} from '../../../test/userSteps';

const ANALYSIS_URL = '/ai/analyze-meal';

async function openMeal(text: string, profile?: Partial<ProfileFields>) {
  const app = await renderSignedInApp({ profile, seed: seedEntries({ text }) });
  await pressButton(new RegExp(text));
  await screen.findByText('Ingredients');
  return app;
}

async function changeOnSecondDevice(
  app: TestApp,
  changeEntry: (session: Session, entryId: string) => Promise<void>,
) {
  const secondSession = await app.signInSecondDevice();
  await changeEntry(secondSession, listEntries(secondSession)[0].id);
  await secondSession.sync.requestRun();
  await act(app.session.sync.requestRun);
}

function deleteOnSecondDevice(app: TestApp) {
  return changeOnSecondDevice(app, ({ records }, id) => records.deleteRecords('entries', [id]));
}

describe('ingredients', () => {
  it('keeps pasta at high risk until it is marked gluten-free', async () => {
    await openMeal('pasta');
    expect(screen.getByText('High gluten risk')).toBeOnTheScreen();

    await pressControl('switch', /Mine was gluten-free/);

    expect(await screen.findByText('Low gluten risk')).toBeOnTheScreen();
  });

  it('recomputes the risk offline and keeps the macros when a chip is removed', async () => {
    const app = await openMeal('salmon and couscous');
    const calorieLabel = screen.getByLabelText(/kcal, estimate/).props['aria-label'];
    app.setConnected(false);

    await pressButton('Remove Couscous');

    expect(await screen.findByText('Low gluten risk')).toBeOnTheScreen();
    expect(screen.getByLabelText(calorieLabel)).toBeOnTheScreen();
  });

  it('adds a suggested food', async () => {
    await openMeal('salmon');

    await enterText('Add an ingredient', 'cousc');
    await pressButton('Add couscous');

    expect(await screen.findByText('High gluten risk')).toBeOnTheScreen();
  });

  it('names a typed food that is not recognized', async () => {
    await openMeal('salmon');

    await submitText('Add an ingredient', 'zorblax');

    expect(await screen.findByText('Gluten unknown')).toBeOnTheScreen();
    expect(screen.getByText('“zorblax” was not recognised.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed food that was not added', async () => {
    const { device } = await openMeal('salmon');
    await enterText('Add an ingredient', 'bread');

    await pressButton('Back');
    await device.dialogs.pressButton('Keep editing');

    expect(screen.getByLabelText('Add an ingredient')).toHaveDisplayValue('bread');
  });

  it('does not ask about a typed food after the entry is deleted', async () => {
    const { device } = await openMeal('salmon');
    await enterText('Add an ingredient', 'bread');

    await pressButton('Delete entry');
    await device.dialogs.pressButton('Delete');

    expect(await screen.findByText('Nothing logged today')).toBeOnTheScreen();
  });

  it('keeps a photo-only meal at unknown risk after its suggestion is confirmed', async () => {
    const { device } = await renderSignedInApp();
    device.network.handleNextRequest(ANALYSIS_URL, async (forwardRequest) => {
      const { status, data } = await forwardRequest();
      return {
        status,
        data: {
          ...JSON.parse(data),
          suggestedIngredients: [{ foodId: 'broccoli', name: 'broccoli' }],
        },
      };
    });
    await openTab('Log');
    await attachPhoto();
    await pressButton('Save meal');

    await pressButton(/Meal photo/);
    await pressButton('Add broccoli');

    expect(await screen.findByLabelText('Remove Broccoli')).toBeOnTheScreen();
    expect(screen.getByText('Gluten unknown')).toBeOnTheScreen();
  });
});

describe('analysis', () => {
  it('offers Re-analyse after the retries fail', async () => {
    const { device } = await renderSignedInApp();
    device.network.handlerByUrl.set(ANALYSIS_URL, respondWithError(500, 'internal_error'));
    await logMeal('rice');
    await screen.findByText('Analysis failed');
    device.network.handlerByUrl.clear();

    await pressButton(/rice/);
    await pressButton('Re-analyse');

    expect(await screen.findByText('Low gluten risk')).toBeOnTheScreen();
  });

  it('waits for Analyse when autoAnalyzeMeals is off', async () => {
    const { device } = await openMeal('rice', { autoAnalyzeMeals: false });
    expect(device.network.countRequests(ANALYSIS_URL)).toBe(0);

    await pressButton('Analyse');

    expect(await screen.findByText('Low gluten risk')).toBeOnTheScreen();
  });

  it('opens the paywall for Analyse with no calls left, and continues after a purchase', async () => {
    await renderSignedInApp({
      profile: { autoAnalyzeMeals: false },
      usedCallCount: 10,
      seed: seedEntries({ text: 'rice' }),
    });
    await pressButton(/rice/);

    await pressButton('Analyse');
    await pressButton(/^Subscribe/);

    expect(await screen.findByText('Low gluten risk')).toBeOnTheScreen();
  });

  it('links to the paywall from an entry that was refused with a 402', async () => {
    await renderSignedInApp({ usedCallCount: 10 });
    await logMeal('rice');
    await pressButton('Close');
    await pressButton(/rice/);

    await pressButton('Analyse with Premium');

    expect(await screen.findByText('Platesift Premium')).toBeOnTheScreen();
  });

  it('shows editable chips and a gluten warning without an analysis', async () => {
    await openMeal('pasta', { autoAnalyzeMeals: false });

    expect(screen.getByLabelText('Remove Pasta')).toBeOnTheScreen();
    expect(screen.getByText('High gluten risk')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('analyzes new text again and drops the old correction', async () => {
    await openMeal('pasta');
    await pressControl('switch', /Mine was gluten-free/);

    await pressButton('Edit entry');
    await enterText('What did you eat?', 'couscous');
    await pressButton('Save changes');

    expect(await screen.findByText('kcal · estimate')).toBeOnTheScreen();
    expect(screen.getByText('High gluten risk')).toBeOnTheScreen();
  });

  it('edits the time in the zone where the entry was logged', async () => {
    const time = { occurredAt: Date.parse('2026-06-10T13:00+02:00'), utcOffsetMinutes: 120 };
    const app = await renderSignedInApp({
      configureDevice: setClock('2026-06-10T20:00-05:00', 'America/Chicago'),
      seed: seedEntries({ text: 'paella', time }),
    });
    await pressButton(/paella/);

    await pressButton('Edit entry');
    await pressButton(/^Time/);
    await pickDateTime('2026-06-10T14:00-05:00');
    await pressButton('Save changes');

    expect(listEntries(app.session)).toMatchObject([
      { ...time, occurredAt: Date.parse('2026-06-10T14:00+02:00') },
    ]);
  });

  it('asks before discarding changes', async () => {
    const { device } = await openMeal('rice');
    await pressButton('Edit entry');
    await enterText('What did you eat?', 'rice and peas');

    await pressButton('Back');
    await device.dialogs.pressButton('Keep editing');

    expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('rice and peas');
  });

  it('keeps the text that another device saves while the time is being edited', async () => {
    const app = await openMeal('rice');
    await pressButton('Edit entry');
    await pressButton(/^Time/);
    await pickDateTime('2026-06-10T14:00Z');

    await changeOnSecondDevice(app, (session, id) =>
      updateEntry(session, id, { text: 'rice and bread' }),
    );
    await pressButton('Save changes');

    expect(listEntries(app.session)).toMatchObject([
      { text: 'rice and bread', occurredAt: Date.parse('2026-06-10T14:00Z') },
    ]);
  });

  it('saves an edit as a new entry after another device deletes the original', async () => {
    const app = await openMeal('rice');
    await pressButton('Edit entry');
    await enterText('What did you eat?', 'rice and peas');

    await deleteOnSecondDevice(app);
    await pressButton('Save as a new entry');

    expect(await screen.findByRole('button', { name: /rice and peas/ })).toBeOnTheScreen();
  });

  it('says when another device deletes the open entry', async () => {
    const app = await openMeal('rice');

    await deleteOnSecondDevice(app);

    expect(screen.getByText('This entry has been deleted')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('points out only the chosen FODMAP groups', async () => {
    await openMeal('milk and honey', { hasIbs: true, fodmapGroups: ['lactose'] });

    expect(screen.getByText(/Lactose in milk/)).toBeOnTheScreen();
    expect(screen.queryByText(/Fructose/)).not.toBeOnTheScreen();
  });

  it('points out excluded ingredients', async () => {
    await openMeal('cheddar', { excludedIngredients: [{ foodId: 'milk', name: 'milk' }] });

    expect(screen.getByText('Milk: cheddar')).toBeOnTheScreen();
  });

  it('shows no macros with hideCalories', async () => {
    await openMeal('rice', { hideCalories: true });

    expect(screen.queryByText(/kcal|Protein/)).not.toBeOnTheScreen();
  });
});
