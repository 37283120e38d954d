import { addPantryItems, getDefaultStaples, getPantryItemKey } from '@platesift/domain/recipes';
import { type FoodReference, foodReferenceSchema, idSchema } from '@platesift/domain/records';
import { isEqual, xorBy } from 'es-toolkit';
import { z } from 'zod';
import { recognizePantry } from '../../api/pantry';
import type { Session } from '../../runtime/session';
import type { StoredValueDefinition } from '../valueStore';

const pantryDraftSchema = z.object({
  photoKey: idSchema.nullable(),
  /** The number of ingredients found in the photo. Null until recognition succeeds. */
  recognizedCount: z.int().nullable(),
  items: z.array(foodReferenceSchema),
});
export type PantryDraft = z.infer<typeof pantryDraftSchema>;

export const PANTRY_DRAFT: StoredValueDefinition<PantryDraft> = {
  key: 'pantryDraft',
  schema: pantryDraftSchema,
  defaultValue: { photoKey: null, recognizedCount: null, items: [] },
};

/** The items from which the latest suggestions were generated. */
export const SUBMITTED_PANTRY_ITEMS: StoredValueDefinition<FoodReference[]> = {
  key: 'submittedPantryItems',
  schema: z.array(foodReferenceSchema),
  defaultValue: [],
};

/** Null selects the default staples. */
export const PANTRY_STAPLES: StoredValueDefinition<FoodReference[] | null> = {
  key: 'pantryStaples',
  schema: z.array(foodReferenceSchema).nullable(),
  defaultValue: null,
};

export function getStaples({ values }: Session): FoodReference[] {
  return values.getValue(PANTRY_STAPLES) ?? getDefaultStaples();
}

function updateDraft(
  { values }: Session,
  getChangedFields: (draft: PantryDraft) => Partial<PantryDraft>,
): Promise<void> {
  const draft = values.getValue(PANTRY_DRAFT);
  // An invalid stored value would read as an empty draft.
  const nextDraft = pantryDraftSchema.parse({ ...draft, ...getChangedFields(draft) });
  return values.setValue(PANTRY_DRAFT, nextDraft);
}

export function addDraftItems(session: Session, additions: FoodReference[]): Promise<void> {
  return updateDraft(session, ({ items }) => ({ items: addPantryItems(items, additions) }));
}

export function toggleDraftItem(session: Session, item: FoodReference): Promise<void> {
  return updateDraft(session, ({ items }) => ({ items: xorBy(items, [item], getPantryItemKey) }));
}

/** Replaces the item that has the same key as `changedItem`. */
export function updateDraftItem(session: Session, changedItem: FoodReference): Promise<void> {
  const changedKey = getPantryItemKey(changedItem);
  return updateDraft(session, ({ items }) => ({
    items: items.map((item) => (getPantryItemKey(item) === changedKey ? changedItem : item)),
  }));
}

/** Keeps the items, so that several photos add up to one list. */
export function setDraftPhoto(session: Session, photoKey: string): Promise<void> {
  return updateDraft(session, () => ({ photoKey, recognizedCount: null }));
}

export async function recognizeDraftPhoto(session: Session, photoKey: string): Promise<void> {
  const { ingredients } = await session.retryRequest(async () => {
    await session.photos.uploadPhoto(photoKey);
    return recognizePantry(session.api, photoKey);
  });
  await updateDraft(session, (draft) =>
    draft.photoKey === photoKey
      ? { recognizedCount: ingredients.length, items: addPantryItems(draft.items, ingredients) }
      : {},
  );
}

export function clearDraft({ values }: Session): Promise<void> {
  return values.setValue(PANTRY_DRAFT, PANTRY_DRAFT.defaultValue);
}

/** Keeps a draft that was never submitted or has changed since. */
export async function clearSubmittedDraft(session: Session): Promise<void> {
  const { items } = session.values.getValue(PANTRY_DRAFT);
  const submittedItems = session.values.getValue(SUBMITTED_PANTRY_ITEMS);
  if (items.length > 0 && isEqual(items, submittedItems)) await clearDraft(session);
}
