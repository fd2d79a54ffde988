import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UpgradeCard } from '../../components/UpgradeCard';
import { DetailRow } from './DetailRow';

const EXAMPLES = [
  { name: 'losses', icon: Timer, color: 'station' },
  { name: 'target', icon: Target, color: 'run' },
  { name: 'training', icon: CalendarDays, color: 'transition' },
] as const;

export function LockedCoach({ title }: { title: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen>
      {title}
      <UpgradeCard feature="coach" />
      <Card gap="margin">
        <Text role="heading" variant="section">
          {t('coach.locked.title')}
        </Text>
        {EXAMPLES.map(({ name, ...look }) => (
          <DetailRow
            key={name}
            {...look}
            title={t(`coach.locked.${name}`)}
            detail={t(`coach.locked.${name}Detail`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
