import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { ProgressBar } from './ProgressBar';

interface StepProgressProps {
  /** Counted from 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactNode {
  return (
    <Row gap="sm" accessible role="progressbar" aria-label={`Step ${stepNumber} of ${stepCount}`}>
      {range(stepCount).map((index) => (
        <Column key={index} isFlexible>
          <ProgressBar ratio={index < stepNumber ? 1 : 0} isThin />
        </Column>
      ))}
    </Row>
  );
}
