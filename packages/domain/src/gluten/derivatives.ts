import { hasAnyRole, hasRole, isFood, isWord, type Item, type Role } from '../labels';

/** Longer items are lists that lack their commas, where adjacent words may be unrelated. */
const MAX_NAME_TOKEN_COUNT = 8;
const MAX_ORIGIN_COUNT = 4;

const ORIGIN_ROLES: Role[] = ['wheat', 'barley', 'connector', 'modifier'];

function hasOnlyRoles(item: Item, roles: Role[]): boolean {
  return (
    item.tokens.length <= MAX_NAME_TOKEN_COUNT &&
    item.tokens.every((token) => !isWord(token) || hasAnyRole(token, roles))
  );
}

/** True for "wheat glucose syrup" and "sirop de glucose de blé et de maïs". */
function namesDerivative(item: Item): boolean {
  const startsWithDerivative =
    hasRole(item.tokens[0], 'derivative') && hasRole(item.tokens[1], 'connector');
  const otherOrigins: Role[] = startsWithDerivative
    ? ['conjunction', 'glutenFreeCrop', 'starch']
    : [];
  return (
    hasOnlyRoles(item, [...ORIGIN_ROLES, ...otherOrigins, 'derivative']) &&
    item.tokens.some((token) => hasRole(token, 'derivative'))
  );
}

/** True for the bracketed part of "glucose syrup (from wheat)" and "dextrose (maize, wheat)". */
function namesOriginOfDerivative({ parent }: Item): boolean {
  if (!parent || parent.children.length > MAX_ORIGIN_COUNT) return false;
  const roles: Role[] = [
    ...ORIGIN_ROLES,
    'conjunction',
    'glutenFreeCrop',
    'starch',
    'declaration',
    'allergen',
  ];
  const lastFood = parent.tokens.slice(-MAX_NAME_TOKEN_COUNT).findLast(isFood);
  return (
    hasRole(lastFood, 'derivative') && parent.children.every((child) => hasOnlyRoles(child, roles))
  );
}

/** True if the grain in `item` is only the origin of glucose syrup, dextrose or maltodextrin. */
export function isProcessedDerivative(item: Item): boolean {
  return namesDerivative(item) || namesOriginOfDerivative(item);
}

/** True if the wheat at `index` is part of "wheat starch" or "amidon de blé". */
export function isWheatStarch({ tokens }: Item, index: number): boolean {
  return (
    hasRole(tokens[index], 'wheat') &&
    (hasRole(tokens[index + 1], 'starch') ||
      (hasRole(tokens[index - 1], 'connector') && hasRole(tokens[index - 2], 'starch')))
  );
}
