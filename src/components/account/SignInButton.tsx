import CircleUser from 'lucide-react-native/icons/circle-user';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { AppleLogo } from './AppleLogo';

/** Onboarding stays on screen after a sign-in until a profile arrives from the backup, if any. */
function BackupSearchStatus() {
  const { t } = useTranslation();
  const { account } = useStores();
  const signOut = useAsyncAction(account.signOut);
  const outcome = useStore(account.sync.state, ({ lastBackupAt, status }) => {
    if (lastBackupAt !== null) {
      return 'empty';
    }
    return status === 'syncing' ? 'searching' : 'unreachable';
  });
  return (
    <Notice
      icon={CircleUser}
      title={t('account.signedIn')}
      message={signOut.hasFailed ? t('common.saveFailed') : t(`account.backupSearch.${outcome}`)}
      action={{ label: t('account.signOut.action'), onPress: () => signOut.run() }}
    />
  );
}

/** Renders nothing in a build without a backend. */
export function SignInButton() {
  const { t } = useTranslation();
  const { account } = useStores();
  const { status, isSigningIn } = useStore(account.state);

  if (status === 'unavailable' || status === 'deleting') {
    return null;
  }
  if (status === 'signedIn') {
    return <BackupSearchStatus />;
  }
  return (
    <Button
      label={t('account.signIn')}
      variant="light"
      icon={AppleLogo}
      isLoading={isSigningIn}
      onPress={() => void account.signIn()}
    />
  );
}
