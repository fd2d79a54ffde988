import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { CoachMessage } from '../../domain/schemas/coachMessage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStores } from '../../hooks/useStores';
import { colors } from '../../theme';
import { bubbleStyles } from './bubbleStyles';

function PendingAnswer() {
  const { t } = useTranslation();
  return (
    <Row accessible aria-live="polite" gap="gap" style={[bubbleStyles.answer, styles.pending]}>
      <ActivityIndicator color={colors.action} />
      <Text variant="secondary" color="secondaryText">
        {t('coach.message.pending')}
      </Text>
    </Row>
  );
}

function FailureRow({ message }: { message: CoachMessage }) {
  const { t } = useTranslation();
  const { coach } = useStores();
  const { pendingQuestionId, lastFailure } = useStore(coach.state);
  const isOnline = useIsOnline();
  const retry = useAsyncAction(coach.retry);
  const reason = lastFailure?.questionId === message.id ? lastFailure.reason : 'noAnswer';
  return (
    <Row gap="gap">
      <Text role="alert" variant="caption" color="alert" align="right" fill>
        {retry.hasFailed ? t('common.saveFailed') : t(`coach.failures.${reason}`)}
      </Text>
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        variant="secondary"
        isSmall
        disabled={!isOnline || pendingQuestionId !== null}
        onPress={() => retry.run(message)}
      />
    </Row>
  );
}

export function QuestionBubble({ message }: { message: CoachMessage }) {
  const { t } = useTranslation();
  const isPending = useStore(
    useStores().coach.state,
    state => state.pendingQuestionId === message.id,
  );
  const isUnanswered = message.status !== 'sent';
  return (
    <Column gap="gap">
      <View style={bubbleStyles.question}>
        <Text
          selectable
          color="onAccent"
          weight="medium"
          aria-label={t('coach.message.question', { text: message.text })}
        >
          {message.text}
        </Text>
      </View>
      {isUnanswered && (isPending ? <PendingAnswer /> : <FailureRow message={message} />)}
    </Column>
  );
}

const styles = StyleSheet.create({
  pending: { alignSelf: 'flex-start' },
});
