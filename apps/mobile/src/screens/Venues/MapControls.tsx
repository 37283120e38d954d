import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { IsOnSurfaceContext } from '@/theme/fillColor';
import { GUTTER, spacing } from '@/theme/tokens';
import { LegendButton } from './LegendButton';
import { useLocateUser } from './useLocateUser';

interface MapControlsProps {
  /** Absent until the user moves the map. */
  onSearchArea?: () => void;
  onLocated: () => void;
}

export function MapControls({ onSearchArea, onLocated }: MapControlsProps): ReactNode {
  const [locateUser, isLocating] = useLocateUser(onLocated);

  return (
    <IsOnSurfaceContext value>
      <Row gap="sm" justify="space-between" isWrapping style={styles.controls}>
        <LegendButton />
        {onSearchArea && (
          <Button icon="refresh" label="Search this area" isCompact onPress={onSearchArea} />
        )}
        <IconButton
          icon="crosshairs-gps"
          tone="primary"
          accessibilityLabel="Show places near me"
          isDisabled={isLocating}
          onPress={locateUser}
        />
      </Row>
    </IsOnSurfaceContext>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.md,
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'box-none',
  },
});
