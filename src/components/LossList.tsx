import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isVenueDependentSegment } from '../domain/analysis/weaknesses';
import { getCourseSegment } from '../domain/course/course';
import { formatSignedDuration } from '../domain/time/formatDuration';
import { describeDelta } from '../locales/describeDelta';
import { getSegmentLabel } from '../locales/labels';
import { colors, getDeltaColor, radii } from '../theme';
import { IconCircle } from './IconCircle';
import { getSegmentPictogram } from './pictograms';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Loss {
  segmentIndex: number;
  /** Negative for a gain. */
  lossSec: number;
}

function LossRow({ segmentIndex, lossSec, scaleSec }: Loss & { scaleSec: number }) {
  const { t } = useTranslation();
  const color = getDeltaColor(lossSec);
  const widthPercent = (Math.abs(lossSec) / scaleSec) * 100;
  return (
    <Row accessible gap="md">
      <IconCircle
        icon={getSegmentPictogram(segmentIndex)}
        color={getCourseSegment(segmentIndex).kind}
        size={40}
      />
      <Column fill gap="xs">
        <Row gap="sm">
          <Text variant="headline" fill>
            {getSegmentLabel(segmentIndex)}
          </Text>
          <Text variant="headline" color={color} isNumeric aria-label={describeDelta(lossSec)}>
            {formatSignedDuration(lossSec)}
          </Text>
        </Row>
        <View style={[styles.bar, { width: `${widthPercent}%`, backgroundColor: colors[color] }]} />
        {isVenueDependentSegment(segmentIndex) && (
          <Text variant="caption" color="secondaryText">
            {t('raceDetail.weaknesses.venueNote')}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface LossListProps {
  losses: readonly Loss[];
  /** The time that fills a bar. Defaults to the largest of `losses`. */
  scaleSec?: number;
}

/** Segments with the time that each one lost or gained, as bars on one scale. */
export function LossList({ losses, scaleSec = 1 }: LossListProps) {
  const largestSec = Math.max(scaleSec, ...losses.map(loss => Math.abs(loss.lossSec)));
  return (
    <Column gap="md">
      {losses.map(({ segmentIndex, lossSec }) => (
        <LossRow
          key={segmentIndex}
          segmentIndex={segmentIndex}
          lossSec={lossSec}
          scaleSec={largestSec}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
