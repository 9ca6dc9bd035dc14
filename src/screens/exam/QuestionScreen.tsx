import compact from 'lodash/compact';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatQuestion, getOptionLetter, type Question } from '../../domain/exam/question';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useIsCompactWindow } from '../../hooks/exam/useIsCompactWindow';
import { useQuestionLanguage } from '../../hooks/exam/useQuestionLanguage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerOption, type OptionState } from './AnswerOption';
import { QuestionToolbar } from './QuestionToolbar';
import { ReadAloudButton } from './ReadAloudButton';

// The part of the options that stays visible above the feedback after scrolling to it.
const FEEDBACK_SCROLL_MARGIN = 72;

interface QuestionScreenProps {
  /** `practice` reveals the answer after a choice, `review` always, and `mock` never. */
  mode: 'practice' | 'mock' | 'review';
  title: string;
  question: Question;
  questionIndex: number;
  questionCount: number;
  chosenIndex: number | null;
  onChoose?: (optionIndex: number) => void;
  footer: ReactNode;
  /** Takes the header position of the read-aloud button, which then moves to the toolbar. */
  timer?: ReactNode;
  onOpenGrid?: () => void;
  /** A row above the question. */
  chips?: ReactNode;
}

/** The screen of one question, shared by practice, mock exams and review. */
export function QuestionScreen({
  mode,
  title,
  question,
  questionIndex,
  questionCount,
  chosenIndex,
  onChoose,
  footer,
  timer,
  onOpenGrid,
  chips,
}: QuestionScreenProps): ReactElement {
  const { t } = useTranslation();
  const { examUnlock } = useEntitlements();
  const [language, setLanguage] = useQuestionLanguage();
  const isCompact = useIsCompactWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledQuestionIdRef = useRef<string | null>(null);
  const { text, options } = question[language];
  const isRevealed = mode === 'review' || (mode === 'practice' && chosenIndex !== null);
  const explanation = examUnlock ? question[language].explanation : null;

  useEffect(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }), [question.id]);
  useAnnouncement(text);

  function getOptionState(optionIndex: number): OptionState {
    if (isRevealed && optionIndex === question.correctIndex) return 'correct';
    if (optionIndex !== chosenIndex) return 'idle';
    return isRevealed ? 'wrong' : 'selected';
  }

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    if (mode !== 'practice' || scrolledQuestionIdRef.current === question.id) return;
    scrolledQuestionIdRef.current = question.id;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - FEEDBACK_SCROLL_MARGIN });
  }

  const readAloudButton = (
    <ReadAloudButton
      text={compact([formatQuestion(question, language), isRevealed && explanation]).join('\n')}
      language={language}
      color={timer ? 'primary' : 'onHero'}
    />
  );
  return (
    <Screen
      kind={mode === 'review' ? 'stack' : 'modal'}
      title={title}
      headerAction={timer ?? readAloudButton}
      footer={footer}
      scrollViewRef={scrollViewRef}
    >
      <QuestionToolbar
        questionIndex={questionIndex}
        questionCount={questionCount}
        language={language}
        onChangeLanguage={setLanguage}
        onOpenGrid={onOpenGrid}
      >
        {timer && readAloudButton}
      </QuestionToolbar>
      {chips}
      <Text
        testID="question-text"
        variant={isCompact ? 'questionCompact' : 'question'}
        accessibilityLanguage={language}
      >
        {text}
      </Text>
      <Column role="radiogroup" aria-label={t('exam.question.options')} gap="sm">
        {options.map((option, optionIndex) => (
          <AnswerOption
            key={optionIndex}
            letter={getOptionLetter(optionIndex)}
            text={option}
            language={language}
            state={getOptionState(optionIndex)}
            isChosen={optionIndex === chosenIndex}
            onPress={onChoose && !isRevealed ? () => onChoose(optionIndex) : undefined}
          />
        ))}
      </Column>
      {isRevealed && (
        <View onLayout={scrollToFeedback}>
          <AnswerFeedback
            question={question}
            language={language}
            chosenIndex={chosenIndex}
            explanation={explanation}
          />
        </View>
      )}
    </Screen>
  );
}
