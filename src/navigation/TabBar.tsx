import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, IconName> = {
  Monitor: 'speedometer-outline',
  Deadlines: 'calendar-outline',
  Exam: 'school-outline',
  Settings: 'settings-outline',
};

// iOS has no trait for the `tablist` and `tab` roles. VoiceOver announces the native children of a
// `tabbar` as tabs, and Android rejects that role.
const tabListProps = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      {...tabListProps}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={tabIcons[name]} size={22} color={color} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: { width: 52, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
