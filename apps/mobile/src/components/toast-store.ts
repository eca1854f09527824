import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** In mount order. Only the last outlet is visible, because a modal covers the earlier ones. */
  outletIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, outletIds: [] }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns a function that unregisters the outlet. */
export function registerOutlet(outletId: string): () => void {
  useToastStore.setState((state) => ({ outletIds: [...state.outletIds, outletId] }));
  return () =>
    useToastStore.setState((state) => ({
      outletIds: state.outletIds.filter((id) => id !== outletId),
    }));
}
