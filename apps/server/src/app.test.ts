import { describe, expect, it, onTestFinished } from 'vitest';
import { createChanges } from '../test/records';
import { countParallelOutcomes, getOutcome } from '../test/responses';
import { createSecondInstance, useTestServer } from '../test/testServer';
import { createClient } from '../test/testUser';
import { DEFAULT_RATE_LIMITS } from './http/rateLimits';

const server = useTestServer();
const MEBIBYTE = 1024 * 1024;
const JSON_HEADERS = { 'content-type': 'application/json' };

it('sets security headers', async () => {
  expect((await server.app.inject('/health')).headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it('generates the OpenAPI document from the contracts', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  const { requestBody, responses } = paths['/auth/verify'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
  expect(Object.keys(responses)).toEqual(['200', 'default']);
  expect(Object.keys(paths['/media'].post.requestBody.content)).toEqual(['image/jpeg']);
});

it('accepts DELETE with a JSON Content-Type and no body', async () => {
  const user = await server.signIn();

  const response = await user.sendRequest({ method: 'DELETE', url: '/me', headers: JSON_HEADERS });

  expect(getOutcome(response)).toBe('204');
});

describe('bad input', () => {
  it.each([
    ['/unknown', '404 not_found'],
    ['/media/%zz', '400 invalid_request'],
  ])('answers GET %s with %s', async (url, expected) => {
    expect(getOutcome(await server.app.inject(url))).toBe(expected);
  });

  it.each([
    ['malformed JSON', '{"cursor":', 'not valid JSON'],
    ['an empty body', '', 'cannot be empty'],
    ['a wrong type', '{"cursor":"0","changes":[]}', 'cursor'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 'expected object'],
    ['501 changes', JSON.stringify({ cursor: 0, changes: createChanges('entries', 501) }), '500'],
  ])('explains %s', async (_name, body, expectedText) => {
    const user = await server.signIn();

    expect((await user.post('/sync', body, JSON_HEADERS)).json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(expectedText),
    });
  });

  it.each([
    ['/venues?lat=north&lon=0', "querystring.lat is 'north':"],
    ['/media/photo', "params.photoKey is 'photo':"],
  ])('names the parameter and value of GET %s', async (url, expectedText) => {
    const user = await server.signIn();

    expect((await user.get(url)).json().message).toContain(expectedText);
  });

  it('refuses JSON that is sent as text/plain', async () => {
    const user = await server.signIn();

    const response = await user.post('/sync', '{}', { 'content-type': 'text/plain' });

    expect(getOutcome(response)).toBe('415 unsupported_media_type');
  });

  it.each([
    ['/auth/email', 'application/json', MEBIBYTE / 8],
    ['/media', 'image/jpeg', 5 * MEBIBYTE],
    ['/sync', 'application/json', 8 * MEBIBYTE],
  ])('names the body limit of %s', async (url, contentType, limit) => {
    const user = await server.signIn();

    const response = await user.post(url, Buffer.alloc(limit + 1), { 'content-type': contentType });

    expect(getOutcome(response)).toBe('413 payload_too_large');
    expect(response.json().message).toContain(`${limit} bytes`);
  });

  it('keeps the connection open, so a client that is still uploading receives the 413', async () => {
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    onTestFinished(() => server.app.server.closeAllConnections());
    const request = { method: 'POST', headers: JSON_HEADERS, body: Buffer.alloc(20 * MEBIBYTE) };

    const response = await fetch(`${url}/auth/email`, request);

    expect(response.headers.get('connection')).not.toBe('close');
    expect((await response.json()).code).toBe('payload_too_large');
  });
});

describe('rate limits', () => {
  const createLimitedApp = (limits) =>
    createSecondInstance(server, { rateLimits: { ...DEFAULT_RATE_LIMITS, ...limits } });

  it('limits an IP address before authentication', async () => {
    const app = await createLimitedApp({ requestsPerMinutePerIp: 1 });
    await app.inject('/me');

    const response = await app.inject('/me');

    expect(getOutcome(response)).toBe('429 rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('limits each account separately', async () => {
    const app = await createLimitedApp({ requestsPerMinutePerAccount: 2 });
    const users = [await server.signIn(), await server.signIn()];

    const outcomes = await countParallelOutcomes(6, (index) =>
      createClient(app, users[index % 2].token).get('/me'),
    );

    expect(outcomes).toEqual({ '200': 4, '429 rate_limited': 2 });
  });
});
