import { range } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, sizes, spacing } from '../../theme';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepProgress({ stepIndex, stepCount, onBack }: StepProgressProps) {
  const { t } = useTranslation();
  return (
    <Row gap="margin" style={styles.header}>
      {stepIndex === 0 ? (
        <Row gap="sm">
          <BrandMark size={30} />
          <Text variant="section">{t('onboarding.appName')}</Text>
        </Row>
      ) : (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      )}
      <Row
        fill
        gap="xs"
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      >
        {range(stepCount).map(index => (
          <View key={index} style={[styles.bar, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.margin,
    marginVertical: spacing.sm,
  },
  bar: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.action },
});
