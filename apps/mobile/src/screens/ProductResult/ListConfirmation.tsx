import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/text/Text';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { confirmWholeList } from '@/stores/scans/scanActions';
import type { Scan } from '@/stores/scans/scanRecords';
import { useScanNavigation } from './useScanNavigation';

interface ListConfirmationProps {
  scan: Scan;
  /** True when confirming is the screen's main action. */
  isPrimary?: boolean;
}

export function ListConfirmation({ scan, isPrimary = false }: ListConfirmationProps): ReactNode {
  const session = useSession();
  const { editText } = useScanNavigation(scan.id);
  const [confirmList] = useAsyncAction(() => confirmWholeList(session, scan));

  return (
    <Column>
      <Text variant={isPrimary ? 'bodyStrong' : 'label'}>
        Check the packet: is this the whole list, with any “may contain” line?
      </Text>
      <ButtonRow>
        <Button label="No, edit it" variant="secondary" isCompact={!isPrimary} onPress={editText} />
        <Button
          label="Yes, that’s all"
          variant={isPrimary ? 'primary' : 'secondary'}
          isCompact={!isPrimary}
          onPress={confirmList}
        />
      </ButtonRow>
    </Column>
  );
}
