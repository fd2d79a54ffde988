import { StyleSheet, View } from 'react-native';

import { colors, radii, withOpacity, type ColorName } from '../theme';

interface TimelinePart {
  /** Any unit; widths are proportional. A part of 0 is not drawn. */
  weight: number;
  color: ColorName;
  isDimmed?: boolean;
}

interface TimelineBarProps {
  parts: readonly TimelinePart[];
  height?: number;
}

/** A race or workout as one bar of colored parts. Decorative: pair it with text. */
export function TimelineBar({ parts, height = 12 }: TimelineBarProps) {
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {parts.map(
        ({ weight, color, isDimmed }, index) =>
          weight > 0 && (
            <View
              key={index}
              style={{
                flex: weight,
                backgroundColor: isDimmed ? withOpacity(color, 0.22) : colors[color],
              }}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 1, overflow: 'hidden', borderRadius: radii.pill },
});
