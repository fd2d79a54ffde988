import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VerdictBadge } from '../../components/VerdictBadge';
import { getRangePercent } from '../../domain/prediction/predictFinishTime';
import { formatDuration } from '../../domain/time/formatDuration';
import { useAccess } from '../../hooks/useAccess';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePrediction } from '../../hooks/usePrediction';
import { colors, radii, withOpacity } from '../../theme';
import { SummaryCard } from './SummaryCard';

/** The widest range, ±12%, then fills 84% of the track. */
const TRACK_PERCENT_PER_RANGE_PERCENT = 7;
const TRACK_HEIGHT = 10;

function RangeTrack({ raceCount }: { raceCount: number }) {
  const widthPercent = getRangePercent(raceCount) * TRACK_PERCENT_PER_RANGE_PERCENT;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.range, { width: `${widthPercent}%` }]}>
        <View style={styles.center} />
      </View>
    </View>
  );
}

function PredictionSummary() {
  const { t } = useTranslation();
  const { p50Sec, verdict, raceCount } = usePrediction();
  const isCompact = useIsCompact();
  const source =
    raceCount === 0
      ? t('predictor.card.estimate')
      : t('predictor.card.personal', { count: raceCount });
  return (
    <>
      <Column gap="xs">
        <Text variant="metric" color="run" isNumeric>
          {formatDuration(p50Sec)}
        </Text>
        {verdict ? (
          <VerdictBadge verdict={verdict} isShort={isCompact} />
        ) : (
          <Badge label={source} color="run" />
        )}
      </Column>
      <RangeTrack raceCount={raceCount} />
    </>
  );
}

function LockedSummary() {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="sm">
        <Lock size={22} color={colors.run} />
        <Text variant="figure" color="run" fill>
          {t('predictor.card.locked')}
        </Text>
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('predictor.card.lockedHint')}
      </Text>
    </>
  );
}

/** Opens the Predictor for every tier: a free athlete finds the population estimate there. */
export function PredictorCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personalPrediction } = useAccess();
  return (
    <SummaryCard title={t('predictor.title')} onPress={() => navigation.navigate('Predictor')}>
      {personalPrediction ? <PredictionSummary /> : <LockedSummary />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: 'auto',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  range: {
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: withOpacity('run', 0.4),
  },
  center: {
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.run,
  },
});
