import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { updateScan } from '@/stores/scans/scanActions';
import type { Scan } from '@/stores/scans/scanRecords';

export function ClaimSwitch({ scan }: { scan: Scan }): ReactNode {
  const session = useSession();
  const [setClaim] = useAsyncAction((hasConfirmedClaim: boolean) =>
    updateScan(session, scan.id, () => ({ hasConfirmedClaim })),
  );

  return (
    <ListGroup>
      <SwitchRow
        title="The packet says gluten-free"
        subtitle="It is usually on the front."
        isOn={scan.hasConfirmedClaim}
        onChange={setClaim}
      />
    </ListGroup>
  );
}
