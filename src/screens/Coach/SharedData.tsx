import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DetailRow } from './DetailRow';

const ITEMS = [
  { name: 'questions', icon: MessageCircle, color: 'action' },
  { name: 'races', icon: Flag, color: 'station' },
  { name: 'profile', icon: Target, color: 'run' },
] as const;

/** Describes `coachRequestSchema` to the athlete; a new field there needs a mention here. */
export function SharedData() {
  const { t } = useTranslation();
  return (
    <Column gap="margin">
      <Text color="softText">{t('coach.consent.intro')}</Text>
      {ITEMS.map(({ name, ...look }) => (
        <DetailRow
          key={name}
          {...look}
          title={t(`coach.consent.${name}`)}
          detail={t(`coach.consent.${name}Detail`)}
        />
      ))}
      <Text variant="secondary" color="secondaryText">
        {t('coach.consent.retention')} {t('coach.consent.disclaimer')}
      </Text>
    </Column>
  );
}
