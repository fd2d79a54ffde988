import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppleLogo } from '../../components/account/AppleLogo';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { colors, radii, sizes, spacing } from '../../theme';

/** One row high, so that it ends above the tab bar on a 390 × 844 screen. */
export function SignInCard() {
  const { t } = useTranslation();
  const { account } = useStores();
  const { status, isSigningIn } = useStore(account.state);
  const isCompact = useIsCompact();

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
  if (status === 'signedIn' || status === 'unavailable') {
    return null;
  }
  return (
    <Card
      aria-label={t('account.signIn')}
      aria-busy={isSigningIn}
      accessibilityHint={t('account.guest.title')}
      gap="md"
      onPress={() => void account.signIn()}
      style={styles.card}
    >
      {!isCompact && <IconCircle icon={CloudUpload} color="run" />}
      <Column fill>
        <Text variant="headline">{t('account.guest.title')}</Text>
        <Text variant="caption" color="secondaryText">
          {t('account.signIn')}
        </Text>
      </Column>
      <View style={styles.logo}>
        {isSigningIn ? (
          <ActivityIndicator color={colors.onAccent} />
        ) : (
          <AppleLogo size={22} color={colors.onAccent} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  logo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
