import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { RaceStatusBadges } from '../../components/RaceStatusBadges';
import { RaceTimeline } from '../../components/RaceTimeline';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isEligibleRace } from '../../domain/analysis/eligibleRaces';
import { compareWithPersonalBest } from '../../domain/analysis/personalBests';
import type { Race } from '../../domain/schemas/race';
import { formatDuration, formatSignedDuration } from '../../domain/time/formatDuration';
import { useRecords } from '../../hooks/useRecords';
import { formatDate } from '../../locales/format';
import { colors, getDeltaColor } from '../../theme';

function ResultBadge({ race, races }: { race: Race; races: readonly Race[] }) {
  const { t } = useTranslation();
  const { deltaSec, isNewPersonalBest } = useMemo(
    () => compareWithPersonalBest(races, race),
    [races, race],
  );
  if (!isEligibleRace(race)) {
    return <RaceStatusBadges race={race} />;
  }
  if (deltaSec === null) {
    return <Badge label={t('raceDetail.firstResult')} />;
  }
  const labelKey = isNewPersonalBest ? 'newPersonalBest' : 'delta';
  return (
    <Badge
      label={t(`raceDetail.lastRace.${labelKey}`, { delta: formatSignedDuration(deltaSec) })}
      color={getDeltaColor(deltaSec)}
    />
  );
}

function CardFrame({ onPress, children }: { onPress: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card fill gap="sm" onPress={onPress}>
      <Row>
        <Text variant="headline" fill>
          {t('raceDetail.lastRace.title')}
        </Text>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Row>
      {children}
    </Card>
  );
}

/** Half of a row on Home. */
export function LastRaceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const races = useRecords(state => state.races);
  const [race] = races;

  if (!race) {
    return (
      <CardFrame onPress={() => navigation.navigate('LogRace')}>
        <Text variant="metric" color="secondaryText">
          {t('raceDetail.lastRace.emptyValue')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('raceDetail.lastRace.emptyMessage')}
        </Text>
      </CardFrame>
    );
  }

  return (
    <CardFrame onPress={() => navigation.navigate('RaceDetail', { raceId: race.id })}>
      <Column gap="xs" style={styles.result}>
        <Text variant="metric" color="time" isNumeric>
          {formatDuration(race.totalSec)}
        </Text>
        <ResultBadge race={race} races={races} />
      </Column>
      {race.segments.length > 0 ? (
        <RaceTimeline segments={race.segments} height={10} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {formatDate(race.date, 'date')}
        </Text>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1 },
});
