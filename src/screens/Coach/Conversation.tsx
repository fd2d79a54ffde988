import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixedScreen } from '../../components/Screen';
import type { Race } from '../../domain/schemas/race';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { Composer } from './Composer';
import { EmptyConversation } from './EmptyConversation';
import { MessageList } from './MessageList';

interface ConversationProps {
  title: ReactNode;
  /** The races that the coach answers from. */
  races: readonly Race[];
}

export function Conversation({ title, races }: ConversationProps) {
  const messages = useRecords(state => state.coachMessages);
  return (
    <FixedScreen
      header={<View style={styles.header}>{title}</View>}
      footer={<Composer races={races} />}
    >
      {messages.length > 0 ? (
        <MessageList messages={messages} />
      ) : (
        <EmptyConversation hasRaces={races.length > 0} />
      )}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
