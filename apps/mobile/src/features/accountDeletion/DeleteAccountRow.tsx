import { type ReactNode, useState } from 'react';
import { ListRow } from '@/components/lists/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        isDestructive
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteAccountSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
