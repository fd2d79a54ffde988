import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { localDateSchema } from '../../domain/schemas/common';
import { trainingWeekdaysSchema } from '../../domain/schemas/trainingPlan';
import type { LocalDate } from '../../domain/time/localDate';
import { useProfile } from '../../hooks/useRecords';

/** Monday, Wednesday and Saturday: a rest day follows each. */
const DEFAULT_WEEKDAYS = [1, 3, 6];

function createSettingsSchema(today: LocalDate) {
  return z.object({
    raceDate: localDateSchema.nullable().pipe(localDateSchema.refine(date => date > today)),
    trainingWeekdays: trainingWeekdaysSchema,
  });
}

export function usePlanForm(today: LocalDate) {
  const profile = useProfile();
  const form = useForm({
    resolver: zodResolver(createSettingsSchema(today)),
    mode: 'onChange',
    defaultValues: {
      raceDate: profile.raceDate !== null && profile.raceDate > today ? profile.raceDate : null,
      trainingWeekdays:
        profile.trainingWeekdays.length > 0 ? profile.trainingWeekdays : DEFAULT_WEEKDAYS,
    },
  });
  const raceDate = useController({ control: form.control, name: 'raceDate' });
  const weekdays = useController({ control: form.control, name: 'trainingWeekdays' });

  /** Undefined while a field is invalid. */
  const validSettings = useMemo(() => {
    const values = { raceDate: raceDate.field.value, trainingWeekdays: weekdays.field.value };
    return createSettingsSchema(today).safeParse(values).data;
  }, [today, raceDate.field.value, weekdays.field.value]);

  return { form, raceDate, weekdays, validSettings };
}
