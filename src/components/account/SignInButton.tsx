import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { Text } from '../Text';
import { AppleLogo } from './AppleLogo';

/** Onboarding stays on screen after a sign-in until a profile arrives from the backup, if any. */
function BackupSearchStatus() {
  const { t } = useTranslation();
  const { account } = useStores();
  const outcome = useStore(account.sync.state, ({ lastBackupAt, status }) => {
    if (lastBackupAt !== null) {
      return 'empty';
    }
    return status === 'syncing' ? 'searching' : 'unreachable';
  });
  return (
    <Text aria-live="polite" variant="secondary" color="secondaryText" align="center">
      {t(`account.backupSearch.${outcome}`)}
    </Text>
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
