import { useNavigation } from '@react-navigation/native';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export function NoSplitsCard({ raceId }: { raceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card gap="margin">
      <Row gap="md">
        <IconCircle icon={ChartGantt} color="station" />
        <Column fill>
          <Text variant="headline">{t('raceDetail.noSplits.title')}</Text>
          <Text variant="secondary" color="secondaryText">
            {t('raceDetail.noSplits.message')}
          </Text>
        </Column>
      </Row>
      <Button
        label={t('raceDetail.menu.paste')}
        icon={ClipboardPaste}
        variant="secondary"
        onPress={() => navigation.navigate('LogRace', { raceId, shouldPaste: true })}
      />
    </Card>
  );
}
