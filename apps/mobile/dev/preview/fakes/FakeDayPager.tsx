import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { DayPagerProps } from '@/services/dayPager';

const MIN_SWIPE_DISTANCE = 60;

/** Changes the day after a horizontal drag, without animation. */
export function FakeDayPager({
  dayIndex,
  lastDayIndex,
  onDayChange,
  renderDay,
}: DayPagerProps): ReactNode {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const newDayIndex = dayIndex - Math.sign(translationX);
      if (newDayIndex <= lastDayIndex) onDayChange(newDayIndex);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={{ flex: 1 }}>
        <View key={dayIndex} style={{ flex: 1 }}>
          {renderDay(dayIndex)}
        </View>
      </View>
    </GestureDetector>
  );
}
