import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getRangePercent } from '../../domain/prediction/predictFinishTime';
import { colors, spacing } from '../../theme';

const COLUMN_COUNT = 5;
const BAR_HEIGHT_PER_PERCENT = 4;

/** Shows the range's width by race count, with at least one column after `raceCount`. */
export function NarrowingCard({ raceCount }: { raceCount: number }) {
  const { t } = useTranslation();
  const firstCount = Math.max(0, raceCount + 2 - COLUMN_COUNT);

  return (
    <Card gap="md">
      <Text role="heading" variant="headline">
        {t('predictor.narrowing.title')}
      </Text>
      <Row align="flex-end">
        {range(firstCount, firstCount + COLUMN_COUNT).map(count => {
          const percent = getRangePercent(count);
          const isCurrent = count === raceCount;
          const textColor = isCurrent ? 'run' : 'secondaryText';
          const barStyle = {
            height: percent * BAR_HEIGHT_PER_PERCENT,
            backgroundColor: isCurrent ? colors.run : colors.divider,
          };
          return (
            <Column
              key={count}
              accessible
              aria-label={t('predictor.narrowing.column', { count, percent })}
              align="center"
              gap="xs"
              fill
            >
              <Text
                variant="caption"
                weight="semibold"
                color={textColor}
                maxFontSizeMultiplier={1.1}
              >
                {t('predictor.narrowing.percent', { percent })}
              </Text>
              <View style={[styles.bar, barStyle]} />
              <Text variant="caption" color={textColor}>
                {count}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('predictor.narrowing.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { width: spacing.xl, borderRadius: 6 },
});
