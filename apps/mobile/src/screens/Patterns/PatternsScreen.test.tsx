import { PROFILE_ID } from '@platesift/domain/records';
import { act, screen, waitFor } from '@testing-library/react-native';
import { seedFullDiary, seedTriggerMeals } from '../../../test/patternDiaries';
import { renderSignedInApp } from '../../../test/renderApp';
import { respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import { grantPremium } from '../../../test/server';
import { pressButton, pressControl } from '../../../test/userSteps';

const MILK_RESULT = /^Milk, a possible link/;
const MILK_SUMMARY = 'Milk: a possible link with bloating';

async function openPatterns(options = {}) {
  const app = await renderSignedInApp({ seed: seedFullDiary, ...options });
  await pressButton('Patterns');
  return app;
}

function getExcludedNames({ session }) {
  const profile = session.records.state.getState().profiles.records.get(PROFILE_ID);
  return profile.excludedIngredients.map(({ name }) => name);
}

async function deleteReactions({ session }, count) {
  const reactionIds = [...session.records.state.getState().entries.records.values()]
    .filter(({ type }) => type === 'reaction')
    .map(({ id }) => id);
  await act(() => session.records.deleteRecords('entries', reactionIds.slice(0, count)));
}

function findSelectedWindow(name) {
  return screen.findByRole('radio', { name, checked: true });
}

describe('results', () => {
  it('asks for five reactions in an empty diary', async () => {
    await openPatterns({ seed: undefined });

    expect(await screen.findByText('Log at least 5 reactions to see patterns.')).toBeOnTheScreen();
  });

  it('gives the severity chart a text alternative', async () => {
    await openPatterns({ configureDevice: ({ clock }) => clock.setTime('2026-06-30T12:00Z') });

    expect(
      await screen.findByRole('img', {
        name: 'Bloating, worst severity each day out of 5: 3 on Jun 8, 3 on Jun 15, 3 on Jun 22, 3 on Jun 28',
      }),
    ).toBeOnTheScreen();
  });

  it('names foods that are too frequent to assess', async () => {
    await openPatterns();

    expect(await screen.findByLabelText(/Meat.*: \d days a week/)).toBeOnTheScreen();
  });

  it('collapses the results after the first', async () => {
    await openPatterns({
      seed: (session) => seedFullDiary(session, 'kiwi').then(() => seedTriggerMeals(session)),
    });
    const countResults = async () =>
      (await screen.findAllByLabelText(/a possible link with/)).length;
    expect(await countResults()).toBe(1);

    await pressButton('Show 1 weaker link');

    expect(await countResults()).toBe(2);
  });

  it('omits a deleted reaction', async () => {
    await deleteReactions(await openPatterns(), 1);

    expect(await screen.findByText(/^Before 3 of 3 reactions/)).toBeOnTheScreen();
  });

  it('repeats the celiac testing advice beside a result for wheat', async () => {
    await openPatterns({
      profile: { dietType: 'none', celiacStatus: 'not_tested' },
      seed: (session) => seedTriggerMeals(session, 'couscous'),
    });

    expect(
      await screen.findByText(/Ask a doctor about a test before cutting it out/),
    ).toBeOnTheScreen();
  });
});

describe('result detail', () => {
  it('shows the meals, the reactions and the usual delay', async () => {
    await openPatterns();

    await pressButton(MILK_RESULT);

    expect(await screen.findByLabelText('Usual delay: 9 h')).toBeOnTheScreen();
    expect(screen.getAllByText('a glass of milk')).toHaveLength(4);
    expect(screen.getAllByText('Bloating, 3 of 5')).toHaveLength(4);
  });

  it('explains when deletions remove the result', async () => {
    const app = await openPatterns();
    await pressButton(MILK_RESULT);

    await deleteReactions(app, 2);

    expect(await screen.findByText('This link no longer shows')).toBeOnTheScreen();
  });
});

describe('excluding a trigger', () => {
  it('adds the trigger of a stronger result to the profile', async () => {
    const app = await openPatterns();

    await pressButton('Add to foods I avoid');

    expect(await screen.findByText('On your avoid list')).toBeOnTheScreen();
    expect(getExcludedNames(app)).toEqual(['milk']);
  });

  it('lets the user choose among merged triggers', async () => {
    const app = await openPatterns({ seed: (session) => seedFullDiary(session, 'latte') });
    expect(await screen.findByText('Coffee or milk')).toBeOnTheScreen();

    await pressButton('Add to foods I avoid');
    await pressControl('checkbox', 'Milk');

    await waitFor(() => expect(getExcludedNames(app)).toEqual(['milk']));
  });

  it('is not offered for a weaker result', async () => {
    await openPatterns({ seed: seedTriggerMeals });

    expect(await screen.findByText('May be coincidence')).toBeOnTheScreen();
    expect(screen.queryByText('Add to foods I avoid')).toBeNull();
  });
});

describe('the 90-day window', () => {
  it.each([
    [/^Subscribe/, '90 days'],
    ['Close', '30 days'],
  ])('follows the paywall button %s with %s', async (buttonName, expectedWindow) => {
    await openPatterns();

    await pressControl('radio', '90 days');
    await pressButton(buttonName);

    expect(await findSelectedWindow(expectedWindow)).toBeOnTheScreen();
  });

  it('falls back to 30 days when Premium lapses', async () => {
    const app = await openPatterns({ isPremium: true });
    await pressControl('radio', '90 days');
    await findSelectedWindow('90 days');

    await grantPremium(app.email, Date.now() - 1000);
    await act(() => app.session.refreshAccount());

    expect(await findSelectedWindow('30 days')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('opens by itself after a purchase', async () => {
    await openPatterns();

    await pressButton('AI summary');
    await pressButton(/^Subscribe/);

    expect(await screen.findByText(MILK_SUMMARY)).toBeOnTheScreen();
  });

  it('includes entries saved offline once the connection returns', async () => {
    const app = await openPatterns({ seed: undefined, isPremium: true });
    app.setConnected(false);
    await act(() => seedTriggerMeals(app.session));
    await pressButton('AI summary');
    await screen.findByText(/can’t be reached/);

    app.setConnected(true);

    expect(await screen.findByText(MILK_SUMMARY)).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    const app = await openPatterns({ isPremium: true });
    app.device.network.handleNextRequest(
      '/ai/pattern-summary',
      respondWithError(500, 'internal_error'),
    );

    await pressButton('AI summary');

    expect(await screen.findByText(MILK_SUMMARY)).toBeOnTheScreen();
  });

  it('opens the paywall when only the server knows that Premium has lapsed', async () => {
    const app = await openPatterns({ isPremium: true });
    await grantPremium(app.email, Date.now() - 1000);

    await pressButton('AI summary');

    expect(await screen.findByText('Get an AI summary')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the CSV from Profile, offline and with no calls left', async () => {
    const app = await renderSignedInApp({ seed: seedTriggerMeals, usedCallCount: 10 });
    app.setConnected(false);

    await pressButton('Profile');
    await pressButton(/Export diary/);

    expect(app.device.exporter.shareCsv).toHaveBeenCalledWith(
      expect.stringMatching(/^platesift-diary-[\d-]+\.csv$/),
      expect.stringContaining(',meal,a glass of milk,'),
    );
  });

  it('shares a report of the selected window', async () => {
    const app = await openPatterns();
    await pressControl('radio', '7 days');

    await pressButton('Share a report');
    await pressButton(/Report for your dietitian/);

    const [, reportHtml] = app.device.exporter.sharePdf.mock.lastCall;
    expect(reportHtml.match(/a glass of milk/g)).toHaveLength(1);
  });
});
