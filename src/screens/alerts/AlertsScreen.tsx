import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function AlertsScreen(): ReactElement {
  return (
    <Screen title="Alerts" kind="stack">
      <Skeleton />
    </Screen>
  );
}
