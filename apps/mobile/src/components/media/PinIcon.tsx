import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

/** The frame is the same for all pins, because Android draws a marker into a fixed bitmap. */
const FRAME_SIZE = 44;
const PROMINENT_SIZE = 34;
const REGULAR_SIZE = 26;
const MINIMIZED_SIZE = 13;

export interface PinAppearance {
  icon: IconName;
  tone: Tone;
  /** A prominent pin is larger, solid and drawn above the others. */
  isProminent: boolean;
  /** A minimized pin is a dot below the others, until it is selected. */
  isMinimized?: boolean;
}

/** A round map pin, centered on its coordinate. */
export function PinIcon({
  icon,
  tone,
  isProminent,
  isMinimized,
  isSelected,
}: PinAppearance & { isSelected: boolean }): ReactNode {
  const { colors, tints } = useTheme();
  const fullSize = isProminent ? PROMINENT_SIZE : REGULAR_SIZE;
  const unselectedSize = isMinimized ? MINIMIZED_SIZE : fullSize;
  const size = isSelected ? FRAME_SIZE : unselectedSize;
  const unselectedBorderColor = isProminent ? colors.background : colors[tone];
  const pinStyle = {
    width: size,
    height: size,
    backgroundColor: isProminent ? colors[tone] : tints[tone],
    borderColor: isSelected ? colors.text : unselectedBorderColor,
  };

  return (
    <View style={[styles.centered, styles.frame]} collapsable={false}>
      <View style={[styles.centered, styles.pin, pinStyle]}>
        {size > MINIMIZED_SIZE && (
          <Icon name={icon} size={Math.round(size * 0.55)} color={isProminent ? 'onTone' : tone} />
        )}
      </View>
    </View>
  );
}

export function getPinZIndex(
  { isProminent, isMinimized }: PinAppearance,
  isSelected: boolean,
): number {
  if (isSelected) return 3;
  if (isMinimized) return 0;
  return isProminent ? 2 : 1;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE },
  pin: { borderRadius: radii.full, borderWidth: 2 },
});
