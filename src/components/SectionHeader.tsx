import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row wrap align="baseline" justify="space-between" style={styles.header}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="secondaryText">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm, paddingHorizontal: spacing.xs, columnGap: spacing.md },
});
