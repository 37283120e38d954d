import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

/** Distance by which a chip's touch target extends above and below its visible shape. */
export const CHIP_TOUCH_MARGIN = spacing.xs;

interface ChipFrameProps {
  backgroundColor: string;
  children: ReactNode;
}

export function ChipFrame({ backgroundColor, children }: ChipFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={[styles.shape, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: MIN_TOUCH_SIZE,
  },
  shape: {
    position: 'absolute',
    top: CHIP_TOUCH_MARGIN,
    bottom: CHIP_TOUCH_MARGIN,
    left: 0,
    right: 0,
    borderRadius: radii.sheet,
  },
});
