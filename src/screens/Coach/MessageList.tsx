import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CoachMessage } from '../../domain/schemas/coachMessage';
import { colors, spacing, withOpacity } from '../../theme';
import { AnswerBubble } from './AnswerBubble';
import { findOpeningIndex } from './findOpeningIndex';
import { QuestionBubble } from './QuestionBubble';

const TRANSPARENT = withOpacity('canvas', 0);

function renderMessage({ item }: { item: CoachMessage }) {
  return (
    <View style={[styles.item, item.role === 'user' && styles.questionItem]}>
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
      <LinearGradient colors={[colors.canvas, TRANSPARENT]} style={[styles.fade, styles.topFade]} />
      <LinearGradient
        colors={[TRANSPARENT, colors.canvas]}
        style={[styles.fade, styles.bottomFade]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topFade: { top: 0, height: spacing.margin },
  bottomFade: { bottom: 0, height: spacing.gap },
  // These paddings keep the opening question and the last bubble clear of the fades.
  item: { paddingHorizontal: spacing.margin, paddingBottom: spacing.gap },
  questionItem: { paddingTop: spacing.margin },
});
