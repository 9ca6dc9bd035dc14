import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, spacing } from '../constants/theme';
import { ToastContext, type Toast } from './ToastContext';

const TOAST_DURATION_MS = 5000;
const READING_TIME_PER_CHARACTER_MS = 90;
// A screen reader's user needs longer to reach the action.
const ACTION_TOAST_DURATION_MS = 10_000;
// Clears the tab bar and a screen's footer button.
const TOAST_BOTTOM_OFFSET = 72;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<(Toast & { sequenceNumber: number }) | null>(null);
  const showToast = useCallback((nextToast: Toast) => {
    AccessibilityInfo.announceForAccessibility(nextToast.message);
    setToast((current) => ({ ...nextToast, sequenceNumber: (current?.sequenceNumber ?? 0) + 1 }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.sequenceNumber}
          visible
          accessibilityLiveRegion="none"
          duration={Math.max(
            toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
            toast.message.length * READING_TIME_PER_CHARACTER_MS,
          )}
          action={toast.action}
          onDismiss={() => setToast(null)}
          style={styles.snackbar}
          wrapperStyle={{ bottom: TOAST_BOTTOM_OFFSET + (toast.extraBottomOffset ?? 0) }}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radii.control, marginHorizontal: spacing.screen },
});
