import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { hasErrorCode } from '../../domain/apiError';
import type { CheckRequest } from '../../domain/monitor/checks';
import type { CheckState } from '../../domain/monitor/checkState';
import { startCooldown } from '../../services/database/checkCooldowns';
import { useIsOnline } from '../useIsOnline';
import { useSendCheck } from './useCheckAttempts';

export interface CheckRunner {
  buttonProps: { disabled: boolean; loading: boolean; onPress: () => void };
  refresh: { refreshing: boolean; onRefresh: () => void };
}

/** Runs `checks` together. A toast reports the cooldown when it blocks all of them. */
export function useCheckRunner(checks: readonly CheckState[]): CheckRunner {
  const { t } = useTranslation();
  const { database } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { mutateAsync: sendCheck } = useSendCheck();
  const [refreshing, setRefreshing] = useState(false);

  /** Resolves with the remaining seconds of the cooldown that blocked the check, else 0. */
  async function runCheck(request: CheckRequest, previousCheckedAt?: string): Promise<number> {
    // The server enforces the cooldown too, so a failed write does not block the check.
    const remainingSeconds = await startCooldown(database, request, Date.now()).catch(() => 0);
    if (remainingSeconds > 0) return remainingSeconds;
    try {
      await sendCheck({ request, previousCheckedAt });
      return 0;
    } catch (error) {
      return hasErrorCode(error, 'cooldown') ? (error.retryAfterSeconds ?? 1) : 0;
    }
  }

  async function runChecks(): Promise<void> {
    if (!isOnline) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    const cooldowns = await Promise.all(
      checks.flatMap(({ request, result }) =>
        request ? [runCheck(request, result?.checkedAt)] : [],
      ),
    );
    if (cooldowns.length > 0 && !cooldowns.includes(0)) {
      showToast({ message: t('monitor.cooldown', { seconds: Math.min(...cooldowns) }) });
    }
  }

  return {
    buttonProps: {
      disabled: !isOnline,
      loading: checks.some(({ isChecking }) => isChecking),
      onPress: () => void runChecks(),
    },
    refresh: {
      refreshing,
      onRefresh: () => {
        setRefreshing(true);
        void runChecks().finally(() => setRefreshing(false));
      },
    },
  };
}
