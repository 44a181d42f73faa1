import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showConfirmation } from '@/stores/feedbackStore';

export function confirmDiscard(
  t: TFunction,
  message: string = t('common.discardDialog.message'),
): Promise<boolean> {
  return showConfirmation({
    title: t('common.discardDialog.title'),
    message,
    confirmLabel: t('common.discardDialog.confirm'),
    cancelLabel: t('common.discardDialog.cancel'),
    icon: 'trash-outline',
    isDestructive: true,
  });
}

export interface DiscardGuardOptions {
  /** Replaces the dialog's general message. */
  message?: string;
  /** Runs when the user has confirmed the discard. */
  onDiscard?: () => void;
  /** While set, going back calls it and stays on the screen, for a form with several steps. */
  onStepBack?: () => void;
}

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the screen is left while `hasChanges`, also by Android's back button and the iOS swipe.
 * Call `allowLeave` after a successful save, then navigate.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  { message, onDiscard, onStepBack }: DiscardGuardOptions = {},
): { allowLeave: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  async function confirmLeave(action: NavigationAction) {
    if (isLeaveAllowed.current) return navigation.dispatch(action);
    if (onStepBack && BACK_ACTION_TYPES.includes(action.type)) return onStepBack();
    if (!(await confirmDiscard(t, message))) return;
    onDiscard?.();
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data }) => void confirmLeave(data.action));

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  return { allowLeave };
}
