import { StyleSheet } from 'react-native';

import { colors, radii, sizes, withOpacity, type Accent } from '../theme';
import type { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Fills the button. Without it the button has the glass look of a header. */
  accent?: Accent;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  accent,
  size = sizes.touchTarget,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        accent ? { backgroundColor: colors[accent] } : styles.glass,
      ]}
    >
      <ButtonIcon size={size / 2} color={accent ? colors.onAccent : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  glass: {
    backgroundColor: withOpacity('text', 0.11),
    borderWidth: 1,
    borderColor: withOpacity('text', 0.1),
  },
});
