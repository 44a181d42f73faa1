import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { Tone } from '@/constants/theme';
import type { IconName } from '@/types/icon';

export interface AlertOptions {
  title: string;
  message?: string;
  icon?: IconName;
  /** Defaults to red for a destructive dialog, and to the accent otherwise. */
  tone?: Tone;
  /** Defaults to "OK". */
  confirmLabel?: string;
}

export interface ConfirmOptions extends AlertOptions {
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogRequest extends ConfirmOptions {
  hasCancelButton: boolean;
  resolve(isConfirmed: boolean): void;
}

export interface ToastRequest {
  message: string;
  /** `block` confirms a save after which a scaffold must not be used. */
  kind: 'success' | 'block' | 'error' | 'info';
}

interface FeedbackState {
  dialog: DialogRequest | null;
  toast: ToastRequest | null;
  /** The open `BottomSheet`, which `FeedbackHost` draws above the navigator. */
  sheet: { id: string; element: ReactNode } | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ dialog: null, toast: null, sheet: null }));

function openDialog(options: ConfirmOptions, hasCancelButton: boolean): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => {
    useFeedbackStore.setState({ dialog: { ...options, hasCancelButton, resolve } });
  });
}

/** Resolves to false when the user cancels, and when a newer dialog replaces this one. */
export function showConfirmation(options: ConfirmOptions): Promise<boolean> {
  return openDialog(options, true);
}

/** Shows a dialog with one button and resolves when it closes. */
export async function showAlert(options: AlertOptions): Promise<void> {
  await openDialog(options, false);
}

export function closeDialog(isConfirmed: boolean): void {
  useFeedbackStore.getState().dialog?.resolve(isConfirmed);
  useFeedbackStore.setState({ dialog: null });
}

/** Replaces the current toast. Each kind but `info` also plays a haptic. */
export function showToast(message: string, kind: ToastRequest['kind'] = 'success'): void {
  useFeedbackStore.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

export function showSheet(id: string, element: ReactNode): void {
  // An earlier toast would cover the rows of a sheet that opens.
  useFeedbackStore.setState(({ sheet, toast }) => ({
    sheet: { id, element },
    toast: sheet?.id === id ? toast : null,
  }));
}

export function hideSheet(id: string): void {
  useFeedbackStore.setState((state) => (state.sheet?.id === id ? { sheet: null } : state));
}
