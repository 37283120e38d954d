import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it, vi } from 'vitest';
import { createChange } from '../../../test/records';
import { countParallelOutcomes, getOutcome } from '../../../test/responses';
import { readAllTables } from '../../../test/testDatabase';
import { advanceClock, createSecondInstance, useTestServer } from '../../../test/testServer';
import { createEmail } from '../../../test/testUser';
import { DEFAULT_RATE_LIMITS } from '../../http/rateLimits';

const server = useTestServer({ rateLimits: DEFAULT_RATE_LIMITS });

const requestCode = (email, app = server.app, options = {}) =>
  app.inject({ method: 'POST', url: '/auth/email', payload: { email }, ...options });
const verifyCode = (email, code) =>
  server.app.inject({ method: 'POST', url: '/auth/verify', payload: { email, code } });

async function receiveCode(email = createEmail()) {
  await requestCode(email);
  const code = server.mailer.getLastCode(email);
  return { email, code, incorrectCode: code === '000000' ? '111111' : '000000' };
}

async function exhaustCode(email) {
  const { incorrectCode } = await receiveCode(email);
  await countParallelOutcomes(5, () => verifyCode(email, incorrectCode));
}

describe('POST /auth/verify', () => {
  it('creates a free account without a profile', async () => {
    const { email, code } = await receiveCode();

    expect((await verifyCode(email, code)).json().user).toMatchObject({
      authSubject: email,
      tier: 'free',
      remainingCallCount: 10,
      profile: null,
    });
  });

  it('gives a second device the same account and its profile', async () => {
    const user = await server.signIn();
    const profile = createChange('profiles');
    await user.syncChanges([profile]);
    const { email, code } = await receiveCode(user.email);

    const response = await verifyCode(email, code);

    expect(response.json().user).toMatchObject({ id: user.id, profile: profile.fields });
  });

  it('ignores capitals and spaces in the address and the code', async () => {
    await requestCode(' Ada@Platesift.TEST ');
    const code = server.mailer.getLastCode('ada@platesift.test');

    const response = await verifyCode('ADA@platesift.test', code.replace(/^.../, '$& '));

    expect(response.json().user.authSubject).toBe('ada@platesift.test');
  });

  it('accepts the right code after a wrong one', async () => {
    const { email, code, incorrectCode } = await receiveCode();

    expect(getOutcome(await verifyCode(email, incorrectCode))).toBe('400 invalid_code');
    expect(getOutcome(await verifyCode(email, code))).toBe('200');
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await receiveCode();

    advanceClock(10 * millisecondsInMinute);

    expect(getOutcome(await verifyCode(email, code))).toBe('400 expired_code');
  });

  it('refuses a code after a new one was sent', async () => {
    const { email, code } = await receiveCode();
    await receiveCode(email);

    expect(getOutcome(await verifyCode(email, code))).toBe('400 invalid_code');
  });

  it('accepts a code once when it is sent in parallel', async () => {
    const { email, code } = await receiveCode();

    const outcomes = await countParallelOutcomes(5, () => verifyCode(email, code));

    expect(outcomes['200']).toBe(1);
  });

  it('compares 5 of 50 parallel guesses', async () => {
    const { email, incorrectCode } = await receiveCode();

    const outcomes = await countParallelOutcomes(50, () => verifyCode(email, incorrectCode));

    expect(outcomes).toEqual({ '400 invalid_code': 5, '429 too_many_attempts': 45 });
  });

  it.each([
    [23 * millisecondsInHour, '429 too_many_attempts'],
    [millisecondsInDay, '200'],
  ])('answers the right code %i ms after 10 failures with %s', async (delayMs, expected) => {
    const email = createEmail();
    await exhaustCode(email);
    await exhaustCode(email);

    advanceClock(delayMs);
    const { code } = await receiveCode(email);

    expect(getOutcome(await verifyCode(email, code))).toBe(expected);
  });

  it('keeps existing tokens valid after 10 failures', async () => {
    const user = await server.signIn();
    await exhaustCode(user.email);
    await exhaustCode(user.email);

    expect(getOutcome(await user.get('/me'))).toBe('200');
  });

  it.each([
    [29, '200'],
    [30, '401 unauthorized'],
  ])('issues a token that after %i days gets %s', async (dayCount, expected) => {
    const user = await server.signIn();

    advanceClock(dayCount * millisecondsInDay);

    expect(getOutcome(await user.get('/me'))).toBe(expected);
  });

  it('stores no token, code or unverified address', async () => {
    const { token } = await server.signIn();
    const { email, code } = await receiveCode();

    const contents = JSON.stringify(await readAllTables(server.database));

    expect([token, email, `"${code}"`].filter((secret) => contents.includes(secret))).toEqual([]);
  });
});

describe('DELETE /me/session', () => {
  it('revokes only the token of the request', async () => {
    const user = await server.signIn();
    const otherDevice = await server.signIn(user.email);

    await user.delete('/me/session');

    expect(getOutcome(await user.get('/me'))).toBe('401 unauthorized');
    expect(getOutcome(await otherDevice.get('/me'))).toBe('200');
  });
});

describe('POST /auth/email', () => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, codesPerHourPerIp: 2 };

  it('answers identically for known and unknown addresses', async () => {
    const emails = [(await server.signIn()).email, createEmail()];

    const outcomes = await countParallelOutcomes(2, (index) => requestCode(emails[index]));

    expect(outcomes).toEqual({ '204': 2 });
  });

  it('limits the codes for one address across instances', async () => {
    const apps = [server.app, await createSecondInstance(server)];
    const email = createEmail();

    const outcomes = await countParallelOutcomes(20, (index) =>
      requestCode(email, apps[index % 2]),
    );

    expect(outcomes).toEqual({ '204': 8, '429 rate_limited': 12 });
  });

  it.each([
    ['one client behind a trusted proxy', '10.0.0.1', () => '192.0.2.1', 2],
    ['one IPv6 network', '10.0.0.1', (index) => `2001:db8::${index + 1}`, 2],
    ['several clients behind a trusted proxy', '10.0.0.1', (index) => `198.51.100.${index}`, 3],
    ['a client that forges the header', '192.0.2.2', (index) => `203.0.113.${index}`, 2],
  ])('applies the IP limit to %s', async (_name, remoteAddress, getForwardedFor, expectedCount) => {
    const app = await createSecondInstance(server, { rateLimits, trustedProxies: ['10.0.0.0/8'] });

    const outcomes = await countParallelOutcomes(3, (index) => {
      const headers = { 'x-forwarded-for': getForwardedFor(index) };
      return requestCode(createEmail(), app, { remoteAddress, headers });
    });

    expect(outcomes['204']).toBe(expectedCount);
  });

  it('keeps the previous code when a resend fails', async () => {
    const { email, code } = await receiveCode();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));

    await requestCode(email);

    expect(getOutcome(await verifyCode(email, code))).toBe('200');
  });

  it('does not count failed sends against the address', async () => {
    const email = createEmail();
    const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Timeout'));
    await countParallelOutcomes(8, () => requestCode(email));
    sendMail.mockRestore();

    expect(getOutcome(await requestCode(email))).toBe('204');
  });
});
