import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../components/ActionCard';
import type { ProfilePrediction } from '../../domain/prediction/predictForProfile';
import { formatDuration } from '../../domain/time/formatDuration';

interface VerdictCardProps {
  prediction: ProfilePrediction;
  targetSec: number | null;
}

function getMarginKey(marginSec: number) {
  if (marginSec === 0) {
    return 'level';
  }
  return marginSec > 0 ? 'spare' : 'short';
}

/** Judges the profile's target, and opens the profile to set or change it. */
export function VerdictCard({ prediction: { verdict, p50Sec }, targetSec }: VerdictCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editTarget = () => navigation.navigate('EditProfile');

  if (targetSec === null || verdict === null) {
    return (
      <ActionCard
        icon={Target}
        title={t('predictor.noTarget.title')}
        subtitle={t('predictor.noTarget.subtitle')}
        onPress={editTarget}
      />
    );
  }
  const marginSec = targetSec - p50Sec;
  return (
    <ActionCard
      icon={Target}
      title={t(`predictor.verdictTitles.${verdict}`)}
      subtitle={t(`predictor.margin.${getMarginKey(marginSec)}`, {
        time: formatDuration(marginSec),
      })}
      onPress={editTarget}
    />
  );
}
