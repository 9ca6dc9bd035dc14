import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** Placeholder cards for content that is loading. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().outline };
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.tile, fill]} />
            <Column fill gap="sm">
              <View style={[styles.line, { width: '70%' }, fill]} />
              <View style={[styles.line, { width: '45%' }, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.button },
  line: { height: 12, borderRadius: radii.pill },
});
