import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useRefreshColors } from '../hooks/useRefreshColors';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The margins and gap of a screen's content, for a list's `contentContainerStyle`. */
export const screenContentStyle = { flexGrow: 1, padding: spacing.screen, gap: spacing.md };

export const screenFooterStyle = {
  gap: spacing.sm,
  paddingHorizontal: spacing.screen,
  paddingVertical: spacing.md,
};

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The main action, which stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list, which scrolls by itself. */
  scrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

/** The layout of every screen: the header, the content sheet and an optional footer. */
export function Screen({
  children,
  footer,
  scrollable = true,
  scrollViewRef,
  refresh,
  ...headerProps
}: ScreenProps): ReactElement {
  const colors = useColors();
  const refreshColors = useRefreshColors();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = headerProps.kind === 'tab' ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, { backgroundColor: colors.header, paddingTop: insets.top }]}>
        <ScreenHeader {...headerProps} />
        <View
          style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: bottomInset }]}
        >
          {scrollable ? (
            <ScrollView
              ref={scrollViewRef}
              contentContainerStyle={screenContentStyle}
              keyboardShouldPersistTaps="handled"
              refreshControl={refresh && <RefreshControl {...refresh} {...refreshColors} />}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <Divider />}
          {footer && <View style={screenFooterStyle}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
