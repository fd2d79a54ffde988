import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { isValidFinishTime } from '../../domain/course/limits';
import { getTotalSec, sumParts } from '../../domain/raceForm/raceFormValues';
import { formatDuration } from '../../domain/time/formatDuration';
import { getRaceName } from '../../locales/labels';
import type { useSaveRace } from './useSaveRace';

export function SaveQuestionSheet({ save }: { save: ReturnType<typeof useSaveRace> }) {
  const { t } = useTranslation();
  const { question } = save;
  if (question === null) {
    return null;
  }
  const { values } = question;
  const sheetProps = {
    isOpen: true,
    cancelLabel: t('common.discard.cancel'),
    onClose: save.dismissQuestion,
  };

  if (question.type === 'sameDayRace') {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('logRace.sameDay.title')}
        message={t('logRace.sameDay.message', { name: getRaceName(question.race) })}
        confirmLabel={t('logRace.sameDay.replace')}
        onConfirm={() => save.replaceSplits(values, question.race)}
      >
        <Button
          variant="secondary"
          label={t('logRace.sameDay.saveBoth')}
          onPress={() => save.saveAsNewRace(values)}
        />
      </ConfirmSheet>
    );
  }

  const times = {
    total: formatDuration(getTotalSec(values)),
    sum: formatDuration(sumParts(values)),
  };
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('logRace.mismatch.title')}
      message={t('logRace.mismatch.message', times)}
      confirmLabel={t('logRace.mismatch.keepTotal', times)}
      onConfirm={() => save.acceptTotal(values)}
    >
      {isValidFinishTime(sumParts(values)) && (
        <Button
          variant="secondary"
          label={t('logRace.mismatch.useSum', times)}
          onPress={() => save.acceptTotal({ ...values, totalText: '' })}
        />
      )}
    </ConfirmSheet>
  );
}
