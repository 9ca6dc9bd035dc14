import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function CheckResultScreen(): ReactElement {
  return (
    <Screen title="CheckResult" kind="stack">
      <Skeleton />
    </Screen>
  );
}
