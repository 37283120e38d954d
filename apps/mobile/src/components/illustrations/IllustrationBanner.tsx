import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { Illustration, type IllustrationName } from './Illustration';

export interface IllustrationBannerProps {
  names: readonly [left: IllustrationName, center: IllustrationName, right: IllustrationName];
  tone: Tone;
}

/** Three drawings on a tinted card, the center one on a plate. */
export function IllustrationBanner({
  names: [left, center, right],
  tone,
}: IllustrationBannerProps): ReactNode {
  const backgroundColor = useTheme().colors.background;

  return (
    <Card tone={tone} padding="md">
      <Row gap="lg" justify="center">
        <View style={[styles.tile, styles.leftTile, { backgroundColor }]}>
          <Illustration name={left} size={44} />
        </View>
        <View style={[styles.plate, { backgroundColor }]}>
          <Illustration name={center} size={68} />
        </View>
        <View style={[styles.tile, styles.rightTile, { backgroundColor }]}>
          <Illustration name={right} size={44} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plate: { padding: spacing.lg, borderRadius: radii.full },
  tile: { padding: spacing.sm, borderRadius: radii.card, borderCurve: 'continuous' },
  leftTile: { transform: [{ translateY: spacing.sm }, { rotate: '-8deg' }] },
  rightTile: { transform: [{ translateY: -spacing.sm }, { rotate: '7deg' }] },
});
