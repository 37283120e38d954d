import {
  GRAIN_ROLES,
  hasAnyRole,
  hasRole,
  isFood,
  isUnknownWord,
  type Item,
  type Language,
  type Role,
  type Token,
} from '../labels';
import type { Classification } from './types';

const MAX_QUALIFIER_DISTANCE = 4;
/** A sub-list is ordered by weight, so its flour is among its first items. */
const MAX_INSPECTED_CHILD_COUNT = 12;
const MAX_NAME_TOKEN_COUNT = 10;

const CROP_ROLES: Role[] = ['glutenFreeCrop', 'buckwheat', 'glutinousRice', 'oats'];
const STAPLE_ROLES: Role[] = [...GRAIN_ROLES, 'milledProduct', 'starch'];

const TRANSPARENT_ROLES: Role[] = ['modifier', 'milledProduct', 'genericCereal'];

/** The languages that say "rice flour", where the others say "flour of rice". */
const QUALIFIER_FIRST_LANGUAGES: Language[] = ['en', 'de', 'nl'];

const UNSPECIFIED_SOURCE: Classification = { kind: 'unspecified_source', grain: null };

/** Returns the roles of the crops that `product` can be made from instead of wheat. */
function getCropRoles(product: Token | undefined): Role[] {
  return hasRole(product, 'groundProduct') ? [...CROP_ROLES, 'seedCrop'] : CROP_ROLES;
}

/** Returns the words that can say what the product at `index` is made from. */
function findQualifiers(tokens: Token[], index: number): (Token | undefined)[] {
  const languages = Array.from(tokens[index]?.term?.languages ?? []);
  const isQualifierFirst = (language: Language): boolean =>
    QUALIFIER_FIRST_LANGUAGES.includes(language);
  // A repeated word starts another ingredient: "rice flour flour".
  const isQualifier = (token: Token): boolean =>
    token.text === tokens[index]?.text || !hasAnyRole(token, TRANSPARENT_ROLES);

  const precedingTokens = tokens.slice(Math.max(index - MAX_QUALIFIER_DISTANCE, 0), index);
  const followingTokens = tokens
    .slice(index + 1, index + 1 + MAX_QUALIFIER_DISTANCE)
    .filter((token) => token.kind !== 'quantity' && !hasRole(token, 'modifier'));
  const hasConnector = hasRole(followingTokens[0], 'connector');
  const sharesQualifierLastLanguage = languages.some(
    (language) => !isQualifierFirst(language) && followingTokens[0]?.term?.languages.has(language),
  );
  return [
    languages.some(isQualifierFirst) ? precedingTokens.findLast(isQualifier) : undefined,
    hasConnector ? followingTokens[1] : undefined,
    sharesQualifierLastLanguage ? followingTokens[0] : undefined,
  ];
}

function getFoods(item: Item): Token[] {
  return item.tokens.slice(0, MAX_NAME_TOKEN_COUNT).filter(isFood);
}

function getMainChildren(item: Item): Item[] {
  return item.children.slice(0, MAX_INSPECTED_CHILD_COUNT);
}

function namesOnlyAllergens(item: Item): boolean {
  return getFoods(item).every((food) => hasRole(food, 'allergen'));
}

/** True for "rice" and "potato starch", but not for "sunflower oil". */
function namesFlourSource(item: Item, cropRoles: Role[]): boolean {
  const foods = getFoods(item);
  return (
    foods.some((food) => hasAnyRole(food, STAPLE_ROLES)) ||
    (!namesOnlyAllergens(item) && foods.every((food) => hasAnyRole(food, cropRoles)))
  );
}

function isLastFood({ tokens }: Item, index: number): boolean {
  return (
    tokens.length - index <= MAX_NAME_TOKEN_COUNT &&
    !tokens.slice(index + 1).some((token) => hasAnyRole(token, ['conjunction', 'preposition']))
  );
}

/** True if the sub-list gives the food's composition, unlike "biscuit (contains milk, soya)". */
function hasCompositionSubList(item: Item, index: number): boolean {
  const token = item.tokens[index];
  const children = getMainChildren(item);
  if (hasRole(token, 'unspecifiedSource')) {
    return isLastFood(item, index) && children.length > 1 && !children.every(namesOnlyAllergens);
  }

  const components = [...children, ...children.flatMap(getMainChildren)];
  if (isLastFood(item, index)) {
    return components.some((component) => namesFlourSource(component, getCropRoles(token)));
  }
  // The sub-list of "biscuit with cocoa (rice flour, …)" covers both foods. That of "pasta with
  // sauce (tomato, rice flour)" does not, and shows it by not starting with the flour.
  return children
    .slice(0, 1)
    .flatMap(getFoods)
    .some((food) => hasRole(food, 'milledProduct'));
}

/** True for "biscuit flavour", "cookie dough flavour" and "arôme biscuit". */
function namesFlavoring({ tokens }: Item, index: number): boolean {
  const nextIndex = hasRole(tokens[index + 1], 'wheatFood') ? index + 2 : index + 1;
  const previous = tokens[index - 1];
  return (
    hasRole(tokens[nextIndex], 'flavoring') ||
    (hasRole(previous, 'flavoring') && !previous?.term?.languages.has('en'))
  );
}

/** Classifies a food such as flour, biscuit or soy sauce, which names no grain itself. */
export function classifyImpliedSource(item: Item, index: number): Classification | null {
  const token = item.tokens[index];
  if (hasCompositionSubList(item, index)) return null;
  if (hasRole(token, 'unspecifiedSource')) return UNSPECIFIED_SOURCE;

  if (hasAnyRole(token, ['milledProduct', 'genericCereal'])) {
    const qualifiers = findQualifiers(item.tokens, index);
    if (qualifiers.some((qualifier) => hasAnyRole(qualifier, getCropRoles(token)))) return null;
    const hasUnknownCrop = hasRole(token, 'groundProduct') && qualifiers.some(isUnknownWord);
    if (hasUnknownCrop || hasRole(token, 'genericCereal')) return UNSPECIFIED_SOURCE;
  } else if (namesFlavoring(item, index)) {
    return null;
  }
  return { kind: 'implied_source', grain: hasRole(token, 'barleyFood') ? 'barley' : 'wheat' };
}
