import { useEffect, useEffectEvent, useReducer } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers on mount and on each change, unless it is null. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Returns a function that announces the `message` of the next render. */
export function useDeferredAnnouncement(message: string): () => void {
  const [requestCount, requestAnnouncement] = useReducer((count: number) => count + 1, 0);
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    if (requestCount > 0) announceMessage();
  }, [requestCount]);
  return requestAnnouncement;
}
