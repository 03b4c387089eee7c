import { useRef, useState } from 'react';
import { useServices } from '../services/platformContext';

type AsyncActionState = { isRunning: boolean; error: unknown };

/** Tracks one asynchronous action at a time. `error` is its last rejection reason, or null. */
export function useAsyncAction() {
  const { crashReporter } = useServices();
  const [state, setState] = useState<AsyncActionState>({ isRunning: false, error: null });
  // Two presses can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action();
      setState({ isRunning: false, error: null });
    } catch (error) {
      // The store has already reported a failure that it rejects with an ErrorCode.
      if (typeof error !== 'string') crashReporter.reportError(error);
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  return { ...state, runAction };
}
