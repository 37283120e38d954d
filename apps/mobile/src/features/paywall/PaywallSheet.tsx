import { type ReactNode, use } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { PaywallRequestContext } from './PaywallProvider';

export function PaywallSheet(): ReactNode {
  const request = use(PaywallRequestContext);

  return (
    <Sheet
      title="Platesift Premium"
      isOpen={request !== null}
      onClose={() => request?.closePaywall(false)}
    >
      <Text>This is part of Premium.</Text>
    </Sheet>
  );
}
