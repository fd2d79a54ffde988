import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { MissingRace } from '../../components/MissingRace';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { UpgradeCard } from '../../components/UpgradeCard';
import { isRaceLocked } from '../../domain/tiers/access';
import { useAccess } from '../../hooks/useAccess';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { RaceCard } from './RaceCard';

export function ShareRaceScreen({ route }: ScreenProps<'ShareRace'>) {
  const { t } = useTranslation();
  const raceId = route.params?.raceId;
  const { files, imageCapture } = useServices();
  const access = useAccess();
  const races = useRecords(state => state.races);
  const unsavedRace = useStore(useStores().raceDraft.state, state => state.drafts[0]?.race);
  const race = raceId === undefined ? unsavedRace : races.find(({ id }) => id === raceId);
  const cardRef = useRef<View>(null);
  const sharing = useAsyncAction(async () => {
    if (cardRef.current) {
      await files.shareFile(await imageCapture.captureView(cardRef.current), 'image/png');
    }
  });

  if (!race) {
    return <MissingRace />;
  }

  const header = <NavigationBar title={t('share.title')} exit="close" />;
  if (raceId !== undefined && isRaceLocked(raceId, races, access)) {
    return (
      <Screen header={header}>
        <UpgradeCard feature="fullHistory" />
      </Screen>
    );
  }

  const footer = (
    <>
      {sharing.hasFailed && <Notice accent="alert" message={t('share.failed')} />}
      <Button
        label={t('share.action')}
        icon={Share}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <RaceCard ref={cardRef} race={race} races={races} />
    </Screen>
  );
}
