import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AdvanceArea } from '../../components/live/AdvanceArea';
import { ControlPanel } from '../../components/live/ControlPanel';
import { LiveNotices } from '../../components/live/LiveNotices';
import { RaceDashboard } from '../../components/live/RaceDashboard';
import { StartSequence } from '../../components/live/StartSequence';
import { useActivity } from '../../components/live/useActivity';
import { useLiveScreen } from '../../components/live/useLiveScreen';
import { FixedScreen } from '../../components/Screen';
import { isFinal } from '../../domain/timer/readings';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { getAdvanceLabel } from './getAdvanceLabel';
import { RaceMenu } from './RaceMenu';

export function LiveRaceScreen({ navigation }: ScreenProps<'LiveRace'>) {
  const { liveTimer, raceDraft } = useStores();
  const isStarting = useStore(liveTimer.state, state => state.pendingSetup !== null);
  const advanceLabel = useActivity(liveTimer.state, activity =>
    isFinal(activity.timer) ? null : getAdvanceLabel(activity),
  );
  const isClosed = !isStarting && advanceLabel === null;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  useLiveScreen(isStarting ? () => void liveTimer.dismiss() : openMenu);

  useEffect(() => {
    if (!isClosed) {
      return;
    }
    if (raceDraft.state.getState().drafts.length > 0) {
      navigation.replace('FinishSummary');
    } else {
      navigation.goBack();
    }
  }, [isClosed, navigation, raceDraft]);

  if (isStarting) {
    return <StartSequence />;
  }
  if (advanceLabel === null) {
    return null;
  }
  return (
    <FixedScreen>
      <AdvanceArea onLongPress={openMenu}>
        <RaceDashboard source={liveTimer.state} />
      </AdvanceArea>
      <LiveNotices />
      <ControlPanel advanceLabel={advanceLabel} onOpenMenu={openMenu} />
      <RaceMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </FixedScreen>
  );
}
