import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { screenContentStyle } from './Screen';
import { StateMessage } from './StateMessage';

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaView edges={['top']} style={{ flex: 1, backgroundColor: colors.header }}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={screenContentStyle}
      >
        <StateMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Replaces a tree that threw while rendering with a message, and mounts it again on retry. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
