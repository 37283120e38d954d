import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { NativeDateTimeField } from './NativeDateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Each dialog adds its increment to the time that it was opened with, or is dismissed for null. */
it.each([
  { mode: 'datetime', increments: { date: 100, time: 1 }, expectedCalls: [[1101]] },
  { mode: 'date', increments: { date: 100, time: 1 }, expectedCalls: [[1100]] },
  { mode: 'time', increments: { date: 100, time: 1 }, expectedCalls: [[1001]] },
  { mode: 'datetime', increments: { date: null, time: 1 }, expectedCalls: [] },
  { mode: 'datetime', increments: { date: 100, time: null }, expectedCalls: [] },
] as const)(
  'reports $expectedCalls in mode $mode after the dialogs $increments',
  async ({ mode, increments, expectedCalls }) => {
    const onChange = jest.fn();
    jest.mocked(DateTimePickerAndroid.open).mockImplementation((dialog) => {
      const increment = increments[dialog.mode!];
      if (increment === null) dialog.onDismiss!();
      else dialog.onValueChange!({} as never, new Date(dialog.value.getTime() + increment));
    });
    render(
      <NativeDateTimeField
        label="Time"
        mode={mode}
        valueMs={1000}
        onChange={onChange}
        renderTrigger={(openPicker) => <Text onPress={openPicker}>Edit</Text>}
      />,
    );

    await fireEventAsync.press(screen.getByText('Edit'));

    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);
