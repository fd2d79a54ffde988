import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Race } from '../../domain/schemas/race';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { radii, sizes, spacing, tints } from '../../theme';
import { listSuggestions } from './listSuggestions';

interface SuggestionsProps {
  races: readonly Race[];
  disabled: boolean;
  onSelect: (question: string) => void;
}

export function Suggestions({ races, disabled, onSelect }: SuggestionsProps) {
  const { targetSec } = useProfile();
  const messages = useRecords(state => state.coachMessages);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {listSuggestions({ races, targetSec, messages }).map(question => (
        <Touchable
          key={question}
          disabled={disabled}
          onPress={() => onSelect(question)}
          style={styles.suggestion}
        >
          <Text variant="secondary" weight="semibold" color="action">
            {question}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls to the edges of the screen, through the footer's margins.
  frame: { marginHorizontal: -spacing.margin },
  content: { gap: spacing.sm, paddingHorizontal: spacing.margin },
  suggestion: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.margin,
    borderRadius: radii.pill,
    backgroundColor: tints.action,
  },
});
