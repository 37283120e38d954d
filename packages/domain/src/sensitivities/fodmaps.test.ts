import { describe, expect, it } from 'vitest';
import { resolveFoodName } from '../foods';
import { fodmapGroupSchema } from '../records';
import { getFodmapNotes, getLabelFodmapNotes } from './fodmaps';

const settings = { hasIbs: true, fodmapGroups: fodmapGroupSchema.options };

describe('getFodmapNotes', () => {
  const ingredients = ['milk', 'onion', 'garlic', 'rice'].map(resolveFoodName);

  it('groups ingredients by FODMAP group', () => {
    expect(getFodmapNotes(ingredients, settings)).toEqual([
      { group: 'fructans', names: ['onion', 'garlic'] },
      { group: 'lactose', names: ['milk'] },
    ]);
  });

  it('omits groups outside fodmapGroups', () => {
    expect(getFodmapNotes(ingredients, { hasIbs: true, fodmapGroups: ['lactose'] })).toEqual([
      { group: 'lactose', names: ['milk'] },
    ]);
  });

  it('returns nothing when hasIbs is false', () => {
    expect(getFodmapNotes(ingredients, { ...settings, hasIbs: false })).toEqual([]);
  });

  it.each(['GF bagel', 'lactose-free milk', 'garlic-infused oil', 'cheddar'])(
    'has no note for %s',
    (name) => {
      expect(getFodmapNotes([resolveFoodName(name)], settings)).toEqual([]);
    },
  );
});

describe('getLabelFodmapNotes', () => {
  it('returns the name and range of each source', () => {
    expect(getLabelFodmapNotes('Rice, Inulin, E420', settings)).toEqual([
      { group: 'fructans', names: ['inulin'], ranges: [{ start: 6, end: 12 }] },
      { group: 'sorbitol', names: ['e420'], ranges: [{ start: 14, end: 18 }] },
    ]);
  });

  it.each(['oignons', 'Zwiebelpulver', 'ajo', 'cipolla', 'knoflookpoeder'])(
    'finds fructans in %s',
    (text) => {
      expect(getLabelFodmapNotes(text, settings)).toMatchObject([{ group: 'fructans' }]);
    },
  );

  it.each([
    'pommes de terre',
    'aardappelzetmeel',
    'Buchweizenmehl',
    'Ingredients: rice. May contain wheat and milk.',
  ])('has no note for "%s"', (text) => {
    expect(getLabelFodmapNotes(text, settings)).toEqual([]);
  });

  it('returns nothing when hasIbs is false', () => {
    expect(getLabelFodmapNotes('Onion', { ...settings, hasIbs: false })).toEqual([]);
  });
});
