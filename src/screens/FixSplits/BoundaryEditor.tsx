import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Input } from '../../components/Input';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getItem } from '../../domain/getItem';
import { getShiftRange, listLaps, type TimedRace } from '../../domain/liveRace/fixSplits';
import { formatDuration, formatSign } from '../../domain/time/formatDuration';
import { parseDuration } from '../../domain/time/parseDuration';
import { colors, radii, sizes } from '../../theme';
import { getLapLabel } from './getLapLabel';

const SHIFT_STEPS_SEC = [-10, -1, 1, 10];

/** 1 for the lap before the boundary, which a positive shift lengthens; -1 for the lap after it. */
type Direction = 1 | -1;

interface BoundaryEditorProps {
  race: TimedRace;
  /** The lap that ends at the boundary. */
  lapIndex: number;
  onSubmit: (shiftSec: number) => void;
}

/** The two laps around a boundary. Typing one time, or nudging the boundary, updates both. */
export function BoundaryEditor({ race, lapIndex, onSubmit }: BoundaryEditorProps) {
  const { t } = useTranslation();
  const [shiftSec, setShiftSec] = useState(0);
  // Kept as typed, so that the field is not reformatted during editing.
  const [entry, setEntry] = useState<{ direction: Direction; text: string; isValid: boolean }>();
  const laps = listLaps(race.segments);
  const { minimumSec, maximumSec } = getShiftRange(race, lapIndex);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const hasError = isErrorShown && entry?.isValid === false;

  function enterDuration(direction: Direction, originalSec: number, text: string) {
    const durationSec = parseDuration(text);
    const typedShiftSec = durationSec === null ? null : (durationSec - originalSec) * direction;
    const isValid =
      typedShiftSec !== null && typedShiftSec >= minimumSec && typedShiftSec <= maximumSec;
    setEntry({ direction, text, isValid });
    setIsErrorShown(false);
    if (isValid) {
      setShiftSec(typedShiftSec);
    }
  }

  function shiftBoundary(stepSec: number) {
    setEntry(undefined);
    setShiftSec(clamp(shiftSec + stepSec, minimumSec, maximumSec));
  }

  function renderLap(index: number, direction: Direction) {
    const lap = getItem(laps, index);
    const { durationSec } = lap;
    const label = getLapLabel(lap);
    const isTyped = entry?.direction === direction;
    return (
      <Row gap="md" style={styles.lap}>
        <Text weight="medium" fill>
          {label}
        </Text>
        {durationSec !== null && (
          <Input
            label={t('finish.fix.lapTime', { lap: label })}
            isTime
            isInvalid={isTyped && hasError}
            selectTextOnFocus
            maxLength={8}
            value={isTyped ? entry.text : formatDuration(durationSec + shiftSec * direction)}
            onChangeText={text => enterDuration(direction, durationSec, text)}
            onBlur={() => setIsErrorShown(true)}
            style={styles.input}
          />
        )}
      </Row>
    );
  }

  const rangeError = t('finish.fix.range', { time: formatDuration(maximumSec - minimumSec) });
  return (
    <>
      {renderLap(lapIndex, 1)}
      <Row gap="sm">
        {SHIFT_STEPS_SEC.map(stepSec => {
          const seconds = Math.abs(stepSec);
          return (
            <Touchable
              key={stepSec}
              aria-label={t(stepSec < 0 ? 'finish.fix.earlier' : 'finish.fix.later', { seconds })}
              disabled={shiftSec === (stepSec < 0 ? minimumSec : maximumSec)}
              onPress={() => shiftBoundary(stepSec)}
              style={styles.shiftButton}
            >
              <Text variant="secondary" weight="semibold" color="action" isNumeric>
                {t('finish.fix.shift', { sign: formatSign(stepSec), seconds })}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {renderLap(lapIndex + 1, -1)}
      <FieldError message={hasError ? rangeError : undefined} />
      <Button
        label={t('common.done')}
        onPress={() => (entry?.isValid === false ? setIsErrorShown(true) : onSubmit(shiftSec))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lap: { minHeight: sizes.touchTarget },
  input: { width: 104, backgroundColor: colors.control },
  shiftButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
