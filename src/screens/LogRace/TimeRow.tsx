import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Input } from '../../components/Input';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RaceFormError } from '../../domain/raceForm/validateRaceForm';
import { formatDuration } from '../../domain/time/formatDuration';
import { parseDuration, parseFinishTime } from '../../domain/time/parseDuration';
import { spacing } from '../../theme';
import type { RaceFieldProps } from './useRaceForm';

const ICON_SIZE = 24;

interface TimeRowProps extends RaceFieldProps {
  name: `splitTexts.${number}` | 'transitionTotalText' | 'totalText';
  icon: ReactNode;
  label: string;
  hint?: string;
  /** Grays the label of a relay teammate's split. */
  isMuted?: boolean;
  /** Absent on the last field. */
  onNext?: () => void;
}

export function TimeRow({ control, name, icon, label, hint, isMuted, onNext }: TimeRowProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isEditing, setIsEditing] = useState(false);
  const isTotal = name === 'totalText';

  // The text is reformatted on blur only, so it never changes under the cursor.
  function finishEditing() {
    const durationSec = isTotal ? parseFinishTime(value) : parseDuration(value);
    if (durationSec !== null) {
      onChange(formatDuration(durationSec));
    }
    setIsEditing(false);
    onBlur();
  }

  return (
    <Column gap="xs">
      <Row gap="md">
        {icon}
        <Column fill aria-hidden>
          <Text weight="medium" color={isMuted ? 'secondaryText' : 'text'}>
            {label}
          </Text>
          {hint !== undefined && (
            <Text variant="caption" color="secondaryText">
              {hint}
            </Text>
          )}
        </Column>
        <Input
          ref={ref}
          label={label}
          accessibilityHint={hint}
          isTime
          isInvalid={error !== undefined}
          placeholder={t(isTotal ? 'logRace.totalPlaceholder' : 'logRace.splitPlaceholder')}
          value={value}
          onChangeText={onChange}
          onBlur={finishEditing}
          onFocus={() => setIsEditing(true)}
          // The selection can come after the focus, and would then replace the first typed digit.
          selectTextOnFocus={!isEditing && value !== ''}
          maxFontSizeMultiplier={1.2}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
          style={[styles.input, isTotal && styles.totalInput]}
        />
      </Row>
      {error && (
        <FieldError
          message={t(`logRace.errors.${error.message as RaceFormError}`)}
          style={styles.error}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { width: 80, paddingHorizontal: 0, textAlign: 'center' },
  totalInput: { width: 104 },
  error: { marginLeft: ICON_SIZE + spacing.md },
});
