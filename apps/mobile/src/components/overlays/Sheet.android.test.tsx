import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { SnackbarProvider, useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Text } from '@/components/text/Text';
import { Sheet } from './Sheet';
import { SheetContainer, SheetProvider } from './SheetProvider';

function renderSheet({ isOpen = true, isDismissible = true } = {}) {
  const onClose = jest.fn();
  render(
    <Sheet title="Sort" isOpen={isOpen} isDismissible={isDismissible} onClose={onClose}>
      <Text>Newest first</Text>
    </Sheet>,
  );
  return { onClose };
}

it('mounts no content while closed', () => {
  renderSheet({ isOpen: false });

  expect(screen.queryByText('Newest first')).toBeNull();
});

it('calls onClose from its close button', () => {
  const { onClose } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses an earlier snackbar when it opens', () => {
  function Example({ isOpen }: { isOpen: boolean }) {
    const showSnackbar = useSnackbar();
    return (
      <>
        <Button label="Save" onPress={() => showSnackbar({ message: 'Meal saved' })} />
        <Sheet isOpen={isOpen} onClose={jest.fn()}>
          <Text>Newest first</Text>
        </Sheet>
      </>
    );
  }
  render(<Example isOpen={false} />, { wrapper: SnackbarProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('Meal saved')).toBeOnTheScreen();

  screen.rerender(<Example isOpen />);

  expect(screen.queryByText('Meal saved')).toBeNull();
});

it.each([
  [true, 1],
  [false, 0],
])('consumes the Android back press when isDismissible is %s', (isDismissible, closeCount) => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = renderSheet({ isDismissible });
  const handleBackPress = addEventListener.mock.lastCall![1] as () => boolean;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(closeCount);
});

it('hides the screens from TalkBack only while a sheet is presented', () => {
  function Example({ isPresented }: { isPresented: boolean }) {
    return (
      <SheetProvider>
        <Text>Diary</Text>
        <View>{isPresented && <SheetContainer />}</View>
      </SheetProvider>
    );
  }
  render(<Example isPresented />);
  expect(screen.queryByText('Diary')).toBeNull();

  screen.rerender(<Example isPresented={false} />);

  expect(screen.getByText('Diary')).toBeOnTheScreen();
});
