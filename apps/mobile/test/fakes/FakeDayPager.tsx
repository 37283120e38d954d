import { Fragment } from 'react';
import { View } from 'react-native';
import type { DayPagerProps } from '@/services/dayPager';

export function FakeDayPager({ renderDay, ...props }: DayPagerProps) {
  return (
    <View testID="day-pager" {...props}>
      <Fragment key={props.dayIndex}>{renderDay(props.dayIndex)}</Fragment>
    </View>
  );
}
