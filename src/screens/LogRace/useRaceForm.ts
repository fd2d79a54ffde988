import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import {
  getNewRaceValues,
  getStoredRaceValues,
  type RaceFormValues,
} from '../../domain/raceForm/raceFormValues';
import { listRaceFormIssues } from '../../domain/raceForm/validateRaceForm';
import type { Race } from '../../domain/schemas/race';
import { usePlanState } from '../../hooks/usePlanState';
import { useProfile } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

export interface RaceFieldProps {
  control: Control<RaceFormValues>;
}

export function useRaceForm(storedRace: Race | null) {
  const profile = useProfile();
  const today = useToday();
  const planState = usePlanState();
  const defaultDate = planState.kind === 'awaitingResult' ? planState.raceDate : today;
  const schema = z.custom<RaceFormValues>().superRefine((values, context) => {
    listRaceFormIssues(values, storedRace).forEach(issue =>
      context.addIssue({ code: 'custom', ...issue }),
    );
  });
  return useForm<RaceFormValues>({
    resolver: zodResolver(schema),
    defaultValues: storedRace
      ? getStoredRaceValues(storedRace)
      : getNewRaceValues(profile, defaultDate),
    mode: 'onBlur',
  });
}
