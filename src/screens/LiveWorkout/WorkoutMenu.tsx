import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivity } from '../../components/live/useActivity';
import { MenuSheet } from '../../components/MenuSheet';
import { StopWorkoutSheet, type StopAction } from '../../components/workout/StopWorkoutSheet';
import { isOver } from '../../domain/timer/readings';
import { useStores } from '../../hooks/useStores';

export function WorkoutMenu({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { liveTimer } = useStores();
  const [action, setAction] = useState<StopAction | null>(null);
  const canStop = useActivity(liveTimer.state, ({ timer }) => !isOver(timer));
  return (
    <>
      <MenuSheet
        isOpen={isOpen && canStop === true}
        title={t('workout.menu.title')}
        items={[
          { title: t('workout.menu.end'), icon: Square, onPress: () => setAction('end') },
          {
            title: t('workout.menu.discard'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => setAction('discard'),
          },
        ]}
        onClose={onClose}
      />
      {action !== null && <StopWorkoutSheet action={action} onClose={() => setAction(null)} />}
    </>
  );
}
