import type { OpeningStatus } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { Text } from '@/components/text/Text';
import type { ColorName } from '@/theme/colors';

/** Green and red are reserved for gluten information. */
const STATE_COLORS: Record<OpeningStatus['state'], ColorName> = {
  open: 'text',
  closed: 'accent',
  unknown: 'mutedText',
};

export function OpeningStatusText({ state, label, detail }: OpeningStatus): ReactNode {
  return (
    <Text variant="detail" color="mutedText">
      <Text variant={state === 'unknown' ? 'detail' : 'labelStrong'} color={STATE_COLORS[state]}>
        {label}
      </Text>
      {detail ? ` · ${detail}` : null}
    </Text>
  );
}
