import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { radii } from '@/theme/tokens';
import { Skeleton } from './Skeleton';

/** Placeholders in the shape of `ItemCard`. */
export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" aria-busy>
      {range(rowCount).map((index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={48} height={48} radius={radii.control} />
            <Column gap="sm" isFlexible>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={16} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
