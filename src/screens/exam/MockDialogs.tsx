import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog';
import {
  countAnswered,
  getExpiryTime,
  isSessionExpired,
  type MockSession,
} from '../../domain/exam/mockSession';
import { useNow } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';

interface MockDialogProps {
  session: MockSession;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function SubmitDialog({ session, ...handlers }: MockDialogProps): ReactElement {
  const { t } = useTranslation();
  const unansweredCount = session.questionIds.length - countAnswered(session);
  const flaggedCount = session.flaggedIds.length;
  return (
    <ConfirmDialog
      {...handlers}
      title={t('exam.mock.confirm.title')}
      message={compact([
        unansweredCount > 0
          ? t('exam.mock.confirm.unanswered', { count: unansweredCount })
          : t('exam.mock.confirm.allAnswered'),
        flaggedCount > 0 && t('exam.mock.confirm.flagged', { count: flaggedCount }),
        t('exam.mock.confirm.final'),
      ]).join(' ')}
      confirmLabel={t('exam.mock.confirm.action')}
      cancelLabel={t('exam.mock.keepWorking')}
    />
  );
}

export function LeaveDialog({ session, ...handlers }: MockDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay, formatTime } = useFormatters();
  const expiryTime = getExpiryTime(session);
  const isExpired = isSessionExpired(session, useNow());
  return (
    <ConfirmDialog
      {...handlers}
      destructive={isExpired}
      title={t('exam.mock.leave.title')}
      message={
        isExpired
          ? t('exam.mock.leave.expiredMessage')
          : t('exam.mock.leave.message', {
              date: formatMonthDay(expiryTime),
              time: formatTime(expiryTime),
            })
      }
      confirmLabel={t(isExpired ? 'common.discard.confirm' : 'exam.mock.leave.action')}
      cancelLabel={t('exam.mock.keepWorking')}
    />
  );
}
