import { zodResolver } from '@hookform/resolvers/zod';
import { shoppingLineSchema } from '@platesift/domain/shopping';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { IconButton } from '@/components/buttons/IconButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { playHaptic } from '@/hooks/haptics';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import { addLineToShoppingList } from '@/stores/recipes/shoppingActions';

const resolver = zodResolver(z.object({ line: shoppingLineSchema }));

export function AddItemField(): ReactNode {
  const session = useSession();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver,
    defaultValues: { line: '' },
  });
  useDiscardConfirmation(useFormState({ control }).isDirty);

  const [addLine] = useAsyncAction(
    async (line: string) => {
      await addLineToShoppingList(session, line);
      playHaptic('success');
      reset();
    },
    { onError: (error) => setError('line', { message: getErrorMessage(error) }) },
  );
  const submitForm = handleSubmit(({ line }) => addLine(line));

  return (
    <FormTextField
      control={control}
      name="line"
      label="Add an item"
      isLabelHidden
      placeholder="Add an item, like 2 lemons"
      enterKeyHint="done"
      submitBehavior="submit"
      onSubmitEditing={() => submitForm()}
      trailing={
        <IconButton
          icon="plus"
          variant="plain"
          tone="primary"
          accessibilityLabel="Add"
          onPress={submitForm}
        />
      }
    />
  );
}
