import { i18n } from "@meantime/i18n";
import { create } from "zustand";

import { isStorageFullError } from "../db/storageErrors";

export type Toast = {
  kind: "success" | "error";
  message: string;
  detail?: string;
  action?: { label: string; onPress(): void };
};

type ToastState = {
  /** One at a time; a new one replaces it. */
  toast: Toast | null;
  /** Whether the focused screen has a tab bar or a footer, which the toast must not cover. */
  hasBottomBar: boolean;
};

export const useToastStore = create<ToastState>(() => ({ toast: null, hasBottomBar: false }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function getWriteErrorMessage(error: unknown): string {
  return i18n.t(isStorageFullError(error) ? "errors.storageFull" : "errors.saveFailed");
}

export function showWriteErrorToast(error: unknown): void {
  showToast({ kind: "error", message: getWriteErrorMessage(error) });
}
