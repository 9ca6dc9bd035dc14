import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface FlagButtonProps {
  isFlagged: boolean;
  onPress: () => void;
}

export function FlagButton({ isFlagged, onPress }: FlagButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isFlagged ? 'onAccent' : 'primary';
  const label = t(isFlagged ? 'exam.mock.flagged' : 'exam.mock.flag');
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isFlagged && { backgroundColor: colors.accent }]}
    >
      <Icon name={isFlagged ? 'flag' : 'flag-outline'} size={18} color={color} />
      <Text
        aria-hidden
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The minimum width fits both labels, so the adjacent buttons do not move.
  button: {
    minWidth: 76,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
});
