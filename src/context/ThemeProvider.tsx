import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { Icon, type IconName } from '../components/Icon';
import { darkColors, fontFamilies, lightColors, type Colors } from '../constants/theme';
import { useColors } from '../hooks/useColors';

/** Ionicons in place of the Material icons that the calendar requests. */
const paperIcons: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const paperSettings = {
  icon: ({ name }: { name: string }) =>
    paperIcons[name] && <Icon name={paperIcons[name]} size={22} />,
};

function createPaperTheme(colors: Colors): MD3Theme {
  const isDark = colors === darkColors;
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...baseTheme,
    // Each weight of Poppins is its own family. With another fontWeight, Android uses its system font.
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      onBackground: colors.onSurface,
      outline: colors.controlOutline,
      outlineVariant: colors.outline,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: isDark ? lightColors.header : darkColors.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => createPaperTheme(colors), [colors]);
  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
