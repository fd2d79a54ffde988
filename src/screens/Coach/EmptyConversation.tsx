import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../theme';

export function EmptyConversation({ hasRaces }: { hasRaces: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <EmptyState
        icon={MessageCircle}
        title={t('coach.empty.title')}
        message={t(hasRaces ? 'coach.empty.withRaces' : 'coach.empty.withoutRaces')}
      >
        {hasRaces ? undefined : (
          <Button
            label={t('coach.empty.logRace')}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('LogRace', {})}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.margin },
});
