import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { RaceStatusBadges } from '../../components/RaceStatusBadges';
import { RaceTimeline } from '../../components/RaceTimeline';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isEligibleRace } from '../../domain/analysis/eligibleRaces';
import { compareWithPersonalBest } from '../../domain/analysis/personalBests';
import type { Race } from '../../domain/schemas/race';
import { formatDuration, formatSignedDuration } from '../../domain/time/formatDuration';
import { useRecords } from '../../hooks/useRecords';
import { formatDate } from '../../locales/format';
import { getDeltaColor } from '../../theme';
import { SummaryCard } from './SummaryCard';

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

export function LastRaceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const races = useRecords(state => state.races);
  const [race] = races;

  if (!race) {
    return (
      <SummaryCard
        title={t('raceDetail.lastRace.title')}
        onPress={() => navigation.navigate('LogRace')}
      >
        <Text variant="figure" color="secondaryText">
          {t('raceDetail.lastRace.emptyValue')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('raceDetail.lastRace.emptyMessage')}
        </Text>
      </SummaryCard>
    );
  }

  return (
    <SummaryCard
      title={t('raceDetail.lastRace.title')}
      onPress={() => navigation.navigate('RaceDetail', { raceId: race.id })}
    >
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
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1 },
});
