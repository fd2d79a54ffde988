import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export function LockedRacesRow({ lockedCount }: { lockedCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Upgrade')}>
      <Row gap="md">
        <IconCircle icon={Lock} color="secondaryText" />
        <Column fill>
          <Text weight="medium" color="softText">
            {t('history.locked.title', { count: lockedCount })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('history.locked.message')}
          </Text>
        </Column>
        <Text variant="secondary" weight="semibold" color="action">
          {t('history.locked.action')}
        </Text>
      </Row>
    </Card>
  );
}
