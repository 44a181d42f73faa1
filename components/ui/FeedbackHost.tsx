import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Toast } from '@/components/ui/Toast';
import { closeDialog, hideToast, useFeedbackStore } from '@/stores/feedbackStore';

type FeedbackHostProps = {
  /** The navigator. It is hidden from screen readers while a sheet or dialog is open. */
  children: ReactNode;
};

/**
 * Draws the sheet, dialog and toast as plain views, since iOS cannot present a Modal while another is dismissing.
 * A screen with a native modal `presentation` would cover them.
 */
export function FeedbackHost({ children }: FeedbackHostProps) {
  const { sheet, dialog, toast } = useFeedbackStore();
  // A dialog must not outlive its session, which a 401 can end at any time.
  useEffect(() => () => closeDialog(false), []);

  /** The next touch dismisses a toast, which would otherwise cover the next screen. Returning false passes the touch on. */
  function dismissToast(): boolean {
    if (toast && toast.kind !== 'error') hideToast();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={dismissToast}>
      <View collapsable={false} aria-hidden={sheet !== null || dialog !== null} style={styles.fill}>
        {children}
      </View>
      {sheet && (
        <View collapsable={false} aria-hidden={dialog !== null} style={StyleSheet.absoluteFill}>
          {sheet.element}
        </View>
      )}
      {dialog && <Dialog request={dialog} />}
      {toast && <Toast request={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
