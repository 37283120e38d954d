import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playHaptic } from '@/hooks/haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Called without the press event, so a handler's optional parameters keep their defaults. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled appearance and its selection haptic. */
export function Touchable({
  onPress,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isSelectable = pressableProps['aria-checked'] !== undefined;

  function handlePress(): void {
    if (isSelectable) playHaptic('selection');
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
