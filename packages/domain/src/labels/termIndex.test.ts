import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { LEXICONS } from './lexicon';
import { SOURCE_ROLES } from './roleGroups';
import { getTermIndex } from './termIndex';
import { VOCABULARIES } from './vocabulary';
import { LANGUAGES, type Role } from './vocabulary/types';

function createListsSchema(separator: RegExp, entryPattern: RegExp) {
  const entriesSchema = z
    .array(z.string().regex(entryPattern))
    .refine((entries) => new Set(entries).size === entries.length, 'Duplicate entry');
  const listSchema = z.string().transform((list) => (list === '' ? [] : list.split(separator)));
  return z.record(z.string(), listSchema.pipe(entriesSchema));
}

describe.each(LANGUAGES)('language %s', (language) => {
  it.each(['ingredients', 'statements'] as const)('has well-formed %s', (category) => {
    const schema = createListsSchema(/,\s+/, /^[\p{L}\d']+(\s+[\p{L}\d']+){0,6}$/u);

    expect(schema.safeParse(VOCABULARIES[language][category]).error).toBeUndefined();
  });

  it('has a well-formed lexicon', () => {
    const schema = createListsSchema(/\s+/, /^\p{L}+$/u);

    expect(schema.safeParse(LEXICONS[language]).error).toBeUndefined();
  });

  it('has well-formed compound stems', () => {
    const { compoundStems } = VOCABULARIES[language];
    const schema = createListsSchema(/\s+/, /^(-\p{L}+|\p{L}+-?)$/u);

    expect(schema.safeParse({ compoundStems }).error).toBeUndefined();
  });
});

it.each<[string, Role[], Role[]]>([
  [
    'a gluten source and gluten-free',
    SOURCE_ROLES,
    ['glutenFreeCrop', 'similarFood', 'neutral', 'descriptor', 'prose'],
  ],
  ['a crop and a modifier', ['glutenFreeCrop'], ['modifier', 'connector']],
  ['unsupported and supported', ['foreign'], ['food', 'descriptor', 'prose']],
])('has no term that is both %s', (_, firstRoles, secondRoles) => {
  const conflicts = Array.from(getTermIndex().terms).filter(([, { roles }]) =>
    [firstRoles, secondRoles].every((group) => group.some((role) => roles.has(role))),
  );

  expect(conflicts.map(([key]) => key)).toEqual([]);
});
