import { expect, it } from 'vitest';
import { formatList } from './lists';

it.each([
  [[], ''],
  [['rye'], 'rye'],
  [['wheat', 'rye'], 'wheat and rye'],
  [['wheat', 'barley', 'rye'], 'wheat, barley and rye'],
])('formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
