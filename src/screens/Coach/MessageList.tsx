import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CoachMessage } from '../../domain/schemas/coachMessage';
import { colors, spacing, withOpacity } from '../../theme';
import { AnswerBubble } from './AnswerBubble';
import { findOpeningIndex } from './findOpeningIndex';
import { QuestionBubble } from './QuestionBubble';

const FADE_HEIGHT = spacing.lg;

function renderMessage({ item }: { item: CoachMessage }) {
  return (
    <View style={item.role === 'user' ? styles.questionItem : styles.answerItem}>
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

  const openingIndex = findOpeningIndex(messages);

  function revealLastExchange(animated: boolean) {
    void listRef.current?.scrollToIndex({ index: openingIndex, animated });
  }

  const revealAnimated = useEffectEvent(() => revealLastExchange(true));
  useEffect(() => revealAnimated(), [lastMessage]);

  return (
    <View style={styles.frame} onLayout={() => revealLastExchange(false)}>
      <FlashList
        ref={listRef}
        data={messages}
        renderItem={renderMessage}
        keyExtractor={message => message.id}
        getItemType={message => message.role}
        initialScrollIndex={openingIndex}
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
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  // A question that is scrolled to the top of the list stays clear of the fade.
  questionItem: { paddingHorizontal: spacing.margin, paddingTop: FADE_HEIGHT },
  answerItem: { paddingHorizontal: spacing.margin, paddingTop: spacing.gap },
});
