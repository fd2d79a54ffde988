import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const BENEFITS = [
  { feature: 'watchTargets', icon: Watch, color: 'time' },
  { feature: 'personalPrediction', icon: Gauge, color: 'run' },
  { feature: 'benchmarks', icon: ChartLine, color: 'station' },
  { feature: 'coach', icon: MessageCircle, color: 'transition' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Column gap="margin" style={styles.list}>
      {BENEFITS.map(({ feature, icon, color }) => (
        <Row key={feature} accessible gap="md">
          <IconCircle icon={icon} color={color} />
          <Column fill>
            <Text variant="headline">{t(`subscription.benefits.${feature}.title`)}</Text>
            <Text variant="secondary" color="secondaryText">
              {t(`subscription.benefits.${feature}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm, paddingVertical: spacing.gap },
});
