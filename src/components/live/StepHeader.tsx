import type { ReactNode } from 'react';

import type { Step } from '../../domain/timer/program';
import { colors } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { getStepStyle, hasLongLabel } from './stepStyle';
import { useIsShortScreen } from './useIsShortScreen';

/** The step's pictogram and name. `children` replaces its detail at the end of the row. */
export function StepHeader({ step, children }: { step: Step; children?: ReactNode }) {
  const { color, icon: StepIcon } = getStepStyle(step);
  return (
    <Row gap="gap">
      <StepIcon size={useIsShortScreen() ? 30 : 40} color={colors[color]} />
      <Text
        role="heading"
        variant={hasLongLabel(step) ? 'figure' : 'metric'}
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
