import { createContext, useCallback, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { announceMessage } from '../accessibility';

const TOAST_DURATION_MS = 5000;

type Toast = { message: string; tone: 'error' | 'success' };

type ToastState = {
  toast: Toast | null;
  activeHostId?: string;
  /** Makes `hostId` the active host. Returns the function that unregisters it. */
  registerHost: (hostId: string) => () => void;
};

type ToastActions = { showError: (message: string) => void; showSuccess: (message: string) => void };

const ToastActionsContext = createContext<ToastActions | null>(null);
export const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const actions = useMemo<ToastActions>(
    () => ({
      showError: message => setToast({ tone: 'error', message }),
      showSuccess: message => setToast({ tone: 'success', message }),
    }),
    [],
  );
  const state = useMemo(
    () => ({ toast, activeHostId: hostIds.at(-1), registerHost }),
    [toast, hostIds, registerHost],
  );
  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastActionsContext);
  if (!actions) throw new Error('useToast requires a ToastProvider ancestor');
  return actions;
}
