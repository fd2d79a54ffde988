import { useTranslation } from 'react-i18next';

import { getHeartRateZone, ZONE_COUNT } from '../../domain/heartRate/zones';
import { getHeartRateBpm } from '../../domain/timer/readings';
import { ProgressRing } from '../ProgressRing';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { LiveFigure } from './LiveFigure';
import { useActivity, type ActivitySource } from './useActivity';
import { useIsShortScreen } from './useIsShortScreen';

/** Room for three digits, so that the ring does not shift as the rate changes. */
const FIGURE_WIDTH_RATIO = 1.95;

/** The heart rate beside a ring that fills with its zone. Shows "--" without a fresh reading. */
export function HeartRateFigure({ source }: { source: ActivitySource }) {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const bpm = useActivity(source, ({ timer }) => getHeartRateBpm(timer));
  const zoneFloorsBpm = useActivity(source, ({ program }) => program.zoneFloorsBpm);
  const zone = bpm && zoneFloorsBpm && getHeartRateZone(bpm, zoneFloorsBpm);
  const fontSize = isShort ? 30 : 40;
  const label = zone
    ? t('liveRace.heartRate.reading', { bpm, zone })
    : t('liveRace.heartRate.noReading');
  return (
    <Row accessible aria-label={label} gap="gap">
      <ProgressRing
        progress={(zone ?? 0) / ZONE_COUNT}
        size={isShort ? 50 : 64}
        strokeWidth={isShort ? 6 : 8}
        color="alert"
      >
        <Text variant="headline" color="alert" allowFontScaling={false}>
          {zone ? t('liveRace.heartRate.zone', { zone }) : t('common.noValue')}
        </Text>
      </ProgressRing>
      <Column style={{ minWidth: fontSize * FIGURE_WIDTH_RATIO }}>
        <LiveFigure testID="heartRate" fontSize={fontSize} color="alert">
          {bpm === null ? t('common.noValue') : String(bpm)}
        </LiveFigure>
        <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.1}>
          {t('liveRace.heartRate.unit')}
        </Text>
      </Column>
    </Row>
  );
}
