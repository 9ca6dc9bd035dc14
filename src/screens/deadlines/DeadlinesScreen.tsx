import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function DeadlinesScreen(): ReactElement {
  return (
    <Screen title="Deadlines" kind="tab">
      <Skeleton />
    </Screen>
  );
}
