import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LargeTitle } from '../../components/LargeTitle';
import { listCoachedRaces } from '../../domain/coach/buildSummary';
import { useAccess } from '../../hooks/useAccess';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { CoachMenu } from './CoachMenu';
import { ConsentRequest } from './ConsentRequest';
import { Conversation } from './Conversation';
import { LockedCoach } from './LockedCoach';

export function CoachScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const allRaces = useRecords(state => state.races);
  const races = useMemo(() => listCoachedRaces(profile, allRaces), [profile, allRaces]);
  const hasAccess = useAccess().coach;
  const hasConsent = useStore(useStores().coach.state, state => state.hasConsent);

  const title = (
    <LargeTitle
      title={t('coach.title')}
      subtitle={t('coach.subtitle', { count: races.length })}
      action={<CoachMenu />}
    />
  );
  if (!hasAccess) {
    return <LockedCoach title={title} />;
  }
  return hasConsent ? (
    <Conversation title={title} races={races} />
  ) : (
    <ConsentRequest title={title} />
  );
}
