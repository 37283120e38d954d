import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/buttons/Button';
import { FormTextField } from './FormTextField';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';

function NameForm({ onSave }: { onSave: (name: string) => void }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(z.object({ name: z.string().min(1, 'Enter a name.') })),
  });

  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={handleSubmit(({ name }) => onSave(name))} />
    </>
  );
}

describe('FormTextField', () => {
  it('submits the typed text', async () => {
    const onSave = jest.fn();
    render(<NameForm onSave={onSave} />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Oatcakes');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(onSave).toHaveBeenCalledWith('Oatcakes'));
  });

  it('shows a validation error until the text is corrected', async () => {
    render(<NameForm onSave={jest.fn()} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Name'), 'Oatcakes');
    await waitFor(() => expect(screen.queryAllByRole('alert').length).toBe(0));
  });
});

it('clears a search field', () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Search" value="egg" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('reports the value of a pressed segment', () => {
  const onChange = jest.fn();
  const options = [7, 30].map((value) => ({ value, label: `${value} days` }));
  render(
    <SegmentedControl
      options={options}
      value={7}
      onChange={onChange}
      accessibilityLabel="Period"
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: '30 days', checked: false }));

  expect(onChange).toHaveBeenCalledWith(30);
});

it.each([
  [1, 2],
  [4, 3],
])('steps from the limit %d only to %d', (value, expected) => {
  const onChange = jest.fn();
  render(
    <Stepper
      value={value}
      min={1}
      max={4}
      onChange={onChange}
      valueLabel={`Serves ${value}`}
      name="servings"
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Decrease servings' }));
  fireEvent.press(screen.getByRole('button', { name: 'Increase servings' }));

  expect(onChange.mock.calls).toEqual([[expected]]);
});
