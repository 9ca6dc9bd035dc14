import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `message` when a check ends while this screen is focused. */
export function useCheckAnnouncement(isChecking: boolean, message: string): void {
  const navigation = useNavigation();
  const wasChecking = useRef(isChecking);
  useEffect(() => {
    if (wasChecking.current && !isChecking && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    wasChecking.current = isChecking;
  }, [isChecking, message, navigation]);
}
