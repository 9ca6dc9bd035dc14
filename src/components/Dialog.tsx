import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Button } from './Button';
import { Column } from './Layout';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onDismiss: () => void;
}

/** Shown while it is mounted. Its content keeps the contexts of the screen that renders it. */
export function Dialog({
  title,
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const colors = useColors();
  return (
    <ModalOverlay accessibilityLabel={title} onDismiss={onDismiss} style={styles.overlay}>
      <View style={[styles.surface, { backgroundColor: colors.surface }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <Text color="onSurfaceVariant">{message}</Text>
      <Column gap="sm">
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          loading={loading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={dialogProps.onDismiss}
        />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: spacing.screen },
  surface: { maxHeight: '88%', borderRadius: radii.sheet },
  content: { gap: spacing.md, padding: spacing.screen },
});
