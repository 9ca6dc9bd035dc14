import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import { toWholeMinutes } from '../../domain/exam/duration';
import {
  countAnswered,
  getExpiryTime,
  MOCK_DURATION_MS,
  type MockSession,
} from '../../domain/exam/mockSession';
import { useFormatters } from '../../hooks/useFormatters';

export function UnfinishedMockBanner({
  session,
  action,
}: {
  session: MockSession;
  action: Action;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay, formatTime } = useFormatters();
  const expiryTime = getExpiryTime(session);
  return (
    <Banner
      tone="warning"
      icon="pause-circle"
      title={t('exam.mock.unfinished')}
      message={t('exam.mock.unfinishedDetail', {
        part: countAnswered(session),
        total: session.questionIds.length,
        minutes: toWholeMinutes(MOCK_DURATION_MS - session.elapsedMs),
        date: formatMonthDay(expiryTime),
        time: formatTime(expiryTime),
      })}
      action={action}
    />
  );
}
