import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { SignInButton } from './SignInButton';

/** Tells a guest why to sign in, above the button. The caller provides the card. */
export function SignInPrompt() {
  const { t } = useTranslation();
  return (
    <Column gap="margin">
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
