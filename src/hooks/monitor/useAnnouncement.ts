import { useEffect, useEffectEvent, useReducer } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The returned function has the screen reader say the `message` of the next render. */
export function useAnnouncement(message: string): () => void {
  const [requestCount, requestAnnouncement] = useReducer((count: number) => count + 1, 0);
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    if (requestCount > 0) announceMessage();
  }, [requestCount]);
  return requestAnnouncement;
}
