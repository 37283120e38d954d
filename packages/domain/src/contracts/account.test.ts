import { expect, it } from 'vitest';
import { emailSchema } from './account';

it.each([
  [' Ada@Example.COM ', 'ada@example.com'],
  ['\u202aada@example.com\u202c', 'ada@example.com'],
  ["o'neil+diary@example.co.uk", "o'neil+diary@example.co.uk"],
  ['tom&jo@example.com', 'tom&jo@example.com'],
  ['ada@example.xn--p1ai', 'ada@example.xn--p1ai'],
])('reads the email address %j as %j', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

it.each([
  'ada',
  'ada@gmail',
  'ada..byron@example.com',
  'ada@example.com,jo@example.com',
  'ada@example.com\r\nBcc: jo@example.com',
])('rejects the email address %j', (input) => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});
