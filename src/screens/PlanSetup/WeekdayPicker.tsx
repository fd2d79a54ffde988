import { xor } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addCalendarDays } from '../../domain/time/localDate';
import { formatDate } from '../../locales/format';
import { colors, radii, sizes, spacing } from '../../theme';

/** Any week serves to name the weekdays. */
const REFERENCE_MONDAY = '2001-01-01';

interface WeekdayPickerProps {
  /** ISO weekdays, ascending. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

export function WeekdayPicker({ value, onChange, error }: WeekdayPickerProps) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Row wrap justify="space-between">
        <Text weight="medium">{t('plan.setup.weekdays')}</Text>
        <Text color="secondaryText">{t('plan.setup.dayCount', { count: value.length })}</Text>
      </Row>
      <Row style={styles.days}>
        {range(1, 8).map(weekday => {
          const date = addCalendarDays(REFERENCE_MONDAY, weekday - 1);
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'weekday')}
              onPress={() =>
                onChange(xor(value, [weekday]).sort((first, second) => first - second))
              }
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text
                  variant="headline"
                  color={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatDate(date, 'weekdayInitial')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('plan.setup.weekdaysHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more width than the card's padding leaves.
  days: { marginHorizontal: -spacing.sm },
  target: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 3 },
  day: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.action },
});
