import { minutesInHour } from 'date-fns/constants';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { formatIngredient, formatReaction, getLocalDay, getWallClock } from '../diary';
import type { DiaryRecords } from '../patterns';
import type { DietSettings } from '../records';
import { type ExportedEntry, listExportedEntries } from './exportedEntries';

const LIST_SEPARATOR = '; ';
/** Papa Parse's default pattern does not match a value that contains a line break. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;

type CellValue = string | number | null | undefined;

const CELL_READERS_BY_COLUMN: Record<string, (row: ExportedEntry) => CellValue> = {
  Date: ({ entry }) => getLocalDay(entry),
  Time: ({ entry }) => getWallClock(entry).toISOString().slice(11, 16),
  'UTC offset': ({ entry }) => formatUtcOffset(entry.utcOffsetMinutes),
  Type: ({ entry }) => entry.type,
  Text: ({ entry }) => entry.text,
  Symptoms: ({ entry }) => entry.reactions.map(formatReaction).join(LIST_SEPARATOR),
  'Highest severity': ({ entry }) => maxBy(entry.reactions, ({ severity }) => severity)?.severity,
  'Bristol stool type': ({ entry }) => entry.stoolType,
  Ingredients: ({ ingredients }) => ingredients.map(formatIngredient).join(LIST_SEPARATOR),
  'Gluten risk': ({ risk }) => risk?.glutenRisk,
  'Risk reasons': ({ risk }) => risk?.riskReasons.join(' '),
  'Energy (kcal)': ({ macros }) => macros?.kcal,
  'Protein (g)': ({ macros }) => macros?.proteinG,
  'Carbohydrate (g)': ({ macros }) => macros?.carbsG,
  'Fat (g)': ({ macros }) => macros?.fatG,
  'Voice transcript': ({ entry }) => entry.voiceTranscript,
};

/** The "UTC" prefix keeps a spreadsheet from reading "+01:00" as a formula. */
function formatUtcOffset(utcOffsetMinutes: number): string {
  const totalMinutes = Math.abs(utcOffsetMinutes);
  const digits = [Math.floor(totalMinutes / minutesInHour), totalMinutes % minutesInHour].map(
    (part) => String(part).padStart(2, '0'),
  );
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${digits.join(':')}`;
}

/** Returns one RFC 4180 row per entry. The byte order mark makes Excel decode it as UTF-8. */
export function createDiaryCsv(diary: DiaryRecords, settings: DietSettings): string {
  const cellReaders = Object.values(CELL_READERS_BY_COLUMN);
  const rows = listExportedEntries(diary, settings).map((row) =>
    cellReaders.map((readCell) => readCell(row)),
  );
  const table = [Object.keys(CELL_READERS_BY_COLUMN), ...rows];
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
