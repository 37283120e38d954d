import {
  type Analysis,
  celiacStatusSchema,
  collectionNameSchema,
  type DiaryEntry,
  dietTypeSchema,
  entryTypeSchema,
  glutenFreeStatusSchema,
  glutenRiskSchema,
  ibsPatternSchema,
  incompleteCauseSchema,
  type ProductScan,
  productScanFieldsSchema,
  type Profile,
  type Recipe,
  type SavedVenue,
  venueCategorySchema,
  verdictSchema,
} from '@platesift/domain/records';
import {
  type AnyMySqlColumn,
  bigint,
  boolean,
  double,
  foreignKey,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  type MySqlTableExtraConfigValue,
  primaryKey,
  text,
} from 'drizzle-orm/mysql-core';
import { epochMs, jsonValue, uuidColumn } from '../columns';
import { userIdColumn } from './accounts';

const syncColumns = {
  userId: userIdColumn(),
  id: uuidColumn().notNull(),
  updatedAt: epochMs().notNull(),
  mutationId: uuidColumn().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
  /** The size of the fields as JSON. It bounds a page of changes before its rows are read. */
  byteCount: int().notNull(),
};

type SyncColumns = Record<keyof typeof syncColumns, AnyMySqlColumn>;

function createRevisionIndex(table: SyncColumns): MySqlTableExtraConfigValue {
  return index('revision').on(table.userId, table.revision, table.byteCount);
}

function createSyncIndexes(table: SyncColumns): MySqlTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.userId, table.id] }), createRevisionIndex(table)];
}

export const tombstones = mysqlTable(
  'tombstones',
  { ...syncColumns, collection: mysqlEnum(collectionNameSchema.enum).notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.collection, table.id] }),
    createRevisionIndex(table),
  ],
);

export const entries = mysqlTable(
  'entries',
  {
    ...syncColumns,
    type: mysqlEnum(entryTypeSchema.enum).notNull(),
    occurredAt: epochMs().notNull(),
    utcOffsetMinutes: int().notNull(),
    text: text().notNull(),
    photoKey: uuidColumn(),
    voiceTranscript: text(),
    reactions: jsonValue<DiaryEntry['reactions']>().notNull(),
    stoolType: int(),
    confirmedIngredients: jsonValue<DiaryEntry['confirmedIngredients']>(),
    copiedMacros: jsonValue<DiaryEntry['copiedMacros']>(),
    copiedRisk: jsonValue<DiaryEntry['copiedRisk']>(),
    recipeId: uuidColumn(),
    analysisRequestId: uuidColumn(),
  },
  createSyncIndexes,
);

export const analyses = mysqlTable(
  'analyses',
  {
    ...syncColumns,
    analysisRequestId: uuidColumn().notNull(),
    ingredients: jsonValue<Analysis['ingredients']>().notNull(),
    suggestedIngredients: jsonValue<Analysis['suggestedIngredients']>().notNull(),
    glutenRisk: mysqlEnum(glutenRiskSchema.enum).notNull(),
    riskReasons: jsonValue<string[]>().notNull(),
    kcal: int(),
    proteinG: double(),
    carbsG: double(),
    fatG: double(),
    model: text().notNull(),
    createdAt: epochMs().notNull(),
  },
  (table) => [
    ...createSyncIndexes(table),
    foreignKey({
      columns: [table.userId, table.id],
      foreignColumns: [entries.userId, entries.id],
    }).onDelete('cascade'),
  ],
);

export const profiles = mysqlTable(
  'profiles',
  {
    ...syncColumns,
    dietType: mysqlEnum(dietTypeSchema.enum).notNull(),
    celiacStatus: mysqlEnum(celiacStatusSchema.enum),
    eatsGlutenFreeOats: boolean().notNull(),
    hasIbs: boolean().notNull(),
    ibsPattern: mysqlEnum(ibsPatternSchema.enum),
    fodmapGroups: jsonValue<Profile['fodmapGroups']>().notNull(),
    excludedIngredients: jsonValue<Profile['excludedIngredients']>().notNull(),
    trackedSymptoms: jsonValue<string[]>().notNull(),
    hideCalories: boolean().notNull(),
    autoAnalyzeMeals: boolean().notNull(),
    disclaimerAcceptedAt: epochMs().notNull(),
    healthDataConsentAt: epochMs().notNull(),
  },
  createSyncIndexes,
);

export const scans = mysqlTable(
  'scans',
  {
    ...syncColumns,
    barcode: text(),
    labelPhotoKeys: jsonValue<string[]>().notNull(),
    productName: text(),
    ingredientsText: text().notNull(),
    source: mysqlEnum(productScanFieldsSchema.shape.source.enum).notNull(),
    incompleteCause: mysqlEnum(incompleteCauseSchema.enum),
    uncertainRanges: jsonValue<ProductScan['uncertainRanges']>().notNull(),
    hasConfirmedClaim: boolean().notNull(),
    productRecord: jsonValue<ProductScan['productRecord']>(),
    ingredients: jsonValue<string[]>().notNull(),
    flagged: jsonValue<ProductScan['flagged']>().notNull(),
    verdict: mysqlEnum(verdictSchema.enum).notNull(),
    scannedAt: epochMs().notNull(),
  },
  createSyncIndexes,
);

export const recipes = mysqlTable(
  'recipes',
  {
    ...syncColumns,
    title: text().notNull(),
    servings: int().notNull(),
    minutes: int(),
    ingredients: jsonValue<Recipe['ingredients']>().notNull(),
    steps: jsonValue<string[]>().notNull(),
    glutenNote: text().notNull(),
    notes: text().notNull(),
    templateId: text(),
    sourcePhotoKey: uuidColumn(),
    photoKey: uuidColumn(),
    saved: boolean().notNull(),
    createdAt: epochMs().notNull(),
  },
  createSyncIndexes,
);

export const shoppingItems = mysqlTable(
  'shopping_items',
  {
    ...syncColumns,
    foodId: text(),
    name: text().notNull(),
    qty: text().notNull(),
    recipeTitle: text(),
    isChecked: boolean().notNull(),
    createdAt: epochMs().notNull(),
  },
  createSyncIndexes,
);

export const savedVenues = mysqlTable(
  'saved_venues',
  {
    ...syncColumns,
    providerId: text().notNull(),
    name: text().notNull(),
    category: mysqlEnum(venueCategorySchema.enum).notNull(),
    lat: double().notNull(),
    lon: double().notNull(),
    address: text(),
    phone: text(),
    website: text(),
    openingHours: text(),
    weeklyHours: jsonValue<SavedVenue['weeklyHours']>(),
    utcOffsets: jsonValue<SavedVenue['utcOffsets']>().notNull(),
    glutenFreeStatus: mysqlEnum(glutenFreeStatusSchema.enum).notNull(),
    glutenFreeCheckedAt: epochMs(),
    importedAt: epochMs().notNull(),
    savedAt: epochMs().notNull(),
  },
  createSyncIndexes,
);
