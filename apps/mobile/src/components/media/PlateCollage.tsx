import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme/colors';
import { BrandMark } from './BrandMark';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Tile {
  icon: IconName;
  tone: Tone;
}

interface PlateCollageProps {
  tiles: readonly [Tile, Tile, Tile];
  /** Width of the whole illustration. */
  size?: number;
}

const TILE_POSITIONS: ViewStyle[] = [
  { top: '4%', left: '1%', transform: [{ rotate: '-8deg' }] },
  { top: '20%', right: '1%', transform: [{ rotate: '7deg' }] },
  { bottom: '1%', left: '11%', transform: [{ rotate: '5deg' }] },
];

/** The plate with three icon tiles around its rim. */
export function PlateCollage({ tiles, size = 280 }: PlateCollageProps): ReactNode {
  return (
    <View aria-hidden style={[styles.collage, { width: size }]}>
      <BrandMark size={Math.round(size * 0.82)} />
      {tiles.map((tile, index) => (
        <View key={index} style={[styles.tile, TILE_POSITIONS[index]]}>
          <IconTile {...tile} size={Math.round(size * 0.2)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { alignSelf: 'center', alignItems: 'center' },
  tile: { position: 'absolute' },
});
