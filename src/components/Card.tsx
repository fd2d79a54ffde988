import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing, tints, type Accent, type SpacingName } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Tints the card. */
  accent?: Accent;
  gap?: SpacingName;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  onPress?: () => void;
}

export function Card({ accent, gap, fill, onPress, style, ...viewProps }: CardProps) {
  const cardStyle = [
    styles.card,
    { backgroundColor: accent ? tints[accent] : colors.card, gap: gap && spacing[gap] },
    fill && styles.fill,
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.margin, borderRadius: radii.card },
  fill: { flex: 1 },
});
