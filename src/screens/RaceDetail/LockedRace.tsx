import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FREE_RACE_COUNT } from '../../domain/tiers/access';

/** Replaces the times of a race that the free tier cannot open, such as an old one just logged. */
export function LockedRace() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Lock}
      title={t('raceDetail.locked.title')}
      message={t('raceDetail.locked.message', { count: FREE_RACE_COUNT })}
    >
      <Button label={t('subscription.unlock')} onPress={() => navigation.navigate('Upgrade')} />
      <Button label={t('common.done')} variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
