import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';

/** The app icon's three slanted splits. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      strokeWidth={4}
      strokeLinecap="round"
    >
      <Path d="M10 5.5h11" stroke={colors.run} />
      <Path d="M6.5 12h11" stroke={colors.action} />
      <Path d="M3 18.5h11" stroke={colors.station} />
    </Svg>
  );
}
