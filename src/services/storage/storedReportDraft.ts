import type { ReportDraft } from '../../domain/support/supportReport';
import type { StoredValue } from './storedValue';

export const storedReportDraft: StoredValue<ReportDraft | null> = {
  key: 'reportDraft',
  defaultValue: null,
};
