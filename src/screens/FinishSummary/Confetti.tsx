import { range } from 'es-toolkit/math';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getItem } from '../../domain/getItem';
import { colors } from '../../theme';

const PIECE_COUNT = 20;
const PIECE_COLORS = [colors.action, colors.time, colors.run, colors.station, colors.transition];
const DELAY_MS = 300;
const DURATION_MS = 1200;

function Piece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const reach = index % 2 === 0 ? 150 : 100;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.sin(Math.PI * progress.get()),
    transform: [
      { translateX: Math.cos(angle) * reach * progress.get() },
      { translateY: Math.sin(angle) * (reach / 2) * progress.get() },
      { rotate: `${angle + 4 * progress.get()}rad` },
    ],
  }));
  const backgroundColor = getItem(PIECE_COLORS, index % PIECE_COLORS.length);
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the center of its parent. With Reduce Motion the pieces never become visible. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    const burst = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) });
    progress.set(withDelay(DELAY_MS, burst));
  }, [progress]);
  return range(PIECE_COUNT).map(index => <Piece key={index} index={index} progress={progress} />);
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 10, height: 5, borderRadius: 2, pointerEvents: 'none' },
});
