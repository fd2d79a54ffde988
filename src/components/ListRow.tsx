import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type ColorName } from '../theme';
import { FieldError } from './FieldError';
import type { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: Icon;
  iconColor?: ColorName;
  isDestructive?: boolean;
  /** A control at the end of the row. It replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  error?: string;
  onPress?: () => void;
  disabled?: boolean;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon: RowIcon,
  iconColor = 'action',
  isDestructive,
  trailing,
  error,
  onPress,
  disabled,
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {RowIcon && <RowIcon size={22} color={colors[isDestructive ? 'alert' : iconColor]} />}
      <Column style={subtitle === undefined && value !== undefined ? styles.title : styles.text}>
        <Text weight="medium" color={isDestructive ? 'alert' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </>
  );
  return (
    <View style={styles.divider}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '65%', paddingVertical: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.sm },
  value: { flexGrow: 1, flexShrink: 1 },
  error: { paddingBottom: spacing.md },
});
