import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { spacing } from '@/theme/tokens';
import { useZoom } from './useZoom';

interface ZoomableImageProps {
  source: ImageProps['source'];
  accessibilityLabel: string;
  aspectRatio?: number;
}

export function ZoomableImage({
  source,
  accessibilityLabel,
  aspectRatio,
}: ZoomableImageProps): ReactNode {
  const { gesture, contentStyle, isZoomed, toggleZoom, measureViewport } = useZoom();

  return (
    <Card padding="none">
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={measureViewport}
          style={{ aspectRatio: aspectRatio ?? 4 / 3 }}
        >
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <Image
              source={source}
              contentFit="contain"
              allowDownscaling={false}
              accessible
              accessibilityLabel={accessibilityLabel}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          accessibilityLabel={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
