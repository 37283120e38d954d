import { toLocalDay } from '@platesift/domain/diary';
import { daysInWeek } from 'date-fns/constants';
import { compact, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useRecords } from '@/features/session/useRecords';
import { formatDay } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import { selectEntriesByDay, type LocalEntry } from '@/stores/diary/selectors';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import type { WeekProps } from './WeekToolbar';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

export function DayStrip({
  dayIndex,
  todayIndex,
  lastDayIndex,
  weekStartIndex,
  selectDay,
}: WeekProps): ReactNode {
  const entriesByDay = selectEntriesByDay(useRecords('entries'));

  return (
    <Row gap="none" justify="center" role="radiogroup" aria-label="Day" style={styles.strip}>
      {range(weekStartIndex, weekStartIndex + daysInWeek).map((index) => (
        <DayButton
          key={index}
          day={toLocalDay(index)}
          entries={entriesByDay.get(index) ?? []}
          isSelected={index === dayIndex}
          isToday={index === todayIndex}
          isDisabled={index > lastDayIndex}
          onPress={() => selectDay(index)}
        />
      ))}
    </Row>
  );
}

interface DayButtonProps {
  day: string;
  entries: LocalEntry[];
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayButton({
  day,
  entries,
  isSelected,
  isToday,
  isDisabled,
  onPress,
}: DayButtonProps): ReactNode {
  const { colors } = useTheme();
  const getColorName = (colorName: ColorName): ColorName => (isSelected ? 'onTone' : colorName);
  const reactionCount = entries.filter(({ type }) => type === 'reaction').length;
  const label = compact([
    formatDay(day, 'full'),
    formatCount(entries.length, 'entry', 'entries'),
    reactionCount > 0 && formatCount(reactionCount, 'reaction'),
  ]).join(', ');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
    >
      <Text
        variant="caption"
        color={getColorName('mutedText')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDay(day, 'weekday')}
      </Text>
      <Text
        variant="bodyStrong"
        color={getColorName(isToday ? 'primary' : 'text')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {new Date(day).getUTCDate()}
      </Text>
      <Row gap="xs" style={styles.markers}>
        {entries.length > reactionCount && (
          <View
            style={[styles.entryMarker, { backgroundColor: colors[getColorName('primary')] }]}
          />
        )}
        {reactionCount > 0 && (
          <View
            style={[styles.reactionMarker, { backgroundColor: colors[getColorName('accent')] }]}
          />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // At a width of 320 points, this padding leaves 44 points for each day.
  strip: { paddingHorizontal: 6, paddingBottom: spacing.xs },
  day: {
    flex: 1,
    maxWidth: 52,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  markers: { height: 6 },
  entryMarker: { width: 6, height: 6, borderRadius: radii.full },
  reactionMarker: { width: 6, height: 6, transform: [{ rotate: '45deg' }] },
});
