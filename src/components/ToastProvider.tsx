import { createContext, useCallback, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 5000;

type Toast = { message: string; tone: 'error' | 'success' };

type ToastState = {
  toast: Toast | null;
  activeHostId?: string;
  /** Makes `hostId` the active host. Returns the function that unregisters it. */
  registerHost?: (hostId: string) => () => void;
};

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
export const ToastStateContext = createContext<ToastState>({ toast: null });

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const state = useMemo(
    () => ({ toast, activeHostId: hostIds.at(-1), registerHost }),
    [toast, hostIds, registerHost],
  );
  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
