import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { Icon, type IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

export interface StatusLabelProps {
  label: string;
  icon: IconName;
  color?: ColorName;
}

/** As tall as a `Badge`, so that a card keeps its height when one replaces the other. */
export function StatusLabel({ label, icon, color = 'mutedText' }: StatusLabelProps): ReactNode {
  return (
    <Row gap="xs" style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingVertical: 3, paddingRight: spacing.xs },
});
