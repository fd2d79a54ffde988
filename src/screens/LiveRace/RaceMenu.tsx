import Square from 'lucide-react-native/icons/square';
import StepForward from 'lucide-react-native/icons/step-forward';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useActivity } from '../../components/live/useActivity';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { isOver } from '../../domain/timer/readings';
import { useStores } from '../../hooks/useStores';

/** The long-press menu. End and Discard each ask first, since neither can be undone. */
export function RaceMenu({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { liveTimer } = useStores();
  const [question, setQuestion] = useState<'end' | 'discard' | null>(null);
  const isRunning = useActivity(liveTimer.state, ({ timer }) => !isOver(timer));
  const nextStep = useActivity(liveTimer.state, ({ program, timer }) =>
    isOpen ? program.steps[timer.splits.length + 1] : undefined,
  );

  const items: MenuItem[] = [
    { title: t('liveRace.menu.end'), icon: Square, onPress: () => setQuestion('end') },
    {
      title: t('liveRace.menu.discard'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => setQuestion('discard'),
    },
  ];
  if (nextStep) {
    items.unshift({
      title: t('liveRace.menu.missedPress'),
      subtitle: t('liveRace.menu.missedPressHint', { step: nextStep.label.toLowerCase() }),
      icon: StepForward,
      onPress: liveTimer.reportMissedPress,
    });
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen && isRunning === true}
        title={t('liveRace.menu.title')}
        items={items}
        onClose={onClose}
      />
      {question !== null && (
        <ConfirmSheet
          isOpen
          title={t(`liveRace.${question}.title`)}
          message={t(`liveRace.${question}.message`)}
          confirmLabel={t(`liveRace.${question}.confirm`)}
          cancelLabel={t(`liveRace.${question}.cancel`)}
          isDestructive={question === 'discard'}
          onConfirm={question === 'end' ? liveTimer.end : () => void liveTimer.dismiss()}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
