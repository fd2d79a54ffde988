import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ElapsedClock } from '../../components/live/clocks';
import { useIsShortScreen } from '../../components/live/useIsShortScreen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStores } from '../../hooks/useStores';
import { colors, radii, spacing } from '../../theme';

const BADGES = {
  live: { icon: Radio, color: 'action' },
  paused: { icon: Pause, color: 'time' },
  finished: { icon: Flag, color: 'action' },
} as const;

/** The elapsed time and the state of the timer, or the notice that the connection is lost. */
export function MirrorPanel({ status }: { status: keyof typeof BADGES | 'lost' }) {
  const { t } = useTranslation();
  const { mirror } = useStores().watch;
  const isShort = useIsShortScreen();
  const marginBottom = useBottomInset() - spacing.sm;
  const style = [styles.panel, { marginBottom, minHeight: isShort ? 72 : 100 }];

  if (status === 'lost') {
    return (
      <Row accessible role="alert" aria-live="polite" gap="md" style={style}>
        {!isShort && <IconCircle icon={Unlink} color="time" />}
        <Column fill>
          <Text variant="headline" color="time">
            {t('watch.mirror.lostTitle')}
          </Text>
          <Text variant={isShort ? 'caption' : 'secondary'} color="softText">
            {t('watch.mirror.lostMessage')}
          </Text>
        </Column>
      </Row>
    );
  }
  return (
    <Row gap="md" justify="space-between" style={style}>
      <ElapsedClock source={mirror} fontSize={isShort ? 40 : 56} />
      <Badge label={t(`watch.mirror.${status}`)} {...BADGES[status]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
});
