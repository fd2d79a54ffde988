import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withOpacity, type ColorName } from '../theme';
import type { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: Icon;
}

export function Badge({ label, color = 'action', icon: BadgeIcon }: BadgeProps) {
  // The outer row keeps the badge at its content width inside a column.
  return (
    <Row style={styles.shrink}>
      <View style={[styles.badge, styles.shrink, { backgroundColor: withOpacity(color, 0.13) }]}>
        {BadgeIcon && <BadgeIcon size={13} color={colors[color]} />}
        <Text variant="caption" weight="semibold" color={color} style={styles.shrink}>
          {label}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
  shrink: { flexShrink: 1 },
});
