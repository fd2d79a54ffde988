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

/** Subscribes to the label itself, so that an advance does not re-render the whole screen. */
function RaceControlPanel({ onOpenMenu }: { onOpenMenu: () => void }) {
  const advanceLabel = useActivity(useStores().liveTimer.state, getAdvanceLabel);
  return <ControlPanel advanceLabel={advanceLabel ?? ''} onOpenMenu={onOpenMenu} />;
}

export function LiveRaceScreen({ navigation }: ScreenProps<'LiveRace'>) {
  const { liveTimer, raceDraft } = useStores();
  const isStarting = useStore(liveTimer.state, state => state.pendingSetup !== null);
  const isActive = useActivity(liveTimer.state, ({ timer }) => !isFinal(timer));
  const isClosed = !isStarting && !isActive;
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
  if (isClosed) {
    return null;
  }
  return (
    <FixedScreen>
      <AdvanceArea onLongPress={openMenu}>
        <RaceDashboard source={liveTimer.state} />
      </AdvanceArea>
      <LiveNotices />
      <RaceControlPanel onOpenMenu={openMenu} />
      <RaceMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </FixedScreen>
  );
}
