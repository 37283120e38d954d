import type { PatternQuery, WindowDays } from '@platesift/domain/contracts/patterns';
import type { PatternAnalysis } from '@platesift/domain/patterns';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSession } from '@/features/session/sessionContext';
import { useRecords } from '@/features/session/useRecords';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';
import { selectPatternAnalysis } from '@/stores/patterns/selectors';

/** The window ends with the current minute, so it includes an entry that was just saved. */
export function usePatternQuery(windowDays: WindowDays): PatternQuery {
  const { clock } = useSession();
  const referenceTime = useCurrentMinuteMs() + millisecondsInMinute - 1;
  return { windowDays, referenceTime, utcOffsetMinutes: clock.getUtcOffsetMinutes(referenceTime) };
}

export function usePatternAnalysis(windowDays: WindowDays): PatternAnalysis {
  const entries = useRecords('entries');
  const analyses = useRecords('analyses');
  return selectPatternAnalysis({ entries, analyses }, usePatternQuery(windowDays));
}
