import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { colors, radii, sizes, spacing, tints, type ColorName } from '../theme';
import type { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.action, color: 'onAccent' },
  secondary: { backgroundColor: colors.control, color: 'action' },
  destructive: { backgroundColor: tints.alert, color: 'alert' },
  light: { backgroundColor: colors.text, color: 'onAccent' },
  plain: { backgroundColor: 'transparent', color: 'action' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  isSmall?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isSmall,
  isLoading,
  disabled,
  fill,
}: ButtonProps) {
  const { backgroundColor, color } = VARIANTS[variant];
  // Two buttons in one row leave no room for icons on a compact screen.
  const hasRoomForIcon = !useIsCompact() || !fill;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isSmall && styles.small, fill && styles.fill]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && ButtonIcon && hasRoomForIcon && (
        <View>
          <ButtonIcon size={20} color={colors[color]} />
        </View>
      )}
      <Text
        variant={isSmall ? 'secondary' : 'headline'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.margin },
  fill: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
