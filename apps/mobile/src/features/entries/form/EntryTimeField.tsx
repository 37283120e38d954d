import { convertWallClock, createEntryTime, getEntryTimeZone } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '@/components/chips/Chip';
import { useSession } from '@/features/session/sessionContext';
import { useCurrentMinuteMs, useToday } from '@/features/time/useCurrentTime';
import { formatDayAndTime } from '@/format/dates';
import { useServices } from '@/services/servicesContext';
import type { EntryFieldProps } from './useEntryForm';

/** An entry from another time zone is edited in that zone, although the picker uses the device's. */
export function EntryTimeField({ control, label }: EntryFieldProps & { label: string }): ReactNode {
  const { clock } = useSession();
  const { DateTimeField } = useServices();
  const { value, onChange } = useController({ control, name: 'time' }).field;
  const nowMs = useCurrentMinuteMs();
  const today = useToday();

  const time = value ?? createEntryTime(nowMs, clock);
  const entryZone = getEntryTimeZone(time, clock);
  const timeText = formatDayAndTime(time.occurredAt, time.utcOffsetMinutes, today);

  return (
    <DateTimeField
      label={label}
      mode="datetime"
      valueMs={convertWallClock(time.occurredAt, entryZone, clock)}
      maximumMs={convertWallClock(nowMs, entryZone, clock)}
      onChange={(pickedMs) =>
        onChange(createEntryTime(convertWallClock(pickedMs, clock, entryZone), entryZone))
      }
      renderTrigger={(openPicker) => (
        <Chip
          icon="clock-outline"
          label={timeText}
          accessibilityLabel={`${label}: ${timeText}`}
          onPress={openPicker}
        />
      )}
    />
  );
}
