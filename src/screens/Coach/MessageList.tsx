import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CoachMessage } from '../../domain/schemas/coachMessage';
import { colors, spacing, withOpacity } from '../../theme';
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
      <LinearGradient colors={[colors.canvas, withOpacity('canvas', 0)]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: spacing.gap,
    pointerEvents: 'none',
  },
  item: { paddingHorizontal: spacing.margin, paddingTop: spacing.gap },
});
