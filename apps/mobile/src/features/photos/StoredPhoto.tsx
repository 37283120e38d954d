import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/media/Icon';
import { usePhotoSource } from '@/features/session/usePhotoSource';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

interface StoredPhotoProps {
  photoKey: string;
  /** Omit it for a decorative thumbnail. */
  accessibilityLabel?: string;
  /** The side of a square thumbnail. Without it, the photo is as wide as its parent, at 4:3. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon shows in place of a photo that is loading or is not available on this device. */
export function StoredPhoto({
  photoKey,
  accessibilityLabel,
  size,
  style,
}: StoredPhotoProps): ReactNode {
  const source = usePhotoSource(photoKey);
  const { tints } = useTheme();
  const sizeStyle = size
    ? { width: size, height: size, borderRadius: radii.control }
    : styles.fullWidth;

  return (
    <View style={[styles.frame, sizeStyle, { backgroundColor: tints.neutral }, style]}>
      <Icon name="image-outline" color="neutral" />
      <Image
        source={source}
        recyclingKey={photoKey}
        contentFit="cover"
        accessible={accessibilityLabel !== undefined}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fullWidth: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
});
