import { StyleSheet } from 'react-native';

import { getStepStyle, hasLongLabel } from '../../src/components/live/stepStyle';
import { Column, Row } from '../../src/components/Stack';
import { TimelineBar } from '../../src/components/TimelineBar';
import { getHeartRateZone } from '../../src/domain/heartRate/zones';
import { formatDuration, formatSign } from '../../src/domain/time/formatDuration';
import type { Activity } from '../../src/domain/timer/activity';
import type { Step } from '../../src/domain/timer/program';
import {
  getCurrentStep,
  getDeltaSec,
  getElapsedMs,
  getHeartRateBpm,
  getPaceSecPerKm,
  getProjectedFinishSec,
  getStepIndex,
  getWholeStepSec,
  isOver,
} from '../../src/domain/timer/readings';
import { convertPace, type UnitSystem } from '../../src/domain/units/units';
import { joinDetails } from '../../src/locales/format';
import { colors, radii, spacing, tints } from '../../src/theme';
import { WatchText } from './WatchText';

const DELTA_WORDS = ['Ahead', 'On target', 'Behind'];

function formatDelta(deltaSec: number): string {
  return `${formatSign(deltaSec)}${Math.abs(deltaSec)} s`;
}

function DeltaRow({ activity: { program, timer } }: { activity: Activity }) {
  const exactSec = getDeltaSec(program, timer);
  if (exactSec === null) {
    return null;
  }
  const deltaSec = Math.round(exactSec);
  const accent = deltaSec > 0 ? 'alert' : 'action';
  return (
    <Row justify="space-between" style={[styles.delta, { backgroundColor: tints[accent] }]}>
      <WatchText size={Math.abs(deltaSec) < 100 ? 30 : 23} weight="bold" color={accent}>
        {formatDelta(deltaSec)}
      </WatchText>
      <Column align="flex-end">
        <WatchText size={11} color={accent}>
          {DELTA_WORDS[Math.sign(deltaSec) + 1]}
        </WatchText>
        <WatchText size={16}>
          {formatDuration(getProjectedFinishSec(program, timer) ?? 0)}
        </WatchText>
      </Column>
    </Row>
  );
}

function NextStepRow({ step }: { step: Step | undefined }) {
  if (step === undefined) {
    return <WatchText size={20}>Finish line</WatchText>;
  }
  const { color, icon: StepIcon } = getStepStyle(step);
  return (
    <Row gap="sm">
      <StepIcon size={42} color={colors[color]} />
      <Column fill>
        <WatchText
          size={18}
          weight="bold"
          numberOfLines={2}
        >{`Next: ${step.label.toLowerCase()}`}</WatchText>
        <WatchText size={14} weight="medium" color={color}>
          {joinDetails(step.detail, step.targetSec !== null && formatDuration(step.targetSec))}
        </WatchText>
      </Column>
    </Row>
  );
}

function VitalsRow({ activity: { program, timer }, distanceUnit }: LiveFaceProps) {
  const units: UnitSystem = `${distanceUnit}_kg`;
  const paceSecPerKm = getPaceSecPerKm(timer);
  const bpm = getHeartRateBpm(timer);
  return (
    <Row justify="space-between" style={styles.vitals}>
      <WatchText size={20} color="run">
        {paceSecPerKm === null
          ? '--'
          : `${formatDuration(convertPace(paceSecPerKm, units))}/${distanceUnit}`}
      </WatchText>
      {!timer.canUndo && (
        <WatchText size={20} color="alert">
          {bpm === null ? '--' : `${bpm} Z${getHeartRateZone(bpm, program.zoneFloorsBpm)}`}
        </WatchText>
      )}
    </Row>
  );
}

interface LiveFaceProps {
  activity: Activity;
  distanceUnit: 'km' | 'mi';
}

/** Leaves the bottom right corner free while the Undo button is there. */
export function LiveFace({ activity, distanceUnit }: LiveFaceProps) {
  const { program, timer } = activity;
  const step = getCurrentStep(program, timer);
  const stepIndex = getStepIndex(timer);
  const isTransition = step.kind === 'transition';
  const elapsed = {
    text: formatDuration(Math.floor(getElapsedMs(timer) / 1000)),
    color: 'time',
  } as const;
  const stepTime = {
    text: formatDuration(getWholeStepSec(timer, stepIndex)),
    color: 'text',
  } as const;
  const [largeClock, smallClock] =
    isTransition || isOver(timer) ? [elapsed, stepTime] : [stepTime, elapsed];
  const statusLabel = {
    running: step.label,
    paused: 'Paused',
    finished: 'Finished',
    ended: 'Ended',
  };
  const deltaSec = getDeltaSec(program, timer);

  return (
    <Column fill justify="space-between" style={styles.face}>
      <Row gap="xs" justify="space-between">
        <WatchText
          size={hasLongLabel(step) ? 12 : 17}
          weight="bold"
          color={getStepStyle(step).color}
        >
          {statusLabel[timer.status]}
        </WatchText>
        <Column>
          <WatchText size={17} color={smallClock.color}>
            {smallClock.text}
          </WatchText>
        </Column>
      </Row>
      {!isTransition && (
        <TimelineBar
          height={5}
          parts={program.steps.map((part, index) => ({
            weight: part.targetSec ?? 1,
            color: index === stepIndex ? 'text' : getStepStyle(part).color,
            isDimmed: index > stepIndex,
          }))}
        />
      )}
      <WatchText size={largeClock.text.length > 5 ? 44 : 58} weight="bold" color={largeClock.color}>
        {largeClock.text}
      </WatchText>
      {isTransition ? (
        <>
          <NextStepRow step={program.steps[stepIndex + 1]} />
          <Row style={styles.vitals}>
            {deltaSec !== null && (
              <WatchText
                size={25}
                weight="bold"
                color={Math.round(deltaSec) > 0 ? 'alert' : 'action'}
              >
                {formatDelta(Math.round(deltaSec))}
              </WatchText>
            )}
          </Row>
        </>
      ) : (
        <>
          <DeltaRow activity={activity} />
          <VitalsRow activity={activity} distanceUnit={distanceUnit} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: 14, paddingTop: 18, paddingBottom: spacing.md },
  delta: { paddingHorizontal: spacing.gap, paddingVertical: spacing.xs, borderRadius: radii.field },
  vitals: { height: 38, paddingHorizontal: spacing.xs },
});
