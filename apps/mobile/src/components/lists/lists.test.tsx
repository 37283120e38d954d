import { fireEvent, render, screen } from '@testing-library/react-native';
import { ItemCard } from './ItemCard';
import { SwipeRow } from './SwipeRow';
import { SwitchRow } from './SwitchRow';

it.each(['edit', 'delete'])('offers the %s swipe action to screen readers', (actionName) => {
  const onAction = jest.fn();
  render(
    <SwipeRow itemId="1" onEdit={() => onAction('edit')} onDelete={() => onAction('delete')}>
      <ItemCard title="Porridge" onPress={jest.fn()} />
    </SwipeRow>,
  );

  fireEvent(screen.getByRole('button', { name: 'Porridge' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onAction.mock.calls).toEqual([[actionName]]);
});

it.each([true, false])('toggles a switch from %s when its row is pressed', (isOn) => {
  const onChange = jest.fn();
  render(<SwitchRow title="Hide calories" isOn={isOn} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Hide calories', checked: isOn }));

  expect(onChange).toHaveBeenCalledWith(!isOn);
});
