import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import type { Tone } from '@/theme/colors';
import { IsOnSurfaceContext, useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing, type SpacingName } from '@/theme/tokens';

/** Lets a wrapper attach actions to a pressable card, the element that a screen reader focuses. */
export const CardActionsContext = createContext<
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>
>({});

interface CardProps {
  tone?: Tone;
  /** Fills the card with `tone` itself instead of its tint. */
  isSolid?: boolean;
  padding?: SpacingName;
  gap?: SpacingName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone,
  isSolid = false,
  padding = 'lg',
  gap = 'md',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const { colors, tints } = useTheme();
  const fillColor = useFillColor();
  const isOnSurface = use(IsOnSurfaceContext);
  const actionProps = use(CardActionsContext);

  const toneColors = isSolid ? colors : tints;
  const backgroundColor = tone ? toneColors[tone] : fillColor;
  const cardStyle = [
    styles.card,
    { backgroundColor, padding: spacing[padding], gap: spacing[gap] },
    style,
  ];

  return (
    <IsOnSurfaceContext value={tone !== undefined || !isOnSurface}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          aria-label={accessibilityLabel}
          style={cardStyle}
          {...actionProps}
        >
          {children}
        </Touchable>
      ) : (
        <View
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          style={cardStyle}
        >
          {children}
        </View>
      )}
    </IsOnSurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
});
