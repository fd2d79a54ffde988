import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { parseLocalDate, toLocalDate, type LocalDate } from '../domain/time/localDate';
import { useToday } from '../hooks/useToday';
import { formatDate } from '../locales/format';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import type { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateSheetProps extends Omit<SheetProps, 'children'> {
  value: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Called with the pressed day, after `onClose`. */
  onChange: (date: LocalDate) => void;
  /** Shown under the calendar. */
  children?: ReactNode;
}

type DayProps = ComponentProps<
  NonNullable<ComponentProps<typeof Calendar>['dayComponent']> & object
>;

const CALENDAR_THEME = {
  calendarBackground: colors.card,
  textSectionTitleColor: colors.secondaryText,
  textDayHeaderFontFamily: fonts.semibold,
  weekVerticalMargin: 0,
};

function Day({ date, state, marking, onPress }: DayProps) {
  if (!date) {
    return null;
  }
  const todayColor = state === 'today' ? 'action' : 'text';
  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'full')}
      aria-selected={marking?.selected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.cell, marking?.selected && styles.selected]}
    >
      <Text weight="medium" color={marking?.selected ? 'onAccent' : todayColor} isNumeric>
        {date.day}
      </Text>
    </Touchable>
  );
}

function MonthCalendar({
  value,
  minDate,
  maxDate,
  onChange,
}: Pick<DateSheetProps, 'value' | 'minDate' | 'maxDate' | 'onChange'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(value ?? today);

  function shiftMonth(monthCount: number) {
    setVisibleDate(toLocalDate(addMonths(parseLocalDate(visibleDate), monthCount)));
  }

  function renderPager(PagerIcon: Icon, label: string, monthCount: number) {
    return (
      <Touchable aria-label={label} onPress={() => shiftMonth(monthCount)} style={styles.cell}>
        <PagerIcon size={22} color={colors.action} />
      </Touchable>
    );
  }

  return (
    <>
      <Row style={styles.calendar}>
        {renderPager(ChevronsLeft, t('common.previousYear'), -12)}
        {renderPager(ChevronLeft, t('common.previousMonth'), -1)}
        <Text aria-live="polite" variant="headline" align="center" fill>
          {formatDate(visibleDate, 'monthAndYear')}
        </Text>
        {renderPager(ChevronRight, t('common.nextMonth'), 1)}
        {renderPager(ChevronsRight, t('common.nextYear'), 12)}
      </Row>
      <Calendar
        initialDate={visibleDate}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={1}
        hideArrows
        // A screen reader can still trigger the hidden arrows, by a swipe on the weekday row.
        onPressArrowLeft={() => shiftMonth(-1)}
        onPressArrowRight={() => shiftMonth(1)}
        disableMonthChange
        renderHeader={() => null}
        dayComponent={Day}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        onDayPress={day => onChange(day.dateString)}
        theme={CALENDAR_THEME}
        style={[styles.calendar, styles.sixWeeks]}
      />
    </>
  );
}

export function DateSheet({ isOpen, title, onClose, onChange, children, ...rest }: DateSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <MonthCalendar
        {...rest}
        onChange={date => {
          onClose();
          onChange(date);
        }}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.margin },
  // A constant height keeps the month buttons under the thumb while paging.
  sixWeeks: { minHeight: 7 * sizes.touchTarget },
  cell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.action },
});
