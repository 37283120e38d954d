import { getDayIndex } from '@platesift/domain/diary';
import memoizeOne from 'memoize-one';
import type { LocalRecord } from '../localRecord';
import type { Collection } from '../recordShards';

export type LocalEntry = LocalRecord<'entries'>;
type EntryMap = ReadonlyMap<string, LocalEntry>;

interface UnsyncedEntries {
  /** The number of edits and deletions that wait for the server. */
  changeCount: number;
  photoCount: number;
  rejectedEntries: LocalEntry[];
}

/** The keys are day indexes. Each day's entries are in chronological order. */
export const selectEntriesByDay = memoizeOne(
  (entries: EntryMap): ReadonlyMap<number, LocalEntry[]> => {
    const entriesByDay = new Map<number, LocalEntry[]>();
    for (const entry of entries.values()) {
      const dayIndex = getDayIndex(entry);
      const dayEntries = entriesByDay.get(dayIndex);
      if (dayEntries) dayEntries.push(entry);
      else entriesByDay.set(dayIndex, [entry]);
    }
    for (const dayEntries of entriesByDay.values()) {
      dayEntries.sort((first, second) => first.occurredAt - second.occurredAt);
    }
    return entriesByDay;
  },
);

export const selectEntriesNewestFirst = memoizeOne((entries: EntryMap): LocalEntry[] =>
  [...selectEntriesByDay(entries)]
    .sort(([firstDayIndex], [secondDayIndex]) => firstDayIndex - secondDayIndex)
    .flatMap(([, dayEntries]) => dayEntries)
    .reverse(),
);

/** After travel to the west, the newest entry can be on a later day than `todayIndex`. */
export const selectLastDayIndex = memoizeOne((entries: EntryMap, todayIndex: number): number =>
  Math.max(todayIndex, ...selectEntriesByDay(entries).keys()),
);

export function selectUnsyncedEntries(
  { records, tombstones }: Collection<'entries'>,
  pendingPhotoKeys: string[],
): UnsyncedEntries {
  const unsynced: UnsyncedEntries = {
    changeCount: [...tombstones.values()].filter((tombstone) => tombstone.dirty).length,
    photoCount: 0,
    rejectedEntries: [],
  };
  for (const entry of records.values()) {
    if (entry.syncErrorCode) unsynced.rejectedEntries.push(entry);
    else if (entry.dirty) unsynced.changeCount += 1;
    if (entry.photoKey && pendingPhotoKeys.includes(entry.photoKey)) unsynced.photoCount += 1;
  }
  return unsynced;
}
