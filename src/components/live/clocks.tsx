import { useWindowDimensions } from 'react-native';

import { formatDuration } from '../../domain/time/formatDuration';
import { getElapsedMs, getStepIndex, getWholeStepSec } from '../../domain/timer/readings';
import { spacing } from '../../theme';
import { LiveFigure } from './LiveFigure';
import { useActivity, type ActivitySource } from './useActivity';

/** The mean width of a character in a clock such as 10:42, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;

interface ClockProps {
  source: ActivitySource;
  fontSize: number;
}

/** The time since the start. */
export function ElapsedClock({ source, fontSize }: ClockProps) {
  const elapsedSec = useActivity(source, ({ timer }) => Math.floor(getElapsedMs(timer) / 1000));
  return (
    <LiveFigure testID="elapsedClock" fontSize={fontSize} color="time">
      {formatDuration(elapsedSec ?? 0)}
    </LiveFigure>
  );
}

/** The time in the current step. `fontSize` shrinks as needed to fit the screen's width. */
export function StepClock({ source, fontSize }: ClockProps) {
  const stepSec = useActivity(source, ({ timer }) => getWholeStepSec(timer, getStepIndex(timer)));
  const text = formatDuration(stepSec ?? 0);
  const availableWidth = useWindowDimensions().width - 2 * spacing.margin;
  const fittingFontSize = availableWidth / (text.length * CHARACTER_WIDTH_RATIO);
  return (
    <LiveFigure testID="stepClock" fontSize={Math.min(fontSize, fittingFontSize)}>
      {text}
    </LiveFigure>
  );
}
