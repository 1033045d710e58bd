import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `outcome` to a screen reader user at the moment that `isWaiting` turns false. */
export function useOutcomeAnnouncement(isWaiting: boolean, outcome: string): void {
  const wasWaitingRef = useRef(isWaiting);
  useEffect(() => {
    if (wasWaitingRef.current && !isWaiting) AccessibilityInfo.announceForAccessibility(outcome);
    wasWaitingRef.current = isWaiting;
  }, [isWaiting, outcome]);
}
