import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

/** The watch app exists only for Apple Watch. */
const PACING_BENEFIT_BY_PLATFORM = {
  ios: { feature: 'watchTargets', icon: Watch, color: 'time' },
  android: { feature: 'tunedPacing', icon: Timer, color: 'time' },
} as const;

const SHARED_BENEFITS = [
  { feature: 'personalPrediction', icon: Gauge, color: 'run' },
  { feature: 'benchmarks', icon: ChartLine, color: 'station' },
  { feature: 'coach', icon: MessageCircle, color: 'transition' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  const benefits = [PACING_BENEFIT_BY_PLATFORM[useServices().platform], ...SHARED_BENEFITS];
  return (
    <Column gap="margin" style={styles.list}>
      {benefits.map(({ feature, icon, color }) => (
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
