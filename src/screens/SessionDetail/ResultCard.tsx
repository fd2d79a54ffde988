import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { Row } from '../../components/Stack';
import type { Session } from '../../domain/schemas/session';
import { formatDuration } from '../../domain/time/formatDuration';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { formatDistance } from '../../locales/format';

/** What was measured in a done session. Renders nothing for one that was only marked done. */
export function ResultCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const { status, result, heartRateAvg } = session;
  const race = useRecords(state => state.races.find(({ id }) => id === result?.raceId));

  if (status !== 'done' || (!result && heartRateAvg === null)) {
    return null;
  }
  return (
    <Card gap="md">
      <Row wrap gap="margin" justify="space-between">
        {result && (
          <Metric
            variant="figure"
            color="time"
            label={t('plan.detail.time')}
            value={formatDuration(result.durationSec)}
          />
        )}
        {result?.distanceM ? (
          <Metric
            variant="figure"
            color="run"
            label={t('plan.detail.distance')}
            value={formatDistance(result.distanceM, units)}
          />
        ) : null}
        <Metric
          variant="figure"
          color="alert"
          label={t('plan.detail.heartRate')}
          value={
            heartRateAvg === null
              ? t('common.noValue')
              : t('common.units.bpm', { value: heartRateAvg })
          }
        />
      </Row>
      {race && (
        <Button
          isSmall
          variant="secondary"
          label={t('plan.detail.viewSplits')}
          onPress={() => navigation.navigate('RaceDetail', { raceId: race.id })}
        />
      )}
    </Card>
  );
}
