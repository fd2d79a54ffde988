import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useActivity } from '../../components/live/useActivity';
import { useIsShortScreen } from '../../components/live/useIsShortScreen';
import { useStores } from '../../hooks/useStores';

export function PauseButton() {
  const { t } = useTranslation();
  const { liveTimer } = useStores();
  const status = useActivity(liveTimer.state, ({ timer }) => timer.status);
  const size = useIsShortScreen() ? 60 : 88;
  if (status === 'paused') {
    return (
      <IconButton
        icon={Play}
        label={t('workout.controls.resume')}
        accent="time"
        size={size}
        onPress={liveTimer.resume}
      />
    );
  }
  return status === 'running' ? (
    <IconButton
      icon={Pause}
      label={t('workout.controls.pause')}
      size={size}
      onPress={liveTimer.pause}
    />
  ) : null;
}
