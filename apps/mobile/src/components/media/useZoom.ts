import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '@/theme/tokens';

const MAX_SCALE = 12;
const TOGGLE_SCALE = 2.5;

/** `x` and `y` translate the content's center from the viewport's center. */
type Transform = { scale: number; x: number; y: number };
type Point = { x: number; y: number };

interface Zoom {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
  /** Zooms without animation and centers the row at `focusRatio` of the content's height. */
  setZoom: (scale: number, focusRatio: number) => void;
  measureViewport: (event: LayoutChangeEvent) => void;
}

/** Limits the translation so that the content covers a viewport whose center is `center`. */
function clampTranslation({ scale, x, y }: Transform, center: Point): Transform {
  'worklet';
  const maxX = center.x * (scale - 1);
  const maxY = center.y * (scale - 1);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes the scale while the content under `focus` stays in position. */
function scaleAroundPoint(
  current: Transform,
  scale: number,
  focus: Point,
  center: Point,
): Transform {
  'worklet';
  const ratio = scale / current.scale;
  const x = current.x * ratio + (focus.x - center.x) * (1 - ratio);
  const y = current.y * ratio + (focus.y - center.y) * (1 - ratio);
  return clampTranslation({ scale, x, y }, center);
}

export function useZoom(): Zoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const center = useSharedValue<Point>({ x: 0, y: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });
  // A cached image can load before the first layout, which then applies the zoom again.
  const requestedZoomRef = useRef<{ scale: number; focusRatio: number }>(null);

  function applyRequestedZoom(viewportCenter: Point): void {
    if (!requestedZoomRef.current) return;
    const { scale, focusRatio } = requestedZoomRef.current;
    const y = (1 - 2 * focusRatio) * viewportCenter.y * scale;
    transform.set(clampTranslation({ scale, x: 0, y }, viewportCenter));
    setIsZoomed(scale > 1);
    if (viewportCenter.y > 0) requestedZoomRef.current = null;
  }

  function toggleZoomAt(focus: Point): void {
    const target = scaleAroundPoint(
      transform.get(),
      isZoomed ? 1 : TOGGLE_SCALE,
      focus,
      center.get(),
    );
    transform.set(withTiming(target, { duration: TRANSITION_DURATION_MS }));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(
        scaleAroundPoint(transform.get(), scale, { x: focalX, y: focalY }, center.get()),
      );
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setIsZoomed, transform.get().scale > 1);
    });

  // Disabled at scale 1, so that a drag scrolls the enclosing screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, center.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .runOnJS(true)
    .onStart(toggleZoomAt);

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    contentStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(center.get()),
    setZoom(scale, focusRatio) {
      requestedZoomRef.current = { scale, focusRatio };
      applyRequestedZoom(center.get());
    },
    measureViewport({ nativeEvent: { layout } }) {
      const viewportCenter = { x: layout.width / 2, y: layout.height / 2 };
      center.set(viewportCenter);
      applyRequestedZoom(viewportCenter);
    },
  };
}
