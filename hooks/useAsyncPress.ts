import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/feedbackStore';
import { logError } from '@/utils/logError';

/** May return a promise, which keeps the control busy until it settles. */
export type PressHandler = () => unknown;

/** Ignores presses while the promise of an earlier one is pending, so a double tap saves once. */
export function useAsyncPress(onPress: PressHandler): { isPending: boolean; handlePress: () => void } {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isLocked = useRef(false);

  async function trackResult(result: Promise<unknown>) {
    isLocked.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      showToast(t('errors.unknown'), 'error');
      logError(error);
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  }

  function handlePress() {
    if (isLocked.current) return;
    const result = onPress();
    if (result instanceof Promise) void trackResult(result);
  }

  return { isPending, handlePress };
}
