import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { IsOnSurfaceContext } from '@/theme/fillColor';
import { GUTTER, spacing } from '@/theme/tokens';
import { LegendButton } from './LegendButton';
import { LocateButton } from './LocateButton';

interface MapControlsProps {
  /** Absent until the user moves the map. */
  onSearchArea?: () => void;
  onLocated: () => void;
}

export function MapControls({ onSearchArea, onLocated }: MapControlsProps): ReactNode {
  return (
    <IsOnSurfaceContext value>
      <Row gap="sm" justify="space-between" isWrapping style={styles.controls}>
        <LegendButton />
        {onSearchArea && (
          <Button icon="refresh" label="Search this area" isCompact onPress={onSearchArea} />
        )}
        <LocateButton onLocated={onLocated} />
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
