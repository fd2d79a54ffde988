import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before a screen with unsaved input is left by any route: button, gesture or Android's back.
 * Render `<ConfirmSheet {...sheetProps} />`, and call `allowExit()` before leaving after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    allowExit() {
      isExitAllowedRef.current = true;
    },
    sheetProps: {
      isOpen: blockedAction !== null,
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onClose: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        if (blockedAction !== null) {
          navigation.dispatch(blockedAction);
        }
      },
    },
  };
}
