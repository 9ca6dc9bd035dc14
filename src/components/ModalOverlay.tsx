import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../hooks/useColors';

interface ModalOverlayProps extends PropsWithChildren {
  accessibilityLabel: string;
  /** Runs on a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Positions `children` on the backdrop. */
  style: ViewStyle;
}

/** A native modal with a backdrop, shown while it is mounted and its screen has the focus. */
export function ModalOverlay({
  accessibilityLabel,
  onDismiss,
  style,
  children,
}: ModalOverlayProps): ReactElement | null {
  const colors = useColors();
  const isFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);

  // On iOS the modal would stay above the screen that a tapped notification opens.
  if (!isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={accessibilityLabel}
      onRequestClose={onDismiss}
    >
      <View
        // The escape gesture reaches only native ancestors, so this view must not be flattened.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }, style]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
