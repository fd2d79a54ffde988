import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { document } = route.params;
  const sections = t(`legal.${document}.sections`, { returnObjects: true });
  return (
    <Screen header={<NavigationBar title={t(`legal.${document}.title`)} />}>
      <Card accent="action">
        <Text weight="medium">{t(`legal.${document}.summary`)}</Text>
      </Card>
      {sections.map(({ title, body }) => (
        <Column key={title} gap="xs" style={styles.section}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="secondary" color="softText" selectable>
            {body}
          </Text>
        </Column>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.gap, paddingHorizontal: spacing.xs },
});
