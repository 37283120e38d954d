import {
  applyEntryInput,
  changesFood,
  confirmIngredients,
  createDuplicateFields,
  createEntryFields,
  createEntryTime,
  type EntryDraft,
  type EntryTime,
  getEntryIngredients,
  isFoodEntry,
  resolveEntry,
  toEntryInput,
} from '@platesift/domain/diary';
import {
  type Analysis,
  DEFAULT_DIET_SETTINGS,
  type DiaryEntry,
  type DiaryEntryFields,
  type FoodReference,
  PROFILE_ID,
} from '@platesift/domain/records';
import { invariant } from 'es-toolkit';
import type { Session } from '../../runtime/session';
import { createAnalysisRequest } from '../analysisState';
import type { EditableFields } from '../recordEditor';

function getCurrentTime({ clock }: Session): EntryTime {
  return createEntryTime(clock.getNowMs(), clock);
}

function getAnalysis({ records }: Session, entryId: string): Analysis | undefined {
  return records.state.getState().analyses.records.get(entryId);
}

function addAutomaticAnalysis(
  session: Session,
  fields: DiaryEntryFields,
): EditableFields<'entries'> {
  const profile = session.records.state.getState().profiles.records.get(PROFILE_ID);
  if (!isFoodEntry(fields) || !profile?.autoAnalyzeMeals) return fields;
  return { ...fields, ...createAnalysisRequest(session.createId()) };
}

/** Resolves to the id of the new entry. */
export function createEntry(session: Session, draft: EntryDraft): Promise<string> {
  const fields = createEntryFields(toEntryInput(draft, getCurrentTime(session)));
  return session.records.createRecord('entries', addAutomaticAnalysis(session, fields));
}

export function updateEntry(session: Session, entryId: string, draft: EntryDraft): Promise<void> {
  const input = toEntryInput(draft, getCurrentTime(session));
  return session.records.updateRecord('entries', entryId, (entry) => {
    const fields = applyEntryInput(entry, input);
    return changesFood(entry, input) ? addAutomaticAnalysis(session, fields) : fields;
  });
}

/** Resolves to the id of the copy. A null `time` stands for now. */
export function duplicateEntry(
  session: Session,
  entry: DiaryEntry,
  time: EntryTime | null,
): Promise<string> {
  const resolvedEntry = resolveEntry(entry, getAnalysis(session, entry.id), DEFAULT_DIET_SETTINGS);
  invariant(resolvedEntry, `An entry of type "${entry.type}" cannot be duplicated`);
  const fields = createDuplicateFields(entry, resolvedEntry, time ?? getCurrentTime(session));
  return session.records.createRecord('entries', fields);
}

export function updateIngredients(
  session: Session,
  entryId: string,
  getNewIngredients: (ingredients: FoodReference[]) => FoodReference[],
): Promise<void> {
  return session.records.updateRecord('entries', entryId, (entry) => {
    const ingredients = getEntryIngredients(entry, getAnalysis(session, entryId));
    return confirmIngredients(entry, getNewIngredients(ingredients));
  });
}

/** Reuses the request id of a failed attempt, so that the server never charges for it twice. */
export function requestEntryAnalysis(session: Session, entryId: string): Promise<void> {
  return session.records.updateRecord('entries', entryId, ({ analysisRequestId }) =>
    createAnalysisRequest(analysisRequestId ?? session.createId()),
  );
}
