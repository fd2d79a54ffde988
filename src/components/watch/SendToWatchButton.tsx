import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { useIsWatchSupported } from './useIsWatchSupported';
import { WatchSheet } from './WatchSheet';

interface SendToWatchButtonProps {
  /** Stores the pacing plan. Resolves to false when there is nothing to send. */
  onBeforeSend: () => Promise<boolean>;
}

/** Shares a row with another button. Renders nothing on a device that cannot pair a watch. */
export function SendToWatchButton({ onBeforeSend }: SendToWatchButtonProps) {
  const { t } = useTranslation();
  const { watch } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveAndOpen = useAsyncAction(async () => setIsSheetOpen(await onBeforeSend()));

  if (!useIsWatchSupported()) {
    return null;
  }
  return (
    <>
      <Button
        icon={Watch}
        label={t('watch.send')}
        variant="secondary"
        onPress={() => saveAndOpen.run()}
        fill
      />
      {isSheetOpen && (
        <WatchSheet
          title={t('watch.send')}
          messageType="context"
          isRace
          onSend={watch.sendContext}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
