import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedPrompt } from '../../components/LockedPrompt';
import { Screen } from '../../components/Screen';
import { previewQuestions, questionBank } from '../../content/questionBank';
import { useEntitlements } from '../../hooks/billing/useEntitlements';

function LockedExamScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Exam')}>
      <LockedPrompt
        layout="screen"
        feature="examUnlock"
        title={t('exam.locked.title')}
        message={t('exam.locked.message', { count: questionBank.length })}
      />
    </Screen>
  );
}

/** Replaces a screen with the locked prompt whenever the unlock is missing, as after a refund. */
export function ExamUnlockGate({
  isFree = false,
  children,
}: PropsWithChildren<{ isFree?: boolean }>): ReactNode {
  const { examUnlock } = useEntitlements();
  return examUnlock || isFree ? children : <LockedExamScreen />;
}

/** Offers the unlock to a user of the free preview. */
export function PreviewPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { examUnlock } = useEntitlements();
  if (examUnlock) return null;
  return (
    <LockedPrompt
      feature="examUnlock"
      title={t('exam.locked.previewTitle', { count: previewQuestions.length })}
      message={t('exam.locked.message', { count: questionBank.length })}
    />
  );
}
