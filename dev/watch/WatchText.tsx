import type { ComponentProps } from 'react';

import { Text } from '../../src/components/Text';

/** Text at a fixed size, since the watch's screen does not follow the phone's text size. */
export function WatchText({ size, ...textProps }: { size: number } & ComponentProps<typeof Text>) {
  return (
    <Text
      weight="semibold"
      isNumeric
      numberOfLines={1}
      allowFontScaling={false}
      {...textProps}
      style={{
        flexShrink: 1,
        fontSize: size,
        lineHeight: Math.round(size * 1.2),
        letterSpacing: -size * 0.02,
      }}
    />
  );
}
