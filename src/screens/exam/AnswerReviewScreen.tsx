import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { StatusChip } from '../../components/StatusChip';
import { questionsById } from '../../content/questionBank';
import type { ScreenProps } from '../../navigation/routes';
import { categoryIcons } from './categoryIcons';
import { ExamUnlockGate } from './ExamLock';
import { PagerFooter } from './PagerFooter';
import { QuestionScreen } from './QuestionScreen';

export function AnswerReviewScreen({
  route,
  navigation,
}: ScreenProps<'AnswerReview'>): ReactElement {
  const { t } = useTranslation();
  const { answers, initialIndex } = route.params;
  const [answerIndex, setAnswerIndex] = useState(initialIndex);
  const answer = answers[answerIndex];
  const question = answer && questionsById.get(answer.questionId);
  const footer = (
    <PagerFooter
      index={answerIndex}
      count={answers.length}
      onChangeIndex={setAnswerIndex}
      finalAction={{ label: t('common.done'), onPress: () => navigation.goBack() }}
    />
  );
  return (
    <ExamUnlockGate
      isFree={answers.every(({ questionId }) => questionsById.get(questionId)?.previewFree)}
    >
      {question ? (
        <QuestionScreen
          mode="review"
          title={t('exam.review.title')}
          question={question}
          questionIndex={answerIndex}
          questionCount={answers.length}
          chosenIndex={answer.chosenIndex}
          footer={footer}
          chips={
            <Row wrap>
              <StatusChip
                tone="info"
                icon={categoryIcons[question.category]}
                label={t(`exam.categories.${question.category}`)}
              />
              {answer.chosenIndex === null && (
                <StatusChip tone="warning" label={t('exam.question.verdicts.unanswered')} />
              )}
            </Row>
          }
        />
      ) : (
        <Screen title={t('exam.review.title')} footer={footer}>
          <StateMessage
            icon="archive-outline"
            title={t('exam.review.removed.title')}
            message={t('exam.review.removed.message')}
          />
        </Screen>
      )}
    </ExamUnlockGate>
  );
}
