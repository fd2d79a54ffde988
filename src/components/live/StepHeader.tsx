import type { ReactNode } from 'react';

import type { Step } from '../../domain/timer/program';
import { colors } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { getStepStyle } from './stepStyle';
import { useIsShortScreen } from './useIsShortScreen';

/** Longer labels, such as "Burpee broad jump", use a smaller size to stay on one line. */
const MAX_LARGE_LABEL_LENGTH = 12;

/** The step's pictogram and name. `children` replaces its detail at the end of the row. */
export function StepHeader({ step, children }: { step: Step; children?: ReactNode }) {
  const { color, icon: StepIcon } = getStepStyle(step);
  return (
    <Row gap="gap">
      <StepIcon size={useIsShortScreen() ? 30 : 40} color={colors[color]} />
      <Text
        role="heading"
        variant={step.label.length > MAX_LARGE_LABEL_LENGTH ? 'figure' : 'metric'}
        weight="bold"
        color={color}
        fill
      >
        {step.label}
      </Text>
      {children ?? (
        <Text variant="section" weight="semibold" color="secondaryText">
          {step.detail}
        </Text>
      )}
    </Row>
  );
}
