import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { MOTION_DURATION_MS } from '../../theme/layout';

/**
 * Returns the ref of an input that is focused once its sheet has opened. With the autoFocus prop,
 * Android requests the keyboard before the modal window can receive input, so none appears.
 */
export function useSheetAutoFocus(isEnabled: boolean) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const timeout = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isEnabled]);
  return inputRef;
}
