import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';

export function SignOutRow() {
  const { t } = useTranslation();
  const { account } = useStores();
  const pendingCount = useStore(account.sync.state, state => state.pendingCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOut = useAsyncAction(account.signOut);

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('account.signOut.title')}
        message={
          pendingCount > 0
            ? t('account.signOut.pendingMessage', { count: pendingCount })
            : t('account.signOut.message')
        }
        confirmLabel={t('account.signOut.action')}
        isConfirming={signOut.isRunning}
        error={signOut.hasFailed ? t('common.saveFailed') : undefined}
        onConfirm={() => signOut.run()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
