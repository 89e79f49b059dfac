import { create } from "zustand";

import type { IconName } from "@/theme";
import { TRANSITION_DURATION_MS } from "@/theme/metrics";

import { getErrorMessage } from "./errorMessages";
import { closeSheets } from "./sheetStore";

/** May return a promise; a failure is shown in an error toast. */
type Action = () => unknown;

type ButtonVariant = "primary" | "secondary" | "danger";

export interface Toast {
  message: string;
  action?: { label: string; onPress: Action };
  isError?: boolean;
}

export interface Dialog {
  title: string;
  message: string;
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  cancelLabel: string;
  onCancel: () => void;
}

export interface MenuAction {
  label: string;
  onPress: Action;
  icon?: IconName;
  description?: string;
  badge?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export interface Menu {
  title: string;
  actions: readonly MenuAction[];
}

interface OverlayState {
  toast: Toast | null;
  dialog: Dialog | null;
  /** Stays set while the closed menu slides out. */
  menu: Menu | null;
  isMenuOpen: boolean;
}

export const useOverlayStore = create<OverlayState>()(() => ({
  toast: null,
  dialog: null,
  menu: null,
  isMenuOpen: false,
}));

export function showToast(toast: Toast): void {
  useOverlayStore.setState({ toast });
}

export function showUndoToast(message: string, undo: Action): void {
  showToast({ message, action: { label: "Undo", onPress: undo } });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

export function dismissToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Starts `action` and shows an error toast if it throws or rejects. */
export function runAndReportError(action: Action): void {
  new Promise((resolve) => resolve(action())).catch(showErrorToast);
}

interface DialogOptions<Value> {
  title: string;
  message: string;
  choices: readonly { label: string; value: Value; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

/** Resolves to the chosen value, or to null when the dialog is cancelled or replaced. */
export function showDialog<const Value>({
  choices,
  cancelLabel = "Cancel",
  ...text
}: DialogOptions<Value>): Promise<Value | null> {
  useOverlayStore.getState().dialog?.onCancel();
  return new Promise((resolve) => {
    function closeDialog(value: Value | null): void {
      useOverlayStore.setState({ dialog: null });
      resolve(value);
    }
    const buttons = choices.map(({ value, ...button }) => ({
      ...button,
      onPress: () => closeDialog(value),
    }));
    useOverlayStore.setState({
      dialog: {
        ...text,
        buttons,
        cancelLabel,
        onCancel: () => closeDialog(null),
      },
    });
  });
}

interface ConfirmationOptions extends Omit<DialogOptions<true>, "choices"> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive = false,
  ...options
}: ConfirmationOptions): Promise<boolean> {
  const variant = isDestructive ? "danger" : "primary";
  const choice = await showDialog({
    ...options,
    choices: [{ label: confirmLabel, value: true, variant }],
  });
  return choice !== null;
}

export function showMenu(menu: Menu): void {
  useOverlayStore.setState({ menu, isMenuOpen: true, toast: null });
}

/** Returns whether a menu was open. */
export function closeMenu(): boolean {
  if (!useOverlayStore.getState().isMenuOpen) return false;
  useOverlayStore.setState({ isMenuOpen: false });
  setTimeout(() => {
    if (!useOverlayStore.getState().isMenuOpen)
      useOverlayStore.setState({ menu: null });
  }, TRANSITION_DURATION_MS);
  return true;
}

export function closeAllOverlays(): void {
  useOverlayStore.getState().dialog?.onCancel();
  dismissToast();
  closeMenu();
  closeSheets();
}
