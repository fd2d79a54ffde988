import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/useStores';
import { ConfirmSheet } from '../ConfirmSheet';

export type StopAction = 'end' | 'discard';

/** Asks before the phone's workout is ended or discarded, since neither can be undone. */
export function StopWorkoutSheet({ action, onClose }: { action: StopAction; onClose: () => void }) {
  const { t } = useTranslation();
  const { liveTimer } = useStores();
  return (
    <ConfirmSheet
      isOpen
      title={t(`workout.${action}.title`)}
      message={t(`workout.${action}.message`)}
      confirmLabel={t(`workout.${action}.confirm`)}
      cancelLabel={t(`workout.${action}.cancel`)}
      isDestructive={action === 'discard'}
      onConfirm={action === 'end' ? liveTimer.end : () => void liveTimer.dismiss()}
      onClose={onClose}
    />
  );
}
