import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useStores } from '../../hooks/useStores';
import { BackupStatusRow } from './BackupStatusRow';
import { SignInPrompt } from './SignInPrompt';
import { SignOutRow } from './SignOutRow';

export function AccountSection() {
  const { t } = useTranslation();
  const { account } = useStores();
  const { status, email } = useStore(account.state);

  return (
    <ListGroup title={t('account.title')}>
      {status === 'unavailable' && (
        <ListRow
          icon={CloudOff}
          iconColor="secondaryText"
          title={t('account.unavailable.title')}
          subtitle={t('account.unavailable.message')}
        />
      )}
      {(status === 'guest' || status === 'awaitingMerge') && <SignInPrompt />}
      {status === 'deleting' && (
        <ListRow
          icon={Trash2}
          iconColor="alert"
          title={t('account.deletion.pendingTitle')}
          subtitle={t('account.deletion.pendingMessage')}
        />
      )}
      {status === 'signedIn' && (
        <>
          <ListRow icon={CircleUser} title={t('account.signedIn')} subtitle={email ?? undefined} />
          <BackupStatusRow />
          <SignOutRow />
        </>
      )}
    </ListGroup>
  );
}
