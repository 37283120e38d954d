import type { CollectionName, RecordFields, Venue } from '@platesift/domain/records';

export interface DemoContext {
  nowMs: number;
  /** The first few become saved venues. */
  venues: Venue[];
}

/** An analysis has the id of its entry. */
export type DemoRecord = {
  [Name in CollectionName]: { collection: Name; id: string; fields: RecordFields<Name> };
}[CollectionName];
