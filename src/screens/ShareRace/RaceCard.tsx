import { LinearGradient } from 'expo-linear-gradient';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { BrandMark } from '../../components/BrandMark';
import { KindTotals } from '../../components/KindTotals';
import { RaceStatusBadges } from '../../components/RaceStatusBadges';
import { RaceTimeline } from '../../components/RaceTimeline';
import { SegmentIcon } from '../../components/SegmentIcon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RaceResult } from '../../domain/analysis/eligibleRaces';
import { compareWithPersonalBest } from '../../domain/analysis/personalBests';
import { getKindTotals } from '../../domain/analysis/splitRows';
import type { Race, Segment } from '../../domain/schemas/race';
import { formatDuration, formatSignedDuration } from '../../domain/time/formatDuration';
import { formatDate, joinDetails } from '../../locales/format';
import { getCategoryLabel, getRaceName, getSegmentLabel } from '../../locales/labels';
import { colors, radii, spacing, tints } from '../../theme';

function StationTime({ segment }: { segment: Segment }) {
  const { t } = useTranslation();
  const durationSec = segment.assigned ? segment.durationSec : null;
  const time = durationSec === null ? t('common.noValue') : formatDuration(durationSec);
  return (
    <Column
      accessible
      aria-label={joinDetails(getSegmentLabel(segment.index), time)}
      align="center"
      gap="xs"
      style={styles.station}
    >
      <SegmentIcon segmentIndex={segment.index} size={28} isMuted={durationSec === null} />
      <Text variant="secondary" weight="semibold">
        {time}
      </Text>
    </Column>
  );
}

function SplitSummary({ segments }: { segments: Segment[] }) {
  return (
    <>
      <Column gap="md">
        <RaceTimeline segments={segments} height={20} />
        <KindTotals totalsSec={getKindTotals({ segments })} />
      </Column>
      <Row wrap style={styles.stations}>
        {segments
          .filter(segment => segment.kind === 'station')
          .map(segment => (
            <StationTime key={segment.index} segment={segment} />
          ))}
      </Row>
    </>
  );
}

interface RaceCardProps {
  ref: Ref<View>;
  race: RaceResult;
  races: readonly Race[];
}

/** The picture that is shared. It holds no heart rate, age or other personal detail. */
export function RaceCard({ ref, race, races }: RaceCardProps) {
  const { t } = useTranslation();
  const { deltaSec, isNewPersonalBest } = compareWithPersonalBest(races, race);
  return (
    // Android can capture only a view that is not collapsed into its parent.
    <View ref={ref} collapsable={false} style={styles.frame}>
      <LinearGradient colors={[tints.action, colors.card]} locations={[0, 0.7]} style={styles.card}>
        <Column>
          <Text variant="section" numberOfLines={3}>
            {getRaceName(race)}
          </Text>
          <Text variant="secondary" color="softText">
            {joinDetails(formatDate(race.date, 'date'), getCategoryLabel(race))}
          </Text>
        </Column>
        <Column gap="xs">
          <Text variant="hero" color="time">
            {formatDuration(race.totalSec)}
          </Text>
          <Row wrap gap="sm">
            {isNewPersonalBest && deltaSec !== null && (
              <Badge
                icon={Trophy}
                label={t('share.newPersonalBest', { delta: formatSignedDuration(deltaSec) })}
              />
            )}
            <RaceStatusBadges race={race} />
          </Row>
        </Column>
        {race.segments.length > 0 && <SplitSummary segments={race.segments} />}
        <Row gap="sm" justify="center">
          <BrandMark size={20} />
          <Text variant="headline">{t('share.brand')}</Text>
        </Row>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, since some apps show a picture's transparent corners as white.
  frame: { marginVertical: 'auto', backgroundColor: colors.canvas },
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.panel },
  stations: {
    rowGap: spacing.margin,
    paddingVertical: spacing.margin,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  station: { width: '25%' },
});
