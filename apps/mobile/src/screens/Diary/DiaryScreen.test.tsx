import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { lightTheme } from '@/theme/colors';
import {
  attachPhoto,
  enterMeal,
  listEntries,
  logMeal,
  seedEntries,
  setClock,
} from '../../../test/diarySteps';
import { renderSignedInApp } from '../../../test/renderApp';
import { respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  setAppState,
  swipeToDay,
} from '../../../test/userSteps';

function createUtcTime(isoTime: string) {
  return { occurredAt: Date.parse(isoTime), utcOffsetMinutes: 0 };
}

function renderHistory() {
  return renderSignedInApp({
    configureDevice: setClock('2026-06-10T12:00Z'),
    seed: seedEntries(
      { type: 'note', text: 'Slept badly', time: createUtcTime('2026-06-09T07:00Z') },
      { type: 'note', text: 'Saw the dietitian', time: createUtcTime('2026-02-01T09:00Z') },
    ),
  });
}

describe('browsing', () => {
  it.each([
    ['a swipe', () => swipeToDay('previous')],
    ['the day strip', () => pressControl('radio', /June 9, 2026, 1 entry/)],
  ])('opens the previous day with %s', async (_name, openPreviousDay) => {
    await renderHistory();

    await openPreviousDay();

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(await screen.findByText('Slept badly')).toBeOnTheScreen();
  });

  it('jumps to a date', async () => {
    await renderHistory();

    await pressButton(/Go to a date/);
    await pickDateTime('2026-02-01T12:00Z');

    expect(await screen.findByText('Saw the dietitian')).toBeOnTheScreen();
  });

  it('searches all days', async () => {
    await renderHistory();

    await pressButton('Search diary');
    await enterText('Search your diary', 'DIETITIAN');

    expect(await screen.findByText('Saw the dietitian')).toBeOnTheScreen();
    expect(screen.queryByText('Slept badly')).not.toBeOnTheScreen();
  });

  it.each([
    [8, 'Log something'],
    [9, 'Add to this day'],
  ])('backdates an entry to June %i with "%s"', async (day, buttonName) => {
    await renderHistory();

    await pressControl('radio', new RegExp(`June ${day},`));
    await pressButton(buttonName);
    await enterText('What did you eat?', 'rice');
    await pressButton('Save meal');

    expect(await screen.findByRole('button', { name: /rice/ })).toHaveTextContent(/12:0/);
    expect(screen.getByRole('radio', { name: new RegExp(`June ${day},`) })).toBeChecked();
  });

  it('fetches another device’s entry on a pull to refresh', async () => {
    const app = await renderSignedInApp();
    const secondSession = await app.signInSecondDevice();
    await seedEntries({ type: 'note', text: 'From the tablet' })(secondSession);
    await secondSession.sync.requestRun();

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('answers the delete swipe action with %s', async (answer, expectedCount) => {
    const app = await renderSignedInApp({ seed: seedEntries({ text: 'rice' }) });

    fireEvent(await screen.findByRole('button', { name: /rice/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await app.device.dialogs.pressButton(answer);

    expect(screen.queryAllByText('rice')).toHaveLength(expectedCount);
  });

  it('says when the total covers only some meals', async () => {
    await renderSignedInApp({ seed: seedEntries({ text: 'rice' }, { text: 'zorblax' }) });

    expect(await screen.findByText('Covers 1 of 2 meals and drinks.')).toBeOnTheScreen();
  });
});

describe('time zones', () => {
  it('keeps a lunch in Madrid on its day and time after a move to Chicago', async () => {
    const { device } = await renderSignedInApp({
      configureDevice: setClock('2026-06-10T13:00+02:00', 'Europe/Madrid'),
    });
    await logMeal('paella');

    setClock('2026-06-11T21:00-05:00', 'America/Chicago')(device);
    await setAppState('active');
    expect(screen.getByRole('radio', { name: /June 11, 2026, 0 entries/ })).toBeChecked();
    await pressControl('radio', /June 10, 2026, 1 entry/);

    expect(await screen.findByRole('button', { name: /paella/ })).toHaveTextContent(/13:00/);
  });

  it('opens on 4 February in Singapore at 22:30 UTC on 3 February', async () => {
    await renderSignedInApp({ configureDevice: setClock('2026-02-03T22:30Z', 'Asia/Singapore') });

    expect(screen.getByRole('radio', { name: /February 4/ })).toBeChecked();
  });

  it('moves to the new day when left open past midnight', async () => {
    const { device } = await renderSignedInApp();

    setClock('2026-02-04T23:59:59+08:00', 'Asia/Singapore')(device);
    await setAppState('active');

    expect(
      await screen.findByRole('radio', { name: /February 5/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('stores an entry backdated across a clock change with the offset of its own date', async () => {
    const app = await renderSignedInApp({
      configureDevice: setClock('2026-04-02T12:00+02:00', 'Europe/Berlin'),
    });
    await enterMeal('rice');

    await pressButton(/^Time/);
    await pickDateTime('2026-03-25T19:30+01:00');
    await pressButton('Save meal');

    expect(await screen.findByText('19:30')).toBeOnTheScreen();
    expect(listEntries(app.session)).toMatchObject([
      { occurredAt: Date.parse('2026-03-25T18:30Z'), utcOffsetMinutes: 60 },
    ]);
  });
});

describe('sync indicator', () => {
  it('explains a failing photo upload', async () => {
    const { device } = await renderSignedInApp({ profile: { autoAnalyzeMeals: false } });
    device.network.handlerByUrl.set('/media', respondWithError(503, 'media_unavailable'));
    await openTab('Log');
    await attachPhoto('Choose from library');
    await pressButton('Save meal');

    await pressButton('1 photo not backed up yet');

    expect(await screen.findByText(/Photos can’t be uploaded right now/)).toBeOnTheScreen();
  });

  it('explains a rejected entry', async () => {
    const app = await renderSignedInApp();
    app.device.network.handlerByUrl.set('/sync', async (forwardRequest) => {
      const { status, data } = await forwardRequest();
      const body = JSON.parse(data);
      const rejection = {
        status: 'rejected',
        code: 'invalid_record',
        message: 'Injected by a test',
      };
      const results = body.results.map((result: object) => ({ ...result, ...rejection }));
      return { status, data: { ...body, results, changes: [] } };
    });
    await logMeal('rice');

    await pressButton('1 entry couldn’t be backed up');

    expect(await screen.findByText(/Try editing it/)).toBeOnTheScreen();
  });
});

it('shows a warning but never low risk while the analysis is pending', async () => {
  const app = await renderSignedInApp();
  app.setConnected(false);

  await logMeal('pasta');
  await logMeal('rice');

  await waitFor(() => expect(screen.getAllByText('Analysis pending')).toHaveLength(2));
  expect(screen.getByText(/gluten risk/)).toHaveTextContent('High gluten risk');
});

describe('profile', () => {
  it('colors only high risk with dietType reducing', async () => {
    await renderSignedInApp({
      profile: { dietType: 'reducing', celiacStatus: null },
      seed: seedEntries({ text: 'pasta' }, { text: 'oats' }),
    });

    expect(await screen.findByText('High gluten risk')).toHaveStyle({
      color: lightTheme.colors.danger,
    });
    expect(screen.getByText('Possible gluten')).toHaveStyle({ color: lightTheme.colors.mutedText });
  });

  it('shows gluten-free oats as low risk with eatsGlutenFreeOats', async () => {
    await renderSignedInApp({
      profile: { eatsGlutenFreeOats: true },
      seed: seedEntries({ text: 'gluten-free oats' }),
    });

    expect(await screen.findByText('Low gluten risk')).toBeOnTheScreen();
  });

  it('shows a warning but never low risk with autoAnalyzeMeals off', async () => {
    await renderSignedInApp({
      profile: { autoAnalyzeMeals: false },
      seed: seedEntries({ text: 'pasta' }, { text: 'rice' }),
    });

    expect(await screen.findByRole('button', { name: /pasta/ })).toHaveTextContent(
      /High gluten risk/,
    );
    expect(screen.getByRole('button', { name: /rice/ })).toHaveTextContent(/Not analysed/);
  });

  it('shows counts in place of calories with hideCalories', async () => {
    await renderSignedInApp({
      profile: { hideCalories: true },
      seed: seedEntries({ text: 'rice' }),
    });

    expect(await screen.findByText('1 meal')).toBeOnTheScreen();
    expect(screen.queryByText(/kcal/)).not.toBeOnTheScreen();
  });
});

describe('daily reminder', () => {
  async function enableReminder() {
    const { device } = await renderSignedInApp();
    await pressButton('Profile');
    await pressControl('switch', /Daily reminder/);
    await waitFor(() => expect(device.notifications.scheduledById.size).toBe(1));
    return device.notifications;
  }

  it('schedules the chosen time', async () => {
    const notifications = await enableReminder();

    await pressButton(/Reminder time/);
    await pickDateTime('2027-01-08T21:15Z');

    expect(notifications.scheduledById.get('daily-reminder')?.trigger).toEqual({
      type: 'daily',
      hour: 21,
      minute: 15,
    });
  });

  it('is canceled by the switch', async () => {
    const notifications = await enableReminder();

    await pressControl('switch', /Daily reminder/);

    expect(notifications.scheduledById.size).toBe(0);
  });

  it('opens Log when pressed', async () => {
    const notifications = await enableReminder();

    notifications.pressNotification('daily-reminder');

    expect(await screen.findByLabelText('What did you eat?')).toBeOnTheScreen();
  });
});
