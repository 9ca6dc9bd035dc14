import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { hasErrorCode } from '../../domain/apiError';
import type { CheckRequest } from '../../domain/monitor/checks';
import type { CheckState } from '../../domain/monitor/checkState';
import { startCooldown } from '../../services/database/checkCooldowns';
import { useDeferredAnnouncement } from '../useAnnouncement';
import { useIsOnline } from '../useIsOnline';
import { useSendCheck } from './useCheckAttempts';

type Trigger = 'button' | 'pull';

export interface CheckRunner {
  /** What started the run that is in progress. */
  activeTrigger: Trigger | null;
  buttonProps: { disabled: boolean; loading: boolean; onPress: () => void };
  refresh: { refreshing: boolean; onRefresh: () => void };
}

/** Runs `checks` together, then announces `outcomeText`, or the cooldown if it blocked them all. */
export function useCheckRunner(checks: readonly CheckState[], outcomeText: string): CheckRunner {
  const { t } = useTranslation();
  const { database } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { mutateAsync: sendCheck } = useSendCheck();
  const announceOutcome = useDeferredAnnouncement(outcomeText);
  const [activeTrigger, setActiveTrigger] = useState<Trigger | null>(null);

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

  async function runChecks(trigger: Trigger): Promise<void> {
    const pendingCooldowns = checks.flatMap(({ request, result }) =>
      request && isOnline ? [runCheck(request, result?.checkedAt)] : [],
    );
    if (pendingCooldowns.length === 0) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    setActiveTrigger(trigger);
    const seconds = Math.min(...(await Promise.all(pendingCooldowns)));
    setActiveTrigger(null);
    if (seconds > 0) showToast({ message: t('monitor.cooldown', { seconds }) });
    else announceOutcome();
  }

  return {
    activeTrigger,
    buttonProps: {
      disabled: !isOnline,
      loading: activeTrigger !== null || checks.some(({ isChecking }) => isChecking),
      onPress: () => void runChecks('button'),
    },
    refresh: { refreshing: activeTrigger === 'pull', onRefresh: () => void runChecks('pull') },
  };
}
