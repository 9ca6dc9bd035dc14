import { useEffect } from 'react';

import { storedHadPro } from '../../services/storage/storedHadPro';
import { useEntitlements } from '../billing/useEntitlements';
import { useStoredValue, useUpdateStoredValue } from '../useStoredValue';

/** The notice is visible after each lapse, until the user dismisses it or has Pro again. */
export function useLapseNotice(): { isVisible: boolean; dismissNotice: () => void } {
  const { monitorPro } = useEntitlements();
  const hadPro = useStoredValue(storedHadPro).data;
  const { mutate: saveHadPro } = useUpdateStoredValue(
    storedHadPro,
    (_savedValue, value: boolean) => value,
  );
  useEffect(() => {
    if (monitorPro && hadPro === false) saveHadPro(true);
  }, [hadPro, monitorPro, saveHadPro]);

  return { isVisible: hadPro === true && !monitorPro, dismissNotice: () => saveHadPro(false) };
}
