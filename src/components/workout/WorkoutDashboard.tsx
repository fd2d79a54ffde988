import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Step } from '../../domain/timer/program';
import { isOver } from '../../domain/timer/readings';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { HeartRateFigure } from '../live/HeartRateFigure';
import { PaceFigure } from '../live/PaceFigure';
import { StepHeader } from '../live/StepHeader';
import { getStepStyle } from '../live/stepStyle';
import { StepTimeline } from '../live/StepTimeline';
import { useActivity, type ActivitySource } from '../live/useActivity';
import { useIsShortScreen } from '../live/useIsShortScreen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { StepProgress } from './StepProgress';

/** Without `step`, the current step is the last. */
function NextStepRow({ step }: { step: Step | undefined }) {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const { icon, color } = step ? getStepStyle(step) : { icon: Flag, color: 'action' as const };
  return (
    <Card accessible gap="md" style={[styles.nextStep, isShort && styles.short]}>
      <IconCircle icon={icon} color={color} size={isShort ? 36 : 48} />
      <Column fill>
        <Text variant={isShort ? 'secondary' : 'headline'} weight="semibold">
          {step ? t('workout.next', { step: step.label.toLowerCase() }) : t('workout.lastStep')}
        </Text>
        {step && (
          <Text variant={isShort ? 'caption' : 'secondary'} color="secondaryText">
            {step.detail}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function CompleteBanner() {
  const { t } = useTranslation();
  return (
    <Column gap="md" align="center" justify="center" style={styles.grow}>
      <IconCircle icon={Flag} size={useIsShortScreen() ? 72 : 120} />
      <Text role="heading" variant="metric" align="center">
        {t('workout.complete')}
      </Text>
    </Column>
  );
}

/** A live workout without its controls. It fills a column and re-renders only at a boundary. */
export function WorkoutDashboard({ source }: { source: ActivitySource }) {
  const isShort = useIsShortScreen();
  const steps = useActivity(source, ({ program }) => program.steps);
  const stepIndex = useActivity(source, ({ program, timer }) =>
    isOver(timer) ? program.steps.length : timer.splits.length,
  );
  if (steps === null || stepIndex === null) {
    return null;
  }
  const [step, nextStep] = steps.slice(stepIndex);
  const hasSeveralSteps = steps.length > 1;
  return (
    <Column gap={isShort ? 'sm' : 'margin'} style={styles.grow}>
      {hasSeveralSteps && <StepTimeline steps={steps} stepIndex={stepIndex} />}
      {step ? (
        <>
          <Column gap={isShort ? undefined : 'xs'}>
            {/* A workout's detail is too long for the end of the header's row. */}
            <StepHeader step={{ ...step, detail: '' }} />
            {step.detail !== '' && (
              <Text variant={isShort ? 'headline' : 'section'} weight="semibold" color="softText">
                {step.detail}
              </Text>
            )}
          </Column>
          <StepProgress source={source} step={step} />
          {hasSeveralSteps && <NextStepRow step={nextStep} />}
        </>
      ) : (
        <CompleteBanner />
      )}
      <Row justify="space-between" style={[styles.vitals, !isShort && styles.roomy]}>
        <PaceFigure source={source} />
        <HeartRateFigure source={source} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  nextStep: { flexDirection: 'row', alignItems: 'center' },
  short: { paddingVertical: spacing.sm },
  vitals: { paddingHorizontal: spacing.margin },
  roomy: { paddingVertical: spacing.sm },
});
