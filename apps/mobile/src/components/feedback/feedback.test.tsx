import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text } from '@/components/text/Text';
import { ErrorBoundary } from './ErrorBoundary';
import type { SnackbarContent } from './Snackbar';
import { SnackbarProvider, useSnackbar } from './SnackbarProvider';

describe('snackbar', () => {
  function renderSnackbarProvider() {
    const { result } = renderHook(useSnackbar, { wrapper: SnackbarProvider });
    return (content: SnackbarContent) => act(() => result.current(content));
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('announces its message to screen readers', () => {
    const showSnackbar = renderSnackbarProvider();

    showSnackbar({ message: 'Scan deleted' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Scan deleted');
  });

  it('shows a replacing message for the full duration', () => {
    const showSnackbar = renderSnackbarProvider();
    showSnackbar({ message: 'Meal saved' });
    act(() => jest.advanceTimersByTime(2000));

    showSnackbar({ message: 'Drink saved' });
    act(() => jest.advanceTimersByTime(2000));
    expect(screen.getByText('Drink saved')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Drink saved')).toBeNull();
  });

  it('runs its action and closes', () => {
    const onPress = jest.fn();
    const showSnackbar = renderSnackbarProvider();
    showSnackbar({ message: 'Meal saved', action: { label: 'Undo', onPress } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Meal saved')).toBeNull();
  });
});

it('reports a render error and renders the children again on retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('Render failed');
  const onError = jest.fn();
  const Child = jest.fn().mockImplementation(() => {
    throw error;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(error);

  Child.mockImplementation(() => <Text>Diary</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Diary')).toBeOnTheScreen();
});
