import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../components/ActionCard';
import { Button } from '../../components/Button';
import { LargeTitle } from '../../components/LargeTitle';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { UpgradeCard } from '../../components/UpgradeCard';
import { roundTarget } from '../../domain/pacing/raceSetup';
import { formatDuration } from '../../domain/time/formatDuration';
import { useAccess } from '../../hooks/useAccess';
import { usePrediction } from '../../hooks/usePrediction';
import { useProfile } from '../../hooks/useRecords';
import { joinDetails } from '../../locales/format';
import { getCategoryLabel } from '../../locales/labels';
import { NarrowingCard } from './NarrowingCard';
import { PredictionCard } from './PredictionCard';
import { VerdictCard } from './VerdictCard';

export function PredictorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { personalPrediction } = useAccess();
  const prediction = usePrediction();
  const { basis, raceCount } = prediction;
  const category = getCategoryLabel(profile);
  const targetSec = profile.targetSec ?? roundTarget(prediction.p50Sec);

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <Button
          label={t('predictor.buildSplits', { time: formatDuration(targetSec) })}
          onPress={() => navigation.navigate('RaceSetup', { targetSec })}
        />
      }
    >
      <LargeTitle
        title={t('predictor.title')}
        subtitle={joinDetails(
          t(`predictor.basis.${basis}`),
          basis === 'personal'
            ? t('predictor.basis.races', { count: raceCount, category })
            : category,
        )}
      />
      <PredictionCard prediction={prediction} />
      <VerdictCard prediction={prediction} targetSec={profile.targetSec} />
      {!personalPrediction && <UpgradeCard feature="personalPrediction" />}
      {personalPrediction && raceCount === 0 && (
        <ActionCard
          icon={Pencil}
          accent="action"
          title={t('predictor.logRace.title')}
          subtitle={t('predictor.logRace.subtitle', { category })}
          onPress={() => navigation.navigate('LogRace')}
        />
      )}
      <NarrowingCard raceCount={raceCount} />
    </Screen>
  );
}
