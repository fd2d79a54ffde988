import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  /** A header button at the end of the row. */
  action?: ReactNode;
}

export function LargeTitle({ title, subtitle, action }: LargeTitleProps) {
  return (
    <Row gap="md" style={styles.row}>
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.xs, paddingBottom: spacing.xs },
});
