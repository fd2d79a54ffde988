import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../components/ActionCard';
import { useStartSession } from '../../hooks/useStartSession';
import { colors } from '../../theme';

export function FreeWorkoutCard() {
  const { t } = useTranslation();
  const startSession = useStartSession();
  return (
    <ActionCard
      icon={Timer}
      title={t('plan.freeWorkout')}
      subtitle={t('plan.freeWorkoutHint')}
      trailing={<Play size={22} color={colors.action} fill={colors.action} />}
      onPress={() => startSession(null)}
    />
  );
}
