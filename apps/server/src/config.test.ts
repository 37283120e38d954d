import { generateKeyPairSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'mysql://user:password@database.test:3306/platesift',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'Platesift <codes@platesift.test>',
  MEDIA_DIRECTORY: 'media',
  AUTH_SECRET: '0123456789abcdef0123456789abcdef',
};

const parseWith = (variables) => parseConfig({ ...REQUIRED_VARIABLES, ...variables });

function createPem() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

it('needs only the required variables', () => {
  expect(parseWith({})).toMatchObject({
    port: 3000,
    trustedProxies: [],
    appStore: null,
    googlePlay: null,
    visionModel: null,
  });
});

it('has the defaults that .env.example shows', async () => {
  const example = await readFile(new URL('../../../.env.example', import.meta.url), 'utf8');

  expect(parseConfig({ ...parseEnv(example), ...REQUIRED_VARIABLES })).toEqual(parseWith({}));
});

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseWith({ [name]: '' })).toThrow(`${name}: Required`);
});

it.each([
  ['AUTH_SECRET', '0123456789abcdef0123456789abcde'],
  ['AUTH_SECRET', 'secret'.repeat(10)],
  ['DATABASE_URL', 'mysql://user:password@database.test:3306'],
  ['DATABASE_URL', 'postgres://database.test/platesift'],
  ['SMTP_URL', 'mail.test:25'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['REQUESTS_PER_MINUTE_PER_IP', '-5'],
])('refuses %s=%s without printing the value', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
  expect(() => parseWith({ [name]: value })).not.toThrow(value);
});

it.each([
  [{ APP_STORE_KEY_ID: 'key' }, 'APP_STORE_ISSUER_ID'],
  [{ VISION_MODEL_URL: 'http://model.test' }, 'VISION_MODEL_NAME'],
  [{ GOOGLE_PLAY_PRIVATE_KEY: createPem() }, 'GOOGLE_PLAY_PRIVATE_KEY: Expected a PEM'],
])('refuses incomplete or mismatched service settings (%#)', (variables, expectedText) => {
  expect(() => parseWith(variables)).toThrow(expectedText);
});

it('reads a private key whose line breaks are escaped', () => {
  const { appStore } = parseWith({
    APP_STORE_BUNDLE_ID: 'test.platesift',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: createPem().replaceAll('\n', '\\n'),
  });

  expect(appStore.privateKey.asymmetricKeyType).toBe('ec');
});

it('reads a list of proxies', () => {
  const { trustedProxies } = parseWith({ TRUSTED_PROXIES: '10.0.0.0/8, ::1,' });

  expect(trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});
