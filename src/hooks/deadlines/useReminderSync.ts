import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { buildReminderSchedule } from '../../domain/deadlines/reminders';
import { formattersByLanguage } from '../../i18n/formatters';
import { getChannelNames, getReminderText } from '../../i18n/notificationText';
import { reconcileReminders } from '../../services/push/reconcileReminders';
import { TaskQueue } from '../../services/taskQueue';
import { useEntitlements } from '../billing/useEntitlements';
import { useProfile } from '../useProfile';
import { useDeadlines } from './useDeadlines';
import { useNotificationPermission } from './useNotifications';
import { useReminderPreferences } from './useReminderPreferences';

/** Reconciles the device's reminders at launch, on every change and on return to the foreground. */
export function useReminderSync(): void {
  const { push } = useServices();
  const { i18n } = useTranslation();
  const showToast = useToast();
  const { language } = useProfile();
  const { monitorPro } = useEntitlements();
  const deadlines = useDeadlines().data;
  const preferences = useReminderPreferences().data;
  const permission = useNotificationPermission().data;
  const [syncQueue] = useState(() => new TaskQueue());

  useEffect(() => {
    // An input that is not read yet must not cancel the reminders on the device.
    if (!deadlines || !preferences || !permission) return;
    const t = i18n.getFixedT(language);
    const abortController = new AbortController();

    const syncReminders = async (): Promise<void> => {
      await push.configureChannels(getChannelNames(t));
      const schedule = buildReminderSchedule({
        deadlines,
        preferences,
        monitorPro,
        hasPermission: permission === 'granted',
        now: new Date(),
        getText: (reminder) => getReminderText(t, formattersByLanguage[language], reminder),
      });
      await reconcileReminders(push, schedule, abortController.signal);
    };
    // Syncs run in order, so an older schedule never overwrites a newer one.
    const enqueueSync = (): void => {
      syncQueue
        .enqueueTask(syncReminders)
        .catch(() => showToast({ message: t('notifications.scheduleFailed') }));
    };

    enqueueSync();
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) enqueueSync();
    });
    return () => {
      abortController.abort();
      unsubscribeFromFocus();
    };
  }, [deadlines, i18n, language, monitorPro, permission, preferences, push, showToast, syncQueue]);
}
