import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScaledSize, ScrollView, useWindowDimensions } from 'react-native';

import { Text, Touchable } from '../../components/ui';
import { formatDate } from '../../domain/dateLabels';
import { getSearchableDates } from '../../domain/timetableSearch';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const DAY_WIDTH = 60;
/** How many days stay visible before the selected one. */
const LEADING_DAY_COUNT = 2;

/** Returns a width near `DAY_WIDTH` at which the screen's edge halves a day, as a hint to scroll. */
function getDayWidth({ width, fontScale }: ScaledSize): number {
  const availableWidth = width - SPACING.gutter;
  const wholeDayCount = Math.floor(
    availableWidth / (DAY_WIDTH * Math.max(1, fontScale) + SPACING.sm),
  );
  return availableWidth / (wholeDayCount + 0.5) - SPACING.sm;
}

interface DateStripProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DateStrip({ today, selectedDate, onSelect }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const dates = useMemo(() => getSearchableDates(today), [today]);
  const dayWidth = getDayWidth(useWindowDimensions());
  const scrollOffset =
    Math.max(0, dates.indexOf(selectedDate) - LEADING_DAY_COUNT) * (dayWidth + SPACING.sm);

  function scrollToSelectedDate(): void {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }
  useEffect(scrollToSelectedDate, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('timetable.date')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelectedDate}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={formatDate(date, 'long')}
            onPress={() => onSelect(date)}
            style={[styles.day, { width: dayWidth }, isSelected && styles.selectedDay]}
          >
            <Text variant="caption" color={isSelected ? 'headerControl' : 'headerMutedText'}>
              {date === today ? t('common.today') : formatDate(date, 'weekday')}
            </Text>
            <Text
              weight="semibold"
              isNumeric
              color={isSelected ? 'headerBackground' : 'headerText'}
            >
              {formatDate(date, 'dayOfMonth')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter, marginTop: SPACING.xs },
  days: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  day: {
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: RADIUS.control,
    backgroundColor: colors.headerControl,
  },
  selectedDay: { backgroundColor: colors.headerText },
}));
