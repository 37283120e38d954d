import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { spacing } from '@/theme/tokens';

interface ActionTileProps extends Required<Action> {
  isPrimary?: boolean;
  accessibilityLabel?: string;
}

export function ActionTile({
  icon,
  label,
  onPress,
  isPrimary = false,
  accessibilityLabel = label,
}: ActionTileProps): ReactNode {
  const color = isPrimary ? 'onTone' : 'primary';

  return (
    <Card
      tone={isPrimary ? 'primary' : undefined}
      isSolid={isPrimary}
      padding="xs"
      gap="xs"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Four tiles share a row, and wrap when large text widens them.
  tile: { flexGrow: 1, minWidth: '21%', alignItems: 'center', paddingVertical: spacing.md },
});
