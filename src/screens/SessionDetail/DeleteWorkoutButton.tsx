import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';

interface DeleteWorkoutButtonProps {
  sessionId: string;
  onDeleted: () => void;
}

export function DeleteWorkoutButton({ sessionId, onDeleted }: DeleteWorkoutButtonProps) {
  const { t } = useTranslation();
  const { training } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useAsyncAction(async () => {
    await training.deleteFreeWorkout(sessionId);
    setIsOpen(false);
    onDeleted();
  });

  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('plan.detail.delete')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t('plan.detail.deleteTitle')}
        message={t('plan.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        isConfirming={deletion.isRunning}
        error={deletion.hasFailed ? t('common.saveFailed') : undefined}
        onConfirm={() => deletion.run()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
