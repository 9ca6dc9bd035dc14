import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../src/components/IconButton';
import { Row } from '../../src/components/Layout';
import { screenContentStyle } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { spacing } from '../../src/constants/theme';
import { ThemeProvider } from '../../src/context/ThemeProvider';
import { useColors } from '../../src/hooks/useColors';
import { ApiSection, type ApiSectionProps } from './ApiSection';
import { BillingSection } from './BillingSection';
import { DevMenuContext } from './DevMenuContext';
import { ExamSection } from './ExamSection';
import { MonitoringSection } from './MonitoringSection';
import { NotificationSection } from './NotificationSection';
import { ProfileSection } from './ProfileSection';
import { SourceSection } from './SourceSection';

/** Opens from a handle inside the screen's right margin, where no product control lies. */
export function DevMenu({
  onRestartApp,
  ...apiSectionProps
}: ApiSectionProps & { onRestartApp: () => void }): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  const restartApp = (): void => {
    closeMenu();
    onRestartApp();
  };

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Open dev menu"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.warningFill }]}
      />
    );
  }
  return (
    <Modal aria-label="Dev menu" onRequestClose={closeMenu}>
      <SafeAreaProvider>
        <ThemeProvider>
          <SafeAreaView style={{ flex: 1, backgroundColor: colors.header }}>
            <Row justify="space-between" style={styles.header}>
              <Text variant="screenTitle" color="onHero">
                Dev menu
              </Text>
              <IconButton icon="close" accessibilityLabel="Close dev menu" onPress={closeMenu} />
            </Row>
            <ScrollView
              style={{ backgroundColor: colors.background }}
              contentContainerStyle={screenContentStyle}
            >
              <DevMenuContext value={{ closeMenu, restartApp }}>
                <ProfileSection />
                <SourceSection usesMemoryApi={apiSectionProps.usesMemoryApi} />
                <BillingSection />
                <MonitoringSection usesMemoryApi={apiSectionProps.usesMemoryApi} />
                <NotificationSection />
                <ExamSection />
                <ApiSection {...apiSectionProps} />
              </DevMenuContext>
            </ScrollView>
          </SafeAreaView>
        </ThemeProvider>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 64,
    opacity: 0.6,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  header: { paddingLeft: spacing.screen, paddingRight: spacing.md, paddingVertical: spacing.xs },
});
