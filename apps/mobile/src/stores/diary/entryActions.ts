import {
  applyEntryInput,
  changesFood,
  confirmIngredients,
  createDuplicateFields,
  createEntryFields,
  createEntryTime,
  type DuplicationCandidate,
  type EntryDraft,
  type EntryTime,
  getEntryIngredients,
  isFoodEntry,
  toEntryDraft,
  toEntryInput,
} from '@platesift/domain/diary';
import {
  type Analysis,
  type DiaryEntryFields,
  type FoodReference,
  PROFILE_ID,
} from '@platesift/domain/records';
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

export function updateEntry(
  session: Session,
  entryId: string,
  changes: Partial<EntryDraft>,
): Promise<void> {
  return session.records.updateRecord('entries', entryId, (entry) => {
    const input = toEntryInput({ ...toEntryDraft(entry), ...changes }, getCurrentTime(session));
    const fields = applyEntryInput(entry, input);
    return changesFood(entry, input) ? addAutomaticAnalysis(session, fields) : fields;
  });
}

/** Resolves to the id of the copy. A null `time` stands for now. */
export function duplicateEntry(
  session: Session,
  candidate: DuplicationCandidate,
  time: EntryTime | null,
): Promise<string> {
  const analyses = session.records.state.getState().analyses.records;
  const fields = createDuplicateFields(candidate, analyses, time ?? getCurrentTime(session));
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
