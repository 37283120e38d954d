import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Column';
import { spacing } from '@/theme/tokens';
import { Text } from './Text';

interface PageHeadingProps {
  title: string;
  description?: string;
}

export function PageHeading({ title, description }: PageHeadingProps): ReactNode {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {description ? <Text color="mutedText">{description}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs },
});
