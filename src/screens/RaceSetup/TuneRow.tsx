import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccess } from '../../hooks/useAccess';
import { getCategoryLabel } from '../../locales/labels';
import type { RaceSetup } from './useRaceSetup';

type TuneRowProps = Pick<RaceSetup, 'plan' | 'tuningRaceCount' | 'updateChoices'>;

export function TuneRow({ plan, tuningRaceCount, updateChoices }: TuneRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tunedPacing } = useAccess();
  const title = t('raceSetup.tune.title');

  if (!tunedPacing) {
    return (
      <ListRow
        title={title}
        subtitle={t('raceSetup.tune.locked')}
        trailing={<Badge icon={Lock} label={t('raceSetup.tune.unlock')} />}
        onPress={() => navigation.navigate('Upgrade')}
      />
    );
  }
  if (tuningRaceCount === 0) {
    return (
      <ListRow
        title={title}
        subtitle={t('raceSetup.tune.noRaces', { category: getCategoryLabel(plan) })}
        trailing={<Badge label={t('raceSetup.tune.logRace')} />}
        onPress={() => navigation.navigate('LogRace')}
      />
    );
  }
  return (
    <SwitchRow
      title={title}
      subtitle={t('raceSetup.tune.available', { count: tuningRaceCount })}
      isOn={plan.isTuned}
      onChange={isTuned => updateChoices({ isTuned })}
    />
  );
}
