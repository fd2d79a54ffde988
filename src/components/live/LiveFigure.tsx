import type { ColorName } from '../../theme';
import { Text } from '../Text';

interface LiveFigureProps {
  children: string;
  fontSize: number;
  color?: ColorName;
  testID?: string;
}

/**
 * A number that is readable at full effort. It is already large, so it ignores the text size.
 * The caller picks a `fontSize` that fits: `adjustsFontSizeToFit` does not scale a fixed line height.
 */
export function LiveFigure({ fontSize, ...textProps }: LiveFigureProps) {
  return (
    <Text
      {...textProps}
      weight="bold"
      isNumeric
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.14), letterSpacing: -fontSize * 0.03 }}
    />
  );
}
