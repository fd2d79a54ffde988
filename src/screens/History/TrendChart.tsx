import { sumBy } from 'es-toolkit/math';
import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { getItem } from '../../domain/getItem';
import { formatDuration } from '../../domain/time/formatDuration';
import { formatDate } from '../../locales/format';
import { colors, fonts, spacing, type Accent } from '../../theme';
import { CHART_HEIGHT, layoutTrendChart, type TrendChartLayout } from './layoutTrendChart';
import type { Trend } from './useTrend';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DRAW_MS = 700;
/** Above this count, the markers would hide the line. */
const MAX_MARKER_COUNT = 16;
const LABEL_PROPS = { fontFamily: fonts.medium, fontSize: 11, fill: colors.secondaryText };
/** From the vertical center of a label to its baseline. */
const BASELINE_OFFSET = 4;
const REFERENCE_COLORS = { best: colors.softText, target: colors.action };

/** Draws itself in once; Reanimated skips the animation under Reduce Motion. */
function TrendLine({ points, color }: { points: TrendChartLayout['points']; color: string }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DRAW_MS })), [progress]);
  const length = sumBy(points.slice(1), (point, index) => {
    const previous = getItem(points, index);
    return Math.hypot(point.x - previous.x, point.y - previous.y);
  });
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));

  return (
    <AnimatedPath
      d={`M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`}
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

/** `trend` must have at least one point. */
export function TrendChart({ trend, color }: { trend: Trend; color: Accent }) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  // Until it is measured, the width is that of the window less the screen's and the card's margins.
  const [width, setWidth] = useState(windowWidth - 4 * spacing.margin);
  const { plotWidth, points, labeledPoints, ticks, references } = layoutTrendChart(trend, width);
  const label = t('history.trend.chartLabel', {
    count: trend.points.length,
    first: formatDuration(getItem(points, 0).durationSec),
    last: formatDuration(getItem(points, points.length - 1).durationSec),
  });
  const labelX = plotWidth + spacing.sm;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      // A hidden tab measures 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {ticks.map(({ durationSec, y }) => (
          <Fragment key={durationSec}>
            <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.control} />
            <SvgText {...LABEL_PROPS} x={labelX} y={y + BASELINE_OFFSET}>
              {formatDuration(durationSec)}
            </SvgText>
          </Fragment>
        ))}
        {references.map(({ kind, y, labelY }) => (
          <Fragment key={kind}>
            <Line
              x1={0}
              x2={plotWidth}
              y1={y}
              y2={y}
              stroke={REFERENCE_COLORS[kind]}
              strokeDasharray={[4, 4]}
            />
            <SvgText
              {...LABEL_PROPS}
              x={labelX}
              y={labelY + BASELINE_OFFSET}
              fill={REFERENCE_COLORS[kind]}
            >
              {t(`history.trend.${kind}`)}
            </SvgText>
          </Fragment>
        ))}
        {points.length > 1 && <TrendLine points={points} color={colors[color]} />}
        {(points.length > MAX_MARKER_COUNT ? points.slice(-1) : points).map(({ raceId, x, y }) => (
          <Circle
            key={raceId}
            cx={x}
            cy={y}
            r={6}
            fill={colors[color]}
            stroke={colors.card}
            strokeWidth={3}
          />
        ))}
        {labeledPoints.map(({ raceId, date, x }) => (
          <SvgText
            {...LABEL_PROPS}
            key={raceId}
            x={x}
            y={CHART_HEIGHT - spacing.xs}
            textAnchor="middle"
          >
            {formatDate(date, 'monthAndYear')}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
