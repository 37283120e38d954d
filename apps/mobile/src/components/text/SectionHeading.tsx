import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/components/buttons/Button';
import { InlineButton } from '@/components/buttons/InlineButton';
import { Row } from '@/components/layout/Row';
import { spacing } from '@/theme/tokens';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: Action;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <Row justify="space-between" style={action ? styles.withAction : styles.withoutAction}>
      <Text variant="labelStrong" color="mutedText" role="heading">
        {title}
      </Text>
      {action && <InlineButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The action's touch target supplies the space around the title.
  withAction: { marginBottom: -spacing.sm },
  withoutAction: { paddingTop: spacing.sm },
});
