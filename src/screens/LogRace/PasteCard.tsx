import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../components/ActionCard';
import { Notice } from '../../components/Notice';
import type { PastedTimes } from '../../domain/import/parseOfficialResult';
import {
  getPastedValues,
  SPLIT_SEGMENTS,
  type RaceFormValues,
} from '../../domain/raceForm/raceFormValues';
import { getSegmentLabel } from '../../locales/labels';
import { PasteSheet } from './PasteSheet';

interface PasteCardProps {
  form: UseFormReturn<RaceFormValues>;
  isInitiallyOpen: boolean;
}

/** Opens the paste sheet, fills the form from it, and names the splits that the paste lacked. */
export function PasteCard({ form, isInitiallyOpen }: PasteCardProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [isPasted, splitTexts] = useWatch({
    control: form.control,
    name: ['isPasted', 'splitTexts'],
  });
  const missingLabels = SPLIT_SEGMENTS.filter(({ index }) => !splitTexts[index]).map(({ index }) =>
    getSegmentLabel(index),
  );

  function fillForm(times: PastedTimes) {
    form.reset({ ...form.getValues(), ...getPastedValues(times) }, { keepDefaultValues: true });
    setIsOpen(false);
  }

  return (
    <>
      <ActionCard
        accent="action"
        icon={isPasted ? CircleCheck : ClipboardPaste}
        title={t(isPasted ? 'logRace.paste.pasted' : 'logRace.paste.title')}
        subtitle={t(isPasted ? 'logRace.paste.pastedHint' : 'logRace.paste.hint')}
        onPress={() => setIsOpen(true)}
      />
      {isPasted && missingLabels.length > 0 && (
        <Notice
          accent="time"
          message={t('logRace.paste.missing', {
            count: missingLabels.length,
            splits: missingLabels.join(', '),
          })}
        />
      )}
      <PasteSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onPaste={fillForm} />
    </>
  );
}
