import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function TicketsScreen(): ReactElement {
  return (
    <Screen title="Tickets" kind="stack">
      <Skeleton />
    </Screen>
  );
}
