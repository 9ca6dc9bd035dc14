import { storedDismissedLapse } from '../../services/storage/storedDismissedLapse';
import { useEntitlements } from '../billing/useEntitlements';
import { useStoredValue, useUpdateStoredValue } from '../useStoredValue';

/** The notice is visible after each lapse, until the user dismisses it or has Pro again. */
export function useLapseNotice(): { isVisible: boolean; dismissNotice: () => void } {
  const { monitorPro, expiresAt } = useEntitlements();
  const dismissalQuery = useStoredValue(storedDismissedLapse);
  const saveDismissal = useUpdateStoredValue<string | null, void>(
    storedDismissedLapse,
    () => expiresAt,
  );
  const hasLapsed = !monitorPro && expiresAt !== null;
  return {
    isVisible: hasLapsed && dismissalQuery.isFetched && dismissalQuery.data !== expiresAt,
    dismissNotice: () => saveDismissal.mutate(),
  };
}
