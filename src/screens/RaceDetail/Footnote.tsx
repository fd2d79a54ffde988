import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** Small print under a card. Absent sentences are left out. */
export function Footnote({ sentences }: { sentences: readonly (string | false)[] }) {
  return (
    <Text variant="caption" color="secondaryText" style={styles.footnote}>
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
