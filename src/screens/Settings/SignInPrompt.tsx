import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInButton } from '../../components/account/SignInButton';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** Tells a guest why to sign in, above the button. */
export function SignInPrompt() {
  const { t } = useTranslation();
  return (
    <Column gap="margin" style={styles.prompt}>
      <Row gap="md">
        <IconCircle icon={CloudUpload} color="run" />
        <Column fill>
          <Text variant="headline">{t('account.guest.title')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('account.guest.message')}
          </Text>
        </Column>
      </Row>
      <SignInButton />
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingVertical: spacing.margin },
});
