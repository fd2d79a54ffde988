import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CoachMessage } from '../../domain/schemas/coachMessage';
import { spacing } from '../../theme';
import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

function renderMessage({ item }: { item: CoachMessage }) {
  return (
    <View style={styles.item}>
      {item.role === 'user' ? <QuestionBubble message={item} /> : <AnswerBubble message={item} />}
    </View>
  );
}

export function MessageList({ messages }: { messages: readonly CoachMessage[] }) {
  const listRef = useRef<FlashListRef<CoachMessage>>(null);
  const lastMessage = messages.at(-1);
  const announcedMessageRef = useRef(lastMessage);

  useEffect(() => {
    if (lastMessage?.role === 'coach' && lastMessage.id !== announcedMessageRef.current?.id) {
      announcedMessageRef.current = lastMessage;
      AccessibilityInfo.announceForAccessibility(lastMessage.text);
    }
  }, [lastMessage]);

  /** Aims at the start of the message, which matters when an answer is taller than the list. */
  function revealLastMessage(animated: boolean) {
    void listRef.current?.scrollToIndex({ index: messages.length - 1, animated });
  }

  const revealAnimated = useEffectEvent(() => revealLastMessage(true));
  useEffect(() => revealAnimated(), [lastMessage]);

  return (
    <View style={styles.frame} onLayout={() => revealLastMessage(false)}>
      <FlashList
        ref={listRef}
        data={messages}
        renderItem={renderMessage}
        keyExtractor={message => message.id}
        getItemType={message => message.role}
        initialScrollIndex={messages.length - 1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  item: { paddingHorizontal: spacing.margin, paddingTop: spacing.gap },
});
