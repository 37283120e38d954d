import { expect, it } from 'vitest';
import { createConnectionOptions } from './connection';

it.each([
  ['127.0.0.1', true],
  ['localhost', true],
  ['database.test', false],
])("allows fetching the server's public key from %s: %s", (hostname, expected) => {
  const options = createConnectionOptions(`mysql://user:password@${hostname}:3306/platesift`);

  expect(options.allowPublicKeyRetrieval).toBe(expected);
});
