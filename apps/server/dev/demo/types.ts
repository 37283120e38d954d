import type { CollectionName, RecordFields } from '@platesift/domain/records';

export interface DemoContext {
  nowMs: number;
}

/** An analysis has the id of its entry. */
export type DemoRecord = {
  [Name in CollectionName]: { collection: Name; id: string; fields: RecordFields<Name> };
}[CollectionName];
