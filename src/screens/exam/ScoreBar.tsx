import compact from 'lodash/compact';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { getPercentage, isPassingScore, type Score } from '../../domain/exam/score';

const MIN_LABEL_WIDTH = 110;

interface ScoreBarProps {
  label: string;
  value: string;
  score: Score;
  onPress?: () => void;
}

/** A labelled bar, which is amber and has an icon when `score` is below the passing mark. */
export function ScoreBar({ label, value, score, onPress }: ScoreBarProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isBelowMark = score.totalCount > 0 && !isPassingScore(score);
  const description = compact([label, value, isBelowMark && t('exam.belowMark')]).join(', ');
  const content = (
    <Column gap="xs" style={styles.content}>
      <Row aria-hidden wrap style={styles.labels}>
        <Text style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>{label}</Text>
        <Row gap="xs">
          {isBelowMark && <Icon name="alert-circle" size={14} color="warning" />}
          <Text variant="caption" color={isBelowMark ? 'warning' : 'onSurfaceVariant'}>
            {value}
          </Text>
          {onPress && <Icon name="chevron-forward" size={14} color="onSurfaceVariant" />}
        </Row>
      </Row>
      <Column aria-hidden={onPress !== undefined}>
        <ProgressBar
          progress={getPercentage(score) / 100}
          color={isBelowMark ? 'warningFill' : 'primary'}
          accessibilityLabel={description}
        />
      </Column>
    </Column>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={description} onPress={onPress}>
      {content}
    </Touchable>
  );
}

export function ScoreBarGroup({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.md },
  content: { paddingVertical: spacing.sm },
  labels: { rowGap: 0 },
});
