import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import type { PaidFeature } from '../domain/tiers/access';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface UpgradeCardProps {
  /** Selects the default `title` and `message`. */
  feature: PaidFeature;
  title?: string;
  message?: string;
}

/** Stands in for a locked feature and opens the upgrade sheet. */
export function UpgradeCard({ feature, title, message }: UpgradeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card accent="action" gap="md">
      <Row gap="md" align="flex-start">
        <IconCircle icon={Lock} size={40} />
        <Column fill>
          <Text variant="headline">{title ?? t(`subscription.locked.${feature}.title`)}</Text>
          <Text variant="secondary" color="softText">
            {message ?? t(`subscription.locked.${feature}.message`)}
          </Text>
        </Column>
      </Row>
      <Button
        label={t('subscription.unlock')}
        isSmall
        onPress={() => navigation.navigate('Upgrade')}
      />
    </Card>
  );
}
