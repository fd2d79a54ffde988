import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useStores } from '../../hooks/useStores';

export function SignInCard() {
  const { t } = useTranslation();
  const { account } = useStores();
  const status = useStore(account.state, state => state.status);

  if (status === 'deleting') {
    return (
      <Notice
        accent="alert"
        icon={Trash2}
        title={t('account.deletion.pendingTitle')}
        message={t('account.deletion.pendingMessage')}
      />
    );
  }
  return status === 'guest' || status === 'awaitingMerge' ? (
    <Card>
      <SignInPrompt />
    </Card>
  ) : null;
}
