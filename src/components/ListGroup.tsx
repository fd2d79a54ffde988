import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';

interface ListGroupProps extends Pick<ViewProps, 'children'> {
  title?: string;
  footnote?: string;
}

/** A card of `ListRow`s with dividers between them. */
export function ListGroup({ title, footnote, children }: ListGroupProps) {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, paddingHorizontal: spacing.margin },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  // Each row draws a divider above itself; the negative margin clips the first one.
  rows: { marginTop: -1, paddingHorizontal: spacing.margin },
  footnote: { paddingHorizontal: spacing.margin },
});
