import { zodResolver } from '@hookform/resolvers/zod';
import { parseBarcode } from '@platesift/domain/barcodes';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/buttons/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { Column } from '@/components/layout/Column';

const resolver = zodResolver(
  z.object({
    barcode: z
      .string()
      .transform((text) => parseBarcode(text))
      .pipe(z.string('That isn’t a barcode. Check each digit.')),
  }),
);

interface BarcodeFormProps {
  autoFocus?: boolean;
  /** Receives the canonical barcode. */
  onSubmit: (barcode: string) => void;
}

export function BarcodeForm({ autoFocus, onSubmit }: BarcodeFormProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { barcode: '' } });
  const submitForm = handleSubmit(({ barcode }) => onSubmit(barcode));

  return (
    <Column>
      <FormTextField
        control={control}
        name="barcode"
        label="Barcode number"
        placeholder="The digits under the bars"
        inputMode="numeric"
        autoFocus={autoFocus}
        autoComplete="off"
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Look up" onPress={submitForm} />
    </Column>
  );
}
