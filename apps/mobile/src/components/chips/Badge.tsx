import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { Icon, type IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { tints } = useTheme();

  // The outer row keeps the badge at its content's width without overriding the parent's alignment.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tone] }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
});
