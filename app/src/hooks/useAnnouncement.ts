import { useEffect } from 'react';
import { usePorts } from './usePorts';

/** Announces `message` to screen readers once per change of value. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = usePorts();
  useEffect(() => {
    if (message !== null) {
      screenReader.announce(message);
    }
  }, [message, screenReader]);
}
