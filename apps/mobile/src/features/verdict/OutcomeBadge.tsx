import type { LabelOutcome } from '@platesift/domain/contracts/labels';
import type { ReactNode } from 'react';
import { Badge } from '@/components/chips/Badge';
import { OUTCOME_DISPLAYS } from './outcomeDisplays';

export function OutcomeBadge({ outcome }: { outcome: LabelOutcome }): ReactNode {
  const { shortLabel, tone, outlineIcon } = OUTCOME_DISPLAYS[outcome];
  return <Badge label={shortLabel} tone={tone} icon={outlineIcon} />;
}
