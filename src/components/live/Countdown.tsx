import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LiveFigure } from './LiveFigure';

const COUNTDOWN_SEC = 3;

/** Counts 3, 2, 1 with a haptic on each. A tap completes it at once. */
export function Countdown({ onComplete }: { onComplete: (atMs: number) => void }) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const [remainingSec, setRemainingSec] = useState(COUNTDOWN_SEC);
  const complete = useEffectEvent(onComplete);

  useEffect(() => {
    // A phone that is locked during the countdown fires the interval late, when it is unlocked.
    const endsAtMs = clock.now() + COUNTDOWN_SEC * 1000;
    haptics.play('countdown');
    const cancelInterval = clock.setInterval(() => {
      const count = Math.round((endsAtMs - clock.now()) / 1000);
      if (count > 0) {
        haptics.play('countdown');
        setRemainingSec(count);
      } else {
        cancelInterval();
        complete(Math.min(endsAtMs, clock.now()));
      }
    }, 1000);
    return cancelInterval;
  }, [clock, haptics]);

  return (
    <Touchable
      aria-label={t('liveRace.countdown.skip')}
      onPress={() => onComplete(clock.now())}
      style={styles.area}
    >
      <Text variant="title">{t('liveRace.countdown.ready')}</Text>
      <ProgressRing
        progress={(COUNTDOWN_SEC + 1 - remainingSec) / COUNTDOWN_SEC}
        size={232}
        strokeWidth={18}
      >
        <LiveFigure fontSize={120}>{String(remainingSec)}</LiveFigure>
      </ProgressRing>
      <Text color="secondaryText">{t('liveRace.countdown.skip')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.xl,
  },
});
