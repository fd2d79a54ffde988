import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInButton } from '../../components/account/SignInButton';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { AthleteFields } from '../../components/profile/AthleteFields';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { useRestore } from '../../hooks/useRestore';
import { spacing } from '../../theme';
import { CourseCard } from './CourseCard';

export function AthleteStep({ control }: ProfileFieldProps) {
  const { t } = useTranslation();
  const restore = useRestore();
  // On a small phone, the picture would push the fields' errors under the footer.
  const isCompact = useIsCompact();
  return (
    <Column gap="margin" style={styles.step}>
      {!isCompact && <CourseCard />}
      <AthleteFields control={control} />
      <Column gap="xs" style={styles.returning}>
        <Text variant="secondary" color="secondaryText" align="center" style={styles.question}>
          {t('onboarding.returning')}
        </Text>
        <SignInButton />
        <Button
          variant="plain"
          isSmall
          label={t('settings.data.restore')}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
        <FieldError message={restore.error} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  returning: { marginTop: 'auto' },
  question: { marginVertical: spacing.xs },
});
