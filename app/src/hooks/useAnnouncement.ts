import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { usePorts } from './usePorts';

/**
 * Announces `message` to screen readers once per change of value.
 * An unfocused screen defers its announcement until it regains focus.
 */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = usePorts();
  // Undefined outside the navigator: in the banner and in sheets.
  const navigation = useContext(NavigationContext);
  const lastMessage = useRef<string | null>(null);
  useEffect(() => {
    function announceChange() {
      if (message !== null && message !== lastMessage.current) {
        screenReader.announce(message);
      }
      lastMessage.current = message;
    }
    if (!navigation || navigation.isFocused()) {
      announceChange();
    }
    return navigation?.addListener('focus', announceChange);
  }, [message, navigation, screenReader]);
}
