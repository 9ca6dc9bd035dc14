import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { SupportReport } from '../../domain/support/supportReport';
import { sendSupportReport } from '../../services/api/supportApi';
import { useSaveReportDraft } from './useReportDraft';

/** A sent report discards the draft and is confirmed, also when its screen has been closed. */
export function useSendReport(): UseMutationResult<void, Error, SupportReport> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useToast();
  const saveDraft = useSaveReportDraft();
  return useMutation({
    meta: { handlesError: true },
    mutationFn: (report) => sendSupportReport(api, report),
    onSuccess: () => {
      saveDraft.mutate(null);
      showToast({ message: t('support.sent') });
    },
  });
}
