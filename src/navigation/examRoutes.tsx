import { WeakTopicsScreen } from '../screens/exam/WeakTopicsScreen';
import { MainStack } from './routes';

export type ExamParamList = {
  WeakTopics: undefined;
};

export const examScreens = (
  <MainStack.Group>
    <MainStack.Screen name="WeakTopics" component={WeakTopicsScreen} />
  </MainStack.Group>
);
