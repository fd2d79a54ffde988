import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VerdictBadge } from '../../components/VerdictBadge';
import { MAX_FINISH_SEC, MIN_FINISH_SEC } from '../../domain/course/limits';
import { getVerdict } from '../../domain/prediction/verdict';
import { formatDuration } from '../../domain/time/formatDuration';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePrediction } from '../../hooks/usePrediction';
import { fonts, spacing } from '../../theme';
import type { RaceSetup } from './useRaceSetup';

const MAX_TARGET_LENGTH = '00:00:00'.length;

export function TargetCard({ plan, targetField }: Pick<RaceSetup, 'plan' | 'targetField'>) {
  const { t } = useTranslation();
  const prediction = usePrediction(plan);
  const isCompact = useIsCompact();
  const [isEditing, setIsEditing] = useState(false);
  // A half-typed time is not an error yet.
  const hasError = !targetField.isValid && !isEditing;

  return (
    <Card accent="time" gap="xs">
      <Text variant="label" color="softText" align="center">
        {t('raceSetup.target.label')}
      </Text>
      <Row gap="xs">
        <IconButton
          icon={Minus}
          accent="time"
          label={t('raceSetup.target.decrease')}
          disabled={plan.targetSec <= MIN_FINISH_SEC}
          onPress={() => targetField.onStep(-1)}
        />
        <Input
          isTime
          label={t('raceSetup.target.label')}
          value={targetField.text}
          isInvalid={hasError}
          maxLength={MAX_TARGET_LENGTH}
          maxFontSizeMultiplier={1}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={targetField.onChangeText}
          onFocus={() => setIsEditing(true)}
          onBlur={() => {
            setIsEditing(false);
            targetField.onEndEditing();
          }}
          style={[styles.input, isCompact && styles.compactInput]}
        />
        <IconButton
          icon={Plus}
          accent="time"
          label={t('raceSetup.target.increase')}
          disabled={plan.targetSec >= MAX_FINISH_SEC}
          onPress={() => targetField.onStep(1)}
        />
      </Row>
      <Row justify="center" gap="sm" wrap style={styles.status}>
        {hasError && <FieldError message={t('common.errors.finishTime')} />}
        {!targetField.isValid && isEditing && (
          <Text variant="caption" color="softText">
            {t('raceSetup.target.hint')}
          </Text>
        )}
        {targetField.isValid && (
          <>
            <VerdictBadge verdict={getVerdict(plan.targetSec, prediction)} />
            <Text variant="caption" color="softText">
              {t(`raceSetup.target.reference.${prediction.basis}`, {
                time: formatDuration(prediction.p50Sec),
              })}
            </Text>
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    backgroundColor: 'transparent',
    fontFamily: fonts.bold,
    fontSize: 48,
    letterSpacing: -1,
    textAlign: 'center',
  },
  compactInput: { fontSize: 38 },
  status: { minHeight: spacing.lg },
});
