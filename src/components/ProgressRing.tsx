import type { ReactNode } from 'react';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, withOpacity, type ColorName } from '../theme';

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  /** The time that the arc takes to reach `progress`. */
  durationMs?: number;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = 'action',
  durationMs = 600,
  children,
}: ProgressRingProps) {
  return (
    <AnimatedCircularProgress
      fill={progress * 100}
      size={size}
      width={strokeWidth}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={withOpacity(color, 0.16)}
      duration={useReducedMotion() ? 0 : durationMs}
    >
      {() => children}
    </AnimatedCircularProgress>
  );
}
