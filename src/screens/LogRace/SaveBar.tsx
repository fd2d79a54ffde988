import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getTotalSec } from '../../domain/raceForm/raceFormValues';
import { formatDuration } from '../../domain/time/formatDuration';
import type { RaceFieldProps } from './useRaceForm';

interface SaveBarProps extends RaceFieldProps {
  hasFailed: boolean;
  onSave: () => void;
}

export function SaveBar({ control, hasFailed, onSave }: SaveBarProps) {
  const { t } = useTranslation();
  const totalSec = useWatch({ control, compute: getTotalSec });
  const { errors, isSubmitted } = useFormState({ control });
  const isBlocked = isSubmitted && Object.keys(errors).length > 0;
  return (
    <>
      {hasFailed && <Notice accent="alert" message={t('common.saveFailed')} />}
      {isBlocked && <FieldError message={t('logRace.blocked')} />}
      <Row gap="gap">
        <Column fill accessible>
          <Text variant="label" color="secondaryText">
            {t('logRace.runningTotal')}
          </Text>
          <Text variant="metric" color="time" isNumeric>
            {formatDuration(totalSec)}
          </Text>
        </Column>
        <Button fill label={t('logRace.save')} onPress={onSave} />
      </Row>
    </>
  );
}
