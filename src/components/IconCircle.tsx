import { StyleSheet, View } from 'react-native';

import { colors, radii, withOpacity, type ColorName } from '../theme';
import type { Icon } from './Icon';

interface IconCircleProps {
  icon: Icon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon on a translucent disc of its color. */
export function IconCircle({ icon: CircleIcon, color = 'action', size = 44 }: IconCircleProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: withOpacity(color, 0.14) },
      ]}
    >
      <CircleIcon size={Math.round(size * 0.54)} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
