import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function DeadlineFormScreen(): ReactElement {
  return (
    <Screen title="DeadlineForm" kind="stack">
      <Skeleton />
    </Screen>
  );
}
