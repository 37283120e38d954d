import * as Sentry from '@sentry/react-native';
import { createSentryOptions, reportError } from './crashReporting';

const PERSONAL_VALUES = {
  'diary text': 'Bloated after lunch\n    at Marios (pizzeria:12:30)',
  'an email address': 'samantha@example.com',
  'a token': 'Bearer c2VjcmV0LXRva2Vu',
  coordinates: 'lat=51.50735&lon=-0.12776',
};
const PERSONAL_PATTERN = /Bloated|Marios|pizzeria|samantha|c2VjcmV0|51\.507|0\.1277/;

const sendEnvelope = jest.fn().mockResolvedValue({});

beforeAll(() => {
  // The SDK starts an interval that would keep Jest's process alive.
  jest.useFakeTimers({ advanceTimers: true });
  // In development the SDK asks Metro to symbolicate each event.
  Object.assign(globalThis, { __DEV__: false });
  Sentry.init({
    ...createSentryOptions('https://key@sentry.invalid/1'),
    transport: () => ({ send: sendEnvelope, flush: async () => true }),
  });
});

async function captureEnvelopeText(captureEvent: () => void) {
  sendEnvelope.mockClear();
  captureEvent();
  await Sentry.flush();
  expect(sendEnvelope).toHaveBeenCalledTimes(1);
  return JSON.stringify(sendEnvelope.mock.calls);
}

describe.each(Object.entries(PERSONAL_VALUES))('an event that contains %s', (_, value) => {
  it.each([
    ['an error message', () => reportError(new Error(`Invalid input\n${value}`))],
    ['a cause', () => reportError(new Error('Save failed', { cause: new Error(value) }))],
    ['a thrown object', () => reportError({ [value]: value })],
    ['a thrown string', () => reportError(value)],
    [
      'the scope',
      () =>
        Sentry.withScope((scope) => {
          scope.setUser({ email: value }).setTag('tag', value).setExtra('extra', value);
          scope.setContext('device', { name: value }).addBreadcrumb({ message: value });
          Sentry.captureEvent({
            message: `Message ${value}`,
            request: { url: value, headers: { Authorization: value } },
          });
        }),
    ],
  ])('is sent without it in %s', async (_, captureEvent) => {
    expect(await captureEnvelopeText(captureEvent)).not.toMatch(PERSONAL_PATTERN);
  });
});

it('keeps the error type and the stack', async () => {
  const envelopeText = await captureEnvelopeText(function saveDiaryEntry() {
    reportError(new RangeError('Invalid time value'));
  });

  expect(envelopeText).toContain('"type":"RangeError"');
  expect(envelopeText).toContain('saveDiaryEntry');
});

it('enables no replay, screenshot or view hierarchy', () => {
  const integrationNames = Sentry.getClient()!
    .getOptions()
    .integrations.map(({ name }) => name);

  expect(integrationNames.join()).not.toMatch(/replay|screenshot|hierarchy/i);
});
