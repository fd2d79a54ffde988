import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Step } from '../../domain/timer/program';
import { TimelineBar } from '../TimelineBar';
import { getStepStyle } from './stepStyle';

/** The widths of steps without a target. */
const DEFAULT_STEP_SEC = 240;
const DEFAULT_TRANSITION_SEC = 30;

interface StepTimelineProps {
  steps: readonly Step[];
  /** `steps.length` once every step is done. */
  stepIndex: number;
}

function getWeight({ targetSec, kind }: Step): number {
  return targetSec ?? (kind === 'transition' ? DEFAULT_TRANSITION_SEC : DEFAULT_STEP_SEC);
}

/** Past steps in color, the current one in white, later ones dimmed. */
export function StepTimeline({ steps, stepIndex }: StepTimelineProps) {
  const { t } = useTranslation();
  const label = t('liveRace.progress', {
    step: Math.min(stepIndex + 1, steps.length),
    stepCount: steps.length,
  });
  return (
    <View accessible role="progressbar" aria-label={label}>
      <TimelineBar
        height={10}
        parts={steps.map((step, index) => ({
          weight: getWeight(step),
          color: index === stepIndex ? 'text' : getStepStyle(step).color,
          isDimmed: index > stepIndex,
        }))}
      />
    </View>
  );
}
