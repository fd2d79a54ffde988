import { StyleSheet } from 'react-native';

import { Touchable } from '../../src/components/Touchable';
import { colors, radii, spacing, type ColorName } from '../../src/theme';
import { WatchText } from './WatchText';

interface WatchButtonProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function WatchButton({ label, color, onPress }: WatchButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <WatchText size={15} color={color} align="center">
        {label}
      </WatchText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.margin,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
});
