import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Action } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { spacing } from '@/theme/tokens';

/** Four tiles fit one row of a 320-point screen, and wrap with larger text. */
const MIN_TILE_WIDTH = 66;

interface ActionTileProps extends Required<Action> {
  isPrimary?: boolean;
  accessibilityLabel?: string;
}

export function ActionTile({
  icon,
  label,
  onPress,
  isPrimary = false,
  accessibilityLabel,
}: ActionTileProps): ReactNode {
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const color = isPrimary ? 'onTone' : 'primary';

  return (
    <Card
      tone={isPrimary ? 'primary' : undefined}
      isSolid={isPrimary}
      padding="none"
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.tile, { minWidth }]}
    >
      <Column gap="xs" align="center" style={styles.content}>
        <Icon name={icon} color={color} />
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { paddingVertical: spacing.md },
});
