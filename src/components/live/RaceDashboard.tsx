import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../domain/time/formatDuration';
import type { Step } from '../../domain/timer/program';
import { isOver } from '../../domain/timer/readings';
import { joinDetails } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { spacing } from '../../theme';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { StepClock } from './clocks';
import { DeltaCard } from './DeltaCard';
import { HeartRateFigure } from './HeartRateFigure';
import { NextStepCard } from './NextStepCard';
import { PaceFigure } from './PaceFigure';
import { StepHeader } from './StepHeader';
import { StepTimeline } from './StepTimeline';
import { useActivity, type ActivitySource } from './useActivity';
import { useIsShortScreen } from './useIsShortScreen';

/** Returns "Target 5:31 · then burpee broad jump". */
function describeStep(step: Step, laterSteps: readonly Step[]): string {
  const nextStep = laterSteps.find(({ kind }) => kind !== 'transition');
  return joinDetails(
    step.targetSec !== null &&
      i18n.t('liveRace.steps.target', { time: formatDuration(step.targetSec) }),
    i18n.t('liveRace.steps.then', {
      step: nextStep?.label.toLowerCase() ?? i18n.t('liveRace.steps.finishLine'),
    }),
  );
}

interface CurrentStepProps {
  source: ActivitySource;
  step: Step;
  laterSteps: readonly Step[];
}

function CurrentStep({ source, step, laterSteps }: CurrentStepProps) {
  const isShort = useIsShortScreen();
  if (step.kind === 'transition') {
    return (
      <>
        <StepHeader step={step}>
          <StepClock source={source} fontSize={isShort ? 26 : 30} />
        </StepHeader>
        <NextStepCard step={laterSteps[0]} />
      </>
    );
  }
  return (
    <>
      <StepHeader step={step} />
      <Column justify="center" style={styles.grow}>
        <StepClock source={source} fontSize={isShort ? 84 : 132} />
        <Text color="secondaryText">{describeStep(step, laterSteps)}</Text>
      </Column>
    </>
  );
}

function FinishedBanner() {
  const { t } = useTranslation();
  return (
    <Column gap="md" align="center" justify="center" style={styles.grow}>
      <IconCircle icon={Flag} size={useIsShortScreen() ? 72 : 120} />
      <Text role="heading" variant="title">
        {t('liveRace.finished')}
      </Text>
    </Column>
  );
}

/** The timeline and the current step: the only part that re-renders at a boundary. */
function RaceProgress({ source }: { source: ActivitySource }) {
  const steps = useActivity(source, ({ program }) => program.steps);
  const stepIndex = useActivity(source, ({ program, timer }) =>
    isOver(timer) ? program.steps.length : timer.splits.length,
  );
  if (steps === null || stepIndex === null) {
    return null;
  }
  const [step, ...laterSteps] = steps.slice(stepIndex);
  return (
    <>
      <StepTimeline steps={steps} stepIndex={stepIndex} />
      {step ? (
        <CurrentStep source={source} step={step} laterSteps={laterSteps} />
      ) : (
        <FinishedBanner />
      )}
    </>
  );
}

/** A live race without its controls. It fills a column. */
export function RaceDashboard({ source }: { source: ActivitySource }) {
  const isShort = useIsShortScreen();
  return (
    <Column gap={isShort ? 'sm' : 'margin'} style={styles.grow}>
      <RaceProgress source={source} />
      <DeltaCard source={source} />
      <Row justify="space-between" style={[styles.vitals, !isShort && styles.roomy]}>
        <PaceFigure source={source} />
        <HeartRateFigure source={source} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  vitals: { paddingHorizontal: spacing.margin },
  roomy: { paddingVertical: spacing.sm },
});
