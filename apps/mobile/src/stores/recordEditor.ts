import type { CollectionName, RecordFields } from '@platesift/domain/records';
import { getNextUpdatedAt } from '@platesift/domain/sync';
import {
  type AnalysisJob,
  type LocalRecord,
  localRecordSchemaByCollection,
  type LocalVersion,
} from './localRecord';
import type { RecordStore, RecordWrite } from './recordStore';

export type EditableFields<Name extends CollectionName> = RecordFields<Name> & {
  analysisJob?: AnalysisJob;
};

/** Thrown for an edit of a record that was deleted, usually on another device. */
export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';
}

/** The user's edits. Each resolves once it is persisted, and rejects without changing anything. */
export interface RecordEditor {
  /** Resolves to the record's id, which is random unless `id` is given. */
  createRecord<Name extends CollectionName>(
    name: Name,
    fields: EditableFields<Name>,
    id?: string,
  ): Promise<string>;
  updateRecord<Name extends CollectionName>(
    name: Name,
    id: string,
    getChangedFields: (current: LocalRecord<Name>) => Partial<EditableFields<Name>>,
  ): Promise<void>;
  deleteRecords(name: CollectionName, ids: string[]): Promise<void>;
}

interface RecordEditorOptions {
  store: RecordStore;
  createId: () => string;
  /** The device time corrected by the last known offset from the server. */
  getServerTimeMs: () => number;
  onEdit: () => void;
}

export function createRecordEditor({
  store,
  createId,
  getServerTimeMs,
  onEdit,
}: RecordEditorOptions): RecordEditor {
  function createVersion(id: string, previous: LocalVersion | undefined): LocalVersion {
    const updatedAt = getNextUpdatedAt(previous?.updatedAt ?? 0, getServerTimeMs());
    return { id, updatedAt, mutationId: createId(), dirty: true };
  }

  return {
    async createRecord(name, fields, id = createId()) {
      await store.runTransaction(name, ({ records }) => [
        createDirtyWrite(name, fields, createVersion(id, records.get(id))),
      ]);
      onEdit();
      return id;
    },

    async updateRecord(name, id, getChangedFields) {
      await store.runTransaction(name, ({ records }) => {
        const current = records.get(id);
        if (!current) throw new RecordNotFoundError(`Collection "${name}" has no record ${id}`);
        const fields = { ...current, ...getChangedFields(current) };
        return [createDirtyWrite(name, fields, createVersion(id, current))];
      });
      onEdit();
    },

    async deleteRecords(name, ids) {
      await store.runTransaction(name, ({ records }) =>
        ids
          .filter((id) => records.has(id))
          .map((id) => ({ id, tombstone: createVersion(id, records.get(id)) })),
      );
      onEdit();
    },
  };
}

/** Validates before writing, because one invalid stored record would fail the next load. */
function createDirtyWrite<Name extends CollectionName>(
  name: Name,
  fields: EditableFields<Name>,
  version: LocalVersion,
): RecordWrite<Name> {
  const record = localRecordSchemaByCollection[name].parse({
    ...fields,
    ...version,
    syncErrorCode: undefined,
  });
  return { id: version.id, record };
}
