import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { screenContentStyle, screenFooterStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { LanguageSwitch } from '../settings/LanguageSwitch';

const FULL_HEADER_MIN_WINDOW_HEIGHT = 820;

function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < FULL_HEADER_MIN_WINDOW_HEIGHT;
  return (
    <Column align="center" style={isCompact ? styles.compactHeader : styles.header}>
      <Column align="center" style={isCompact && styles.compactBrand}>
        <Logo size={isCompact ? 44 : 88} />
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'display'}
          color="onHero"
          testID="screen-title"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Rooflight
        </Text>
      </Column>
      <Text color="onHero" align="center">
        {t('onboarding.tagline')}
      </Text>
    </Column>
  );
}

/** The frame of the first screens: the brand, which scrolls away, and the language switch. */
export function BrandScreen({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const { i18n } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { backgroundColor: colors.header }]}
      >
        <BrandHeader />
        <View style={[screenContentStyle, styles.sheet, { backgroundColor: colors.background }]}>
          <LanguageSwitch onChange={(language) => void i18n.changeLanguage(language)} />
          {children}
        </View>
      </ScrollView>
      {footer && (
        <>
          <Divider />
          <View style={screenFooterStyle}>{footer}</View>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { padding: spacing.xl, paddingBottom: spacing.xxl },
  compactHeader: { padding: spacing.lg, paddingTop: spacing.sm },
  compactBrand: { flexDirection: 'row', columnGap: spacing.sm },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
