import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAccess } from '../../hooks/useAccess';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { spacing, type ColorName } from '../../theme';
import { ActionCard } from '../ActionCard';
import { Button } from '../Button';
import type { Icon, IconProps } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { Text } from '../Text';

function Spinner({ color }: IconProps) {
  return <ActivityIndicator size="large" color={color} />;
}

const APPEARANCES = {
  notPaired: { icon: Watch, color: 'secondaryText' },
  notInstalled: { icon: Download, color: 'time' },
  waiting: { icon: Spinner, color: 'run' },
  failed: { icon: CircleAlert, color: 'alert' },
  raceReceived: { icon: Check, color: 'action' },
  sessionReceived: { icon: Check, color: 'action' },
} satisfies Record<string, { icon: Icon; color: ColorName }>;

interface WatchSheetProps {
  title: string;
  /** The type of the message whose delivery the sheet shows. */
  messageType: 'context' | 'start';
  /** True for a race or simulation, whose targets a free athlete's watch leaves out. */
  isRace: boolean;
  onSend: () => Promise<void>;
  onClose: () => void;
}

function useSheetStatus(messageType: WatchSheetProps['messageType']): keyof typeof APPEARANCES {
  const { watch } = useStores();
  const watchStatus = useStore(watch.state, state => state.status);
  const deliveryStatus = useStore(watch.deliveries, state => state[messageType]?.status);
  if (watchStatus === 'notPaired' || watchStatus === 'notInstalled') {
    return watchStatus;
  }
  if (deliveryStatus === 'received') {
    return messageType === 'context' ? 'raceReceived' : 'sessionReceived';
  }
  return deliveryStatus ?? 'waiting';
}

/** Calls `onSend` as soon as the watch is ready, and shows how the delivery goes. */
export function WatchSheet({ title, messageType, isRace, onSend, onClose }: WatchSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { watch, raceDraft } = useStores();
  const { watchTargets } = useAccess();
  const isCompact = useIsCompact();
  const status = useSheetStatus(messageType);
  const isReady = useStore(watch.state, state => state.status === 'ready');
  const hasOffer = isReady && isRace && !watchTargets;

  function openScreen(name: 'WatchMirror' | 'Upgrade') {
    onClose();
    navigation.navigate(name);
  }
  const send = useEffectEvent(onSend);
  const close = useEffectEvent(onClose);
  const openMirror = useEffectEvent(() => openScreen('WatchMirror'));

  useEffect(() => {
    if (isReady) {
      void send();
    }
  }, [isReady]);

  useEffect(
    () =>
      watch.mirror.subscribe(({ activity }, previous) => {
        if (activity !== null && activity.id !== previous.activity?.id) {
          openMirror();
        }
      }),
    [watch],
  );

  // A sheet that was left open must not hold back the summary of the race.
  useEffect(
    () =>
      raceDraft.state.subscribe(({ drafts }) => {
        if (drafts.length > 0) {
          close();
        }
      }),
    [raceDraft],
  );

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Column
        accessible
        role="status"
        aria-live="polite"
        gap="sm"
        align="center"
        style={styles.status}
      >
        <IconCircle {...APPEARANCES[status]} size={isCompact ? 56 : 88} />
        <Text variant="section" align="center">
          {t(`watch.sheet.${status}.title`)}
        </Text>
        <Text variant="secondary" color="softText" align="center">
          {t(`watch.sheet.${status}.message`)}
        </Text>
      </Column>
      {hasOffer && (
        <ActionCard
          icon={Lock}
          accent="action"
          title={t('watch.targets.title')}
          subtitle={t('watch.targets.message')}
          onPress={() => openScreen('Upgrade')}
        />
      )}
      {status === 'failed' ? (
        <Button label={t('common.retry')} onPress={() => void onSend()} />
      ) : (
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm },
});
