import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import type { DateTimeFieldProps } from '../dateTimeField';
import { DateTimeSheetField } from '../DateTimeSheetField';
import { useServices } from '../servicesContext';

export const NativeDateTimeField =
  Platform.OS === 'android' ? AndroidDateTimeField : IosDateTimeField;

function IosDateTimeField({ mode, maximumMs, ...fieldProps }: DateTimeFieldProps): ReactNode {
  const { colors, isDark } = useTheme();

  return (
    <DateTimeSheetField
      {...fieldProps}
      renderPicker={(draftMs, setDraftMs) => (
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={new Date(draftMs)}
          maximumDate={toOptionalDate(maximumMs)}
          onValueChange={(_, date) => setDraftMs(date.getTime())}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.picker}
        />
      )}
    />
  );
}

/** Android has no combined picker, so `datetime` opens two dialogs in turn. */
function AndroidDateTimeField({
  mode,
  valueMs,
  maximumMs,
  onChange,
  renderTrigger,
}: DateTimeFieldProps): ReactNode {
  const { reportError } = useServices();

  async function openDialogs(): Promise<void> {
    let value: Date | null = new Date(valueMs);
    if (mode !== 'time')
      value = await openDialog({ mode: 'date', value, maximumDate: toOptionalDate(maximumMs) });
    if (value && mode !== 'date') value = await openDialog({ mode: 'time', value });
    if (value) onChange(value.getTime());
  }

  return renderTrigger(() => void openDialogs().catch(reportError));
}

/** Resolves to null when the user dismisses the dialog. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function toOptionalDate(timeMs: number | undefined): Date | undefined {
  return timeMs === undefined ? undefined : new Date(timeMs);
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
