import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** `stack` has a back arrow, `modal` a close button, and `tab` neither. */
  kind?: 'stack' | 'modal' | 'tab';
  /** One `IconButton` or a compact indicator. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  kind = 'stack',
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The left side grows to this width, which centers a title that leaves enough free space.
  const [actionWidth, setActionWidth] = useState(TOUCH_TARGET_SIZE);
  return (
    <Row justify="space-between" style={styles.header}>
      <Row style={[styles.side, { flexGrow: 1, maxWidth: actionWidth }]}>
        {kind !== 'tab' && (
          <IconButton
            icon={kind === 'modal' ? 'close' : 'chevron-back'}
            accessibilityLabel={t(kind === 'modal' ? 'common.close' : 'common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </Row>
      <Text
        role="heading"
        testID="screen-title"
        variant="screenTitle"
        color="onHero"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <Row
        justify="flex-end"
        onLayout={({ nativeEvent }) => setActionWidth(Math.round(nativeEvent.layout.width))}
        style={styles.side}
      >
        {headerAction}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  side: { minWidth: TOUCH_TARGET_SIZE },
});
