import { range } from 'es-toolkit';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { DayPagerProps } from '../dayPager';

const WINDOW_RADIUS_DAYS = 30;

/** PagerView needs a fixed list of pages, so a new one is mounted at the edge of each window. */
export function NativeDayPager(props: DayPagerProps): ReactNode {
  const [centerDayIndex, setCenterDayIndex] = useState(props.dayIndex);
  if (Math.abs(props.dayIndex - centerDayIndex) >= WINDOW_RADIUS_DAYS)
    setCenterDayIndex(props.dayIndex);

  const firstDayIndex = centerDayIndex - WINDOW_RADIUS_DAYS;
  const lastDayIndex = Math.min(centerDayIndex + WINDOW_RADIUS_DAYS, props.lastDayIndex);

  return (
    <PagerWindow
      key={`${firstDayIndex} ${lastDayIndex}`}
      {...props}
      firstDayIndex={firstDayIndex}
      lastDayIndex={lastDayIndex}
    />
  );
}

function PagerWindow({
  dayIndex,
  firstDayIndex,
  lastDayIndex,
  onDayChange,
  renderDay,
}: DayPagerProps & { firstDayIndex: number }): ReactNode {
  const pageIndex = dayIndex - firstDayIndex;
  const [initialPageIndex] = useState(pageIndex);
  const pagerRef = useRef<PagerView>(null);
  const visiblePageIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (visiblePageIndexRef.current === pageIndex) return;
    visiblePageIndexRef.current = pageIndex;
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  // PagerView also emits this event for its initial page and after `setPageWithoutAnimation`.
  function handlePageSelected(selectedPageIndex: number): void {
    if (visiblePageIndexRef.current === selectedPageIndex) return;
    visiblePageIndexRef.current = selectedPageIndex;
    onDayChange(firstDayIndex + selectedPageIndex);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={({ nativeEvent }) => handlePageSelected(nativeEvent.position)}
    >
      {range(firstDayIndex, lastDayIndex + 1).map((index) => (
        <View key={index} collapsable={false} aria-hidden={index !== dayIndex}>
          {Math.abs(index - dayIndex) <= 1 && renderDay(index)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
