import { useNavigation } from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionCard } from '../../components/ActionCard';
import { ElapsedClock } from '../../components/live/clocks';
import { useActivity } from '../../components/live/useActivity';
import { Notice } from '../../components/Notice';
import { getCurrentStep } from '../../domain/timer/readings';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useMirrorStatus } from '../../hooks/useMirrorStatus';
import { useStores } from '../../hooks/useStores';

function MirrorCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mirror } = useStores().watch;
  const isCompact = useIsCompact();
  const status = useMirrorStatus();
  const stepLabel = useActivity(
    mirror,
    ({ program, timer }) => getCurrentStep(program, timer).label,
  );
  if (status === null || stepLabel === null) {
    return null;
  }
  const isLost = status === 'lost';
  return (
    <ActionCard
      icon={Watch}
      accent={isLost ? undefined : 'time'}
      title={stepLabel}
      subtitle={t(`watch.card.${status}`)}
      trailing={
        isLost ? undefined : <ElapsedClock source={mirror} fontSize={isCompact ? 20 : 26} />
      }
      onPress={() => navigation.navigate('WatchMirror')}
    />
  );
}

function InboxNotice() {
  const { t } = useTranslation();
  const { watch } = useStores();
  const problem = useStore(watch.state, state => state.inboxProblem);
  const [hiddenProblem, setHiddenProblem] = useState<typeof problem>(null);
  if (problem === null || problem === hiddenProblem) {
    return null;
  }
  const canRetry = problem === 'storeFailed';
  return (
    <Notice
      icon={Watch}
      accent={canRetry ? 'alert' : 'time'}
      title={t(`watch.problems.${problem}.title`)}
      message={t(`watch.problems.${problem}.message`)}
      action={
        canRetry
          ? { label: t('common.retry'), onPress: () => void watch.readInbox() }
          : { label: t('watch.hide'), onPress: () => setHiddenProblem(problem) }
      }
    />
  );
}

/** Renders nothing unless an activity runs on the watch or one of its messages needs attention. */
export function WatchCard() {
  return (
    <>
      <MirrorCard />
      <InboxNotice />
    </>
  );
}
