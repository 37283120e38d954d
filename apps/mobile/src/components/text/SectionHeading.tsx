import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import type { Action } from '../buttons/Button';
import { InlineButton } from '../buttons/InlineButton';
import { Row } from '../layout/Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: Action;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <Row justify="space-between" style={!action && styles.withoutAction}>
      <Text variant="labelStrong" color="mutedText" role="heading">
        {title}
      </Text>
      {action && <InlineButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  withoutAction: { paddingTop: spacing.sm },
});
