import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WorkoutMetrics } from '../../components/workout/WorkoutMetrics';
import type { Session } from '../../domain/schemas/session';
import { getRunPaceSecPerKm } from '../../domain/training/sessionQueries';
import { useRecords } from '../../hooks/useRecords';

/** What was measured in a done session. Renders nothing for one that was only marked done. */
export function ResultCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, result, heartRateAvg } = session;
  const race = useRecords(state => state.races.find(({ id }) => id === result?.raceId));

  if (status !== 'done' || (!result && heartRateAvg === null)) {
    return null;
  }
  return (
    <Card gap="md">
      <WorkoutMetrics
        durationSec={result?.durationSec ?? null}
        distanceM={result?.distanceM ?? null}
        paceSecPerKm={getRunPaceSecPerKm(session)}
        heartRateBpm={heartRateAvg}
      />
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
