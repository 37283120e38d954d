import { fireEvent, render, screen } from '@testing-library/react-native';
import { lightTheme } from '@/theme/colors';
import { HighlightedText } from './HighlightedText';
import type { Highlight } from './textSegments';

const TEXT = 'Rice, barley malt, salt';
const BARLEY_MALT: Highlight = { start: 6, end: 17, tone: 'danger' };

it('calls the handler of a pressed range', () => {
  const onPress = jest.fn();
  render(<HighlightedText text={TEXT} highlights={[{ ...BARLEY_MALT, onPress }]} />);

  fireEvent.press(screen.getByRole('link', { name: 'barley malt' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('gives overlapping text to the first highlight', () => {
  render(
    <HighlightedText
      text={TEXT}
      highlights={[BARLEY_MALT, { start: 0, end: 12, tone: 'neutral' }]}
    />,
  );

  expect(screen.getByText('barley malt')).toHaveStyle({ color: lightTheme.colors.danger });
  expect(screen.getByText('Rice,')).toHaveStyle({ color: lightTheme.colors.neutral });
});

it('keeps the whole text when a range exceeds its length', () => {
  render(<HighlightedText text={TEXT} highlights={[{ start: 19, end: 99, tone: 'warning' }]} />);

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});
