import { speak, stop } from 'expo-speech';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import type { Language } from '../../domain/profile';
import { useIsScreenActive } from './useIsScreenActive';

// Both platforms have a voice for these locales.
const speechLocales: Record<Language, string> = { en: 'en-US', es: 'es-MX' };

/** Reads `text` aloud on request. It stops when `text` changes or the screen becomes inactive. */
export function useSpeech(
  text: string,
  language: Language,
): { isSpeaking: boolean; toggleSpeech: () => void } {
  const { t } = useTranslation();
  const showToast = useToast();
  const isActive = useIsScreenActive();
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const isSpeaking = isActive && requestedText === text;
  if (requestedText !== null && !isSpeaking) setRequestedText(null);
  const reportFailure = useEffectEvent(() =>
    showToast({ message: t('exam.question.speechFailed') }),
  );

  useEffect(() => {
    if (!isSpeaking) return;
    let isCancelled = false;
    const endSpeech = (hasFailed: boolean): void => {
      if (isCancelled) return;
      setRequestedText(null);
      if (hasFailed) reportFailure();
    };
    speak(text, {
      language: speechLocales[language],
      // iOS mutes the app's own audio session while the phone is set to silent.
      useApplicationAudioSession: false,
      onDone: () => endSpeech(false),
      onStopped: () => endSpeech(false),
      onError: () => endSpeech(true),
    });
    return () => {
      isCancelled = true;
      void stop();
    };
  }, [isSpeaking, language, text]);

  return { isSpeaking, toggleSpeech: () => setRequestedText(isSpeaking ? null : text) };
}
