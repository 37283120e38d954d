import { randomUUID } from 'node:crypto';
import type { SyncChange } from '@platesift/domain/contracts/sync';
import { createEntryFields } from '@platesift/domain/diary';
import {
  type CollectionName,
  DEFAULT_DIET_SETTINGS,
  PROFILE_ID,
  type RecordFields,
} from '@platesift/domain/records';
import { range } from 'es-toolkit';

type DeviceCollection = Exclude<CollectionName, 'analyses'>;

const SAMPLE_TIME = Date.UTC(2027, 0, 4, 12, 30, 0, 600);

const SAMPLE_FIELDS: { [Name in DeviceCollection]: RecordFields<Name> } = {
  entries: createEntryFields({
    type: 'meal',
    occurredAt: SAMPLE_TIME,
    utcOffsetMinutes: -300,
    text: 'pasta with pesto',
  }),
  profiles: {
    ...DEFAULT_DIET_SETTINGS,
    excludedIngredients: [{ foodId: 'onion', name: 'onion' }],
    trackedSymptoms: ['Bloating'],
    hideCalories: false,
    autoAnalyzeMeals: true,
    disclaimerAcceptedAt: SAMPLE_TIME,
    healthDataConsentAt: SAMPLE_TIME,
  },
  scans: {
    barcode: '0012345678905',
    labelPhotoKeys: [],
    productName: 'Rice crackers',
    ingredientsText: 'rice flour, barley malt extract',
    source: 'ocr',
    incompleteCause: 'cropped',
    uncertainRanges: [{ kind: 'word', start: 0, end: 4 }],
    hasConfirmedClaim: false,
    productRecord: null,
    ingredients: ['rice flour', 'barley malt extract'],
    flagged: [{ ingredient: 'barley malt extract', reason: 'Barley contains gluten.' }],
    verdict: 'contains',
    scannedAt: SAMPLE_TIME,
  },
  recipes: {
    title: 'Spinach omelette',
    servings: 2,
    minutes: 10,
    ingredients: [{ foodId: 'egg', name: 'egg', qty: '4', have: true }],
    steps: ['Beat the eggs.', 'Cook for 4 minutes.'],
    glutenNote: 'No gluten ingredients.',
    notes: '',
    templateId: null,
    sourcePhotoKey: null,
    photoKey: null,
    saved: true,
    createdAt: SAMPLE_TIME,
  },
  shoppingItems: {
    foodId: 'spinach',
    name: 'spinach',
    qty: '200 g',
    recipeTitle: 'Spinach omelette',
    isChecked: false,
    createdAt: SAMPLE_TIME,
  },
  savedVenues: {
    providerId: 'node/1',
    name: 'Green Loaf',
    category: 'bakery',
    lat: 51.5101234,
    lon: -0.1298765,
    address: null,
    phone: '+44 20 7946 0101',
    website: 'https://example.com',
    openingHours: 'Mo 09:00-17:00',
    weeklyHours: [{ start: 540, end: 1020 }],
    utcOffsets: [{ offsetMinutes: 0, endsAt: Date.UTC(2027, 2, 28, 1) }],
    glutenFreeStatus: 'only',
    glutenFreeCheckedAt: null,
    importedAt: SAMPLE_TIME,
    savedAt: SAMPLE_TIME,
  },
};

export const DEVICE_COLLECTIONS = Object.keys(SAMPLE_FIELDS) as DeviceCollection[];

/** Creates the first version of a record, as a device pushes it. */
export function createChange<Name extends DeviceCollection>(
  collection: Name,
  fields: Partial<RecordFields<Name>> = {},
) {
  return {
    collection,
    id: collection === 'profiles' ? PROFILE_ID : randomUUID(),
    updatedAt: SAMPLE_TIME,
    mutationId: randomUUID(),
    deleted: false,
    fields: { ...SAMPLE_FIELDS[collection], ...fields },
  };
}

export function createChanges<Name extends DeviceCollection>(collection: Name, count: number) {
  return range(count).map(() => createChange(collection));
}

export function createEdit(change: SyncChange, fields: object, updatedAt = change.updatedAt + 1) {
  const editedFields = Object.assign({}, change.fields, fields);
  return { ...change, updatedAt, mutationId: randomUUID(), fields: editedFields };
}

export function createTombstone({ collection, id, updatedAt }: SyncChange) {
  return { collection, id, updatedAt: updatedAt + 1, mutationId: randomUUID(), deleted: true };
}
