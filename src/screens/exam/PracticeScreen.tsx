import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import shuffle from 'lodash/shuffle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { buildPracticeSet, type StudyState } from '../../domain/exam/practiceSet';
import type { Category } from '../../domain/exam/question';
import { gradeAnswer, type GradedAnswer } from '../../domain/exam/score';
import { useSavePracticeAnswer, useStudyState } from '../../hooks/exam/useAttempts';
import type { ScreenProps } from '../../navigation/routes';
import { ExamUnlockGate } from './ExamLock';
import { PracticeSummary } from './PracticeSummary';
import { QuestionScreen } from './QuestionScreen';

interface PracticeSessionProps {
  state: StudyState;
  category: Category | null;
  onStartSet: (category: Category | null) => void;
}

function PracticeSession({ state, category, onStartSet }: PracticeSessionProps): ReactElement {
  const { t } = useTranslation();
  const saveAnswer = useSavePracticeAnswer();
  const [questions] = useState(() => buildPracticeSet(state, category, shuffle));
  const [answers, setAnswers] = useState<GradedAnswer[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const question = questions[questionIndex];
  const chosenIndex = answers[questionIndex]?.chosenIndex ?? null;
  const isLastQuestion = questionIndex === questions.length - 1;

  function recordAnswer(answer: GradedAnswer): void {
    setAnswers([...answers, answer]);
    saveAnswer.mutate(answer);
    void notificationAsync(NotificationFeedbackType[answer.isCorrect ? 'Success' : 'Warning']);
  }

  return (
    <ExamUnlockGate isFree={questions.every(({ previewFree }) => previewFree)}>
      {question ? (
        <QuestionScreen
          mode="practice"
          title={category ? t(`exam.categories.${category}`) : t('exam.practice.title')}
          question={question}
          questionIndex={questionIndex}
          questionCount={questions.length}
          chosenIndex={chosenIndex}
          onChoose={(optionIndex) => recordAnswer(gradeAnswer(question, optionIndex))}
          footer={
            <Button
              label={t(isLastQuestion ? 'exam.practice.finish' : 'exam.practice.next')}
              disabled={chosenIndex === null}
              onPress={() => setQuestionIndex(questionIndex + 1)}
            />
          }
        />
      ) : (
        <PracticeSummary answers={answers} category={category} onStartSet={onStartSet} />
      )}
    </ExamUnlockGate>
  );
}

export function PracticeScreen({ route, navigation }: ScreenProps<'Practice'>): ReactElement {
  const { t } = useTranslation();
  const studyQuery = useStudyState();
  if (!studyQuery.data) {
    return (
      <Screen kind="modal" title={t('exam.practice.title')}>
        <QueryFallback queries={[studyQuery]} />
      </Screen>
    );
  }
  return (
    <PracticeSession
      state={studyQuery.data}
      category={route.params.category}
      onStartSet={(category) => navigation.replace('Practice', { category })}
    />
  );
}
