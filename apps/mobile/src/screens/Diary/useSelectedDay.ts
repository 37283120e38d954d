import { getDayIndex } from '@platesift/domain/diary';
import { useState } from 'react';
import { useRecords } from '@/features/session/useRecords';
import { useTodayIndex } from '@/features/time/useCurrentTime';
import { selectLastDayIndex } from '@/stores/diary/selectors';

export interface DaySelection {
  dayIndex: number;
  todayIndex: number;
  lastDayIndex: number;
  selectDay: (dayIndex: number) => void;
}

/** Selects the day of `entryId` whenever that changes. A selection of today moves on at midnight. */
export function useSelectedDay(entryId: string | undefined): DaySelection {
  const entries = useRecords('entries');
  const todayIndex = useTodayIndex();
  const lastDayIndex = selectLastDayIndex(entries, todayIndex);
  const [fixedDayIndex, setFixedDayIndex] = useState<number | null>(null);
  const [shownEntryId, setShownEntryId] = useState<string>();

  function selectDay(requestedDayIndex: number): void {
    const dayIndex = Math.min(requestedDayIndex, lastDayIndex);
    setFixedDayIndex(dayIndex === todayIndex ? null : dayIndex);
  }

  const entry = entryId === undefined ? undefined : entries.get(entryId);
  if (entry && entry.id !== shownEntryId) {
    setShownEntryId(entry.id);
    selectDay(getDayIndex(entry));
  }

  const dayIndex = Math.min(fixedDayIndex ?? todayIndex, lastDayIndex);
  return { dayIndex, todayIndex, lastDayIndex, selectDay };
}
