import type { Category } from '../domain/exam/question';
import type { GradedAnswer } from '../domain/exam/score';
import { AnswerReviewScreen } from '../screens/exam/AnswerReviewScreen';
import { ExamUnlockGate } from '../screens/exam/ExamLock';
import { MockExamScreen } from '../screens/exam/MockExamScreen';
import { MockHistoryScreen } from '../screens/exam/MockHistoryScreen';
import { MockInstructionsScreen } from '../screens/exam/MockInstructionsScreen';
import { MockResultScreen } from '../screens/exam/MockResultScreen';
import { PracticeScreen } from '../screens/exam/PracticeScreen';
import { PracticeTopicsScreen } from '../screens/exam/PracticeTopicsScreen';
import { WeakTopicsScreen } from '../screens/exam/WeakTopicsScreen';
import { MainStack } from './routes';

export type ExamParamList = {
  PracticeTopics: undefined;
  /** A null `category` opens today's set. */
  Practice: { category: Category | null };
  AnswerReview: { answers: GradedAnswer[]; initialIndex: number };
  MockInstructions: undefined;
  MockExam: undefined;
  MockResult: { sessionId: string };
  MockHistory: undefined;
  WeakTopics: undefined;
};

export const examScreens = (
  <MainStack.Group>
    <MainStack.Screen name="PracticeTopics" component={PracticeTopicsScreen} />
    <MainStack.Screen name="Practice" component={PracticeScreen} />
    <MainStack.Screen name="AnswerReview" component={AnswerReviewScreen} />
    <MainStack.Group screenLayout={({ children }) => <ExamUnlockGate>{children}</ExamUnlockGate>}>
      <MainStack.Screen name="MockInstructions" component={MockInstructionsScreen} />
      <MainStack.Screen
        name="MockExam"
        component={MockExamScreen}
        options={{ gestureEnabled: false }}
      />
      <MainStack.Screen name="MockResult" component={MockResultScreen} />
      <MainStack.Screen name="MockHistory" component={MockHistoryScreen} />
      <MainStack.Screen name="WeakTopics" component={WeakTopicsScreen} />
    </MainStack.Group>
  </MainStack.Group>
);
