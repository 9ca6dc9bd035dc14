import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ReportDraft } from '../../domain/support/supportReport';
import { storedReportDraft } from '../../services/storage/storedReportDraft';
import { useStoredValue, useUpdateStoredValue } from '../useStoredValue';

export function useReportDraft(): UseQueryResult<ReportDraft | null> {
  return useStoredValue(storedReportDraft);
}

/** Null discards the draft. */
export function useSaveReportDraft(): UseMutationResult<
  ReportDraft | null,
  Error,
  ReportDraft | null
> {
  return useUpdateStoredValue(storedReportDraft, (_savedDraft, draft) => draft);
}
