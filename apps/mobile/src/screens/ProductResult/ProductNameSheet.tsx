import { zodResolver } from '@hookform/resolvers/zod';
import { productSubmissionRequestSchema } from '@platesift/domain/contracts/labels';
import { MAX_PRODUCT_NAME_LENGTH } from '@platesift/domain/records';
import { collapseWhitespace } from '@platesift/domain/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/buttons/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/overlays/Sheet';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { playHaptic } from '@/hooks/haptics';
import { updateScan } from '@/stores/scans/scanActions';
import type { Scan } from '@/stores/scans/scanRecords';

const resolver = zodResolver(productSubmissionRequestSchema.pick({ name: true }), {
  error: () => `Keep the name to ${MAX_PRODUCT_NAME_LENGTH} characters.`,
});

interface ProductNameSheetProps {
  scan: Scan;
  isOpen: boolean;
  onClose: () => void;
}

export function ProductNameSheet({ scan, isOpen, onClose }: ProductNameSheetProps): ReactNode {
  const session = useSession();
  const { control, handleSubmit, setError } = useForm({
    resolver,
    values: { name: scan.productName ?? '' },
  });

  const [saveName, isSaving] = useAsyncAction(
    async (name: string) => {
      await updateScan(session, scan.id, () => ({ productName: collapseWhitespace(name) || null }));
      playHaptic('success');
      onClose();
    },
    { onError: (error) => setError('name', { message: getErrorMessage(error) }) },
  );
  const submitForm = handleSubmit(({ name }) => saveName(name));

  return (
    <Sheet title="Name this product" isOpen={isOpen} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Product name"
        placeholder="As it appears on the packet"
        hint={scan.barcode ? 'Other shoppers who scan this barcode may see the name.' : undefined}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save name" isLoading={isSaving} onPress={submitForm} />
    </Sheet>
  );
}
