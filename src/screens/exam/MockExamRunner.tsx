import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import type { MockSession } from '../../domain/exam/mockSession';
import { useMockExam } from '../../hooks/exam/useMockExam';
import type { ScreenProps } from '../../navigation/routes';
import { FlagButton } from './FlagButton';
import { LeaveDialog, SubmitDialog } from './MockDialogs';
import { MockTimer } from './MockTimer';
import { PagerFooter } from './PagerFooter';
import { QuestionGrid } from './QuestionGrid';
import { QuestionScreen } from './QuestionScreen';

interface MockExamRunnerProps {
  initialSession: MockSession;
  navigation: ScreenProps<'MockExam'>['navigation'];
}

export function MockExamRunner({ initialSession, navigation }: MockExamRunnerProps): ReactElement {
  const { t } = useTranslation();
  const exam = useMockExam(initialSession);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [isConfirmingSubmit, setIsConfirmingSubmit] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { session, question } = exam;
  const isSubmitted = exam.submissionStatus === 'success';
  const isSubmitting = exam.submissionStatus === 'pending' || isSubmitted;
  const timer = <MockTimer getElapsedMs={exam.getElapsedMs} />;

  usePreventRemove(!isSubmitted && !exam.isTimeUp, ({ data }) => {
    if (isGridOpen) setIsGridOpen(false);
    else setBlockedAction(data.action);
  });
  useEffect(() => {
    if (isSubmitted) navigation.replace('MockResult', { sessionId: session.id });
  }, [isSubmitted, navigation, session.id]);

  if (exam.isTimeUp) {
    return (
      <Screen
        kind="modal"
        title={t('exam.mock.title')}
        footer={
          <Button label={t('exam.mock.submit')} loading={isSubmitting} onPress={exam.submitExam} />
        }
      >
        <StateMessage
          icon="timer-outline"
          tone="warning"
          title={t('exam.mock.timeUp.title')}
          message={t('exam.mock.timeUp.message')}
        />
      </Screen>
    );
  }
  if (isGridOpen) {
    return (
      <Screen
        title={t('exam.mock.grid.title')}
        headerAction={timer}
        footer={
          <Button
            label={t('exam.mock.submit')}
            loading={isSubmitting}
            onPress={() => setIsConfirmingSubmit(true)}
          />
        }
      >
        <QuestionGrid
          session={session}
          onOpenQuestion={(questionIndex) =>
            void exam.openQuestion(questionIndex).then(() => setIsGridOpen(false))
          }
        />
        {isConfirmingSubmit && (
          <SubmitDialog
            session={session}
            onConfirm={() => {
              setIsConfirmingSubmit(false);
              exam.submitExam();
            }}
            onDismiss={() => setIsConfirmingSubmit(false)}
          />
        )}
      </Screen>
    );
  }
  return (
    <>
      <QuestionScreen
        mode="mock"
        title={t('exam.mock.title')}
        question={question}
        questionIndex={session.currentIndex}
        questionCount={session.questionIds.length}
        chosenIndex={session.answers[question.id] ?? null}
        onChoose={(optionIndex) => {
          void selectionAsync();
          void exam.chooseOption(optionIndex);
        }}
        timer={timer}
        onOpenGrid={() => setIsGridOpen(true)}
        footer={
          <PagerFooter
            index={session.currentIndex}
            count={session.questionIds.length}
            onChangeIndex={(questionIndex) => void exam.openQuestion(questionIndex)}
            finalAction={{ label: t('exam.mock.finish'), onPress: () => setIsGridOpen(true) }}
          >
            <FlagButton
              isFlagged={session.flaggedIds.includes(question.id)}
              onPress={() => void exam.toggleFlag()}
            />
          </PagerFooter>
        }
      />
      {blockedAction && (
        <LeaveDialog
          session={session}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
