import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../domain/time/formatDuration';
import type { Step } from '../../domain/timer/program';
import { joinDetails } from '../../locales/format';
import { colors, spacing } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Stack';
import { Text } from '../Text';
import { getStepStyle, hasLongLabel } from './stepStyle';
import { useIsShortScreen } from './useIsShortScreen';

/** What follows a transition. Without `step`, that is the finish line. */
export function NextStepCard({ step }: { step: Step | undefined }) {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const { color, icon: StepIcon } = step
    ? getStepStyle(step)
    : { color: 'action' as const, icon: Flag };
  const name = step?.label.toLowerCase() ?? t('liveRace.steps.finishLine');
  const nameVariant = isShort ? 'metric' : 'title';
  const targetSec = step?.targetSec ?? null;
  const targetKey = step?.detail ? 'targetInline' : 'target';
  const details = joinDetails(
    step?.detail,
    targetSec !== null && t(`liveRace.steps.${targetKey}`, { time: formatDuration(targetSec) }),
  );
  return (
    <Card
      accessible
      accent={color === 'run' || color === 'station' || color === 'action' ? color : undefined}
      gap={isShort ? 'md' : 'sm'}
      style={[styles.card, isShort && styles.short]}
    >
      <StepIcon size={isShort ? 64 : 96} color={colors[color]} />
      <Column align={isShort ? 'flex-start' : 'center'} style={styles.text}>
        <Text
          variant={step && hasLongLabel(step) ? 'figure' : nameVariant}
          weight="bold"
          align={isShort ? 'left' : 'center'}
        >
          {t('liveRace.steps.next', { step: name })}
        </Text>
        {details !== '' && (
          <Text weight="medium" color={color}>
            {details}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  short: { flexDirection: 'row', paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
});
