import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { getCourseSegment, type StationCode } from '../domain/course/course';
import { colors } from '../theme';
import type { Icon, IconProps } from './Icon';

/** Returns an icon with Lucide's props for `shapes`, which are drawn on a 24 × 24 grid. */
function createPictogram(shapes: ReactNode): Icon {
  return function Pictogram({ size = 24, color = colors.text, strokeWidth = 2 }: IconProps) {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        color={color}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shapes}
      </Svg>
    );
  };
}

const SOLID = { fill: 'currentColor', stroke: 'none' };

export const PICTOGRAMS: Record<'run' | 'transition' | StationCode, Icon> = {
  run: createPictogram(
    <>
      <Circle cx="15" cy="4" r="1.9" {...SOLID} />
      <Path d="M13.5 8 11 13.5l3.5 3-1 5M11 13.5 9 17l-4.5 1M13.5 8 9.5 8.5 7.5 11M13.5 8l2 3.5 3.5.5" />
    </>,
  ),
  transition: createPictogram(
    <Path d="M4 8h15M15.5 4.5 19 8l-3.5 3.5M20 16H5M8.5 12.5 5 16l3.5 3.5" />,
  ),
  ski_erg: createPictogram(
    <>
      <Circle cx="11.5" cy="6" r="1.9" {...SOLID} />
      <Path d="M20.5 2v20M20.5 3 16 11.5M9.5 9l3.5 3.2 3-.7M9.5 9 5.5 14l4 3.5L8 22" />
    </>,
  ),
  sled_push: createPictogram(
    <>
      <Circle cx="13.5" cy="6.5" r="1.9" {...SOLID} />
      <Path d="M11 9.5 6.5 13.5 2 20M6.5 13.5l4 2.5-1.5 4M11 9.5l3 2.5 3-.5M17 8v12M15 20h7M19.5 17h1.5" />
    </>,
  ),
  sled_pull: createPictogram(
    <>
      <Circle cx="4" cy="5.5" r="1.9" {...SOLID} />
      <Path d="M4.5 9 6 14.5 10 17l1.5 3M6 14.5 4.5 20M4.5 9l5 3 9 4.5M18.5 11v9M16 20h6.5" />
    </>,
  ),
  burpee_broad_jump: createPictogram(
    <>
      <Circle cx="15.5" cy="5" r="1.9" {...SOLID} />
      <Path d="M13.5 8 9 12l4 2.5-3 3.5M13.5 8l3.5 2.5 4-1.5M2 21.5h4M17 21.5h5M3 16c.3-3 1.3-5.5 3.5-7.5" />
    </>,
  ),
  row: createPictogram(
    <>
      <Circle cx="5" cy="7" r="1.9" {...SOLID} />
      <Path d="M5.5 10.5 7.5 16l5-2.5 3.5 3.5M5.5 10.5l5 1H17M2 20h17" />
      <Circle cx="19.5" cy="14.5" r="3" />
    </>,
  ),
  farmers_carry: createPictogram(
    <>
      <Circle cx="12" cy="3.5" r="1.9" {...SOLID} />
      <Path d="M12 7v7l-2 8M12 14l2 8M5.5 14 8 7.5h8l2.5 6.5" />
      <Circle cx="5" cy="16.5" r="2.4" {...SOLID} />
      <Circle cx="19" cy="16.5" r="2.4" {...SOLID} />
    </>,
  ),
  sandbag_lunges: createPictogram(
    <>
      <Circle cx="13" cy="3.5" r="1.9" {...SOLID} />
      <Path d="M12 8v7h5.5v6M12 15l-2.5 5.5H4" />
      <Path d="M7.5 8h8" strokeWidth="3.6" />
    </>,
  ),
  wall_balls: createPictogram(
    <>
      <Circle cx="7" cy="8.5" r="1.9" {...SOLID} />
      <Path d="M7.5 12 6 17l5 .5L9.5 22M7.5 12l4-1 1.5-3M21.5 2v20" />
      <Circle cx="15.5" cy="4.5" r="2.5" />
    </>,
  ),
};

export function getSegmentPictogram(segmentIndex: number): Icon {
  const { kind, stationCode } = getCourseSegment(segmentIndex);
  return PICTOGRAMS[stationCode ?? (kind === 'run' ? 'run' : 'transition')];
}
