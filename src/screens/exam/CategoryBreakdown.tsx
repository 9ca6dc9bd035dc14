import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/SectionTitle';
import type { Category } from '../../domain/exam/question';
import { calculateCategoryScores, type GradedAnswer } from '../../domain/exam/score';
import { ScoreBar, ScoreBarGroup } from './ScoreBar';

interface CategoryBreakdownProps {
  answers: GradedAnswer[];
  onSelect: (category: Category) => void;
}

export function CategoryBreakdown({ answers, onSelect }: CategoryBreakdownProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('exam.results.byTopic')}</SectionTitle>
      <ScoreBarGroup>
        {calculateCategoryScores(answers).map((score) => (
          <ScoreBar
            key={score.category}
            label={t(`exam.categories.${score.category}`)}
            value={t('exam.fraction', { part: score.correctCount, total: score.totalCount })}
            score={score}
            onPress={() => onSelect(score.category)}
          />
        ))}
      </ScoreBarGroup>
    </>
  );
}
