import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ServicesContext } from '../servicesContext';
import { NativeDateTimeField } from './NativeDateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker(mode) {
  const onChange = jest.fn();
  const reportError = jest.fn();
  render(
    <ServicesContext value={{ reportError } as never}>
      <NativeDateTimeField
        label="Time"
        mode={mode}
        valueMs={1000}
        onChange={onChange}
        renderTrigger={(onPress) => <Text onPress={onPress}>Edit</Text>}
      />
    </ServicesContext>,
  );
  await fireEventAsync.press(screen.getByText('Edit'));
  return { onChange, reportError };
}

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
    jest.mocked(DateTimePickerAndroid.open).mockImplementation((dialog) => {
      const increment = increments[dialog.mode!];
      if (increment === null) dialog.onDismiss!();
      else dialog.onValueChange!({} as never, new Date(dialog.value.getTime() + increment));
    });

    const { onChange } = await openPicker(mode);

    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);

it('reports a dialog that fails to open', async () => {
  const error = new Error('No activity');
  jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onError }) => onError!(error));

  const { reportError } = await openPicker('date');

  expect(reportError).toHaveBeenCalledWith(error);
});
