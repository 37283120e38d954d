import { format, isValid, parse } from 'date-fns';
import type { ReactNode } from 'react';
import type { DateTimeFieldProps } from '@/services/dateTimeField';
import { DateTimeSheetField } from '@/services/DateTimeSheetField';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

const DATE_FORMAT = 'yyyy-MM-dd';
const TIME_FORMAT = 'HH:mm';

export function FakeDateTimeField({
  mode,
  maximumMs,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { colors } = useTheme();
  const inputStyle = {
    padding: spacing.lg,
    border: 0,
    borderRadius: radii.control,
    font: 'inherit',
    color: colors.text,
    background: colors.background,
  };

  function renderPicker(draftMs: number, setDraftMs: (timeMs: number) => void): ReactNode {
    const date = format(draftMs, DATE_FORMAT);
    const time = format(draftMs, TIME_FORMAT);

    function changeDraft(newDate: string, newTime: string): void {
      const newDraft = parse(`${newDate} ${newTime}`, `${DATE_FORMAT} ${TIME_FORMAT}`, draftMs);
      if (isValid(newDraft)) setDraftMs(newDraft.getTime());
    }

    return (
      <>
        {mode !== 'time' && (
          <input
            type="date"
            aria-label="Date"
            defaultValue={date}
            max={maximumMs && format(maximumMs, DATE_FORMAT)}
            onChange={(event) => changeDraft(event.target.value, time)}
            style={inputStyle}
          />
        )}
        {mode !== 'date' && (
          <input
            type="time"
            aria-label="Time"
            defaultValue={time}
            onChange={(event) => changeDraft(date, event.target.value)}
            style={inputStyle}
          />
        )}
      </>
    );
  }

  return <DateTimeSheetField {...fieldProps} renderPicker={renderPicker} />;
}
