import { compact } from 'es-toolkit/array';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { SharedData } from './SharedData';

/** Stays after a subscription ends, so that the athlete can still clear the conversation. */
export function CoachMenu() {
  const { t } = useTranslation();
  const { coach } = useStores();
  const hasConsent = useStore(coach.state, state => state.hasConsent);
  const hasMessages = useRecords(state => state.coachMessages.length > 0);
  const [openSheet, setOpenSheet] = useState<'menu' | 'sharedData' | 'clear' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const clearing = useAsyncAction(() => coach.clearConversation().then(closeSheet));
  const withdrawal = useAsyncAction(() => coach.setConsent(false).then(closeSheet));

  const items = compact([
    hasConsent && {
      title: t('coach.consent.title'),
      icon: Eye,
      onPress: () => setOpenSheet('sharedData'),
    },
    hasMessages && {
      title: t('coach.clear.action'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenSheet('clear'),
    },
  ]);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={t('coach.title')}
        items={items}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'sharedData'}
        title={t('coach.consent.title')}
        onClose={closeSheet}
      >
        <SharedData />
        <FieldError message={withdrawal.hasFailed ? t('common.saveFailed') : undefined} />
        <Button
          label={t('coach.consent.withdraw')}
          variant="destructive"
          onPress={withdrawal.run}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'clear'}
        title={t('coach.clear.title')}
        message={t('coach.clear.message')}
        confirmLabel={t('coach.clear.confirm')}
        isDestructive
        isConfirming={clearing.isRunning}
        error={clearing.hasFailed ? t('common.saveFailed') : undefined}
        onConfirm={clearing.run}
        onClose={closeSheet}
      />
    </>
  );
}
