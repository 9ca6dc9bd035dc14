import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function ApplicationStatusScreen(): ReactElement {
  return (
    <Screen title="ApplicationStatus" kind="stack">
      <Skeleton />
    </Screen>
  );
}
