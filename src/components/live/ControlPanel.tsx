import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { UNDO_WINDOW_MS } from '../../domain/timer/reduceTimer';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStores } from '../../hooks/useStores';
import { colors, radii, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { ProgressRing } from '../ProgressRing';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ElapsedClock } from './clocks';
import { useActivity } from './useActivity';
import { LONG_PRESS_MS, useAdvancePress } from './useAdvancePress';
import { useIsShortScreen } from './useIsShortScreen';

/** Memoized, because the panel re-renders on every advance. */
const MuteButton = memo(function MuteButton() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const isMuted = useStore(preferences.state, state => state.isSpeechMuted);
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'liveRace.controls.unmute' : 'liveRace.controls.mute')}
      onPress={() => preferences.setSpeechMuted(!isMuted)}
    />
  );
});

/** Undo, inside a ring that fills over the undo window; otherwise the menu button. */
function UndoOrMenuButton({ onOpenMenu }: { onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const { liveTimer } = useStores();
  const undoablePressAtMs = useActivity(liveTimer.state, ({ timer }) =>
    timer.canUndo ? timer.lastPressAtMs : null,
  );
  if (undoablePressAtMs === null) {
    return <IconButton icon={Ellipsis} label={t('liveRace.controls.menu')} onPress={onOpenMenu} />;
  }
  return (
    <Touchable
      aria-label={t('liveRace.controls.undo')}
      hitSlop={spacing.sm}
      onPress={liveTimer.undo}
    >
      <ProgressRing
        key={undoablePressAtMs}
        progress={1}
        durationMs={UNDO_WINDOW_MS}
        size={sizes.touchTarget}
        strokeWidth={3}
        color="text"
      >
        <Undo2 size={20} color={colors.text} />
      </ProgressRing>
    </Touchable>
  );
}

interface ControlPanelProps {
  advanceLabel: string;
  onOpenMenu: () => void;
  /** A further control before the advance button, such as pause. */
  children?: ReactNode;
}

/** The bottom panel of the phone's timer: mute, the elapsed time, undo or menu, and advance. */
export function ControlPanel({ advanceLabel, onOpenMenu, children }: ControlPanelProps) {
  const { liveTimer } = useStores();
  const { recordTouch, advanceStep } = useAdvancePress();
  const isShort = useIsShortScreen();
  const marginBottom = useBottomInset() - spacing.sm;
  return (
    <Column
      gap={isShort ? 'sm' : 'md'}
      style={[styles.panel, { marginBottom, padding: isShort ? spacing.md : spacing.margin }]}
    >
      <Row gap="sm" justify="space-between">
        <MuteButton />
        <ElapsedClock source={liveTimer.state} fontSize={isShort ? 36 : 46} />
        <UndoOrMenuButton onOpenMenu={onOpenMenu} />
      </Row>
      <Row gap="gap">
        {children}
        <Touchable
          testID="advanceButton"
          aria-label={advanceLabel}
          delayLongPress={LONG_PRESS_MS}
          onPressIn={recordTouch}
          onPress={advanceStep}
          onLongPress={onOpenMenu}
          style={[styles.advance, { minHeight: isShort ? 60 : 88 }]}
        >
          <Text
            variant="section"
            color="onAccent"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {advanceLabel}
          </Text>
          <ChevronsRight size={26} color={colors.onAccent} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.gap, borderRadius: radii.panel, backgroundColor: colors.card },
  advance: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
  label: { flexShrink: 1 },
});
