import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Race } from '../../domain/schemas/race';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

/** Confirms the deletion of race `raceId`, deletes it and leaves the screen. */
export function useDeleteRace(raceId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { toast } = useServices();
  const [isConfirmationOpen, setConfirmationOpen] = useState(false);
  const [racesBeforeDeletion, setRacesBeforeDeletion] = useState<readonly Race[] | null>(null);

  const action = useAsyncAction(async () => {
    setRacesBeforeDeletion(stores.records.state.getState().races);
    try {
      await stores.races.deleteRace(raceId);
    } catch (error) {
      setRacesBeforeDeletion(null);
      throw error;
    }
    setConfirmationOpen(false);
    toast.show(t('raceDetail.delete.done'));
    navigation.goBack();
  });

  // `racesBeforeDeletion` keeps the race on the screen during its closing transition.
  return { ...action, isConfirmationOpen, setConfirmationOpen, racesBeforeDeletion };
}

export type RaceDeletion = ReturnType<typeof useDeleteRace>;
