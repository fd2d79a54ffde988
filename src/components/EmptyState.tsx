import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { spacing, type ColorName } from '../theme';
import type { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Icon;
  color?: ColorName;
  title: string;
  message: string;
  /** The buttons that fill the empty screen. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column gap="margin" align="center">
        <IconCircle icon={icon} color={color} size={useIsCompact() ? 72 : 104} />
        <Column gap="sm">
          <Text role="heading" variant="section" align="center">
            {title}
          </Text>
          <Text variant="secondary" color="secondaryText" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children !== undefined && <Column gap="gap">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.margin },
});
