import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../domain/schemas/session';
import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { useIsWatchSupported } from './useIsWatchSupported';
import { WatchSheet } from './WatchSheet';

/** Renders nothing on a device that cannot pair a watch. */
export function StartOnWatchButton({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { watch } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!useIsWatchSupported()) {
    return null;
  }
  return (
    <>
      <Button
        fill
        icon={Watch}
        label={t('watch.start')}
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WatchSheet
          title={t('watch.start')}
          messageType="start"
          isRace={session.type === 'race_sim'}
          onSend={() => watch.startSession(session)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
