import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function WeakTopicsScreen(): ReactElement {
  return (
    <Screen title="WeakTopics" kind="stack">
      <Skeleton />
    </Screen>
  );
}
