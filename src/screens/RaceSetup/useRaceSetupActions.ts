import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { RaceSetup } from './useRaceSetup';

/** Stores the plan when it is raced, sent to the watch, or left after an edit. */
export function useRaceSetupActions({ plan, isEdited, hasAssignedRound, targetField }: RaceSetup) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useServices();
  const { pacing, liveTimer } = useStores();
  const isValid = targetField.isValid && hasAssignedRound;

  /** The field with the error may be scrolled out of view, so a toast repeats its message. */
  function validatePlan(): boolean {
    Keyboard.dismiss();
    if (!isValid) {
      toast.show(t(targetField.isValid ? 'common.relay.noRounds' : 'common.errors.finishTime'));
    }
    return isValid;
  }

  async function storePlan(): Promise<boolean> {
    try {
      await pacing.savePlan(plan);
      return true;
    } catch {
      toast.show(t('raceSetup.saveFailed'));
      return false;
    }
  }

  useEffect(() =>
    navigation.addListener('beforeRemove', () => {
      if (isEdited && isValid) {
        void storePlan();
      }
    }),
  );

  return {
    /** Resolves to false, after telling the athlete why, when the plan is invalid or unsaved. */
    savePlan: async () => validatePlan() && storePlan(),
    startRace() {
      if (validatePlan()) {
        // The timer keeps its own copy of the plan: a failed write must not hold up the start.
        void storePlan();
        liveTimer.startRace({ pacingPlan: plan, raceType: 'competition' });
        navigation.navigate('LiveRace');
      }
    },
  };
}
