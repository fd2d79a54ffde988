import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before the records of one account are uploaded to another. */
export function AccountMergeSheet() {
  const { t } = useTranslation();
  const { account } = useStores();
  const { status, email } = useStore(account.state);
  const merge = useAsyncAction(account.confirmMerge);
  const decline = useAsyncAction(account.signOut);

  return (
    <ConfirmSheet
      isOpen={status === 'awaitingMerge'}
      title={t('account.merge.title')}
      message={t('account.merge.message', { account: email ?? t('account.merge.unnamedAccount') })}
      confirmLabel={t('account.merge.confirm')}
      cancelLabel={t('account.merge.decline')}
      isConfirming={merge.isRunning}
      error={merge.hasFailed || decline.hasFailed ? t('common.saveFailed') : undefined}
      onConfirm={() => merge.run()}
      onClose={() => decline.run()}
    />
  );
}
