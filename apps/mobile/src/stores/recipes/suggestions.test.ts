import { parsePantryText } from '@platesift/domain/recipes';
import type { ProfileFields } from '@platesift/domain/records';
import { millisecondsInDay } from 'date-fns/constants';
import { createProfileFields } from '../../../test/profileFields';
import { createSignedInDevice, type TestDevice } from '../../../test/runtime/TestDevice';
import type { Session } from '../../runtime/session';
import { addDraftItems, clearDraft } from '../pantry/pantryDraft';
import { RECIPE_FILTERS } from './preferences';
import {
  deleteUnsavedSuggestions,
  findRecipe,
  logCookedMeal,
  saveRecipe,
  unsaveRecipe,
} from './recipeActions';
import { generateSuggestions } from './suggestions';
import { saveTimer } from './timers';

let device: TestDevice;
let session: Session;

beforeEach(async () => {
  device = await createSignedInDevice();
  device.network.setConnected(false);
  session = device.session;
});

/** Resolves to the first suggestion. */
async function suggestRecipe(
  list = 'eggs, potatoes, spinach, cheddar',
  profile: Partial<ProfileFields> = {},
) {
  await clearDraft(session);
  await addDraftItems(session, parsePantryText(list));
  const [suggestion] = await generateSuggestions(session, createProfileFields(profile));
  const id = suggestion!.recipeId;
  return { ...findRecipe(session, id)!, id };
}

async function suggestIngredientNames(list: string, profile?: Partial<ProfileFields>) {
  const { ingredients } = await suggestRecipe(list, profile);
  return ingredients.map(({ name }) => name);
}

describe('suggesting again', () => {
  it('returns the unchanged record of a dish that is already saved', async () => {
    const { id } = await suggestRecipe();
    await saveRecipe(session, id, { notes: 'More pepper.' });
    const record = findRecipe(session, id);

    expect(await suggestRecipe()).toEqual(record);
  });

  it('keeps the id of an unsaved dish', async () => {
    const { id } = await suggestRecipe();

    expect((await suggestRecipe()).id).toBe(id);
  });

  it('does not reuse the id of a deleted record', async () => {
    const { id } = await suggestRecipe();
    await saveRecipe(session, id);
    await session.records.deleteRecords('recipes', [id]);

    expect((await suggestRecipe()).id).not.toBe(id);
  });

  it('retains a replaced draft that a timer refers to', async () => {
    const { id, title } = await suggestRecipe();
    const timer = { recipeId: id, recipeTitle: title, servings: 2, stepIndex: 0 };
    await saveTimer(session, { ...timer, durationSeconds: 60 }, 60);

    await suggestRecipe('salmon, rice, broccoli');

    expect(findRecipe(session, id)?.title).toBe(title);
  });

  it.each([
    [1, false],
    [4, true],
  ])('%i days after cooking a dish ranks it first: %s', async (dayCount, isFirst) => {
    const recipe = await suggestRecipe();
    await logCookedMeal(session, recipe, createProfileFields());
    device.services.clock.skewMs += dayCount * millisecondsInDay;

    expect((await suggestRecipe()).title === recipe.title).toBe(isFirst);
  });
});

it('keeps an unsaved suggestion that has a note', async () => {
  const { id } = await suggestRecipe();
  await saveRecipe(session, id, { notes: 'More pepper.' });
  await unsaveRecipe(session, id);

  await deleteUnsavedSuggestions(session, [id]);

  expect(findRecipe(session, id)).toMatchObject({ saved: false, notes: 'More pepper.' });
});

it('applies the stored filters', async () => {
  await session.values.setValue(RECIPE_FILTERS, ['vegetarian']);

  const names = await suggestIngredientNames('chicken, rice, peas, carrots, eggs');

  expect(names).not.toContainEqual(expect.stringMatching(/chicken/));
});

interface ProfileCase {
  list: string;
  name: RegExp;
  allowing: Partial<ProfileFields>;
  excluding: Partial<ProfileFields>;
}

it.each<ProfileCase>([
  {
    list: 'pasta, tomatoes, garlic, basil, mozzarella',
    name: /^pasta/,
    allowing: { dietType: 'none' },
    excluding: { dietType: 'strict' },
  },
  {
    list: 'gluten-free oats, milk, banana, yoghurt',
    name: /oats/,
    allowing: { eatsGlutenFreeOats: true },
    excluding: { eatsGlutenFreeOats: false },
  },
  {
    list: 'eggs, potatoes, onion, spinach',
    name: /^onion/,
    allowing: { hasIbs: false },
    excluding: { hasIbs: true, fodmapGroups: ['fructans'] },
  },
  {
    list: 'eggs, potatoes, spinach, cheddar',
    name: /^cheddar/,
    allowing: {},
    excluding: { excludedIngredients: [{ foodId: 'milk', name: 'milk' }] },
  },
])('omits $name only for the profile $excluding', async ({ list, name, allowing, excluding }) => {
  const expectedName = expect.stringMatching(name);

  expect(await suggestIngredientNames(list, allowing)).toContainEqual(expectedName);
  expect(await suggestIngredientNames(list, excluding)).not.toContainEqual(expectedName);
});
