import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function MonitorScreen(): ReactElement {
  return (
    <Screen title="Monitor" kind="tab">
      <Skeleton />
    </Screen>
  );
}
