import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/stores/feedbackStore';

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return confirm({
    title: t('common.discardDialog.title'),
    message: t('common.discardDialog.message'),
    confirmLabel: t('common.discardDialog.confirm'),
    cancelLabel: t('common.discardDialog.cancel'),
    icon: 'trash-outline',
    isDestructive: true,
  });
}

/**
 * Asks before the screen is left while `hasChanges`, also by Android's back button and the iOS swipe.
 * Call `allowLeave` after a successful save, then navigate.
 */
export function useDiscardGuard(hasChanges: boolean): { allowLeave: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  async function confirmLeave(action: NavigationAction) {
    const shouldLeave = isLeaveAllowed.current || (await confirmDiscard(t));
    if (shouldLeave) navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data }) => void confirmLeave(data.action));

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  return { allowLeave };
}
