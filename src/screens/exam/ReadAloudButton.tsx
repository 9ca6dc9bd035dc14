import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import type { ColorName } from '../../constants/theme';
import type { Language } from '../../domain/profile';
import { useSpeech } from '../../hooks/exam/useSpeech';

interface ReadAloudButtonProps {
  text: string;
  language: Language;
  color: ColorName;
}

export function ReadAloudButton({ text, language, color }: ReadAloudButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSpeaking, toggleSpeech } = useSpeech(text, language);
  return (
    <IconButton
      icon={isSpeaking ? 'stop-circle-outline' : 'volume-high-outline'}
      color={color}
      accessibilityLabel={t(isSpeaking ? 'exam.question.stopReading' : 'exam.question.readAloud')}
      onPress={toggleSpeech}
    />
  );
}
