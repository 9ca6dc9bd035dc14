import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function PaywallScreen(): ReactElement {
  return (
    <Screen title="Paywall" kind="modal">
      <Skeleton />
    </Screen>
  );
}
