import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import { fetchSignInCode } from '../../../test/server';
import { enterText, pressButton, submitText } from '../../../test/userSteps';

const FIRST_ONBOARDING_QUESTION = 'How do you handle gluten?';

async function openCodeEntry() {
  const app = await renderApp();
  await submitText('Email address', app.email);
  await screen.findByText('Check your email');
  const code = await fetchSignInCode(app.email);
  return { app, code, incorrectCode: code === '000000' ? '111111' : '000000' };
}

describe('Welcome', () => {
  it('shows the disclaimer', async () => {
    await renderApp();

    expect(screen.getByText(/does not replace medical advice/)).toBeOnTheScreen();
  });

  it('ignores capitals and surrounding spaces in the address', async () => {
    const { email } = await renderApp();

    await enterText('Email address', ` ${email.toUpperCase()} `);
    await pressButton('Email me a code');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it.each(['', 'sam', 'sam@example', 'sam smith@example.com'])(
    'rejects the address "%s" and keeps it',
    async (address) => {
      await renderApp();

      await submitText('Email address', address);

      expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Email address')).toHaveDisplayValue(address);
    },
  );

  it('keeps the address when the API is unreachable', async () => {
    const app = await renderApp();
    app.setConnected(false);

    await submitText('Email address', app.email);

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(app.email);
  });
});

describe('code entry', () => {
  it('signs in with a pasted code that contains a space', async () => {
    const { code } = await openCodeEntry();

    await enterText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText(FIRST_ONBOARDING_QUESTION)).toBeOnTheScreen();
  });

  it('rejects a wrong code and keeps its digits', async () => {
    const { incorrectCode } = await openCodeEntry();

    await enterText('Sign-in code', incorrectCode);

    expect(await screen.findByText(/code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(incorrectCode);
  });

  it('replaces a wrong code with one pasted after it', async () => {
    const { code, incorrectCode } = await openCodeEntry();
    await enterText('Sign-in code', incorrectCode);
    await screen.findByText(/code isn’t right/);

    await enterText('Sign-in code', incorrectCode + code);

    expect(await screen.findByText(FIRST_ONBOARDING_QUESTION)).toBeOnTheScreen();
  });

  it('says when the code has expired', async () => {
    const { app, code } = await openCodeEntry();
    app.device.network.handleNextRequest('/auth/verify', respondWithError(400, 'expired_code'));

    await enterText('Sign-in code', code);

    expect(await screen.findByText(/code has expired/)).toBeOnTheScreen();
  });

  it('asks for the missing digits without using an attempt', async () => {
    const { app } = await openCodeEntry();

    await enterText('Sign-in code', '123');
    await pressButton('Sign in');

    expect(screen.getByText(/Enter all 6 digits/)).toBeOnTheScreen();
    expect(app.device.network.countRequests('/auth/verify')).toBe(0);
  });

  it('offers a new code only after the countdown', async () => {
    const { app } = await openCodeEntry();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeDisabled();

    const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    await pressButton('Send a new code');
    dateNowSpy.mockRestore();

    expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
    expect(app.device.network.countRequests('/auth/email')).toBe(2);
  });

  it('keeps the first code valid when the address is confirmed unchanged', async () => {
    const { code } = await openCodeEntry();

    await pressButton('Change address');
    await pressButton('Email me a code');
    await enterText('Sign-in code', code);

    expect(await screen.findByText(FIRST_ONBOARDING_QUESTION)).toBeOnTheScreen();
  });
});
