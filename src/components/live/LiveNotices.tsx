import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { colors, spacing, type ColorName } from '../../theme';
import type { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

interface NoticeLineProps {
  icon: Icon;
  color: ColorName;
  message: string;
}

function NoticeLine({ icon: NoticeIcon, color, message }: NoticeLineProps) {
  return (
    <Row accessible role="alert" gap="sm" justify="center" style={styles.line}>
      <NoticeIcon size={16} color={colors[color]} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** One line about a failed write or missing location. It has no button: writes retry on their own. */
export function LiveNotices() {
  const { t } = useTranslation();
  const { liveTimer } = useStores();
  const hasWriteError = useStore(liveTimer.state, state => state.hasWriteError);
  const hasLocation = useStore(liveTimer.state, state => state.locationStatus === 'granted');
  if (hasWriteError) {
    return <NoticeLine icon={CircleAlert} color="alert" message={t('liveRace.writeFailed')} />;
  }
  return hasLocation ? null : (
    <NoticeLine icon={MapPinOff} color="secondaryText" message={t('liveRace.location.off')} />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.margin, paddingBottom: spacing.sm },
  message: { flexShrink: 1 },
});
