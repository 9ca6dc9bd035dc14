import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function SupportReportScreen(): ReactElement {
  return (
    <Screen title="SupportReport" kind="stack">
      <Skeleton />
    </Screen>
  );
}
