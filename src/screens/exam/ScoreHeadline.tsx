import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { getPercentage, isPassingScore, type Score } from '../../domain/exam/score';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ScoreRing } from './ScoreRing';

interface ScoreHeadlineProps {
  score: Score;
  title: string;
  caption: string;
}

/** The ring and the verdict that lead a practice summary or a mock exam result. */
export function ScoreHeadline({ score, title, caption }: ScoreHeadlineProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${getPercentage(score)}%. ${title}`);

  return (
    <Column gap="sm" align="center">
      <Animated.View entering={ZoomIn.duration(250)}>
        <ScoreRing
          variant="result"
          score={score}
          color={isPassingScore(score) ? 'success' : 'warningFill'}
          accessibilityLabel={t('exam.results.score')}
        />
      </Animated.View>
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Footnote>{caption}</Footnote>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'stretch' } });
