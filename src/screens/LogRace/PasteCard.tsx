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
  listAbsentIndexes,
  type RaceFormValues,
} from '../../domain/raceForm/raceFormValues';
import type { Race } from '../../domain/schemas/race';
import { getSegmentLabel } from '../../locales/labels';
import { PasteSheet } from './PasteSheet';

interface PasteCardProps {
  form: UseFormReturn<RaceFormValues>;
  storedRace: Race | null;
  isInitiallyOpen: boolean;
}

function SplitNotice({ type, indexes }: { type: 'missing' | 'kept'; indexes: number[] }) {
  const { t } = useTranslation();
  if (indexes.length === 0) {
    return null;
  }
  const splits = indexes.map(getSegmentLabel).join(', ');
  return (
    <Notice accent="time" message={t(`logRace.paste.${type}`, { count: indexes.length, splits })} />
  );
}

/** Opens the paste sheet, fills the form from it, and names the splits that the paste lacked. */
export function PasteCard({ form, storedRace, isInitiallyOpen }: PasteCardProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [absentIndexes, setAbsentIndexes] = useState<number[]>([]);
  const [isPasted, splitTexts] = useWatch({
    control: form.control,
    name: ['isPasted', 'splitTexts'],
  });
  const missingIndexes = absentIndexes.filter(index => !splitTexts[index]);
  const keptIndexes = absentIndexes.filter(
    index => splitTexts[index] && storedRace?.segments[index]?.durationSec,
  );

  function fillForm(times: PastedTimes) {
    const values = { ...form.getValues(), ...getPastedValues(times, storedRace) };
    form.reset(values, { keepDefaultValues: true });
    setAbsentIndexes(listAbsentIndexes(times));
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
      <SplitNotice type="missing" indexes={missingIndexes} />
      <SplitNotice type="kept" indexes={keptIndexes} />
      <PasteSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onPaste={fillForm} />
    </>
  );
}
