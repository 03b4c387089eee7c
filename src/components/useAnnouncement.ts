import { useEffect } from 'react';
import { announceMessage } from './accessibility';

/** Has the screen reader speak `message` on mount and on each change. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) announceMessage(message);
  }, [message]);
}
