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
const MAX_CHILD_TOKEN_COUNT = 10;

const CROP_ROLES: Role[] = ['glutenFreeCrop', 'buckwheat', 'glutinousRice', 'oats'];
const STAPLE_ROLES: Role[] = [...GRAIN_ROLES, 'milledProduct', 'starch'];
const FLOUR_SOURCE_ROLES: Role[] = [...CROP_ROLES, ...STAPLE_ROLES];
const TRANSPARENT_ROLES: Role[] = ['modifier', 'milledProduct', 'genericCereal'];

/** The languages that say "rice flour", where the others say "flour of rice". */
const QUALIFIER_FIRST_LANGUAGES: Language[] = ['en', 'de', 'nl'];

const UNSPECIFIED_SOURCE: Classification = { kind: 'unspecified_source', grain: null };

/** Returns the words that can say what the product at `index` is made from. */
function findQualifiers(tokens: Token[], index: number): (Token | undefined)[] {
  const languages = Array.from(tokens[index]?.term?.languages ?? []);
  const isQualifierFirst = (language: Language): boolean =>
    QUALIFIER_FIRST_LANGUAGES.includes(language);
  // A repeated word starts another ingredient: "rice flour flour".
  const isQualifier = (token: Token): boolean =>
    token.text === tokens[index]?.text || !hasAnyRole(token, TRANSPARENT_ROLES);

  const before = tokens.slice(Math.max(index - MAX_QUALIFIER_DISTANCE, 0), index);
  const after = tokens
    .slice(index + 1, index + 1 + MAX_QUALIFIER_DISTANCE)
    .filter((token) => token.kind !== 'quantity' && !hasRole(token, 'modifier'));
  const hasConnector = hasRole(after[0], 'connector');
  return [
    languages.some(isQualifierFirst) ? before.findLast(isQualifier) : undefined,
    hasConnector ? after[1] : undefined,
    languages.every(isQualifierFirst) ? undefined : after[0],
  ];
}

/** True for "rice" and "potato starch", but not for "sunflower oil". */
function namesFlourSource(item: Item): boolean {
  const foods = item.tokens.slice(0, MAX_CHILD_TOKEN_COUNT).filter(isFood);
  return (
    foods.some((food) => hasAnyRole(food, STAPLE_ROLES)) ||
    (foods.some((food) => !hasRole(food, 'allergen')) &&
      foods.every((food) => hasAnyRole(food, FLOUR_SOURCE_ROLES)))
  );
}

/** True if the sub-list gives the food's composition, unlike "biscuit (contains milk, soya)". */
function hasDecidingSubList(item: Item, index: number): boolean {
  const following = item.tokens.slice(index + 1, index + 2 + MAX_CHILD_TOKEN_COUNT);
  // In "pasta with sauce (tomato, corn starch)", the sub-list describes the sauce.
  const endsItem =
    following.length <= MAX_CHILD_TOKEN_COUNT &&
    !following.some((token) => hasAnyRole(token, ['conjunction', 'preposition']));
  const children = item.children.slice(0, MAX_INSPECTED_CHILD_COUNT);
  const token = item.tokens[index];

  if (hasRole(token, 'unspecifiedSource')) {
    const namesIngredient = ({ tokens }: Item): boolean =>
      tokens
        .slice(0, MAX_CHILD_TOKEN_COUNT)
        .some((word) => isFood(word) && !hasRole(word, 'allergen'));
    return endsItem && children.length > 1 && children.some(namesIngredient);
  }
  const components = children.flatMap((child) => [
    child,
    ...child.children.slice(0, MAX_INSPECTED_CHILD_COUNT),
  ]);
  if (endsItem) return components.some(namesFlourSource);
  return components.some(({ tokens }) =>
    tokens.slice(0, MAX_CHILD_TOKEN_COUNT).some((word) => hasRole(word, 'milledProduct')),
  );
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
  if (hasDecidingSubList(item, index)) return null;
  if (hasRole(token, 'unspecifiedSource')) return UNSPECIFIED_SOURCE;

  if (hasAnyRole(token, ['milledProduct', 'genericCereal'])) {
    const qualifiers = findQualifiers(item.tokens, index);
    if (qualifiers.some((qualifier) => hasAnyRole(qualifier, CROP_ROLES))) return null;
    if (hasRole(token, 'genericCereal') || qualifiers.some(isUnknownWord))
      return UNSPECIFIED_SOURCE;
  } else if (namesFlavoring(item, index)) {
    return null;
  }
  return { kind: 'implied_source', grain: hasRole(token, 'barleyFood') ? 'barley' : 'wheat' };
}
