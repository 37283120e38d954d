import { Image, type ImageLoadEventData, type ImageProps } from 'expo-image';
import { type ReactNode, useRef } from 'react';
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
  /** Starts a tall image zoomed to the viewport's width, centered at this ratio of its height. */
  focusRatio?: number;
}

export function ZoomableImage({
  source,
  accessibilityLabel,
  aspectRatio,
  focusRatio,
}: ZoomableImageProps): ReactNode {
  const { gesture, contentStyle, isZoomed, toggleZoom, setZoom, measureViewport } = useZoom();
  const hasLoadedRef = useRef(false);
  const viewportAspectRatio = aspectRatio ?? 4 / 3;

  function applyInitialZoom({ source: { width, height } }: ImageLoadEventData): void {
    // The image loads again when an upload moves its file, which must not reset the user's zoom.
    if (focusRatio === undefined || hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    setZoom(Math.max(1, (viewportAspectRatio * height) / width), focusRatio);
  }

  return (
    <Card padding="none">
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={measureViewport}
          style={{ aspectRatio: viewportAspectRatio }}
        >
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <Image
              source={source}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={applyInitialZoom}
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
