import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { toCalendarDate } from '../../domain/calendarDate';
import type { Deadline, DeadlineInput } from '../../domain/deadlines/deadline';
import { getNextOccurrence, type NextOccurrence } from '../../domain/deadlines/nextOccurrence';
import {
  useCreateDeadline,
  useDeadlines,
  useDeleteDeadline,
  useUpdateDeadline,
} from '../../hooks/deadlines/useDeadlines';
import { useIsGreenCab } from '../../hooks/deadlines/usePublicRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeadlineToast } from './useDeadlineToast';

interface DeadlineActions {
  toggleCompletion: (deadline: Deadline) => void;
  requestDeletion: (deadline: Deadline) => void;
  /** The confirmation dialogs of both actions, for the caller to render. */
  dialogs: ReactElement;
}

/** The actions that the list and the form share. `onFinish` runs after the save and any dialog. */
export function useDeadlineActions(onFinish?: () => void): DeadlineActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const showToast = useDeadlineToast();
  const deadlines = useDeadlines().data ?? [];
  const isGreenCab = useIsGreenCab();
  const createDeadline = useCreateDeadline();
  const updateDeadline = useUpdateDeadline();
  const deleteDeadline = useDeleteDeadline();
  const [deadlineToDelete, setDeadlineToDelete] = useState<Deadline | null>(null);
  const [offer, setOffer] = useState<(NextOccurrence & { completedDeadline: Deadline }) | null>(
    null,
  );

  const finishAction = (message: string, action?: Action): void => {
    setDeadlineToDelete(null);
    setOffer(null);
    showToast({ message, action });
    onFinish?.();
  };

  const reopenDeadline = (deadline: Deadline): void =>
    updateDeadline.mutate(
      { ...deadline, completedAt: null },
      {
        onSuccess: () => finishAction(t('deadlines.completion.reopened')),
      },
    );

  const finishCompletion = (deadline: Deadline): void =>
    finishAction(t('deadlines.completion.completed'), {
      label: t('deadlines.undo'),
      onPress: () => reopenDeadline(deadline),
    });

  const completeDeadline = (deadline: Deadline): void => {
    const now = new Date();
    const nextOccurrence = getNextOccurrence(deadline, {
      completionDate: toCalendarDate(now),
      isGreenCab,
      deadlines,
    });
    updateDeadline.mutate(
      { ...deadline, completedAt: now.toISOString() },
      {
        onSuccess: () => {
          void notificationAsync(NotificationFeedbackType.Success);
          if (nextOccurrence) setOffer({ ...nextOccurrence, completedDeadline: deadline });
          else finishCompletion(deadline);
        },
      },
    );
  };

  const addNextOccurrence = (input: DeadlineInput): void =>
    createDeadline.mutate(input, {
      onSuccess: (deadlineId) =>
        finishAction(t('deadlines.added', { date: formatDate(input.dueDate) }), {
          label: t('deadlines.next.edit'),
          onPress: () => navigation.navigate('DeadlineForm', { deadlineId }),
        }),
    });

  return {
    toggleCompletion: (deadline) =>
      deadline.completedAt ? reopenDeadline(deadline) : completeDeadline(deadline),
    requestDeletion: setDeadlineToDelete,
    dialogs: (
      <>
        {offer && (
          <ConfirmDialog
            title={t('deadlines.next.title')}
            message={t(`deadlines.next.${offer.rule}`, { date: formatDate(offer.input.dueDate) })}
            confirmLabel={t('deadlines.next.confirm')}
            cancelLabel={t('deadlines.next.dismiss')}
            loading={createDeadline.isPending}
            onConfirm={() => addNextOccurrence(offer.input)}
            onDismiss={() => finishCompletion(offer.completedDeadline)}
          />
        )}
        {deadlineToDelete && (
          <ConfirmDialog
            destructive
            title={t('deadlines.deletion.title')}
            message={t('deadlines.deletion.message', { title: deadlineToDelete.title })}
            confirmLabel={t('common.delete')}
            loading={deleteDeadline.isPending}
            onConfirm={() =>
              deleteDeadline.mutate(deadlineToDelete.id, {
                onSuccess: () => finishAction(t('deadlines.deletion.deleted')),
              })
            }
            onDismiss={() => setDeadlineToDelete(null)}
          />
        )}
      </>
    ),
  };
}
