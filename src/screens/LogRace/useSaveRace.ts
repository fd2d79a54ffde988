import { useState } from 'react';

import { buildRaceFromForm, type RaceBase } from '../../domain/raceForm/buildRaceFromForm';
import { hasStoredTimes, type RaceFormValues } from '../../domain/raceForm/raceFormValues';
import { hasTotalMismatch } from '../../domain/raceForm/validateRaceForm';
import type { Race } from '../../domain/schemas/race';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

type Question =
  | { type: 'totalMismatch'; values: RaceFormValues }
  | { type: 'sameDayRace'; values: RaceFormValues; race: Race };

/** Saves valid form values, after asking about a total that disagrees or a likely duplicate. */
export function useSaveRace(storedRace: Race | null, onSaved: (raceId: string) => void) {
  const { clock, createId } = useServices();
  const stores = useStores();
  const { sex } = useProfile();
  const races = useRecords(state => state.races);
  // One id for every attempt, so that a retry cannot add a second race.
  const [newRace] = useState(() => ({ id: createId(), createdAt: clock.now() }));
  const baseRace = storedRace ?? newRace;
  const [question, setQuestion] = useState<Question | null>(null);

  const write = useAsyncAction(async (values: RaceFormValues, base: RaceBase) => {
    setQuestion(null);
    await stores.races.saveRace(buildRaceFromForm(values, base, sex));
    onSaved(base.id);
  });

  function acceptTotal(values: RaceFormValues) {
    const race = races.find(
      ({ date, division }) => date === values.date && division === values.division,
    );
    if (storedRace === null && race !== undefined && values.hasSplits) {
      setQuestion({ type: 'sameDayRace', values, race });
    } else {
      write.run(values, baseRace);
    }
  }

  return {
    baseRace,
    question,
    hasFailed: write.hasFailed,
    submit(values: RaceFormValues) {
      const hasNewTimes = storedRace === null || !hasStoredTimes(values, storedRace);
      if (hasNewTimes && hasTotalMismatch(values)) {
        setQuestion({ type: 'totalMismatch', values });
      } else {
        acceptTotal(values);
      }
    },
    acceptTotal,
    saveAsNewRace: (values: RaceFormValues) => write.run(values, newRace),
    replaceSplits: (values: RaceFormValues, race: Race) =>
      write.run({ ...values, name: values.name.trim() || race.name, isPasted: true }, race),
    dismissQuestion: () => setQuestion(null),
  };
}
