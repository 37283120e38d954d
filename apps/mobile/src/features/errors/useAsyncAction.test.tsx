import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ApiError } from '@/api/ApiError';
import { UiProvider } from '@/components/layout/UiProvider';
import { ServicesContext } from '@/services/servicesContext';
import { createFakeAppServices } from '../../../test/fakes/createFakeAppServices';
import { useAsyncAction } from './useAsyncAction';

function SaveControl({ action }: { action: () => Promise<unknown> }) {
  const [runAction, isPending] = useAsyncAction(action);
  return <Text onPress={runAction}>{isPending ? 'Saving' : 'Save'}</Text>;
}

async function startAction(action: () => Promise<unknown>) {
  const reportError = jest.fn();
  render(
    <ServicesContext value={{ ...createFakeAppServices(), reportError }}>
      <UiProvider appearance="light">
        <SaveControl action={action} />
      </UiProvider>
    </ServicesContext>,
  );
  await act(async () => void fireEvent.press(screen.getByText('Save')));
  return { reportError };
}

it('ignores a second press while the action is pending', async () => {
  const action = jest.fn(() => new Promise(() => {}));
  await startAction(action);

  fireEvent.press(screen.getByText('Saving'));

  expect(action).toHaveBeenCalledTimes(1);
});

it.each([
  [new ApiError('offline'), /can’t be reached/, 0],
  [new TypeError('Unexpected'), /Something went wrong/, 1],
])(
  'shows a message for %p, and reports it only if unexpected',
  async (error, expectedMessage, expectedReportCount) => {
    const { reportError } = await startAction(() => Promise.reject(error));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(reportError).toHaveBeenCalledTimes(expectedReportCount);
  },
);

it('can run again after a failure', async () => {
  const action = jest.fn().mockRejectedValueOnce(new ApiError('timeout'));
  await startAction(action);

  fireEvent.press(screen.getByText('Save'));

  expect(action).toHaveBeenCalledTimes(2);
});
