import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import {
  colors,
  compactTypography,
  fonts,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

const FIGURE_VARIANTS: readonly TextVariant[] = ['hero', 'title', 'metric', 'figure'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, so that digits do not shift as they change. */
  isNumeric?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric,
  fill,
  style,
  ...textProps
}: TextProps) {
  const isCompact = useIsCompact();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[FIGURE_VARIANTS.includes(variant) ? 'figure' : 'text']}
      {...textProps}
      style={[
        typography[variant],
        isCompact && compactTypography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isNumeric && styles.numeric,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
