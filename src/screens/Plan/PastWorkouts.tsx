import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { SessionCard } from '../../components/training/SessionCard';
import type { LocalDate } from '../../domain/time/localDate';
import { useRecords } from '../../hooks/useRecords';

const PAGE_SIZE = 5;

/** The done sessions, newest first. With `beforeDate`, only those before it. */
export function PastWorkouts({ beforeDate }: { beforeDate?: LocalDate }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const workouts = useRecords(state => state.sessions)
    .filter(({ status, date }) => status === 'done' && (!beforeDate || date < beforeDate))
    .reverse();

  if (workouts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('plan.pastWorkouts')} />
      {workouts.slice(0, visibleCount).map(session => (
        <SessionCard key={session.id} session={session} />
      ))}
      {workouts.length > visibleCount && (
        <Button
          label={t('plan.showMore')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
