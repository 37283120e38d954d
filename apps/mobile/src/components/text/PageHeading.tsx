import type { ReactNode } from 'react';
import { Column } from '../layout/Column';
import { Text } from './Text';

interface PageHeadingProps {
  title: string;
  description?: string;
}

export function PageHeading({ title, description }: PageHeadingProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {description ? <Text color="mutedText">{description}</Text> : null}
    </Column>
  );
}
