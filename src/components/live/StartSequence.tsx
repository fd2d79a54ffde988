import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { NavigationBar } from '../NavigationBar';
import { FixedScreen, Screen } from '../Screen';
import { Countdown } from './Countdown';

/**
 * The screen before the clock starts: why the app wants location, if it has never asked, then the
 * countdown. Closing it dismisses the pending activity.
 */
export function StartSequence() {
  const { t } = useTranslation();
  const { liveTimer } = useStores();
  const needsPrompt = useStore(liveTimer.state, state => state.locationStatus === 'undetermined');
  const [isPromptSkipped, setIsPromptSkipped] = useState(false);
  const permissionRequest = useAsyncAction(liveTimer.requestLocationPermission);
  const header = <NavigationBar exit="close" onExit={() => void liveTimer.dismiss()} />;

  if (!needsPrompt || isPromptSkipped) {
    return (
      <FixedScreen header={header}>
        <Countdown onComplete={liveTimer.startClock} />
      </FixedScreen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t('liveRace.location.allow')}
            isLoading={permissionRequest.isRunning}
            onPress={() => permissionRequest.run()}
          />
          <Button
            label={t('liveRace.location.skip')}
            variant="secondary"
            onPress={() => setIsPromptSkipped(true)}
          />
        </>
      }
    >
      <EmptyState
        icon={MapPin}
        color="run"
        title={t('liveRace.location.title')}
        message={t('liveRace.location.message')}
      />
    </Screen>
  );
}
