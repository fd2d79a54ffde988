import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const { platform } = useServices();
  const isOnline = useIsOnline();
  const { account, subscription } = useStores();
  const { status, accountId, hasUsedAccount } = useStore(account.state);
  const willRenew = useStore(subscription.state, state => state.entitlement?.willRenew);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useAsyncAction(account.deleteAllData);
  // A deletion that succeeds restarts the app, so this row outlives only a failed attempt.
  const isPending = status === 'deleting' && !deletion.isRunning;

  const guestMessage = hasUsedAccount ? 'signedOutMessage' : 'guestMessage';
  const paragraphs = [
    t(`account.deletion.${accountId === null ? guestMessage : 'signedInMessage'}`, {
      devices: t(`account.deletion.devices.${platform}`),
    }),
    accountId !== null && isOnline && t('account.deletion.appleNote'),
    willRenew && t(`account.deletion.subscriptionNote.${platform}`),
  ];
  const offlineError = isPending && !isOnline ? t('account.deletion.offline') : undefined;

  return (
    <>
      <ListRow
        icon={Trash2}
        isDestructive
        title={t('account.deletion.action')}
        subtitle={isPending ? t('account.deletion.pendingTitle') : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t(`account.deletion.${isPending ? 'pendingTitle' : 'title'}`)}
        message={
          isPending ? t('account.deletion.pendingMessage') : paragraphs.filter(Boolean).join('\n\n')
        }
        confirmLabel={isPending ? t('common.retry') : t('account.deletion.confirm')}
        cancelLabel={status === 'deleting' ? t('common.close') : undefined}
        isConfirming={deletion.isRunning}
        error={deletion.hasFailed ? t('common.saveFailed') : offlineError}
        onConfirm={() => deletion.run()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
